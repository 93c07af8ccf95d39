import type { TrackedShipment } from '../../services/Tracker';
import { createQueryFn, queryApi } from '../../state/queryApi';
import {
  findLinkedQuote,
  findLinkedShipment,
  saveQuoteLink,
  type QuoteLink,
} from './quoteLinkRepository';
import { refreshActiveShipments, refreshShipment } from './refreshShipments';
import type { Shipment } from './shipment';
import {
  findShipmentWithEvents,
  listActiveShipments,
  listShipmentPage,
  SHIPMENT_PAGE_SIZE,
} from './shipmentQueries';
import {
  applyTrackedShipment,
  deleteShipment,
  restoreShipment,
  updateShipment,
  type DeletedShipment,
} from './shipmentRepository';
import { trackShipment } from './trackShipment';

export const trackingApi = queryApi
  .enhanceEndpoints({ addTagTypes: ['Shipment', 'Quote'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listShipments: build.infiniteQuery<Shipment[], void, number>({
        infiniteQueryOptions: {
          initialPageParam: 0,
          getNextPageParam: (lastPage, pages) =>
            lastPage.length === SHIPMENT_PAGE_SIZE ? pages.length : null,
        },
        queryFn: createQueryFn(({ db }, { pageParam }: { pageParam: number }) =>
          listShipmentPage(db, pageParam),
        ),
        providesTags: ['Shipment'],
      }),
      listWatchedNumbers: build.query({
        queryFn: createQueryFn(async ({ db }) =>
          (await listActiveShipments(db)).map(({ trackingNumber }) => trackingNumber),
        ),
        providesTags: ['Shipment'],
      }),
      getShipment: build.query({
        queryFn: createQueryFn(({ db }, id: string) => findShipmentWithEvents(db, id)),
        providesTags: ['Shipment'],
      }),
      getLinkedQuote: build.query({
        queryFn: createQueryFn(({ db }, shipmentId: string) => findLinkedQuote(db, shipmentId)),
        providesTags: ['Quote'],
      }),
      getLinkedShipment: build.query({
        queryFn: createQueryFn(({ db }, quoteId: string) => findLinkedShipment(db, quoteId)),
        providesTags: ['Shipment', 'Quote'],
      }),
      trackShipment: build.mutation({
        queryFn: createQueryFn(trackShipment),
        invalidatesTags: ['Shipment'],
      }),
      refreshShipment: build.mutation({
        queryFn: createQueryFn(refreshShipment),
        invalidatesTags: ['Shipment'],
      }),
      refreshActiveShipments: build.mutation({
        queryFn: createQueryFn(refreshActiveShipments),
        invalidatesTags: ['Shipment'],
      }),
      applyPushedShipment: build.mutation({
        queryFn: createQueryFn(({ db }, tracked: TrackedShipment) =>
          applyTrackedShipment(db, tracked),
        ),
        invalidatesTags: ['Shipment'],
      }),
      markShipmentSeen: build.mutation({
        queryFn: createQueryFn(({ db }, id: string) =>
          updateShipment(db, id, { hasUnseenChange: 0 }),
        ),
        invalidatesTags: ['Shipment'],
      }),
      renameShipment: build.mutation({
        queryFn: createQueryFn(({ db, services }, { id, label }: Pick<Shipment, 'id' | 'label'>) =>
          updateShipment(db, id, { label, updatedAt: services.clock.now().toISOString() }),
        ),
        invalidatesTags: ['Shipment'],
      }),
      deleteShipment: build.mutation({
        queryFn: createQueryFn(({ db }, id: string) => deleteShipment(db, id)),
        invalidatesTags: ['Shipment', 'Quote'],
      }),
      restoreShipment: build.mutation({
        queryFn: createQueryFn(({ db, services }, deleted: DeletedShipment) =>
          restoreShipment(db, deleted, services.clock.now()),
        ),
        invalidatesTags: ['Shipment', 'Quote'],
      }),
      saveQuoteLink: build.mutation({
        queryFn: createQueryFn(({ db, services }, link: QuoteLink) =>
          saveQuoteLink(db, link, services.clock.now()),
        ),
        invalidatesTags: ['Quote'],
      }),
    }),
  });

export const {
  useListShipmentsInfiniteQuery,
  useListWatchedNumbersQuery,
  useGetShipmentQuery,
  useGetLinkedQuoteQuery,
  useGetLinkedShipmentQuery,
  useTrackShipmentMutation,
  useRefreshShipmentMutation,
  useRefreshActiveShipmentsMutation,
  useApplyPushedShipmentMutation,
  useMarkShipmentSeenMutation,
  useRenameShipmentMutation,
  useDeleteShipmentMutation,
  useRestoreShipmentMutation,
  useSaveQuoteLinkMutation,
} = trackingApi;
