import { createQueryFn, queryApi } from '../../state/queryApi';
import { countRecords } from './readDeviceData';

/** The tags of every cached read of the device's database. */
export const DEVICE_DATA_TAGS = ['Quote', 'Shipment', 'RateAlert', 'ProductCost'] as const;

export const backupApi = queryApi
  .enhanceEndpoints({ addTagTypes: DEVICE_DATA_TAGS })
  .injectEndpoints({
    endpoints: (build) => ({
      countRecords: build.query({
        queryFn: createQueryFn(({ db }) => countRecords(db)),
        providesTags: DEVICE_DATA_TAGS,
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const { useCountRecordsQuery } = backupApi;
