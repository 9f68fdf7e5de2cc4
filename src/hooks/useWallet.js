import { useMutation } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useBusinessCache, useBusinessQuery } from './useBusinessQuery';

export function useWallet() {
  return useBusinessQuery('/wallet');
}

/** Reads 30 days once; the 7-day chart is its tail, so changing range needs no request. */
export function useDailyBalances() {
  return useBusinessQuery('/daily-balances', { params: { query: { range: 30 } } });
}

function useUpdateWalletSettings(path) {
  const api = useApi();
  const cache = useBusinessCache();
  return useMutation({
    mutationFn: (body) => api.PUT(path, { body }),
    onSuccess: (wallet) => cache.setData('/wallet', undefined, wallet),
  });
}

export function useUpdateAutoRefill() {
  return useUpdateWalletSettings('/wallet/auto-refill');
}

export function useUpdateLowBalanceAlert() {
  return useUpdateWalletSettings('/wallet/low-balance-alert');
}
