import { useBusinessQuery, usePagedBusinessQuery } from './useBusinessQuery';

/** `status` is 'upcoming' or 'completed'. */
export function useInstalmentPlans(status) {
  return usePagedBusinessQuery('/instalments', { params: { query: { status } } });
}

export function useNextInstalments() {
  return useBusinessQuery('/instalments/next');
}
