import { useState } from 'react';

import { showToast } from '../stores/toastStore';
import { sumAmounts } from '../utils/instalments';
import { formatMoney } from '../utils/money';
import { useBusinessCache } from './useBusinessQuery';
import { useMoneyAction } from './useMoneyAction';
import { getPaymentScope } from './usePayments';
import { useWallet } from './useWallet';

// These refusals mean that the sheet describes a debit that no longer exists.
const OUTDATED_DEBIT_CODES = ['amount_changed', 'instalment_already_paid'];

/**
 * The state of a DebitSheet. `open(payment, instalments)` takes a snapshot, so that a live update
 * cannot change the amount while the user is confirming it.
 */
export function useDebitSheet() {
  const [debit, setDebit] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const cache = useBusinessCache();
  const wallet = useWallet().data;
  const action = useMoneyAction(debit?.scope, { onError: handleError });

  function handleError(error) {
    if (OUTDATED_DEBIT_CODES.includes(error.code)) {
      setIsOpen(false);
      showToast(error.message, { tone: 'danger' });
    } else if (error.code === 'insufficient_funds' && wallet) {
      // The sheet derives the shortfall from the wallet, so that it clears when funds arrive.
      const balanceCents = debit.amountCents - error.details.shortfallCents;
      cache.setData('/wallet', undefined, { ...wallet, balanceCents });
      action.resetStatus();
    }
  }

  function openSheet(payment, instalments) {
    action.resetStatus();
    setDebit(buildDebit(payment, instalments));
    setIsOpen(true);
  }

  return { debit, action, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}

function buildDebit(payment, instalments) {
  const amountCents = sumAmounts(instalments);
  const isRemainder = instalments.length > 1;
  const target = isRemainder
    ? { path: '/payments/{id}/pay-remaining', id: payment.id, body: { amountCents } }
    : { path: '/instalments/{id}/pay', id: instalments[0].id };

  return {
    payment,
    instalments,
    amountCents,
    isRemainder,
    scope: `${getPaymentScope(payment.id)}/debit/${target.id}`,
    request: {
      path: target.path,
      params: { path: { id: target.id } },
      body: target.body,
      description: `Paying ${formatMoney(amountCents)} for ${payment.supplierName}`,
    },
  };
}
