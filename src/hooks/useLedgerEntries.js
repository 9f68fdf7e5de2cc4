import { useBusinessQuery, usePagedBusinessQuery } from './useBusinessQuery';

const RECENT_ENTRY_COUNT = 3;

export function useLedgerEntries() {
  return usePagedBusinessQuery('/ledger-entries');
}

export function useRecentLedgerEntries() {
  return useBusinessQuery('/ledger-entries', { params: { query: { limit: RECENT_ENTRY_COUNT } } });
}
