import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Chip, ChipRow } from '../../../../components/Chip';
import { FailureBanner } from '../../../../components/FailureBanner';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { formatPen } from '../../../../lib/money';
import { getItemName } from '../../../calculator/itemText';
import { useGetQuoteQuery } from '../../../quotes/quotesApi';
import { summarizeQuote } from '../../../quotes/quoteSummary';
import { useQuoteLabels } from '../../../quotes/useQuoteLabels';
import { listQuoteItemValues, type QuoteItemValues } from '../../quoteItems';

interface SourceQuoteProps {
  quoteId: string;
  onSelectItem: (item: QuoteItemValues) => void;
  onRemove: () => void;
}

/** The quote that a product comes from, with the unit cost of each of its items. */
export function SourceQuote({ quoteId, onSelectItem, onRemove }: SourceQuoteProps) {
  const { t } = useTranslation('storefront');
  const { t: translateCalculator } = useTranslation('calculator');
  const { formatName } = useQuoteLabels();
  const { currentData: quote, error, refetch } = useGetQuoteQuery(quoteId);
  const summary = useMemo(() => quote && summarizeQuote(quote), [quote]);
  const items = useMemo(() => quote && listQuoteItemValues(quote), [quote]);

  function formatItem({ name, unitCostPen }: QuoteItemValues, index: number): string {
    return `${formatPen(unitCostPen)} · ${getItemName(translateCalculator, { productName: name }, index)}`;
  }

  return (
    <Box>
      <ListRow
        icon={FileText}
        title={t('sourceQuote.title')}
        subtitle={summary === null ? t('sourceQuote.missing') : summary && formatName(summary)}
        accessory={
          <IconButton
            icon={X}
            color="textMuted"
            label={t('sourceQuote.remove')}
            onPress={onRemove}
          />
        }
      />
      <FailureBanner error={error} onRetry={refetch} />
      {items && (
        <>
          <Text variant="caption">{t('sourceQuote.chooseItem')}</Text>
          <ChipRow>
            {items.map((item, index) => (
              <Chip
                key={index}
                variant="suggestion"
                label={formatItem(item, index)}
                onPress={() => onSelectItem(item)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Box>
  );
}
