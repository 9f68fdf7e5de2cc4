import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildBusiness,
  buildNotification,
  buildSecondBusiness,
} from '../../dev/fakes/server/account';
import { createId } from '../../dev/fakes/server/common';
import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { buildWallet } from '../../dev/fakes/server/wallet';
import { leaveApp } from '../../dev/testing/leaveApp';
import { renderApp } from '../../dev/testing/renderApp';
import { createUserStore } from '../stores/createUserStore';
import { useMoneyActionStore } from '../stores/moneyActionStore';
import { setLockEnabled } from '../stores/sessionStore';

const businessA = buildBusiness();
const businessB = buildSecondBusiness();
const session = { businesses: [businessA, businessB] };
const BALANCE_A = /A\$1,111/;
const BALANCE_B = /A\$2,222/;

const useUploadStore = createUserStore('testUploads', () => ({ uploadCount: 0 }), {
  getSignOutWarning: ({ uploadCount }) => (uploadCount > 0 ? 'An invoice is unsent.' : null),
});

function getWalletFor({ headers }) {
  return buildWallet({ balanceCents: headers['x-business-id'] === businessA.id ? 111100 : 222200 });
}

async function renderWallet(options) {
  const server = createFakeServer();
  server.setResponse('GET /wallet', getWalletFor);
  const context = await renderApp({ server, session, ...options });
  await screen.findByText(BALANCE_A);
  return context;
}

function sendServerEvent(services, businessId) {
  const data = JSON.stringify({ businessId, type: 'wallet', id: businessId });
  return act(async () => services.sockets.at(-1).onmessage({ data }));
}

async function switchToBusinessB(user) {
  await user.press(screen.getByRole('button', { name: /Harbour Lane Cafe/ }));
  await user.press(await screen.findByRole('button', { name: /^Ridgeline Builders/ }));
}

async function openSignOutDialog(user) {
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
}

describe('sign-in', () => {
  test('the link in the email signs the user in', async () => {
    const { services, server } = await renderApp({ isSignedIn: false });
    await screen.findByLabelText('Email');

    // Synchronous for the same reason as the render in renderApp.
    act(() => {
      services.links.emit('billwren://sign-in?email=a%40example.com&code=048120');
    });

    expect(await screen.findByRole('tab', { name: 'Wallet' })).toBeSelected();
    expect(server.getRequests('POST /auth/verify')).toMatchObject([
      { body: { email: 'a@example.com', code: '048120' } },
    ]);
  });

  test('a 401 returns to Sign-in and keeps unsent work', async () => {
    const { services, server } = await renderWallet();
    useUploadStore.setState({ uploadCount: 1 });
    server.refuseRoute('GET /wallet', {
      status: 401,
      code: 'unauthenticated',
      message: 'Sign in.',
    });

    await sendServerEvent(services, businessA.id);

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('owner@example.com');
    expect(useUploadStore.getState().uploadCount).toBe(1);
  });

  test('a 401 on checking an unconfirmed action keeps its key', async () => {
    const record = {
      businessId: businessA.id,
      scope: 'topup',
      path: '/topups',
      description: 'Top-up',
      idempotencyKey: 'key',
    };
    useMoneyActionStore.getState().addRecord(record);
    const { user, server } = await renderWallet();
    server.refuseRoute('POST /topups', {
      status: 401,
      code: 'unauthenticated',
      message: 'Sign in.',
    });

    await user.press(screen.getByRole('button', { name: 'Check again' }));

    await screen.findByLabelText('Email');
    expect(useMoneyActionStore.getState().records).toEqual([record]);
  });

  test('a completed deletion clears the phone and says so', async () => {
    const { services, server } = await renderWallet();
    server.refuseRoute('GET /businesses', {
      status: 401,
      code: 'account_deleted',
      message: 'Deleted.',
    });

    await act(async () => services.sockets.at(-1).onclose());

    expect(await screen.findByText('Your personal data has been deleted.')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('billwren.session')).not.toContain('owner@example.com');
  });
});

describe('business switch', () => {
  test("shows nothing of the previous business while the next one's data loads", async () => {
    const { user, server } = await renderWallet();
    server.hangRoute('GET /wallet');

    await switchToBusinessB(user);

    expect(screen.queryByText(BALANCE_A, { includeHiddenElements: true })).toBeNull();
  });

  test("ignores the previous business's late response", async () => {
    const { user, server, services } = await renderWallet();
    let sendLateResponse;
    server.setResponse('GET /wallet', (request) =>
      request.headers['x-business-id'] === businessA.id
        ? new Promise((resolve) => (sendLateResponse = () => resolve(getWalletFor(request))))
        : getWalletFor(request),
    );
    await sendServerEvent(services, businessA.id);
    await waitFor(() => expect(sendLateResponse).toBeDefined());
    await switchToBusinessB(user);
    await screen.findByText(BALANCE_B);

    await act(async () => sendLateResponse());

    expect(screen.getByText(BALANCE_B)).toBeOnTheScreen();
    expect(screen.queryByText(BALANCE_A, { includeHiddenElements: true })).toBeNull();
  });

  test('a tapped push opens its screen in its own business', async () => {
    const { services, server } = await renderWallet();
    const { id: notificationId, kind, targetId } = buildNotification();
    const data = { notificationId, kind, targetId, businessId: businessB.id };

    await act(async () => services.pushService.tapPush({ data }));

    await waitFor(() =>
      expect(server.getRequests('GET /payments/{id}')[0]).toMatchObject({
        params: { id: targetId },
        headers: { 'x-business-id': businessB.id },
      }),
    );
  });
});

describe('live updates', () => {
  test('a server event refreshes the balance', async () => {
    const { services, server } = await renderWallet();
    server.setResponse('GET /wallet', buildWallet({ balanceCents: 333300 }));

    await sendServerEvent(services, businessA.id);

    expect(await screen.findByText(/A\$3,333/)).toBeOnTheScreen();
  });

  test('an event during the first request is not lost', async () => {
    const server = createFakeServer();
    server.hangRoute('GET /wallet');
    const { services } = await renderApp({ server });
    await waitFor(() => expect(server.getRequests('GET /wallet')).toHaveLength(1));
    server.setResponse('GET /wallet', getWalletFor);

    await sendServerEvent(services, businessA.id);

    expect(await screen.findByText(BALANCE_A)).toBeOnTheScreen();
  });

  test('a change made before the socket opened is fetched', async () => {
    const { services, server } = await renderWallet();
    server.setResponse('GET /wallet', buildWallet({ balanceCents: 333300 }));

    await act(async () => void services.sockets.at(-1).onopen());

    expect(await screen.findByText(/A\$3,333/)).toBeOnTheScreen();
  });

  test('the socket opens again when the connection returns', async () => {
    const { services, setOnline } = await renderWallet();
    await setOnline(false);

    await setOnline(true);

    await waitFor(() => expect(services.sockets).toHaveLength(2));
  });
});

test('a tapped push closes an open sheet', async () => {
  const { user, services } = await renderWallet();
  await openSignOutDialog(user);
  const data = { notificationId: createId(10), kind: 'low_balance', businessId: businessA.id };

  await act(async () => services.pushService.tapPush({ data }));

  expect(screen.queryByText('Sign out of Billwren?')).toBeNull();
});

test('a push tapped while the app is locked shows nothing', async () => {
  const { services } = await renderWallet();
  const { id: notificationId, kind, targetId, businessId } = buildNotification();
  services.biometrics.authenticate = () => new Promise(() => {});
  await act(async () => setLockEnabled(true));
  await leaveApp(services, 6 * 60_000);

  await act(async () =>
    services.pushService.tapPush({ data: { notificationId, kind, targetId, businessId } }),
  );

  await screen.findByText('Details', { includeHiddenElements: true });
  expect(screen.queryByText(/A\$/)).toBeNull();
});

test.each([
  ['Payments', 'Ironbark Electrical'],
  ['Instalments', 'Due in the next 30 days'],
])('the %s tab has its list when it is first opened offline', async (name, expectedText) => {
  const { user, setOnline } = await renderWallet();
  await setOnline(false);

  await user.press(screen.getByRole('tab', { name }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a server that is down is not reported as the phone being offline', async () => {
  const { services } = await renderWallet();

  await act(async () => services.connectivity.emit('unreachable'));

  expect(screen.getByText(/^We can't reach Billwren\. Last updated/)).toBeOnTheScreen();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  const { user } = await renderWallet();

  await openSignOutDialog(user);

  expect(screen.getByText('Sign out of Billwren?')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
});

describe('sign-out', () => {
  test('deletes the files that were shared', async () => {
    const { user, services } = await renderWallet();
    await services.share.shareFile({ fileName: 'statement.csv' });
    await openSignOutDialog(user);

    await user.press(screen.getByRole('button', { name: 'Sign out' }));

    await screen.findByLabelText('Email');
    expect(services.share.sharedFiles).toEqual([]);
  });

  test('warns about unsent work first', async () => {
    const { user } = await renderWallet();
    useUploadStore.setState({ uploadCount: 1 });

    await openSignOutDialog(user);

    expect(screen.getByText('An invoice is unsent.')).toBeOnTheScreen();
  });

  test('revokes the session and removes the cached data', async () => {
    const { user, server } = await renderWallet();
    await openSignOutDialog(user);

    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await screen.findByLabelText('Email');
    expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
    await waitFor(async () =>
      expect(
        JSON.parse(await AsyncStorage.getItem('billwren.queries')).clientState.queries,
      ).toEqual([]),
    );
  });
});
