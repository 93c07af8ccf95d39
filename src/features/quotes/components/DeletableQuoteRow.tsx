import { Box } from '../../../components/Box';
import { Divider } from '../../../components/Divider';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { useTheme } from '../../../theme/theme';
import type { QuoteItem } from '../historyItems';
import { useDeleteQuote } from '../useDeleteQuote';
import { useQuoteLabels } from '../useQuoteLabels';
import { QuoteRowContent } from './QuoteRow';

interface DeletableQuoteRowProps {
  item: QuoteItem;
  isNested?: boolean;
  onOpen: (quoteId: string) => void;
}

/** The rows of a group draw one card between them, which lets a list virtualize each row. */
export function DeletableQuoteRow({ item, isNested = false, onOpen }: DeletableQuoteRowProps) {
  const { borderRadii } = useTheme();
  const { formatAccessibleName } = useQuoteLabels();
  const deleteQuote = useDeleteQuote();
  const { quote, isFirstInGroup, isLastInGroup } = item;
  const topRadius = isFirstInGroup ? borderRadii.card : 0;
  const bottomRadius = isLastInGroup ? borderRadii.card : 0;

  return (
    <SwipeableRow
      itemId={quote.id}
      label={formatAccessibleName(quote)}
      onPress={() => onOpen(quote.id)}
      onDelete={() => deleteQuote(quote)}
      style={{
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius,
      }}
    >
      <Box paddingHorizontal="l" paddingBottom={isNested ? 'xs' : 'none'}>
        {!isFirstInGroup && !isNested && <Divider />}
        <QuoteRowContent quote={quote} isNested={isNested} />
      </Box>
    </SwipeableRow>
  );
}
