import { getNotificationRoute } from './notificationRoutes';

const paymentRoute = { name: 'PaymentDetail', params: { paymentId: 'target' } };

test.each([
  [{ kind: 'review_needed' }, { name: 'InvoiceReview', params: { invoiceId: 'target' } }],
  [{ kind: 'debit_failed' }, paymentRoute],
  [{ kind: 'debit_failed', targetId: 'business' }, { name: 'AutoRefill' }],
  [{ kind: 'payment_paid' }, paymentRoute],
  [{ kind: 'shortfall_expected' }, paymentRoute],
  [{ kind: 'low_balance' }, { name: 'AddFunds' }],
  [{ kind: 'low_balance', needsAction: false }, { name: 'Activity' }],
  [{ kind: 'email_rejected' }, { name: 'InvoiceCapture' }],
  [{ kind: 'added_in_a_later_version' }, null],
])('routes %j', (notification, expected) => {
  const actual = getNotificationRoute({
    businessId: 'business',
    targetId: 'target',
    ...notification,
  });

  expect(actual).toEqual(expected);
});
