import { NOW, buildPage, createId } from './common';

export function buildUser(overrides) {
  return {
    id: createId(1),
    email: 'owner@example.com',
    biometricEnabled: false,
    createdAt: '2026-10-01T09:00:00+10:00',
    ...overrides,
  };
}

export function buildBusiness(overrides) {
  return {
    id: createId(2),
    name: 'Harbour Lane Cafe',
    abn: '33990417101',
    role: 'owner',
    balanceCents: 1842055,
    inboundEmail: 'k7m2q9xw4tbe@example.com',
    virtualBsb: '000123',
    virtualAccount: '400218776',
    transferReference: 'HLC7K2M9',
    ...overrides,
  };
}

export function buildSecondBusiness(overrides) {
  return buildBusiness({
    id: createId(3),
    name: 'Ridgeline Builders',
    abn: '56990417263',
    role: 'approver',
    balanceCents: 314000,
    ...overrides,
  });
}

export function buildSession(overrides) {
  return { token: 'session-token', user: buildUser(), businesses: [buildBusiness()], ...overrides };
}

export function buildNotification(overrides) {
  return {
    id: createId(10),
    businessId: createId(2),
    kind: 'debit_failed',
    targetId: createId(1000),
    title: 'A payment to Ironbark Electrical failed',
    body: 'Your wallet was A$655.00 short. Add funds, then retry.',
    needsAction: true,
    readAt: null,
    createdAt: '2027-01-12T06:00:00+11:00',
    ...overrides,
  };
}

export function buildInbox(items) {
  return buildPage(items, { unreadCount: items.filter((item) => !item.readAt).length });
}

export function buildDeletionRequest(overrides) {
  return { id: createId(20), status: 'received', blockedReason: null, createdAt: NOW, ...overrides };
}

const notifications = [
  buildNotification(),
  buildNotification({
    id: createId(11),
    kind: 'review_needed',
    targetId: createId(200),
    title: 'An emailed invoice needs a look',
    body: 'Coolabah Dairy sent invoice CD-10877 for A$4,620.00.',
    createdAt: '2027-01-11T15:24:00+11:00',
  }),
  buildNotification({
    id: createId(12),
    kind: 'payment_paid',
    title: 'Banksia Greens has been paid',
    body: 'A$1,300.00 for invoice BG-311.',
    needsAction: false,
    readAt: NOW,
    createdAt: '2027-01-11T09:05:00+11:00',
  }),
  buildNotification({
    id: createId(13),
    kind: 'low_balance',
    targetId: createId(2),
    title: 'Your balance was low',
    body: 'Your wallet fell below A$5,000.00.',
    needsAction: false,
    readAt: NOW,
    createdAt: '2027-01-07T06:00:00+11:00',
  }),
];

export const accountHandlers = {
  'HEAD /health': () => new Response(null, { status: 200 }),
  'POST /auth/code': () => new Response(null, { status: 202 }),
  'POST /auth/verify': () => buildSession(),
  'POST /auth/sign-out': () => undefined,
  'PATCH /me': ({ body }) => buildUser(body),
  'PATCH /me/push-token': () => undefined,
  'GET /businesses': () => ({ items: [buildBusiness()] }),
  'GET /notifications': () => buildInbox(notifications),
  'POST /notifications/read': () => undefined,
  'POST /notifications/{id}/read': () => undefined,
  'GET /deletion-requests': () => ({ items: [] }),
  'POST /deletion-requests': () => buildDeletionRequest(),
};
