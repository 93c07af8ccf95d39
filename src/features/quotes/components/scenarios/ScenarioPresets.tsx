import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Chip, ChipRow } from '../../../../components/Chip';
import { SectionHeading } from '../../../../components/Heading';
import { useToast } from '../../../../components/Toast';
import { useFailureToast } from '../../../../components/useFailureToast';
import { formatExchangeRate } from '../../../../lib/money';
import { useServices } from '../../../../services/ServicesContext';
import { useAppDispatch } from '../../../../state/thunk';
import { findSaveRejection, type QuoteFamily } from '../../quote';
import { writeQuotes } from '../../quoteThunks';
import { applyPreset, listPresets, type PresetId } from '../../scenarios/presets';
import { createScenario, isScenarioNameTaken, MAX_SCENARIO_COUNT } from '../../scenarios/scenario';

function PresetChip({ family, presetId }: { family: QuoteFamily; presetId: PresetId }) {
  const { t } = useTranslation('quotes');
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showFailure = useFailureToast();

  const { baseQuote, scenarios } = family;
  const input = applyPreset(baseQuote.input, presetId);
  const label = t(`scenarios.presets.${presetId}`);
  // "+5 %" would become false when the base quote is recalculated and this scenario is not.
  const scenarioName =
    presetId === 'dollarUp'
      ? t('scenarios.rateName', { rate: formatExchangeRate(input.rateUsed) })
      : label;
  const isAdded = isScenarioNameTaken(scenarios, scenarioName);

  function findRejectionMessage(): string | null {
    if (isAdded) return t('scenarios.alreadyAdded');
    if (scenarios.length >= MAX_SCENARIO_COUNT) {
      return t('scenarios.limit', { limit: MAX_SCENARIO_COUNT });
    }
    const rejection = findSaveRejection(input);
    return rejection && t(`rejections.${rejection}`);
  }

  async function addScenario(): Promise<void> {
    const message = findRejectionMessage();
    if (message !== null) {
      showToast({ message });
      return;
    }
    const identity = { parentQuoteId: baseQuote.id, scenarioName };
    const scenario = createScenario({ ...baseQuote, input }, identity, clock.now());
    await dispatch(writeQuotes([scenario], baseQuote.id)).catch(showFailure);
  }

  return (
    <Chip
      variant={isAdded ? 'suggestion' : 'filter'}
      icon={isAdded ? Check : Plus}
      label={label}
      onPress={addScenario}
    />
  );
}

export function ScenarioPresets({ family }: { family: QuoteFamily }) {
  const { t } = useTranslation('quotes');
  return (
    <Box gap="xs">
      <SectionHeading title={t('scenarios.presetsHeading')} />
      <ChipRow>
        {listPresets(family.baseQuote.input).map((presetId) => (
          <PresetChip key={presetId} family={family} presetId={presetId} />
        ))}
      </ChipRow>
    </Box>
  );
}
