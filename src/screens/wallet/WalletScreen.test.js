import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, createId } from '../../../dev/fakes/server/common';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { failedPayment } from '../../../dev/fakes/server/paymentExamples';
import { buildShortfall, buildWallet } from '../../../dev/fakes/server/wallet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { WalletScreen } from './WalletScreen';

async function renderWallet(walletOverrides, server = createFakeServer()) {
  server.setResponse('GET /wallet', buildWallet(walletOverrides));
  const view = await renderScreen(WalletScreen, { server });
  await screen.findByText('Wallet balance');
  return view;
}

test('shows the balance with the change this week and this month', async () => {
  await renderWallet({ balanceCents: 70000, weekChangeCents: 20000, monthChangeCents: -5050 });

  expect(screen.getByText('A$700.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'This week, +A$200.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'This month, −A$50.50' })).toBeOnTheScreen();
});

test('sends its other requests without waiting for the wallet', async () => {
  const server = createFakeServer();
  server.hangRoute('GET /wallet');

  await renderScreen(WalletScreen, { server });

  const routes = ['GET /daily-balances', 'GET /instalments/next', 'GET /ledger-entries'];
  await waitFor(() =>
    expect(routes.map((route) => server.getRequests(route).length)).toEqual([1, 1, 1]),
  );
});

test('says that the next 30 days are covered', async () => {
  await renderWallet({ forecast: { scheduledCents: 1000 } });

  expect(screen.getByText('Covers the next 30 days of payments')).toBeOnTheScreen();
});

test('names the payment that will be short, when, and by how much', async () => {
  await renderWallet({ forecast: { scheduledCents: 1, shortfall: buildShortfall() } });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /A\$1,290\.00 short for Mallee Fitouts on Wed 20 Jan/,
  );
});

test('opens Add funds with the shortfall', async () => {
  const { user, getCurrentRoute } = await renderWallet({
    forecast: { scheduledCents: 1, shortfall: buildShortfall({ shortfallCents: 129000 }) },
  });

  await user.press(screen.getByRole('button', { name: 'Add A$1,290.00' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'AddFunds', params: { amountCents: 129000 } });
});

test.each([
  [99999, 1],
  [100000, 0],
])(
  'with %i cents and an alert at A$1,000, shows %i low-balance banner',
  async (balanceCents, expected) => {
    await renderWallet({ balanceCents, lowThresholdCents: 100000 });

    expect(screen.queryAllByText('Your balance is low.')).toHaveLength(expected);
  },
);

test('shows a pending top-up apart from the balance', async () => {
  await renderWallet({ pendingCents: 20000 });

  expect(screen.getByText('A$200.00 pending')).toBeOnTheScreen();
});

test('switches the chart to 30 days', async () => {
  const { user } = await renderWallet();
  await screen.findByRole('img', { name: /^Balance over 7 days/ });

  await user.press(screen.getByRole('tab', { name: '30 days' }));

  expect(screen.getByRole('img', { name: /^Balance over 30 days/ })).toBeOnTheScreen();
});

test('opens money in and money out for the month', async () => {
  const { user } = await renderWallet({
    month: { startDate: '2027-01-01', inCents: 12300, outCents: 45600 },
  });

  await user.press(screen.getByRole('button', { name: /^This month/ }));

  expect(await screen.findByText('+A$123.00')).toBeOnTheScreen();
  expect(screen.getByText('−A$456.00')).toBeOnTheScreen();
});

test('keeps the balance when only the chart fails to load', async () => {
  const server = createFakeServer();
  server.failRoute('GET /daily-balances');

  await renderWallet({ balanceCents: 70000 }, server);

  expect(await screen.findByText("We couldn't load the chart.")).toBeOnTheScreen();
  expect(screen.getByText('A$700.00')).toBeOnTheScreen();
});

test('keeps the cached balance offline, with the time of its last update', async () => {
  const { setOnline } = await renderWallet({ balanceCents: 70000 });

  await setOnline(false);

  expect(screen.getByText(/^You are offline\. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('A$700.00')).toBeOnTheScreen();
});

test('says that the server is unreachable', async () => {
  const server = createFakeServer();
  server.dropRoute('GET /wallet');

  await renderScreen(WalletScreen, { server });

  expect(await screen.findByText(/^We can't reach Billwren/)).toBeOnTheScreen();
});

test('opens the waiting invoices from their count', async () => {
  const { user, getCurrentRoute } = await renderWallet();

  await user.press(await screen.findByRole('button', { name: /2 invoices waiting/ }));

  expect(getCurrentRoute().name).toBe('WaitingInvoices');
});

test('loads the wallet on a retry after a failure', async () => {
  const server = createFakeServer();
  server.failRoute('GET /wallet');
  const { user } = await renderScreen(WalletScreen, { server });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.restoreRoute('GET /wallet');

  await user.press(retryButton);

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen();
});

describe('with a failed payment', () => {
  function renderWithFailedPayments(payments) {
    const server = createFakeServer();
    server.setResponse('GET /payments', buildPage(payments));
    return renderWallet({ forecast: { scheduledCents: 0 } }, server);
  }

  test('opens that payment', async () => {
    const { user, getCurrentRoute } = await renderWithFailedPayments([failedPayment]);

    await user.press(await screen.findByText('Payment to Ironbark Electrical failed'));

    expect(getCurrentRoute()).toEqual({
      name: 'PaymentDetail',
      params: { paymentId: failedPayment.id },
    });
  });

  test('does not say that no payments are due', async () => {
    await renderWithFailedPayments([failedPayment]);

    await screen.findByText('Payment to Ironbark Electrical failed');

    expect(screen.queryByText(/next 30 days/)).not.toBeOnTheScreen();
  });

  test('summarises several in one row', async () => {
    await renderWithFailedPayments([failedPayment, { ...failedPayment, id: createId(1099) }]);

    expect(await screen.findByText('Some payments failed')).toBeOnTheScreen();
  });
});
