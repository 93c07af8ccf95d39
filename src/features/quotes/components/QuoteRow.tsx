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

/** With less room than this for the name, the figures wrap under it. */
const MIN_NAME_WIDTH = 110;

interface QuoteRowContentProps {
  quote: QuoteSummary;
  /** Marks the row as a child of the one above it. */
  isNested?: boolean;
}

export function QuoteRowContent({ quote, isNested = false }: QuoteRowContentProps) {
  const { formatName, formatDetails, formatMargin } = useQuoteLabels();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const Figures = isLargeText ? SplitRow : Box;
  const textVariant = isNested ? undefined : 'bodyStrong';
  return (
    <Box flexDirection="row" alignItems="center" gap="s" paddingVertical={isNested ? 's' : 'm'}>
      {isNested && <Icon icon={CornerDownRight} color="textMuted" size={16} />}
      <SplitRow flex={1} alignItems="flex-start">
        <Box flexGrow={1} flexShrink={1} flexBasis={MIN_NAME_WIDTH * fontScale}>
          <Text variant={textVariant} numberOfLines={2}>
            {formatName(quote)}
          </Text>
          <Text variant="caption" numberOfLines={isLargeText ? 2 : 1}>
            {formatDetails(quote)}
          </Text>
        </Box>
        <Figures alignItems="flex-end" width={isLargeText ? '100%' : undefined}>
          <NumericText variant={textVariant}>{formatPen(quote.totalCostPen)}</NumericText>
          {quote.marginPct !== null && (
            <NumericText variant="label" color={isLoss(quote.marginPct) ? 'negative' : 'positive'}>
              {formatMargin(quote)}
            </NumericText>
          )}
        </Figures>
      </SplitRow>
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
