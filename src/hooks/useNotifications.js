import { useMutation } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useBusinessCache, usePagedBusinessQuery } from './useBusinessQuery';

export function useNotifications() {
  const query = usePagedBusinessQuery('/notifications');
  return { ...query, unreadCount: query.data?.pages[0].unreadCount ?? 0 };
}

export function useUnreadCount() {
  return useNotifications().unreadCount;
}

/** `mutate({ id, businessId })`. The business may differ from the active one for a tapped push. */
export function useMarkNotificationRead() {
  const api = useApi();
  const cache = useBusinessCache();
  return useMutation({
    mutationFn: ({ id, businessId }) =>
      api.POST('/notifications/{id}/read', { params: { path: { id } }, businessId }),
    onSuccess: () => cache.invalidate('/notifications'),
  });
}

export function useMarkAllNotificationsRead() {
  const api = useApi();
  const cache = useBusinessCache();
  return useMutation({
    mutationFn: () => api.POST('/notifications/read'),
    onSuccess: () => cache.invalidate('/notifications'),
  });
}
