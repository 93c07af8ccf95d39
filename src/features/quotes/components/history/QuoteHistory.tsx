import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useState } from 'react';

import { Box } from '../../../../components/Box';
import { PagedList } from '../../../../components/PagedList';
import { useListContentStyle } from '../../../../components/useListContentStyle';
import { useNow } from '../../../../services/useNow';
import { buildHistoryItems, type HistoryItem } from '../../historyItems';
import { useListHistoryInfiniteQuery } from '../../quotesApi';
import { NoMatchState } from '../NoMatchState';
import { HistoryFilters, type HistoryFilter } from './HistoryFilters';
import { HistoryRow } from './HistoryRow';

const NO_FILTER: HistoryFilter = { search: '' };

interface QuoteHistoryProps {
  /** A new function renders every visible row again. */
  onOpenQuote: (quoteId: string) => void;
}

/** The filters and the list, for a device that has at least one quote. */
export function QuoteHistory({ onOpenQuote }: QuoteHistoryProps) {
  const contentStyle = useListContentStyle();
  const [filter, setFilter] = useState(NO_FILTER);
  const { search, route, supplier } = filter;
  const query = useListHistoryInfiniteQuery({ search, route, supplierKey: supplier?.key });
  const startOfTodayMs = startOfDay(useNow()).getTime();
  const items = useMemo(
    () => buildHistoryItems(query.data?.pages.flat() ?? [], new Date(startOfTodayMs)),
    [query.data, startOfTodayMs],
  );
  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => <HistoryRow item={item} onOpenQuote={onOpenQuote} />,
    [onOpenQuote],
  );

  return (
    <Box flex={1}>
      <HistoryFilters filter={filter} onChange={setFilter} />
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        contentContainerStyle={contentStyle}
        emptyState={<NoMatchState onClearFilters={() => setFilter(NO_FILTER)} />}
      />
    </Box>
  );
}
