import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FailureState } from './FailureState';
import { ListSkeleton } from './Skeleton';

/** The part of an infinite query's result that a list needs. */
interface PagedQuery {
  originalArgs?: unknown;
  error?: unknown;
  isLoading: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ItemSeparatorComponent'
  | 'ListHeaderComponent'
  | 'contentContainerStyle'
>;

interface PagedListProps<Item> extends ListProps<Item> {
  query: PagedQuery;
  items: readonly Item[];
  emptyState: ReactNode;
}

/** FlashList would otherwise keep a row that is added at the top out of view. */
const SCROLL_ANCHORING = { disabled: true };

/** A virtualized list that loads `query` page by page, with its loading, error and empty states. */
export function PagedList<Item>({ query, items, emptyState, ...listProps }: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const filterKey = JSON.stringify(query.originalArgs);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderPlaceholder(): ReactNode {
    if (query.error) {
      return <FailureState error={query.error} onRetry={query.refetch} />;
    }
    return query.isLoading ? <ListSkeleton /> : emptyState;
  }

  if (query.error || items.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[listProps.contentContainerStyle, styles.placeholder]}
      >
        {renderPlaceholder()}
      </ScrollView>
    );
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1, paddingTop: 8 } });
