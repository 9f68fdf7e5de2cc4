import { createId } from '../../dev/fakes/server/common';
import {
  STATEMENT_HEADER,
  buildCard,
  buildStatementResponse,
  buildWallet,
} from '../../dev/fakes/server/wallet';
import { captureQueryStates, captureScreen } from './captureScreen';
import { pressButtons } from './pressButtons';

const request = 'GET /wallet';
const REFILL_OFF = {
  autoRefillOn: false,
  refillTriggerCents: 0,
  refillAmountCents: 0,
  refillCardId: null,
};

function arrangeNoCards(server) {
  server.setResponse(request, buildWallet(REFILL_OFF));
  server.setResponse('GET /cards', { items: [] });
}

captureQueryStates('wallet-settings/refill', {
  route: 'AutoRefill',
  request,
  expectedText: 'Expires 08/29',
});

captureScreen('wallet-settings/refill-off', {
  route: 'AutoRefill',
  arrange: arrangeNoCards,
  expectedText: /Auto refill is off/,
});

captureScreen('wallet-settings/refill-empty', {
  route: 'AutoRefill',
  arrange: arrangeNoCards,
  act: async (page) => {
    await page.getByRole('switch', { name: 'Auto refill' }).click();
    await pressButtons('Save')(page);
  },
  expectedText: 'Choose a card for auto refill.',
});

captureScreen('wallet-settings/refill-viewer', {
  route: 'AutoRefill',
  role: 'viewer',
  expectedText: 'Expires 08/29',
});

captureQueryStates('wallet-settings/alert', {
  route: 'LowBalanceAlert',
  request,
  expectedText: 'Tell me by',
});

captureScreen('wallet-settings/alert-empty', {
  route: 'LowBalanceAlert',
  arrange: (server) => server.setResponse(request, buildWallet({ lowThresholdCents: 0 })),
  expectedText: /The alert is off/,
});

captureScreen('wallet-settings/alert-discard', {
  route: 'LowBalanceAlert',
  act: async (page) => {
    await page.getByLabel('Alert me below').fill('1000000.00');
    await pressButtons('Back')(page);
  },
  expectedText: 'Discard your changes?',
});

captureQueryStates('wallet-settings/cards', {
  route: 'SavedCards',
  request: 'GET /cards',
  arrange: (server) => {
    const expiredCard = buildCard({
      id: createId(111),
      brand: 'Mastercard',
      last4: '4444',
      expiry: '11/26',
    });
    server.setResponse('GET /cards', { items: [buildCard(), expiredCard] });
  },
  expectedText: 'Visa ending 4242',
});

captureScreen('wallet-settings/cards-empty', {
  route: 'SavedCards',
  arrange: arrangeNoCards,
  expectedText: 'No saved cards',
});

captureScreen('wallet-settings/cards-remove', {
  route: 'SavedCards',
  act: pressButtons('Remove Visa ending 4242'),
  expectedText: 'Keep card',
});

captureQueryStates('wallet-settings/export', {
  route: 'StatementExport',
  request,
  expectedText: 'Last quarter',
});

captureScreen('wallet-settings/export-empty', {
  route: 'StatementExport',
  arrange: (server) =>
    server.setResponse('GET /statement', () => buildStatementResponse(STATEMENT_HEADER)),
  act: async (page) => {
    await page.getByRole('radio', { name: 'Choose dates' }).click();
    await pressButtons('Export CSV')(page);
  },
  expectedText: 'Nothing to export.',
});
