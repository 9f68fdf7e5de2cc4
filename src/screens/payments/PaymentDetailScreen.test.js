import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import * as examples from '../../../dev/fakes/server/paymentExamples';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';

const { draftPayment, scheduledPlan, processingPlan, paidPayment, failedPayment } = examples;
const CANCEL_ROUTE = 'POST /payments/{id}/cancel';
const ACTION_NAMES = /^(Cancel|Edit|Retry|Add funds|Review & pay|Pay now|Pay the rest)/;

async function renderPayment(payment, options) {
  const server = createFakeServer();
  server.setResponse('GET /payments/{id}', payment);
  const params = { paymentId: payment.id };
  const context = await renderScreen(PaymentDetailScreen, { server, params, ...options });
  await screen.findByText('Account number');
  return context;
}

function listActions(filter) {
  const buttons = screen.queryAllByRole('button', { name: ACTION_NAMES, ...filter });
  return buttons.map((button) => button.props.accessibilityLabel);
}

test.each([
  ['draft', draftPayment, ['Cancel draft', 'Review & pay']],
  ['scheduled', scheduledPlan, ['Pay the rest', 'Cancel payment', 'Edit date']],
  ['processing', processingPlan, ['Pay the rest']],
  ['failed', failedPayment, ['Retry', 'Add funds']],
  ['returned', examples.rejectedPayment, ['Retry']],
  ['paid', paidPayment, []],
  ['cancelled', examples.cancelledPayment, []],
])('offers the actions of a %s payment', async (_name, payment, expected) => {
  await renderPayment(payment);

  expect(listActions({ disabled: false })).toEqual(expected);
});

test.each([scheduledPlan, processingPlan, failedPayment])(
  'disables the actions of a $state payment for a viewer, with the reason',
  async (payment) => {
    await renderPayment(payment, { role: 'viewer' });

    expect(listActions({ disabled: false })).toEqual([]);
    expect(screen.getByText(/^Only an owner or approver can/)).toBeOnTheScreen();
  },
);

test('opens the options of a draft', async () => {
  const { user, getCurrentRoute } = await renderPayment(draftPayment);

  await pressButtons(user, 'Review & pay');

  expect(getCurrentRoute()).toEqual({
    name: 'PaymentOptions',
    params: { paymentId: draftPayment.id, invoiceId: draftPayment.invoiceId },
  });
});

test('leads to Add funds with the shortfall of a failed debit', async () => {
  const { user, getCurrentRoute } = await renderPayment(failedPayment);

  await pressButtons(user, 'Add funds');

  expect(getCurrentRoute()).toEqual({ name: 'AddFunds', params: { amountCents: 65500 } });
});

test('offers only Retry once the wallet covers the failed debit', async () => {
  const failure = { ...failedPayment.failure, shortfallCents: 0 };

  await renderPayment({ ...failedPayment, failure });

  expect(listActions()).toEqual(['Retry']);
});

test('cancels the payment after a confirmation', async () => {
  const { user, server } = await renderPayment(scheduledPlan);

  await pressButtons(user, 'Cancel payment', 'Yes, cancel it');

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
  expect(server.getRequests(CANCEL_ROUTE)).toMatchObject([{ params: { id: scheduledPlan.id } }]);
});

test('sends nothing when the user keeps the payment', async () => {
  const { user, server } = await renderPayment(scheduledPlan);

  await pressButtons(user, 'Cancel payment', 'Keep payment');

  expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
});

test('shows the refusal when the debit wins against the cancellation', async () => {
  const { user, server } = await renderPayment(scheduledPlan);
  server.refuseRoute(CANCEL_ROUTE, {
    code: 'payment_started',
    message: 'This payment has started.',
  });

  await pressButtons(user, 'Cancel payment', 'Yes, cancel it');

  expect(await screen.findByText('This payment has started.')).toBeOnTheScreen();
});

test.each([paidPayment, processingPlan])(
  'shares the remittance advice of a $state payment whose supplier is paid',
  async (payment) => {
    const { user, services } = await renderPayment(payment);

    await pressButtons(user, /Share remittance advice/);

    await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
    expect(services.share.sharedFiles[0].content).toContain(payment.invoiceNumber);
  },
);

test('has no remittance advice before the bank accepts the payout', async () => {
  await renderPayment({ ...processingPlan, payout: { ...processingPlan.payout, status: 'sent' } });

  expect(screen.queryByText('Share remittance advice')).toBeNull();
});

test('opens the invoice', async () => {
  const { user, getCurrentRoute } = await renderPayment(paidPayment);

  await pressButtons(user, /Invoice BG-4410/);

  expect(getCurrentRoute().name).toBe('InvoiceDocument');
});
