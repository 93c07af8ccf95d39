import { createQueryFn, queryApi } from '../../state/queryApi';
import type { Quote, QuoteCursor } from './quote';
import { findQuote, findQuoteFamily, listProductQuotes, listQuotesById } from './quoteRepository';
import {
  listHistoryEntries,
  listQuoteSummaries,
  type HistoryEntry,
  type QuoteFilter,
} from './quoteSummaryRepository';
import { listSavedNames, type SavedName, type SavedNameFilter } from './savedNameRepository';

const PAGE_SIZE = 30;
const RECENT_QUOTE_COUNT = 4;
const SUGGESTION_COUNT = 6;

interface PageArgument<Filter, PageParam> {
  queryArg: Filter;
  pageParam: PageParam;
}

const keysetPaging = {
  initialPageParam: null,
  getNextPageParam(lastPage: QuoteCursor[]): QuoteCursor | undefined {
    const lastQuote = lastPage[PAGE_SIZE - 1];
    return lastQuote && { createdAt: lastQuote.createdAt, id: lastQuote.id };
  },
};

/** Dropping a closed list's pages keeps the next opening at the cost of one page. */
const pagedListOptions = { providesTags: ['Quote'], keepUnusedDataFor: 0 } as const;

export const quotesApi = queryApi.enhanceEndpoints({ addTagTypes: ['Quote'] }).injectEndpoints({
  endpoints: (build) => ({
    getQuote: build.query({
      queryFn: createQueryFn(({ db }, id: string) => findQuote(db, id)),
      providesTags: ['Quote'],
    }),
    getQuoteFamily: build.query({
      queryFn: createQueryFn(({ db }, id: string) => findQuoteFamily(db, id)),
      providesTags: ['Quote'],
    }),
    listQuotesById: build.query({
      queryFn: createQueryFn(({ db }, ids: readonly string[]) => listQuotesById(db, ids)),
      providesTags: ['Quote'],
    }),
    listRecentQuotes: build.query({
      queryFn: createQueryFn(({ db }) => listQuoteSummaries(db, { limit: RECENT_QUOTE_COUNT })),
      providesTags: ['Quote'],
    }),
    suggestNames: build.query({
      queryFn: createQueryFn(({ db }, filter: SavedNameFilter) =>
        listSavedNames(db, filter, { offset: 0, limit: SUGGESTION_COUNT }),
      ),
      providesTags: ['Quote'],
    }),
    listHistory: build.infiniteQuery<HistoryEntry[], QuoteFilter, QuoteCursor | null>({
      ...pagedListOptions,
      infiniteQueryOptions: keysetPaging,
      queryFn: createQueryFn(
        ({ db }, { queryArg, pageParam }: PageArgument<QuoteFilter, QuoteCursor | null>) =>
          listHistoryEntries(db, { ...queryArg, cursor: pageParam, limit: PAGE_SIZE }),
      ),
    }),
    listProductQuotes: build.infiniteQuery<Quote[], string, QuoteCursor | null>({
      ...pagedListOptions,
      infiniteQueryOptions: keysetPaging,
      queryFn: createQueryFn(
        ({ db }, { queryArg, pageParam }: PageArgument<string, QuoteCursor | null>) =>
          listProductQuotes(db, { productKey: queryArg, cursor: pageParam, limit: PAGE_SIZE }),
      ),
    }),
    listSavedNames: build.infiniteQuery<SavedName[], SavedNameFilter, number>({
      ...pagedListOptions,
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: (lastPage, _pages, offset) =>
          lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
      },
      queryFn: createQueryFn(
        ({ db }, { queryArg, pageParam }: PageArgument<SavedNameFilter, number>) =>
          listSavedNames(db, queryArg, { offset: pageParam, limit: PAGE_SIZE }),
      ),
    }),
  }),
});

export const {
  useGetQuoteQuery,
  useGetQuoteFamilyQuery,
  useListQuotesByIdQuery,
  useListRecentQuotesQuery,
  useSuggestNamesQuery,
  useListHistoryInfiniteQuery,
  useListProductQuotesInfiniteQuery,
  useListSavedNamesInfiniteQuery,
} = quotesApi;
