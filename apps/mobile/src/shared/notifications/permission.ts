import { queryOptions, skipToken } from '@tanstack/react-query';
import { queryClient } from '../lib';
import { notifier } from './notifier';

/** Read again whenever the app comes to the front, since it is changed in system settings. */
export const permissionQuery = queryOptions({
  queryKey: ['notification-permission'],
  queryFn: notifier?.readPermission ?? skipToken,
  refetchOnReconnect: false,
});

export async function askPermission() {
  queryClient.setQueryData(permissionQuery.queryKey, await notifier?.askPermission());
}
