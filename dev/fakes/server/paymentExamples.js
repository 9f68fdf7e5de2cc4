import { createId } from './common';

const OWNER = { actorId: createId(1), actorEmail: 'owner@example.com' };
const BOOKKEEPER = { actorId: createId(1001), actorEmail: 'bookkeeper@example.com' };
const SYSTEM = { actorId: null, actorEmail: null };

const SHORT_PAYMENT_MESSAGE = "Your wallet didn't have enough for the A$3,795.00 debit on 12 Jan 2027.";
const SHORT_PLAN_MESSAGE = "Your wallet didn't have enough for the A$642.50 debit on 8 Jan 2027.";
const RETURN_MESSAGE = 'The bank returned this payment: Account closed. A$863.50 is back in your wallet.';

/** Each row is `[toState, at, actor, note]`. */
function buildEvents(rows) {
  return rows.map(([toState, at, actor = SYSTEM, note = ''], index) => ({
    id: String(index + 1),
    fromState: rows[index - 1]?.[0],
    toState,
    at: `${at}:00+11:00`,
    note,
    ...actor,
  }));
}

function buildConfirmedEvents(date, ...laterRows) {
  return buildEvents([
    ['draft', `${date}T14:14`, BOOKKEEPER],
    ['scheduled', `${date}T14:16`, OWNER],
    ...laterRows,
  ]);
}

function buildPayout(date, status = 'settled') {
  return {
    status,
    date,
    createdAt: `${date}T06:00:00+11:00`,
    completedAt: `${date}T09:05:00+11:00`,
  };
}

/** Each row of `schedule` is `[dueDate, amountCents, state]`. */
function buildExample(number, { schedule, feeCents = 0, ...fields }) {
  const id = createId(number);
  const instalments = schedule.map(([dueDate, amountCents, state = 'upcoming'], index) => ({
    id: createId(number + index + 1),
    paymentId: id,
    seq: index + 1,
    dueDate,
    amountCents,
    state,
    paidAt: state === 'paid' ? `${dueDate}T06:00:00+11:00` : null,
    paidEarly: false,
  }));
  const totalCents = instalments.reduce((sum, instalment) => sum + instalment.amountCents, 0);
  const isPlan = instalments.length > 1;
  return {
    id,
    invoiceId: createId(200),
    mode: isPlan ? 'instalments' : 'full',
    termDays: isPlan ? instalments.length * 30 : null,
    principalCents: totalCents - feeCents,
    feeCents,
    totalCents,
    firstDate: instalments[0].dueDate,
    instalments,
    instalmentCount: instalments.length,
    paidInstalmentCount: instalments.filter(({ state }) => state === 'paid').length,
    supplierAbn: '56990417263',
    bsb: '083004',
    accountNumber: '55120987',
    createdBy: BOOKKEEPER.actorId,
    allowedActions: [],
    updatedAt: fields.events.at(-1).at,
    ...fields,
  };
}

export const failedPayment = buildExample(1010, {
  supplierName: 'Ironbark Electrical',
  invoiceNumber: '5531',
  state: 'failed',
  failure: {
    reason: 'insufficient_funds',
    message: SHORT_PAYMENT_MESSAGE,
    shortfallCents: 65500,
  },
  schedule: [['2027-01-12', 379500, 'failed']],
  allowedActions: ['retry', 'pay_now'],
  events: buildConfirmedEvents(
    '2027-01-05',
    ['processing', '2027-01-12T06:00'],
    ['failed', '2027-01-12T06:00', SYSTEM, SHORT_PAYMENT_MESSAGE],
  ),
});

export const rejectedPayment = buildExample(1020, {
  supplierName: 'Quandong Plumbing',
  invoiceNumber: 'QP-318',
  state: 'failed',
  failure: { reason: 'bank_rejected', message: RETURN_MESSAGE },
  schedule: [['2027-01-08', 86350, 'failed']],
  allowedActions: ['retry'],
  payout: buildPayout('2027-01-08', 'rejected'),
  events: buildConfirmedEvents(
    '2027-01-04',
    ['processing', '2027-01-08T06:00'],
    ['failed', '2027-01-08T09:05', SYSTEM, RETURN_MESSAGE],
  ),
});

export const draftPayment = buildExample(1030, {
  supplierName: 'Saltbush Linen',
  invoiceNumber: 'SL-7720',
  state: 'draft',
  schedule: [['2027-01-22', 41800]],
  allowedActions: ['confirm', 'reschedule', 'cancel'],
  events: buildEvents([['draft', '2027-01-11T16:20', BOOKKEEPER]]),
});

export const scheduledPlan = buildExample(1040, {
  supplierName: 'Coolabah Dairy',
  invoiceNumber: 'CD-10877',
  state: 'scheduled',
  feeCents: 6930,
  schedule: [
    ['2027-01-14', 160930],
    ['2027-02-15', 154000],
    ['2027-03-15', 154000],
  ],
  allowedActions: ['reschedule', 'cancel', 'pay_now'],
  events: buildConfirmedEvents('2027-01-11'),
});

export const processingPlan = buildExample(1050, {
  supplierName: 'Kestrel Roasters',
  invoiceNumber: 'INV-2041',
  state: 'processing',
  feeCents: 5760,
  schedule: [
    ['2026-12-16', 133760, 'paid'],
    ['2027-01-15', 128000],
    ['2027-02-15', 128000],
  ],
  allowedActions: ['pay_now'],
  payout: buildPayout('2026-12-16'),
  events: buildConfirmedEvents('2026-12-14', ['processing', '2026-12-16T06:00'], ['processing', '2026-12-16T09:05', SYSTEM, 'A$3,840.00 sent to Kestrel Roasters.']),
});

export const halfPaidPlan = buildExample(1060, {
  supplierName: 'Mallee Fitouts',
  invoiceNumber: 'PC-07',
  state: 'processing',
  feeCents: 28350,
  schedule: [
    ['2026-11-20', 343350, 'paid'],
    ['2026-12-21', 315000, 'paid'],
    ['2027-01-20', 315000],
    ['2027-02-19', 315000],
  ],
  allowedActions: ['pay_now'],
  payout: buildPayout('2026-11-20'),
  events: buildConfirmedEvents('2026-11-18', ['processing', '2026-11-20T06:00']),
});

export const failedPlan = buildExample(1070, {
  supplierName: 'Tidewater Packaging',
  invoiceNumber: '88213',
  state: 'failed',
  failure: {
    reason: 'insufficient_funds',
    message: SHORT_PLAN_MESSAGE,
    shortfallCents: 21250,
  },
  feeCents: 964,
  schedule: [
    ['2026-12-09', 65214, 'paid'],
    ['2027-01-08', 64250, 'failed'],
  ],
  allowedActions: ['retry', 'pay_now'],
  payout: buildPayout('2026-12-09'),
  events: buildConfirmedEvents(
    '2026-12-07',
    ['processing', '2026-12-09T06:00'],
    ['failed', '2027-01-08T06:00', SYSTEM, SHORT_PLAN_MESSAGE],
  ),
});

export const paidPayment = buildExample(1080, {
  supplierName: 'Banksia Greens',
  invoiceNumber: 'BG-4410',
  state: 'paid',
  schedule: [['2027-01-11', 130000, 'paid']],
  payout: buildPayout('2027-01-11'),
  events: buildConfirmedEvents(
    '2027-01-06',
    ['processing', '2027-01-11T06:00'],
    ['processing', '2027-01-11T09:05', SYSTEM, 'A$1,300.00 sent to Banksia Greens.'],
    ['paid', '2027-01-11T09:05'],
  ),
});

export const cancelledPayment = buildExample(1090, {
  supplierName: 'Redgum Freight',
  invoiceNumber: 'RF-902',
  state: 'cancelled',
  schedule: [['2027-01-07', 110000]],
  events: buildConfirmedEvents('2027-01-04', ['cancelled', '2027-01-05T10:32', OWNER]),
});

export const paidPlan = buildExample(1100, {
  supplierName: 'Wattle Refrigeration',
  invoiceNumber: 'WR-1186',
  state: 'paid',
  feeCents: 1650,
  schedule: [
    ['2026-11-10', 111650, 'paid'],
    ['2026-12-10', 110000, 'paid'],
  ],
  payout: buildPayout('2026-11-10'),
  events: buildConfirmedEvents(
    '2026-11-06',
    ['processing', '2026-11-10T06:00'],
    ['paid', '2026-12-10T06:00'],
  ),
});

export const extremePlan = buildExample(1110, {
  supplierName: 'Woolloomooloo Commercial Refrigeration & Ventilation Pty Ltd',
  invoiceNumber: 'WCRV-2027-000000418827-PROGRESS-CLAIM-04',
  state: 'scheduled',
  feeCents: 750000,
  schedule: [
    ['2027-01-14', 50750000],
    ['2027-02-15', 50000000],
  ],
  allowedActions: ['reschedule', 'cancel', 'pay_now'],
  events: buildConfirmedEvents('2027-01-11'),
});
