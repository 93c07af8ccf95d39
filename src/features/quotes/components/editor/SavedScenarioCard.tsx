import ChartColumn from 'lucide-react-native/icons/chart-column';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Card } from '../../../../components/Card';
import { CardHeading } from '../../../../components/Heading';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch } from '../../../../state/thunk';
import { editQuote, type QuoteFamily } from '../../quote';
import { summarizeQuote } from '../../quoteSummary';
import { writeQuotes } from '../../quoteThunks';
import { useQuoteLabels } from '../../useQuoteLabels';
import { ScenarioNameForm } from '../scenarios/ScenarioNameForm';
import { ShortcutRow } from './ShortcutRow';

interface SavedScenarioCardProps {
  family: QuoteFamily;
  onOpenScenarios: () => void;
}

export function SavedScenarioCard({
  family: { quote, baseQuote, scenarios },
  onOpenScenarios,
}: SavedScenarioCardProps) {
  const { t } = useTranslation('quotes');
  const { clock } = useServices();
  const { formatName } = useQuoteLabels();
  const dispatch = useAppDispatch();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = quote.scenarioName ?? '';

  async function renameScenario(scenarioName: string): Promise<void> {
    await dispatch(writeQuotes([editQuote(quote, { scenarioName }, clock.now())], quote.id));
    setIsRenaming(false);
  }

  return (
    <Card>
      <Box gap="xxs">
        <CardHeading title={name} />
        <Text variant="caption">
          {t('savedQuote.scenarioOf', { name: formatName(summarizeQuote(baseQuote)) })}
        </Text>
      </Box>
      <ShortcutRow
        shortcuts={[
          { icon: ChartColumn, label: t('savedQuote.scenarios'), onPress: onOpenScenarios },
          { icon: Pencil, label: t('scenarios.rename'), onPress: () => setIsRenaming(true) },
        ]}
      />
      <Sheet isOpen={isRenaming} title={t('scenarios.rename')} onClose={() => setIsRenaming(false)}>
        <ScenarioNameForm
          initialName={name}
          otherScenarios={scenarios.filter((scenario) => scenario.id !== quote.id)}
          submitLabel={t('scenarios.saveName')}
          onSubmit={renameScenario}
        />
      </Sheet>
    </Card>
  );
}
