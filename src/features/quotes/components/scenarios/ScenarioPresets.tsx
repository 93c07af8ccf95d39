import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Chip } from '../../../../components/Chip';
import { SectionHeading } from '../../../../components/Heading';
import { useToast } from '../../../../components/Toast';
import { useFailureToast } from '../../../../components/useFailureToast';
import { formatExchangeRate } from '../../../../lib/money';
import { useAppDispatch } from '../../../../state/thunk';
import type { QuoteFamily } from '../../quote';
import { addScenario } from '../../quoteThunks';
import { applyPreset, listPresets, type PresetId } from '../../scenarios/presets';
import { hasScenarioWithInput, MAX_SCENARIO_COUNT } from '../../scenarios/scenario';

function PresetChip({ family, presetId }: { family: QuoteFamily; presetId: PresetId }) {
  const { t } = useTranslation('quotes');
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
  const isAdded = hasScenarioWithInput(scenarios, input);

  async function savePreset(): Promise<void> {
    const identity = { parentQuoteId: baseQuote.id, scenarioName };
    const rejection = await dispatch(addScenario({ ...baseQuote, input }, identity));
    if (rejection) {
      showToast({ message: t(`rejections.${rejection}`, { limit: MAX_SCENARIO_COUNT }) });
    }
  }

  return (
    <Chip
      variant={isAdded ? 'suggestion' : 'filter'}
      icon={isAdded ? Check : Plus}
      label={label}
      onPress={() => savePreset().catch(showFailure)}
    />
  );
}

export function ScenarioPresets({ family }: { family: QuoteFamily }) {
  const { t } = useTranslation('quotes');
  return (
    <Box gap="xs">
      <SectionHeading title={t('scenarios.presetsHeading')} />
      <Box flexDirection="row" flexWrap="wrap" columnGap="s">
        {listPresets(family.baseQuote.input).map((presetId) => (
          <PresetChip key={presetId} family={family} presetId={presetId} />
        ))}
      </Box>
    </Box>
  );
}
