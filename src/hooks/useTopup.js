import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { findRecord, useMoneyActionStore } from '../stores/moneyActionStore';
import { formatMoney } from '../utils/money';
import { useBusinessQuery } from './useBusinessQuery';
import { useMoneyAction } from './useMoneyAction';
import { useSession } from './useSession';

const TOPUP_SCOPE = 'topup';
// A live event normally reports the confirmation first. Polling covers a dropped socket.
const PENDING_POLL_INTERVAL_MS = 5000;

/** Charges the saved card `cardId`, or else the card chosen in the device payment sheet. */
export function useCreateTopup() {
  const action = useMoneyAction(TOPUP_SCOPE);
  const { paymentSheet } = useServices();

  function submitTopup(body) {
    const description = `Top-up of ${formatMoney(body.amountCents)}`;
    return action.submitRequest({ path: '/topups', body, description });
  }

  async function chargeThroughSheet({ amountCents, saveCard }) {
    const payment = await paymentSheet.requestPayment({ amountCents, label: 'Billwren' });
    if (payment) {
      const { result } = await submitTopup({
        amountCents,
        saveCard,
        paymentToken: payment.paymentToken,
      });
      payment.complete({ isAccepted: Boolean(result) && result.status !== 'failed' });
    }
  }

  const sheetCharge = useMutation({ mutationFn: chargeThroughSheet });

  function createTopup({ amountCents, cardId, saveCard }) {
    sheetCharge.reset();
    if (cardId) {
      submitTopup({ amountCents, cardId });
    } else if (action.requireConnection()) {
      sheetCharge.mutate({ amountCents, saveCard });
    }
  }

  return { action, createTopup, isSheetOpen: sheetCharge.isPending, sheetError: sheetCharge.error };
}

/** Returns the request body of a top-up whose outcome is still unknown, if there is one. */
export function useUnresolvedTopup() {
  const { business } = useSession();
  return useMoneyActionStore((state) => findRecord(state, business.id, TOPUP_SCOPE))?.body;
}

/** Returns the latest state of the top-up that was created as `createdEntry`. */
export function useTopup(createdEntry) {
  return useBusinessQuery('/topups/{id}', {
    params: { path: { id: createdEntry.id } },
    initialData: createdEntry,
    refetchInterval: (query) => query.state.data.status === 'pending' && PENDING_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  }).data;
}
