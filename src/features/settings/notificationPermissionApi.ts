import { createQueryFn, queryApi } from '../../state/queryApi';

const notificationPermissionApi = queryApi
  .enhanceEndpoints({ addTagTypes: ['NotificationPermission'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getNotificationPermission: build.query({
        queryFn: createQueryFn(({ services }) => services.notifications.getPermission()),
        providesTags: ['NotificationPermission'],
      }),
      /** Shows the system's prompt unless the user has already answered it. */
      requestNotificationPermission: build.mutation({
        queryFn: createQueryFn(async ({ services: { notifications } }) => {
          const permission = await notifications.getPermission();
          return permission === 'undetermined' ? notifications.requestPermission() : permission;
        }),
        invalidatesTags: ['NotificationPermission'],
      }),
    }),
  });

export const { useRequestNotificationPermissionMutation } = notificationPermissionApi;

/** Returns the permission, and reads it again when the user returns from the system's settings. */
export function useNotificationPermission() {
  return notificationPermissionApi.useGetNotificationPermissionQuery(undefined, {
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  }).data;
}
