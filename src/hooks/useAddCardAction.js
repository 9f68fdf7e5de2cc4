import { showToast } from '../stores/toastStore';
import { playErrorHaptic, playSuccessHaptic } from '../utils/haptics';
import { describeCard } from '../utils/walletSummaries';
import { useAddCard } from './useCards';
import { useIsOnline } from './useIsOnline';
import { usePaymentSheet } from './usePaymentSheet';
import { useSession } from './useSession';

/** The "Add a card" action with its feedback, and the reason when it cannot be used. */
export function useAddCardAction(onAdded) {
  const { canMoveMoney } = useSession();
  const isOnline = useIsOnline();
  const paymentSheet = usePaymentSheet();
  const mutation = useAddCard();

  function getDisabledReason() {
    if (!canMoveMoney) {
      return 'Only an owner or approver can change cards.';
    }
    if (!isOnline) {
      return 'Go online to change cards.';
    }
    return paymentSheet.isAvailable ? null : `Set up ${paymentSheet.name} to add a card.`;
  }

  function handleSuccess(card) {
    if (card) {
      playSuccessHaptic();
      showToast(`${describeCard(card)} saved`);
      onAdded?.(card);
    }
  }

  return {
    addCard: () =>
      mutation.mutate(undefined, { onSuccess: handleSuccess, onError: playErrorHaptic }),
    isPending: mutation.isPending,
    error: mutation.error,
    disabledReason: getDisabledReason(),
  };
}
