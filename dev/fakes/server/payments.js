import { buildPage, TODAY } from './common';
import * as examples from './paymentExamples';

const { scheduledPlan, processingPlan } = examples;

const LISTED_PAYMENTS = [
  examples.failedPayment,
  examples.draftPayment,
  scheduledPlan,
  processingPlan,
  examples.paidPayment,
  examples.cancelledPayment,
  examples.paidPlan,
];

export function buildFullQuote(overrides) {
  return {
    invoiceVersion: 1,
    principalCents: 462000,
    feeCents: 0,
    totalCents: 462000,
    requestedDate: '2027-01-14',
    firstDate: '2027-01-14',
    minimumDate: TODAY,
    maximumDate: '2027-03-13',
    isDebitImmediate: false,
    instalments: [{ seq: 1, dueDate: '2027-01-14', amountCents: 462000 }],
    termFees: [
      { termDays: 30, feeCents: 0 },
      { termDays: 60, feeCents: 3465 },
      { termDays: 90, feeCents: 6930 },
      { termDays: 120, feeCents: 10395 },
    ],
    shortfallCents: 0,
    instalmentAvailableCents: 4049750,
    payeeCheck: { status: 'new' },
    ...overrides,
  };
}

export function buildPlanQuote(overrides) {
  return buildFullQuote({
    feeCents: 6930,
    totalCents: 468930,
    instalments: [
      { seq: 1, dueDate: '2027-01-14', amountCents: 160930 },
      { seq: 2, dueDate: '2027-02-15', amountCents: 154000, movedFromDate: '2027-02-13' },
      { seq: 3, dueDate: '2027-03-15', amountCents: 154000 },
    ],
    ...overrides,
  });
}

export function buildDateQuote(overrides) {
  return {
    requestedDate: TODAY,
    date: TODAY,
    minimumDate: TODAY,
    maximumDate: '2027-03-13',
    isDebitImmediate: true,
    debitCents: 379500,
    instalments: [{ seq: 1, dueDate: TODAY, amountCents: 379500 }],
    ...overrides,
  };
}

export function buildDebitResult(overrides) {
  const paidFields = { state: 'paid', paidAt: `${TODAY}T09:41:00+11:00`, paidEarly: true };
  return {
    paymentId: processingPlan.id,
    paymentState: 'processing',
    amountCents: 128000,
    balanceCents: 1714055,
    instalments: [{ ...processingPlan.instalments[1], ...paidFields }],
    ...overrides,
  };
}

export const paymentHandlers = {
  'POST /payment-quotes': ({ body }) =>
    body.mode === 'instalments' ? buildPlanQuote() : buildFullQuote(),
  // Wallet asks for the failed payments, and has none unless a test responds with some.
  'GET /payments': ({ query }) => buildPage(query.state === 'failed' ? [] : LISTED_PAYMENTS),
  'POST /payments': ({ body }) => (body.isDraft ? examples.draftPayment : scheduledPlan),
  'GET /payments/{id}': ({ params }) =>
    Object.values(examples).find(({ id }) => id === params.id) ?? scheduledPlan,
  'GET /payments/{id}/date-quote': () => buildDateQuote(),
  'POST /payments/{id}/cancel': () => examples.cancelledPayment,
  'POST /payments/{id}/reschedule': () => scheduledPlan,
  'POST /payments/{id}/retry': () => scheduledPlan,
  'POST /payments/{id}/pay-remaining': () =>
    buildDebitResult({ paymentState: 'paid', amountCents: 256000, balanceCents: 1586055 }),
};
