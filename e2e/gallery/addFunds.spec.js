import { buildFailedTopup, buildLedgerEntry, buildWallet } from '../../dev/fakes/server/wallet';
import { captureQueryStates, captureScreen } from './captureScreen';
import { pressButtons } from './pressButtons';

const route = 'AddFunds';
const params = { amountCents: 20000 };

const pressAdd = pressButtons('Add A$200.00');

async function chargeSavedCard(page) {
  await page.getByRole('radio', { name: /Visa ending 4242/ }).click();
  await pressAdd(page);
}

captureQueryStates('add-funds/card', {
  route,
  params,
  request: 'GET /wallet',
  expectedText: 'Visa ending 4242',
});

captureScreen('add-funds/card-empty', { route, expectedText: 'From A$10 to A$50,000' });

captureScreen('add-funds/card-invalid', {
  route,
  act: async (page) => {
    await page.getByLabel('Amount', { exact: true }).pressSequentially('45,50');
    await page.getByLabel('Amount', { exact: true }).blur();
  },
  expectedText: /Use a full stop/,
});

captureScreen('add-funds/card-viewer', { route, role: 'viewer', expectedText: /Only an owner/ });

captureScreen('add-funds/card-unavailable', {
  route,
  arrange: (server) => server.setResponse('GET /wallet', buildWallet({ areCardsAvailable: false })),
  expectedText: 'Use bank transfer',
});

captureScreen('add-funds/card-blocked-offline', {
  route,
  params,
  isOffline: true,
  act: pressAdd,
  expectedText: /while offline/,
});

captureScreen('add-funds/payment-sheet', {
  route,
  params,
  act: pressAdd,
  expectedText: /Simulated/,
});

captureScreen('add-funds/pending', {
  route,
  params,
  act: chargeSavedCard,
  expectedText: 'Top-up pending',
});

captureScreen('add-funds/success', {
  route,
  params,
  arrange: (server) => server.setResponse('GET /topups/{id}', buildLedgerEntry()),
  act: chargeSavedCard,
  expectedText: 'Funds added',
});

captureScreen('add-funds/declined', {
  route,
  params,
  arrange: (server) => server.setResponse('GET /topups/{id}', buildFailedTopup()),
  act: chargeSavedCard,
  expectedText: /Nothing was charged/,
});

captureScreen('add-funds/unconfirmed', {
  route,
  params,
  arrange: (server) => server.failRoute('POST /topups'),
  act: chargeSavedCard,
  expectedText: 'Check again',
});

captureScreen('add-funds/bank-transfer', {
  route,
  params: { tab: 'bank' },
  expectedText: 'Transfer from your bank',
});
