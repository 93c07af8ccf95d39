import CornerDownRight from 'lucide-react-native/icons/corner-down-right';

import { Box } from '../../../components/Box';
import { useFontScale, useIsLargeText } from '../../../components/fontScale';
import { Icon } from '../../../components/Icon';
import { NumericText } from '../../../components/NumericText';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatPen } from '../../../lib/money';
import { isLoss } from '../../calculator/quoteResult';
import type { QuoteSummary } from '../quoteSummary';
import { useQuoteLabels } from '../useQuoteLabels';

/** With less room than this for a line's text, its figure wraps under it. */
const MIN_TEXT_WIDTH = 110;

interface QuoteRowContentProps {
  quote: QuoteSummary;
  /** Marks the row as a child of the one above it. */
  isNested?: boolean;
}

export function QuoteRowContent({ quote, isNested = false }: QuoteRowContentProps) {
  const { formatName, formatDetails, formatMargin } = useQuoteLabels();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const leadingTextStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale };
  const textVariant = isNested ? undefined : 'bodyStrong';
  return (
    <Box flexDirection="row" alignItems="center" gap="s" paddingVertical={isNested ? 's' : 'm'}>
      {isNested && <Icon icon={CornerDownRight} color="textMuted" size={16} />}
      <Box flex={1}>
        <SplitRow alignItems="flex-start" rowGap="none">
          <Text variant={textVariant} numberOfLines={2} style={leadingTextStyle}>
            {formatName(quote)}
          </Text>
          <NumericText variant={textVariant}>{formatPen(quote.totalCostPen)}</NumericText>
        </SplitRow>
        <SplitRow columnGap="s" rowGap="none">
          <Text variant="caption" numberOfLines={isLargeText ? 2 : 1} style={leadingTextStyle}>
            {formatDetails(quote)}
          </Text>
          {quote.marginPct !== null && (
            <NumericText variant="label" color={isLoss(quote.marginPct) ? 'negative' : 'positive'}>
              {formatMargin(quote)}
            </NumericText>
          )}
        </SplitRow>
      </Box>
    </Box>
  );
}

export function QuoteRow({ quote, onPress }: { quote: QuoteSummary; onPress: () => void }) {
  const { formatAccessibleName } = useQuoteLabels();
  return (
    <Touchable label={formatAccessibleName(quote)} onPress={onPress}>
      <QuoteRowContent quote={quote} />
    </Touchable>
  );
}
