import { useMemo } from 'react';

import { useListShipmentsInfiniteQuery } from './trackingApi';

/** Returns the saved shipments that have been read so far, in list order, and their query. */
export function useShipmentPages() {
  const query = useListShipmentsInfiniteQuery();
  const shipments = useMemo(() => query.data?.pages.flat() ?? [], [query.data]);
  return { shipments, query };
}
