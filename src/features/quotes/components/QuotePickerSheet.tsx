import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '../../../components/Divider';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { Sheet, type SheetProps } from '../../../components/Sheet';
import { useListHistoryInfiniteQuery } from '../quotesApi';
import type { QuoteSummary } from '../quoteSummary';
import { NoMatchState } from './NoMatchState';
import { NoQuotesState } from './NoQuotesState';
import { QuoteRow } from './QuoteRow';

interface QuotePickerProps {
  onSelect: (quote: QuoteSummary) => unknown;
  /** Offered while there is no quote to select. */
  onStartCalculation: () => void;
}

function QuotePicker({ onSelect, onStartCalculation }: QuotePickerProps) {
  const { t } = useTranslation('quotes');
  const [search, setSearch] = useState('');
  const query = useListHistoryInfiniteQuery({ search });
  const quotes = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);
  const hasNoQuotes = search === '' && query.currentData?.pages[0]?.length === 0;
  const noQuotesState = (
    <NoQuotesState message={t('empty.pickerMessage')} onStartCalculation={onStartCalculation} />
  );
  return (
    <>
      {!hasNoQuotes && <SearchField label={t('search')} value={search} onChangeText={setSearch} />}
      <PagedList
        query={query}
        items={quotes}
        keyExtractor={(quote) => quote.id}
        renderItem={({ item }) => <QuoteRow quote={item} onPress={() => onSelect(item)} />}
        ItemSeparatorComponent={Divider}
        emptyState={search === '' ? noQuotesState : <NoMatchState />}
      />
    </>
  );
}

/** Lists the base quotes. The caller closes it once it has handled the selection. */
export function QuotePickerSheet({
  onSelect,
  onStartCalculation,
  ...sheetProps
}: QuotePickerProps & Pick<SheetProps, 'isOpen' | 'title' | 'onClose'>) {
  function startCalculation(): void {
    sheetProps.onClose();
    onStartCalculation();
  }

  return (
    <Sheet {...sheetProps} layout="list">
      <QuotePicker onSelect={onSelect} onStartCalculation={startCalculation} />
    </Sheet>
  );
}
