import { useState } from 'react';

import { formatMoney } from '../utils/money';
import { useCurrentDate } from './useCurrentDate';
import { useMoneyAction } from './useMoneyAction';
import { useCachePayment, usePaymentQuote, useSaveDraftPayment } from './usePayments';

// The shortest term that defers any of the amount.
const DEFAULT_TERM_DAYS = 60;

/**
 * The user's choices for an invoice, the server's quote for them, and the two ways to submit it.
 * `invoiceId` is null until the invoice can be quoted.
 */
export function usePaymentOptions({ invoice, invoiceId, draftPayment, onSubmitted }) {
  const currentDate = useCurrentDate();
  const cachePayment = useCachePayment();
  const [choices, setChoices] = useState({
    mode: draftPayment?.mode ?? 'full',
    termDays: draftPayment?.termDays ?? DEFAULT_TERM_DAYS,
    firstDate: draftPayment?.firstDate >= currentDate ? draftPayment.firstDate : undefined,
  });
  const [acknowledgedVersion, setAcknowledgedVersion] = useState(null);

  const options = { ...choices, termDays: choices.mode === 'full' ? undefined : choices.termDays };
  const confirmation = useMoneyAction(`invoice/${invoiceId}`, { onSuccess: handleSuccess });
  const draftSave = useSaveDraftPayment();
  const quoteQuery = usePaymentQuote(invoiceId, options, confirmation);
  const quote = quoteQuery.data;

  // An edit to the invoice changes its version, which withdraws the acknowledgement.
  const isBankChangeAcknowledged = quote?.invoiceVersion === acknowledgedVersion;

  function handleSuccess(payment) {
    cachePayment(payment);
    onSubmitted(payment);
  }

  function clearErrors() {
    confirmation.resetStatus();
    draftSave.reset();
  }

  function changeChoices(changes) {
    clearErrors();
    setChoices({ ...choices, ...changes });
  }

  function buildBody() {
    const { requestedDate, totalCents } = quote;
    // The screen shows both the invoice and the quote, so the server must refuse if either is old.
    const invoiceVersion = Math.min(invoice.version, quote.invoiceVersion);
    return { invoiceId, ...options, firstDate: requestedDate, invoiceVersion, totalCents };
  }

  function confirmPayment() {
    clearErrors();
    if (confirmation.requireConnection()) {
      confirmation.submitRequest({
        path: '/payments',
        body: { ...buildBody(), acknowledgesBankChange: isBankChangeAcknowledged },
        description: `Scheduling ${formatMoney(quote.totalCents)} for ${invoice.supplierName}`,
      });
    }
  }

  function saveDraft() {
    clearErrors();
    draftSave.mutate(buildBody(), { onSuccess: handleSuccess });
  }

  return {
    choices,
    changeChoices,
    quoteQuery,
    quote,
    isQuoteCurrent: Boolean(quote) && !quoteQuery.isPlaceholderData,
    isBusy: confirmation.isPending || confirmation.isUnconfirmed || draftSave.isPending,
    isBankChangeAcknowledged,
    acknowledgeBankChange: (isChecked) =>
      setAcknowledgedVersion(isChecked ? quote.invoiceVersion : null),
    confirmation,
    confirmPayment,
    draftSave,
    saveDraft,
  };
}
