import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import * as examples from '../../../dev/fakes/server/paymentExamples';
import { buildWallet } from '../../../dev/fakes/server/wallet';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PaymentRetryScreen } from './PaymentRetryScreen';

const { failedPayment, failedPlan, rejectedPayment } = examples;
const RETRY_ROUTE = 'POST /payments/{id}/retry';
const SUBMIT_LABEL = 'Pay A$3,795.00 now';

async function renderRetry(payment, server) {
  const context = await renderScreen(PaymentRetryScreen, {
    server,
    params: { paymentId: payment.id },
  });
  await screen.findByText('Debited now');
  return context;
}

async function submitRetry(user, server) {
  await pressButtons(user, SUBMIT_LABEL);
  await screen.findByText('Retry scheduled');
  return server.getRequests(RETRY_ROUTE)[0].body;
}

const getSubmitButton = () => screen.getByRole('button', { name: SUBMIT_LABEL });

test("retries on the server's earliest date", async () => {
  const { user, server } = await renderRetry(failedPayment);

  expect(await submitRetry(user, server)).toEqual({ date: '2027-01-12' });
});

test('says that a later date allows cancelling when nothing was debited', async () => {
  await renderRetry(failedPayment);

  expect(screen.getByText(/you can then cancel it/)).toBeOnTheScreen();
});

test('does not suggest cancelling a part-repaid plan', async () => {
  await renderRetry(failedPlan);

  expect(screen.queryByText(/cancel/)).toBeNull();
});

test('has no bank details form after insufficient funds', async () => {
  await renderRetry(failedPayment);

  expect(screen.queryByLabelText('BSB')).toBeNull();
});

test('sends corrected bank details as digits, with the acknowledgement', async () => {
  const { user, server } = await renderRetry(rejectedPayment);

  await user.paste(screen.getByLabelText('BSB'), '062 184');
  await user.paste(screen.getByLabelText('Account number'), '0045-8832');
  await user.press(screen.getByRole('checkbox'));

  expect(await submitRetry(user, server)).toMatchObject({
    bsb: '062184',
    accountNumber: '00458832',
    acknowledgesBankChange: true,
  });
});

test('refuses a 5-digit BSB beside the field', async () => {
  const { user } = await renderRetry(rejectedPayment);

  await user.paste(screen.getByLabelText('BSB'), '06218');

  expect(await screen.findByText('A BSB has 6 digits.')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('needs a new acknowledgement after a further edit', async () => {
  const { user } = await renderRetry(rejectedPayment);
  await user.paste(screen.getByLabelText('Account number'), '10458832');
  await user.press(screen.getByRole('checkbox'));

  await user.paste(screen.getByLabelText('Account number'), '10458833');

  expect(getSubmitButton()).toBeDisabled();
});

test('disables an immediate retry that the wallet cannot cover', async () => {
  const server = createFakeServer();
  server.setResponse('GET /wallet', buildWallet({ balanceCents: 379499 }));

  await renderRetry(failedPayment, server);

  expect(await screen.findByText('Your wallet is A$0.01 short.')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('says so when the immediate debit fails again', async () => {
  const { user, server } = await renderRetry(failedPayment);
  server.setResponse(RETRY_ROUTE, failedPayment);

  await pressButtons(user, SUBMIT_LABEL);

  expect(await screen.findByText('The debit failed again')).toBeOnTheScreen();
});
