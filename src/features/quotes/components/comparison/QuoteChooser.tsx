import { skipToken } from '@reduxjs/toolkit/query/react';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../../components/Box';
import { Button } from '../../../../components/Button';
import { MAX_FOOTER_FONT_SCALE, MaxFontScaleContext } from '../../../../components/fontScale';
import { OptionRow } from '../../../../components/OptionRow';
import { PagedList } from '../../../../components/PagedList';
import { Text } from '../../../../components/Text';
import { useListContentStyle } from '../../../../components/useListContentStyle';
import { useDateFormat } from '../../../../i18n/useDateFormat';
import { normalizeSearchText } from '../../../../lib/text/normalizeSearchText';
import { useNow } from '../../../../services/useNow';
import { formatOrderLine } from '../../../calculator/itemText';
import {
  listProductItems,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
} from '../../comparison/compareSuppliers';
import { selectDefaultQuotes } from '../../comparison/selectDefaultQuotes';
import type { Quote } from '../../quote';
import { useGetQuoteQuery, useListProductQuotesInfiniteQuery } from '../../quotesApi';
import { NoMatchState } from '../NoMatchState';

interface QuoteChooserProps {
  productName: string;
  /** The quote that the user came from. It is listed first and starts selected. */
  originQuoteId?: string;
  onCompare: (quoteIds: string[]) => void;
  onQuoteAnotherSupplier: (quoteId: string) => void;
}

export function QuoteChooser({
  productName,
  originQuoteId,
  onCompare,
  onQuoteAnotherSupplier,
}: QuoteChooserProps) {
  const { t } = useTranslation('quotes');
  const { formatDay } = useDateFormat();
  const now = useNow();
  const contentStyle = useListContentStyle();
  const productKey = normalizeSearchText(productName);
  const query = useListProductQuotesInfiniteQuery(productKey);
  const { data: originQuote } = useGetQuoteQuery(originQuoteId ?? skipToken);
  const quotes = useMemo(() => {
    const listedQuotes = query.data?.pages.flat() ?? [];
    if (!originQuote || listedQuotes.length === 0) return listedQuotes;
    return [originQuote, ...listedQuotes.filter(({ id }) => id !== originQuote.id)];
  }, [query.data, originQuote]);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selectedIds = chosenIds ?? selectDefaultQuotes(quotes);
  const canCompare = selectedIds.length >= MIN_COMPARED_COUNT;
  const hasEnoughQuotes = quotes.length >= MIN_COMPARED_COUNT;
  const [firstQuote] = quotes;

  function renderQuote({ item: { id, supplier, input, createdAt } }: { item: Quote }) {
    const isSelected = selectedIds.includes(id);
    const orderLines = listProductItems(input, productKey).map((item) =>
      formatOrderLine(item, input.inputCurrency),
    );
    return (
      <Box paddingBottom="s">
        <OptionRow
          role="checkbox"
          label={supplier || t('noSupplier')}
          description={[...orderLines, formatDay(createdAt, now)].join(' · ')}
          isSelected={isSelected}
          isDisabled={!isSelected && selectedIds.length >= MAX_COMPARED_COUNT}
          onPress={() =>
            setChosenIds(
              isSelected
                ? selectedIds.filter((selectedId) => selectedId !== id)
                : [...selectedIds, id],
            )
          }
        />
      </Box>
    );
  }

  return (
    <Box flex={1}>
      <PagedList
        query={query}
        items={quotes}
        keyExtractor={(quote) => quote.id}
        renderItem={renderQuote}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Box gap="xs" padding="xs" paddingBottom="l">
            <Text variant="amount" role="heading" numberOfLines={2}>
              {productName}
            </Text>
            <Text color="textMuted">
              {hasEnoughQuotes
                ? t('comparison.chooseQuotes', { min: MIN_COMPARED_COUNT, max: MAX_COMPARED_COUNT })
                : t('comparison.needsSecondQuote')}
            </Text>
          </Box>
        }
        emptyState={<NoMatchState />}
      />
      {firstQuote && (
        <Box gap="s" paddingTop="m" style={contentStyle}>
          <MaxFontScaleContext value={MAX_FOOTER_FONT_SCALE}>
            <Button
              variant={hasEnoughQuotes ? 'tonal' : 'primary'}
              icon={Plus}
              label={t('copy.anotherSupplier')}
              onPress={() => onQuoteAnotherSupplier(firstQuote.id)}
            />
            {hasEnoughQuotes && (
              <Button
                label={
                  canCompare
                    ? t('comparison.compareSelected', { quoteCount: selectedIds.length })
                    : t('comparison.selectMore', { min: MIN_COMPARED_COUNT })
                }
                isDisabled={!canCompare}
                onPress={() => onCompare(selectedIds)}
              />
            )}
          </MaxFontScaleContext>
        </Box>
      )}
    </Box>
  );
}
