import { act, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import {
  buildCard,
  buildFailedTopup,
  buildLedgerEntry,
  buildWallet,
} from '../../../dev/fakes/server/wallet';
import { createFakePaymentSheet } from '../../../dev/fakes/paymentSheet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { AddFundsScreen } from './AddFundsScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderAddFunds(options) {
  const view = await renderScreen(AddFundsScreen, options);
  await screen.findByRole('tab', { name: 'Card' });
  return view;
}

async function submitAmount(user, text) {
  await user.type(screen.getByLabelText('Amount'), text);
  await user.press(screen.getByRole('button', { name: /^Add / }));
}

function listTopupBodies(server) {
  return server.getRequests('POST /topups').map((request) => request.body);
}

test('sends the typed amount with the token from the payment sheet', async () => {
  const { user, server } = await renderAddFunds();

  await submitAmount(user, 'A$1,024.10');

  await screen.findByText('Top-up pending');
  expect(listTopupBodies(server)).toEqual([
    { amountCents: 102410, paymentToken: 'fake_visa', saveCard: false },
  ]);
});

test('asks the server to save the card when the switch is on', async () => {
  const { user, server } = await renderAddFunds();
  await user.press(screen.getByRole('switch', { name: 'Save this card' }));

  await submitAmount(user, '200');

  await screen.findByText('Top-up pending');
  expect(listTopupBodies(server)).toMatchObject([{ saveCard: true }]);
});

test('charges a saved card with a quick amount', async () => {
  const { user, server } = await renderAddFunds();
  await user.press(await screen.findByRole('radio', { name: /Visa ending 4242/ }));
  await user.press(screen.getByRole('radio', { name: 'A$500' }));

  await user.press(screen.getByRole('button', { name: 'Add A$500.00' }));

  await screen.findByText('Top-up pending');
  expect(listTopupBodies(server)).toEqual([{ amountCents: 50000, cardId: buildCard().id }]);
});

test('shows the new balance once the processor confirms', async () => {
  const { user, server, queryClient } = await renderAddFunds();
  await submitAmount(user, '200');
  await screen.findByText('Top-up pending');
  server.setResponse('GET /topups/{id}', buildLedgerEntry({ balanceAfterCents: 70000 }));

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('Funds added')).toBeOnTheScreen();
  expect(screen.getByText('A$700.00')).toBeOnTheScreen();
});

test('returns to the same amount after a decline', async () => {
  const { user, server } = await renderAddFunds();
  server.setResponse('GET /topups/{id}', buildFailedTopup());
  await submitAmount(user, '200');
  await screen.findByText('Your card was declined. Nothing was charged.');

  await user.press(screen.getByRole('button', { name: 'Try another way' }));

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('200');
});

test('sends nothing when the payment sheet is cancelled', async () => {
  const chooseToken = jest.fn(async () => null);
  const { user, server } = await renderAddFunds({
    services: { paymentSheet: createFakePaymentSheet({ chooseToken }) },
  });

  await submitAmount(user, '200');

  await waitFor(() => expect(chooseToken).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add A$200.00' })).toBeEnabled());
  expect(listTopupBodies(server)).toEqual([]);
});

test.each([
  ['45,50', 'Use a full stop for cents, like 45.50.'],
  ['9.99', 'Enter an amount from A$10 to A$50,000.'],
  ['50000.01', 'Enter an amount from A$10 to A$50,000.'],
])('refuses %j beside the field', async (text, expected) => {
  const { user, server } = await renderAddFunds();

  await submitAmount(user, text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(listTopupBodies(server)).toEqual([]);
});

test.each([
  [129000, '1,290.00'],
  [250, '10.00'],
])('starts from a shortfall of %i cents as %s', async (amountCents, expected) => {
  await renderAddFunds({ params: { amountCents } });

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expected);
});

test('starts on bank transfer for a shortfall above the card limit', async () => {
  await renderAddFunds({ params: { amountCents: 5000001 } });

  expect(screen.getByRole('tab', { name: 'Bank transfer' })).toBeSelected();
});

test('reopens on the amount of an unconfirmed top-up', async () => {
  const { user, server, navigationRef } = await renderAddFunds();
  server.failRoute('POST /topups');
  await submitAmount(user, '200');
  await screen.findByRole('button', { name: 'Check again' });

  await act(async () =>
    navigationRef.reset({ routes: [{ name: 'Subject', params: { amountCents: 99900 } }] }),
  );

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('200.00');
});

test('does not open the payment sheet offline', async () => {
  const chooseToken = jest.fn();
  const { user, setOnline } = await renderAddFunds({
    services: { paymentSheet: createFakePaymentSheet({ chooseToken }) },
  });
  await setOnline(false);

  await submitAmount(user, '200');

  expect(await screen.findByText("You can't move money while offline.")).toBeOnTheScreen();
  expect(chooseToken).not.toHaveBeenCalled();
});

test('falls back to a saved card on a phone with no payment sheet', async () => {
  await renderAddFunds({
    services: { paymentSheet: createFakePaymentSheet({ isAvailable: false }) },
  });

  expect(
    await screen.findByRole('radio', { name: /Visa ending 4242/, checked: true }),
  ).toBeOnTheScreen();
});

test('tells a viewer why the button is disabled', async () => {
  await renderAddFunds({ role: 'viewer' });

  expect(screen.getByRole('button', { name: 'Add funds' })).toBeDisabled();
  expect(screen.getByText('Only an owner or approver can use a card.')).toBeOnTheScreen();
});

test('offers bank transfer when the server has no card processor', async () => {
  const server = createFakeServer();
  server.setResponse('GET /wallet', buildWallet({ areCardsAvailable: false }));
  const { user } = await renderAddFunds({ server });

  await user.press(screen.getByRole('button', { name: 'Use bank transfer' }));

  expect(screen.getByText('Transfer from your bank')).toBeOnTheScreen();
});

test('copies the BSB as bare digits', async () => {
  const { user } = await renderAddFunds({ params: { tab: 'bank' } });

  await user.press(screen.getByRole('button', { name: 'Copy BSB' }));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^\d{6}$/));
});
