import type { Language } from '../../lib/Language';
import { createQueryFn, queryApi } from '../../state/queryApi';
import { notifyFiredAlerts } from './checkRateAlerts';
import type { AlertCondition, RateAlert } from './rateAlert';
import {
  createAlert,
  deleteAlert,
  insertAlert,
  listAlerts,
  updateAlert,
} from './rateAlertRepository';

type AlertEdit = Pick<RateAlert, 'id'> & Partial<AlertCondition & Pick<RateAlert, 'enabled'>>;

export const rateAlertsApi = queryApi
  .enhanceEndpoints({ addTagTypes: ['RateAlert'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listAlerts: build.query({
        queryFn: createQueryFn(({ db }) => listAlerts(db)),
        providesTags: ['RateAlert'],
      }),
      createAlert: build.mutation({
        queryFn: createQueryFn(({ db, services }, condition: AlertCondition) =>
          createAlert(db, condition, services.clock.now()),
        ),
        invalidatesTags: ['RateAlert'],
      }),
      /** An edited alert is armed again. */
      editAlert: build.mutation({
        queryFn: createQueryFn(({ db, services }, { id, ...changes }: AlertEdit) =>
          updateAlert(db, id, { ...changes, armed: 1 }, services.clock.now()),
        ),
        invalidatesTags: ['RateAlert'],
      }),
      deleteAlert: build.mutation({
        queryFn: createQueryFn(({ db }, id: string) => deleteAlert(db, id)),
        invalidatesTags: ['RateAlert'],
      }),
      restoreAlert: build.mutation({
        queryFn: createQueryFn(({ db }, alert: RateAlert) => insertAlert(db, alert)),
        invalidatesTags: ['RateAlert'],
      }),
      notifyFiredAlerts: build.mutation({
        queryFn: createQueryFn((context, language: Language) =>
          notifyFiredAlerts(context, language),
        ),
        invalidatesTags: ['RateAlert'],
      }),
    }),
  });

export const {
  useListAlertsQuery,
  useCreateAlertMutation,
  useEditAlertMutation,
  useDeleteAlertMutation,
  useRestoreAlertMutation,
  useNotifyFiredAlertsMutation,
} = rateAlertsApi;
