import { buildBusiness } from '../../dev/fakes/server/account';
import { buildPage, createId } from '../../dev/fakes/server/common';
import { failedPayment } from '../../dev/fakes/server/paymentExamples';
import {
  buildDailyBalances,
  buildFailedTopup,
  buildLedgerEntries,
  buildLedgerEntry,
  buildPendingTopup,
  buildShortfall,
  buildWallet,
} from '../../dev/fakes/server/wallet';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_NAME = 'Northern Rivers Commercial Refrigeration and Fitout Services';
const NO_MOVEMENT = { startDate: '2027-01-11', inCents: 0, outCents: 0 };
const FLAT_WALLET = {
  weekChangeCents: 0,
  monthChangeCents: 0,
  week: NO_MOVEMENT,
  month: NO_MOVEMENT,
  forecast: { scheduledCents: 0 },
};

const showThirtyDays = (page) => page.getByRole('tab', { name: '30 days' }).click();

/** Serves `getClosingCents(dayIndex)` for 30 days, and a wallet whose balance is the last of them. */
function arrangeHistory(server, getClosingCents, walletOverrides) {
  const values = Array.from({ length: 30 }, (_, dayIndex) => getClosingCents(dayIndex));
  server.setResponse('GET /daily-balances', buildDailyBalances(values));
  server.setResponse(
    'GET /wallet',
    buildWallet({ balanceCents: values.at(-1), ...walletOverrides }),
  );
}

captureQueryStates('wallet/home', { request: 'GET /wallet', expectedText: 'Recent activity' });

captureScreen('wallet/home-scrolled', {
  act: (page) => page.getByText('Card top-up').scrollIntoViewIfNeeded(),
});

captureScreen('wallet/home-empty', {
  arrange: (server) => {
    arrangeHistory(server, () => 0, { ...FLAT_WALLET, lowThresholdCents: 0 });
    server.setResponse('GET /instalments/next', { items: [] });
    server.setResponse('GET /ledger-entries', buildPage([]));
    server.setResponse('GET /invoices', buildPage([], { waitingCount: 0, overdueCount: 0 }));
  },
  expectedText: 'No instalments due',
});

captureScreen('wallet/home-flat', {
  arrange: (server) =>
    arrangeHistory(server, () => 800000, { ...FLAT_WALLET, pendingCents: 20000 }),
  expectedText: 'A$200.00 pending',
});

captureScreen('wallet/home-spike', {
  arrange: (server) => arrangeHistory(server, (dayIndex) => (dayIndex === 17 ? 9500000 : 620000)),
  act: showThirtyDays,
});

captureScreen('wallet/home-shortfall', {
  arrange: (server) =>
    arrangeHistory(
      server,
      (dayIndex) => 314000 + (29 - dayIndex) * 30000 + ((29 - dayIndex) % 7) * 45000,
      {
        weekChangeCents: -386000,
        monthChangeCents: -886000,
        forecast: { scheduledCents: 443000, shortfall: buildShortfall() },
      },
    ),
  act: showThirtyDays,
});

captureScreen('wallet/home-failed-payment', {
  arrange: (server) => server.setResponse('GET /payments', buildPage([failedPayment])),
  expectedText: 'Payment to Ironbark Electrical failed',
});

captureScreen('wallet/home-extreme', {
  arrange: (server) => {
    arrangeHistory(server, (dayIndex) => 100000000 - (29 - dayIndex) ** 2 * 100000, {
      weekChangeCents: 100000000,
      monthChangeCents: -100000000,
      forecast: {
        scheduledCents: 200000000,
        shortfall: buildShortfall({ supplierName: LONG_NAME, shortfallCents: 100000000 }),
      },
    });
    server.setResponse('GET /businesses', { items: [buildBusiness({ name: LONG_NAME })] });
  },
  expectedText: 'Recent activity',
});

captureScreen('wallet/home-partial-error', {
  arrange: (server) =>
    ['GET /daily-balances', 'GET /instalments/next'].forEach((route) => server.failRoute(route)),
  expectedText: "We couldn't load the chart.",
});

captureScreen('wallet/home-chart-drag', {
  act: async (page) => {
    const chart = await page.getByRole('img', { name: /^Balance over/ }).boundingBox();
    await page.mouse.move(chart.x + 20, chart.y + 40);
    await page.mouse.down();
    await page.mouse.move(chart.x + chart.width / 2, chart.y + 40, { steps: 8 });
  },
  expectedText: /^\w{3} \d+ Jan$/,
});

captureScreen('wallet/home-month-sheet', {
  act: (page) => page.getByRole('button', { name: /^This month/ }).click(),
  expectedText: 'Money out',
});

captureQueryStates('wallet/activity', {
  route: 'Activity',
  request: 'GET /ledger-entries',
  arrange: (server) =>
    server.setResponse(
      'GET /ledger-entries',
      buildPage([
        buildPendingTopup(),
        buildFailedTopup({ id: createId(121) }),
        ...buildLedgerEntries(),
      ]),
    ),
  expectedText: /^Bal\./,
});

captureScreen('wallet/activity-empty', {
  route: 'Activity',
  arrange: (server) => server.setResponse('GET /ledger-entries', buildPage([])),
  expectedText: 'No activity yet',
});

captureScreen('wallet/activity-extreme', {
  route: 'Activity',
  arrange: (server) => {
    const amounts = { amountCents: -100000000, balanceAfterCents: 100000000 };
    const entries = [
      buildLedgerEntry({
        ...amounts,
        type: 'payment',
        paymentId: createId(1000),
        payeeName: LONG_NAME,
        description: 'Paid in full',
      }),
      buildLedgerEntry({ ...amounts, id: createId(121), amountCents: 100000000 }),
    ];
    server.setResponse('GET /ledger-entries', buildPage(entries));
  },
  expectedText: /^Bal\./,
});
