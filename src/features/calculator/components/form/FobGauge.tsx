import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Box } from '../../../../components/Box';
import { Icon } from '../../../../components/Icon';
import { NumericText } from '../../../../components/NumericText';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatQuantity, formatUsd } from '../../../../lib/money';
import { useExplainTerm } from '../../../import-guide/components/TermSheetProvider';
import { FOB_LIMITS_USD } from '../../customsRates';
import type { CalculatorRootState } from '../../draft/createDraftSelectors';
import { useDraftEditor } from '../../draft/DraftProvider';

const TRACK_HEIGHT = 6;
const LABEL_HIT_SLOP = 13;

function FobAmount() {
  const { t } = useTranslation('calculator');
  const { route, selectTotals } = useDraftEditor();
  const fobUsd = useSelector((state: CalculatorRootState) => selectTotals(state)?.fobUsd);
  const limit = formatQuantity(Number(FOB_LIMITS_USD[route]));
  return (
    <NumericText variant="label" color={fobUsd ? 'text' : 'textMuted'}>
      {fobUsd
        ? t('gauge.amount', { amount: formatUsd(fobUsd), limit })
        : t('gauge.limit', { limit })}
    </NumericText>
  );
}

function FobTrack() {
  const { route, selectTotals } = useDraftEditor();
  const fobUsd = useSelector((state: CalculatorRootState) => selectTotals(state)?.fobUsd);
  const limitFraction = Number(fobUsd ?? 0) / Number(FOB_LIMITS_USD[route]);
  const isOverLimit = limitFraction > 1;
  const filledFraction = isOverLimit ? 1 / limitFraction : limitFraction;
  return (
    <Box
      aria-hidden
      flexDirection="row"
      gap="xxs"
      height={TRACK_HEIGHT}
      borderRadius="pill"
      backgroundColor={isOverLimit ? 'transparent' : 'surfaceMuted'}
    >
      <Box
        borderRadius="pill"
        backgroundColor="primary"
        style={{ width: `${filledFraction * 100}%` }}
      />
      {isOverLimit && (
        <Box
          flex={1}
          borderRadius="pill"
          backgroundColor={route === 'exempt' ? 'chartTaxes' : 'negative'}
        />
      )}
    </Box>
  );
}

/** Shows FOB against the limit of the open calculator. */
export function FobGauge() {
  const { t } = useTranslation(['calculator', 'common']);
  const explainTerm = useExplainTerm();
  return (
    <Box gap="xs">
      <SplitRow>
        <Touchable
          label={t('common:explainTerm', { term: t('figures.fob') })}
          hitSlop={LABEL_HIT_SLOP}
          onPress={() => explainTerm('fob')}
        >
          <Box flexDirection="row" alignItems="center" gap="xs">
            <Text variant="caption">{t('figures.fob')}</Text>
            <Icon icon={Info} color="textMuted" size={14} />
          </Box>
        </Touchable>
        <FobAmount />
      </SplitRow>
      <FobTrack />
    </Box>
  );
}
