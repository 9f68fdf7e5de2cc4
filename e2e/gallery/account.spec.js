import {
  buildBusiness,
  buildDeletionRequest,
  buildInbox,
  buildSecondBusiness,
  buildUser,
} from '../../dev/fakes/server/account';
import { buildPage, createId } from '../../dev/fakes/server/common';
import { backgroundApp, seedSession } from '../support/app';
import { captureQueryStates, captureScreen } from './captureScreen';
import { pressButtons } from './pressButtons';

const businesses = [
  buildBusiness(),
  buildSecondBusiness(),
  buildBusiness({
    id: createId(4),
    name: 'The Northern Rivers Wholesale Fruit and Produce Co-operative',
    role: 'viewer',
    balanceCents: 100000000,
  }),
];

function listBusinesses(server) {
  server.setResponse('GET /businesses', { items: businesses });
}

const picker = { route: 'BusinessPicker', arrange: listBusinesses, expectedText: 'Ridgeline' };
captureScreen('account/picker', picker);
captureScreen('account/picker-offline', { ...picker, isOffline: true });
captureScreen('account/picker-loading', {
  ...picker,
  isSignedIn: false,
  arrange: (server, page) => {
    server.hangRoute('GET /businesses');
    return seedSession(page, { token: 'gallery', user: buildUser(), businesses });
  },
});
captureScreen('account/picker-error', {
  ...picker,
  arrange: (server) => server.failRoute('GET /businesses'),
  expectedText: 'Try again',
});
captureScreen('account/picker-first', {
  isSignedIn: false,
  arrange: (server, page) => {
    listBusinesses(server);
    return seedSession(page, { token: 'gallery', user: buildUser(), businesses, businessId: null });
  },
  expectedText: 'Choose a business',
});
captureScreen('account/picker-empty', {
  arrange: (server) => server.setResponse('GET /businesses', { items: [] }),
  expectedText: 'No businesses',
});

captureQueryStates('account/inbox', {
  route: 'Inbox',
  request: 'GET /notifications',
  expectedText: 'Needs you',
});
captureScreen('account/inbox-empty', {
  route: 'Inbox',
  arrange: (server) => server.setResponse('GET /notifications', buildInbox([])),
  expectedText: 'all caught up',
});

captureScreen('account/inbox-push-denied', {
  route: 'Inbox',
  act: async (page) => {
    await page.getByText('Needs you').waitFor();
    await page.evaluate(() => {
      globalThis.billwrenDev.services.pushService.isAllowed = false;
    });
    await backgroundApp(page, { minutes: 1 });
  },
  expectedText: 'Notifications are off',
});

const settings = { route: 'Settings', arrange: listBusinesses, expectedText: 'Saved cards' };
captureScreen('account/settings', settings);
captureScreen('account/settings-offline', { ...settings, isOffline: true });
captureScreen('account/settings-unreachable', {
  ...settings,
  arrange: (server) => server.failRoute('HEAD /health'),
  expectedText: "We can't reach Billwren",
});
captureScreen('account/settings-viewer-error', {
  ...settings,
  role: 'viewer',
  arrange: (server) => ['GET /wallet', 'GET /cards'].forEach(server.failRoute),
});
captureScreen('account/sign-out', {
  ...settings,
  act: pressButtons('Sign out'),
  expectedText: 'Sign out of Billwren?',
});

captureQueryStates('account/deletion', {
  route: 'DataDeletion',
  request: 'GET /deletion-requests',
  expectedText: 'What we erase',
});
captureScreen('account/deletion-confirm', {
  route: 'DataDeletion',
  act: pressButtons('Request data deletion'),
  expectedText: 'Delete your personal data?',
});
captureScreen('account/deletion-blocked', {
  route: 'DataDeletion',
  arrange: (server) => {
    const blockedReason = "You're the only owner of Harbour Lane Cafe, which still has a balance.";
    const request = buildDeletionRequest({ status: 'processing', blockedReason });
    server.setResponse('GET /deletion-requests', { items: [request] });
  },
  expectedText: "We can't finish yet",
});

captureScreen('account/recovery', {
  route: 'Inbox',
  arrange: (server) =>
    server.setResponse('GET /notifications', buildPage([{ createdAt: 'invalid' }])),
  expectedText: 'Something went wrong',
  expectedError: /Invalid time value/,
});
