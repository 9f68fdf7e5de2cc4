import { TODAY } from '../../dev/fakes/server/common';
import { buildFieldConfidence, buildInvoice } from '../../dev/fakes/server/invoices';
import { extremePlan } from '../../dev/fakes/server/paymentExamples';
import { buildFullQuote, buildPlanQuote } from '../../dev/fakes/server/payments';
import { captureQueryStates, captureScreen } from './captureScreen';
import { pressButtons } from './pressButtons';

const QUOTE_ROUTE = 'POST /payment-quotes';
const options = { route: 'PaymentOptions', params: { invoiceId: buildInvoice().id } };

const respondWithQuote = (quote) => (server) => server.setResponse(QUOTE_ROUTE, quote);
const respondWithInvoice = (overrides) => (server) =>
  server.setResponse('GET /invoices/{id}', buildInvoice({ status: 'ready', ...overrides }));
const chooseTerm = (termDays) => async (page) => {
  await page.getByRole('tablist', { name: 'How to pay' }).getByText('Instalments').click();
  await page.getByRole('radio', { name: `${termDays} days` }).click();
};

captureQueryStates('payments/options', {
  ...options,
  request: QUOTE_ROUTE,
  expectedText: 'Total you pay',
});
captureScreen('payments/options-instalments', {
  ...options,
  act: chooseTerm(90),
  expectedText: 'Confirm 3 instalments',
});
captureScreen('payments/options-late-and-short', {
  ...options,
  arrange: respondWithQuote(
    buildFullQuote({
      requestedDate: '2027-01-30',
      firstDate: '2027-02-01',
      shortfallCents: 129000,
    }),
  ),
  expectedText: 'after the due date',
});
captureScreen('payments/options-immediate', {
  ...options,
  arrange: respondWithQuote(
    buildFullQuote({
      requestedDate: TODAY,
      firstDate: TODAY,
      isDebitImmediate: true,
      payeeCheck: { status: 'same' },
    }),
  ),
  expectedText: 'as soon as the payment is confirmed',
});
captureScreen('payments/options-limit', {
  ...options,
  arrange: respondWithQuote(
    buildPlanQuote({
      refusalMessage: 'This plan is over your instalment limit. You have A$2,150.00 available.',
    }),
  ),
  act: chooseTerm(90),
  expectedText: 'over your instalment limit',
});
captureScreen('payments/options-bank-change', {
  ...options,
  arrange: respondWithQuote(
    buildFullQuote({
      payeeCheck: { status: 'changed', previousBsb: '083004', previousAccountNumber: '55120987' },
    }),
  ),
  expectedText: 'I phoned the supplier',
});
captureScreen('payments/options-reading', {
  ...options,
  arrange: respondWithInvoice({ isExtractionPending: true }),
  expectedText: 'still reading your invoice',
});
captureScreen('payments/options-late-result', {
  ...options,
  arrange: respondWithInvoice({
    warnings: ['direct_debit'],
    fieldConfidence: buildFieldConfidence({ supplierAbn: 0.7, dueDate: 0.5 }),
  }),
  expectedText: 'Total you pay',
});
captureScreen('payments/options-viewer', {
  ...options,
  role: 'viewer',
  expectedText: 'Total you pay',
});
captureScreen('payments/options-blocked-offline', {
  ...options,
  isOffline: true,
  act: async (page) => {
    await chooseTerm(90)(page);
    await pressButtons('Confirm')(page);
  },
  expectedText: 'Nothing was sent',
});
captureScreen('payments/options-unconfirmed', {
  ...options,
  arrange: (server) => server.failRoute('POST /payments'),
  act: pressButtons('Confirm A$4,620.00 payment'),
  expectedText: 'This is unconfirmed',
});
captureScreen('payments/options-success', {
  ...options,
  act: pressButtons('Confirm A$4,620.00 payment'),
  expectedText: 'Payment scheduled',
});
captureScreen('payments/options-extreme', {
  ...options,
  arrange: (server) => {
    const { supplierName, invoiceNumber, principalCents, feeCents, totalCents } = extremePlan;
    const termFees = [30, 60, 90, 120].map((termDays, index) => ({
      termDays,
      feeCents: feeCents * index,
    }));
    const instalments = extremePlan.instalments.map(({ state: _state, ...quoted }) => quoted);
    server.setResponse('GET /invoices/{id}', buildInvoice({ supplierName, invoiceNumber }));
    server.setResponse(
      QUOTE_ROUTE,
      buildPlanQuote({ principalCents, feeCents, totalCents, termFees, instalments }),
    );
  },
  act: chooseTerm(60),
  expectedText: 'Confirm 2 instalments',
});
