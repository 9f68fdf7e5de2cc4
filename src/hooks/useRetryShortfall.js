import { sumAmounts } from '../utils/instalments';
import { useWallet } from './useWallet';

/** The cents that the wallet still lacks for the failed debit of `payment`. */
export function useRetryShortfall(payment) {
  const wallet = useWallet().data;
  if (payment.failure?.reason !== 'insufficient_funds') {
    return 0;
  }
  if (!wallet) {
    return payment.failure.shortfallCents ?? 0;
  }
  const failedInstalments = payment.instalments.filter(({ state }) => state === 'failed');
  return Math.max(sumAmounts(failedInstalments) - wallet.balanceCents, 0);
}
