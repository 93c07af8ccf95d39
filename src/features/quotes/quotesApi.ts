import { createQueryFn, queryApi } from '../../state/queryApi';
import { findQuote } from './quoteRepository';
import { findQuoteSummary } from './quoteSummaryRepository';

export const quotesApi = queryApi.enhanceEndpoints({ addTagTypes: ['Quote'] }).injectEndpoints({
  endpoints: (build) => ({
    getQuote: build.query({
      queryFn: createQueryFn(({ db }, id: string) => findQuote(db, id)),
      providesTags: ['Quote'],
    }),
    getQuoteSummary: build.query({
      queryFn: createQueryFn(({ db }, id: string) => findQuoteSummary(db, id)),
      providesTags: ['Quote'],
    }),
  }),
});

export const { useGetQuoteQuery, useGetQuoteSummaryQuery } = quotesApi;
