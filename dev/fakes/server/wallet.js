import { addCalendarDays } from '../../../src/utils/calendarDate';
import { NOW, TODAY, buildPage, createId } from './common';

const CLOSING_DOLLARS = [
  21400, 21400, 19850, 24850, 24300, 24300, 24300, 20150, 20150, 18900, 23900, 23900, 23900, 23900,
  22100, 21450, 21450, 19605, 19605, 19605, 19605, 17980, 17200, 14600, 13500, 15900, 15900, 15900,
  14620,
];

export function buildWallet(overrides) {
  return {
    businessId: createId(100),
    currentDate: TODAY,
    balanceCents: 1842055,
    pendingCents: 0,
    weekChangeCents: 252000,
    monthChangeCents: -118445,
    week: { startDate: '2027-01-11', inCents: 382000, outCents: 130000 },
    month: { startDate: '2027-01-01', inCents: 622000, outCents: 740445 },
    forecast: { scheduledCents: 507250 },
    lowThresholdCents: 500000,
    lowAlertPush: true,
    lowAlertEmail: true,
    autoRefillOn: true,
    refillTriggerCents: 200000,
    refillAmountCents: 1000000,
    refillCardId: buildCard().id,
    areCardsAvailable: true,
    ...overrides,
  };
}

export function buildShortfall(overrides) {
  return {
    paymentId: createId(1000),
    supplierName: 'Mallee Fitouts',
    date: '2027-01-20',
    shortfallCents: 129000,
    ...overrides,
  };
}

/** Returns one closing balance for each of `closingCents`, the last of them today. */
export function buildDailyBalances(closingCents) {
  const items = closingCents.map((cents, index) => ({
    date: addCalendarDays(TODAY, index + 1 - closingCents.length),
    closingCents: cents,
  }));
  return { items };
}

export function buildCard(overrides) {
  return { id: createId(110), brand: 'Visa', last4: '4242', expiry: '08/29', ...overrides };
}

export function buildLedgerEntry(overrides) {
  return {
    id: createId(120),
    type: 'topup_card',
    status: 'settled',
    amountCents: 20000,
    balanceAfterCents: 1862055,
    date: TODAY,
    createdAt: NOW,
    settledAt: NOW,
    paymentId: null,
    payeeName: null,
    description: 'Card top-up',
    failureReason: null,
    ...overrides,
  };
}

export function buildPendingTopup(overrides) {
  return buildLedgerEntry({ status: 'pending', balanceAfterCents: null, settledAt: null, ...overrides });
}

export function buildFailedTopup(overrides) {
  return buildPendingTopup({ status: 'failed', failureReason: 'Your card was declined.', ...overrides });
}

export function buildLedgerEntries() {
  const paymentId = createId(1000);
  return [
    { type: 'topup_bank', description: 'Bank transfer', amountCents: 382000, balanceAfterCents: 1842055 },
    { type: 'payment', paymentId, payeeName: 'Banksia Greens', description: 'Paid in full', date: '2027-01-11', amountCents: -130000, balanceAfterCents: 1460055 },
    { date: '2027-01-08', amountCents: 240000, balanceAfterCents: 1590055 },
    { type: 'fee', paymentId, payeeName: 'Kestrel Roasters', description: 'Instalment fee', date: '2027-01-07', amountCents: -5760, balanceAfterCents: 1350055 },
    { type: 'instalment', paymentId, payeeName: 'Kestrel Roasters', description: 'Instalment 1 of 3', date: '2027-01-07', amountCents: -128000, balanceAfterCents: 1355815 },
  ].map((entry, index) => buildLedgerEntry({ id: createId(130 + index), ...entry }));
}

export const STATEMENT_HEADER = 'Date,Amount,Payee,Description,Reference,GST,Balance\r\n';

export function buildStatementResponse(csv) {
  return new Response(csv, { headers: { 'Content-Type': 'text/csv' } });
}

export const walletHandlers = {
  'GET /wallet': () => buildWallet(),
  'PUT /wallet/auto-refill': ({ body }) => buildWallet(body),
  'PUT /wallet/low-balance-alert': ({ body }) => buildWallet(body),
  'GET /daily-balances': () => buildDailyBalances([...CLOSING_DOLLARS.map((dollars) => dollars * 100), 1842055]),
  'GET /ledger-entries': ({ query }) => buildPage(buildLedgerEntries().slice(0, query.limit)),
  'GET /statement': () => buildStatementResponse(`${STATEMENT_HEADER}12/01/2027,3820.00,,Bank transfer,,,18420.55\r\n`),
  'POST /topups': () => buildPendingTopup(),
  'GET /topups/{id}': () => buildPendingTopup(),
  'GET /cards': () => ({ items: [buildCard()] }),
  'POST /cards': () => buildCard({ id: createId(111), brand: 'Mastercard', last4: '4444' }),
  'DELETE /cards/{id}': () => undefined,
};
