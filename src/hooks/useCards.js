import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useApi } from './useApi';
import { useBusinessCache, useBusinessQuery } from './useBusinessQuery';

// The payment sheet library refuses a total of zero. The server charges nothing to save a card.
const CARD_CHECK = { amountCents: 100, label: 'Billwren (card check, not charged)' };

export function useCards() {
  return useBusinessQuery('/cards');
}

/** Saves a card from the device payment sheet. The result is null when the user cancels. */
export function useAddCard() {
  const api = useApi();
  const cache = useBusinessCache();
  const { paymentSheet } = useServices();

  async function addCard() {
    const payment = await paymentSheet.requestPayment(CARD_CHECK);
    if (!payment) {
      return null;
    }
    let card = null;
    try {
      card = await api.POST('/cards', { body: { paymentToken: payment.paymentToken } });
      return card;
    } finally {
      payment.complete({ isAccepted: card !== null });
    }
  }

  return useMutation({ mutationFn: addCard, onSuccess: () => cache.invalidate('/cards') });
}

export function useRemoveCard() {
  const api = useApi();
  const cache = useBusinessCache();
  return useMutation({
    mutationFn: (id) => api.DELETE('/cards/{id}', { params: { path: { id } } }),
    onSuccess: () => cache.invalidate('/cards', '/wallet'),
  });
}
