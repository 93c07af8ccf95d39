import CornerDownRight from 'lucide-react-native/icons/corner-down-right';

import { AmountRow } from '../../../components/AmountRow';
import { Box } from '../../../components/Box';
import { useIsLargeText } from '../../../components/fontScale';
import { Icon } from '../../../components/Icon';
import { NumericText } from '../../../components/NumericText';
import { Touchable } from '../../../components/Touchable';
import { formatPen } from '../../../lib/money';
import { isLoss } from '../../calculator/quoteResult';
import type { QuoteSummary } from '../quoteSummary';
import { useQuoteLabels } from '../useQuoteLabels';

interface QuoteRowContentProps {
  quote: QuoteSummary;
  /** Marks the row as a child of the one above it. */
  isNested?: boolean;
}

export function QuoteRowContent({ quote, isNested = false }: QuoteRowContentProps) {
  const { formatName, formatDetails, formatMargin } = useQuoteLabels();
  const isLargeText = useIsLargeText();
  const textVariant = isNested ? undefined : 'bodyStrong';
  return (
    <Box flexDirection="row" alignItems="center" gap="s" paddingVertical={isNested ? 's' : 'm'}>
      {isNested && <Icon icon={CornerDownRight} color="textMuted" size={16} />}
      <Box flex={1}>
        <AmountRow label={formatName(quote)} variant={textVariant} numberOfLines={2}>
          <NumericText variant={textVariant}>{formatPen(quote.totalCostPen)}</NumericText>
        </AmountRow>
        <AmountRow
          label={formatDetails(quote)}
          variant="caption"
          numberOfLines={isLargeText ? 2 : 1}
        >
          {quote.marginPct !== null && (
            <NumericText variant="label" color={isLoss(quote.marginPct) ? 'negative' : 'positive'}>
              {formatMargin(quote)}
            </NumericText>
          )}
        </AmountRow>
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
