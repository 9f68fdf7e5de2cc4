import { buildPage } from '../../dev/fakes/server/common';
import * as examples from '../../dev/fakes/server/paymentExamples';
import { buildDateQuote, buildPlanQuote } from '../../dev/fakes/server/payments';
import { buildWallet } from '../../dev/fakes/server/wallet';
import { captureQueryStates, captureScreen } from './captureScreen';
import { pressButtons } from './pressButtons';

const { failedPayment, rejectedPayment, scheduledPlan, processingPlan, extremePlan } = examples;
const DATE_QUOTE_ROUTE = 'GET /payments/{id}/date-quote';

const buildState = (route, payment) => ({ route, params: { paymentId: payment.id } });
const listPayments = (payments) => (server) =>
  server.setResponse('GET /payments', buildPage(payments));
const lowerBalance = (server) =>
  server.setResponse('GET /wallet', buildWallet({ balanceCents: 314000 }));

const list = { route: 'Payments' };
captureQueryStates('payments/list', {
  ...list,
  request: 'GET /payments',
  expectedText: 'Needs you',
});
captureScreen('payments/list-empty', {
  ...list,
  arrange: listPayments([]),
  expectedText: 'No payments yet',
});
captureScreen('payments/list-no-match', {
  ...list,
  arrange: listPayments([]),
  act: (page) => page.getByRole('searchbox').fill('Café Zoë'),
  expectedText: 'No payments found',
});
captureScreen('payments/list-extreme', {
  ...list,
  arrange: listPayments([rejectedPayment, extremePlan, processingPlan]),
  expectedText: 'Coming up',
});

captureQueryStates('payments/detail', {
  ...buildState('PaymentDetail', scheduledPlan),
  request: 'GET /payments/{id}',
  expectedText: 'Edit date',
});
for (const [name, payment] of Object.entries({
  draft: examples.draftPayment,
  processing: processingPlan,
  paid: examples.paidPayment,
  cancelled: examples.cancelledPayment,
  failed: failedPayment,
  returned: rejectedPayment,
  extreme: extremePlan,
})) {
  captureScreen(`payments/detail-${name}`, {
    ...buildState('PaymentDetail', payment),
    arrange: lowerBalance,
    expectedText: 'Account number',
  });
}
captureScreen('payments/detail-records', {
  ...buildState('PaymentDetail', processingPlan),
  act: (page) => page.getByText('Fee for 90 days').scrollIntoViewIfNeeded(),
});
captureScreen('payments/detail-empty', {
  ...buildState('PaymentDetail', scheduledPlan),
  arrange: (server) =>
    server.refuseRoute('GET /payments/{id}', {
      status: 404,
      code: 'not_found',
      message: 'Not found.',
    }),
  expectedText: 'Payment not found',
});
captureScreen('payments/detail-viewer', {
  ...buildState('PaymentDetail', scheduledPlan),
  role: 'viewer',
  expectedText: 'Only an owner or approver',
});
captureScreen('payments/cancel', {
  ...buildState('PaymentDetail', scheduledPlan),
  act: pressButtons('Cancel payment'),
  expectedText: 'Cancel this payment?',
});

const { firstDate, instalments } = buildPlanQuote();
const reschedule = {
  ...buildState('PaymentReschedule', scheduledPlan),
  arrange: (server) =>
    server.setResponse(
      DATE_QUOTE_ROUTE,
      buildDateQuote({
        requestedDate: firstDate,
        date: firstDate,
        isDebitImmediate: false,
        debitCents: instalments[0].amountCents,
        instalments,
      }),
    ),
};
captureQueryStates('payments/reschedule', {
  ...reschedule,
  request: DATE_QUOTE_ROUTE,
  expectedText: 'Left to pay',
});
captureScreen('payments/date-picker', {
  ...reschedule,
  act: pressButtons('First payment, Thu 14 Jan 2027. Change', 'Sat 16 Jan 2027'),
  expectedText: 'January 2027',
});

captureQueryStates('payments/retry', {
  ...buildState('PaymentRetry', failedPayment),
  request: DATE_QUOTE_ROUTE,
  expectedText: 'Debited now',
});
captureScreen('payments/retry-short', {
  ...buildState('PaymentRetry', failedPayment),
  arrange: lowerBalance,
  expectedText: 'A$655.00 short',
});
captureScreen('payments/retry-corrected', {
  ...buildState('PaymentRetry', rejectedPayment),
  arrange: (server) => server.setResponse(DATE_QUOTE_ROUTE, buildDateQuote({ debitCents: 86350 })),
  act: (page) => page.getByRole('textbox', { name: 'Account number' }).fill('55120978'),
  expectedText: 'I phoned the supplier',
});
