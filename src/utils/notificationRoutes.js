/** The screen that deals with a notification or a push, or null when the inbox text is all there is. */
export function getNotificationRoute({ kind, targetId, businessId, needsAction = true }) {
  switch (kind) {
    case 'review_needed':
      return { name: 'InvoiceReview', params: { invoiceId: targetId } };
    case 'debit_failed':
      // A declined refill has no payment, and targets the business.
      return targetId === businessId
        ? { name: 'AutoRefill' }
        : { name: 'PaymentDetail', params: { paymentId: targetId } };
    case 'payment_paid':
    case 'shortfall_expected':
      return { name: 'PaymentDetail', params: { paymentId: targetId } };
    case 'low_balance':
      return { name: needsAction ? 'AddFunds' : 'Activity' };
    case 'email_rejected':
      return { name: 'InvoiceCapture' };
    default:
      return null;
  }
}
