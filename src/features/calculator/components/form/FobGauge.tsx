import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Box } from '../../../../components/Box';
import { FittedAmount } from '../../../../components/FittedAmount';
import { useFontScale } from '../../../../components/fontScale';
import { Icon } from '../../../../components/Icon';
import { SplitRow } from '../../../../components/SplitRow';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { formatQuantity, formatUsd } from '../../../../lib/money';
import { useSettledSelector } from '../../../../state/useSettledSelector';
import { useTheme } from '../../../../theme/theme';
import { useExplainTerm } from '../../../import-guide/components/TermSheetProvider';
import { FOB_LIMITS_USD } from '../../customsRates';
import { useDraftEditor } from '../../draft/DraftProvider';

const LABEL_HIT_SLOP = 13;
const AMOUNT_MIN_WIDTH = 150;

function FobAmount({ suffix, placeholder }: { suffix: string; placeholder: string }) {
  const fobUsd = useSelector(useDraftEditor().selectFobUsd);
  return (
    <FittedAmount variant="label" color={fobUsd ? 'text' : 'textMuted'} textAlign="right">
      {fobUsd ? `${formatUsd(fobUsd)} ${suffix}` : placeholder}
    </FittedAmount>
  );
}

function FobTrack() {
  const { colors } = useTheme();
  const { route, selectFobUsd } = useDraftEditor();
  const fobUsd = useSettledSelector(selectFobUsd);
  const limitFraction = Number(fobUsd ?? 0) / Number(FOB_LIMITS_USD[route]);
  const isOverLimit = limitFraction > 1;
  const filledFraction = isOverLimit ? 1 / limitFraction : limitFraction;
  const excessColor = route === 'exempt' ? colors.chartTaxes : colors.negative;
  return (
    <View
      aria-hidden
      style={[styles.bar, styles.track, !isOverLimit && { backgroundColor: colors.surfaceMuted }]}
    >
      <View
        style={[styles.bar, { width: `${filledFraction * 100}%`, backgroundColor: colors.primary }]}
      />
      {isOverLimit && <View style={[styles.bar, { flex: 1, backgroundColor: excessColor }]} />}
    </View>
  );
}

/** Shows FOB against the limit of the open calculator. */
export function FobGauge() {
  const { t } = useTranslation(['calculator', 'common']);
  const explainTerm = useExplainTerm();
  const fontScale = useFontScale();
  const limit = formatQuantity(Number(FOB_LIMITS_USD[useDraftEditor().route]));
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
        <Box flexGrow={1} flexShrink={1} flexBasis={AMOUNT_MIN_WIDTH * fontScale}>
          <FobAmount
            suffix={t('gauge.ofLimit', { limit })}
            placeholder={t('gauge.limit', { limit })}
          />
        </Box>
      </SplitRow>
      <FobTrack />
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  track: { flexDirection: 'row', gap: 2 },
});
