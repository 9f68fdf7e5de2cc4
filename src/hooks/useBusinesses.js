import { updateBusinesses, useSessionStore } from '../stores/sessionStore';
import { useUserQuery } from './useUserQuery';

/** Refreshes the session's businesses, with their roles and balances. */
export function useBusinesses() {
  const { token, businesses, businessesUpdatedAt } = useSessionStore();
  return useUserQuery('/businesses', {
    fetchData: async (api, signal) => {
      const { items } = await api.GET('/businesses', { signal });
      if (useSessionStore.getState().token === token) {
        updateBusinesses(items);
      }
      return items;
    },
    initialData: businesses,
    initialDataUpdatedAt: businessesUpdatedAt,
    meta: { isPersisted: false },
  });
}
