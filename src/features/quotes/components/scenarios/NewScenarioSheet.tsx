import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch } from '../../../../state/thunk';
import type { QuoteContent } from '../../../calculator/quoteInput';
import { createQuote, type QuoteFamily } from '../../quote';
import { writeQuotes } from '../../quoteThunks';
import { createScenario, findFreeScenarioName, MAX_SCENARIO_COUNT } from '../../scenarios/scenario';
import { ScenarioNameForm } from './ScenarioNameForm';

export interface CreatedScenario {
  baseQuoteId: string;
  scenarioId: string;
}

interface NewScenarioSheetProps {
  content: QuoteContent;
  /** Without it, `content` is also saved as the base quote, in the same transaction. */
  family?: QuoteFamily;
  onCreated: (created: CreatedScenario) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function NewScenarioSheet({ content, family, onCreated, onClose }: NewScenarioSheetProps) {
  const { t } = useTranslation('quotes');
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  // Read once, or the new scenario's own name would count as taken before the sheet closes.
  const [otherScenarios] = useState(family?.scenarios ?? []);

  async function saveScenario(scenarioName: string): Promise<void> {
    const now = clock.now();
    const baseQuote = family?.baseQuote ?? createQuote(content, now);
    const scenario = createScenario(content, { parentQuoteId: baseQuote.id, scenarioName }, now);
    await dispatch(writeQuotes(family ? [scenario] : [baseQuote, scenario], scenario.id));
    onCreated({ baseQuoteId: baseQuote.id, scenarioId: scenario.id });
  }

  return (
    <Sheet isOpen title={t('scenarios.new')} onClose={onClose}>
      {otherScenarios.length >= MAX_SCENARIO_COUNT ? (
        <Banner
          tone="warning"
          message={t('rejections.scenarioLimit', { limit: MAX_SCENARIO_COUNT })}
        />
      ) : (
        <>
          <Text color="textMuted">{t(family ? 'scenarios.keepsBase' : 'scenarios.savesBase')}</Text>
          <ScenarioNameForm
            initialName={findFreeScenarioName(otherScenarios, otherScenarios.length + 1, (number) =>
              t('scenarios.defaultName', { number }),
            )}
            otherScenarios={otherScenarios}
            submitLabel={t('scenarios.create')}
            onSubmit={saveScenario}
          />
        </>
      )}
    </Sheet>
  );
}
