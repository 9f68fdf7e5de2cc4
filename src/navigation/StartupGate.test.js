import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { buildWallet } from '../../dev/fakes/server/wallet';
import { renderApp } from '../../dev/testing/renderApp';

const BALANCE = /A\$18,420/;
const WALLET_ROUTES = [
  'GET /wallet',
  'GET /daily-balances',
  'GET /instalments/next',
  'GET /ledger-entries',
  'GET /invoices',
  'GET /notifications',
];

async function cacheWallet() {
  await renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('billwren.queries')).toContain('1842055'),
  );
  await screen.unmountAsync();
}

function createSilentServer() {
  const server = createFakeServer();
  WALLET_ROUTES.forEach(server.hangRoute);
  return server;
}

const countWalletRequests = (server) =>
  WALLET_ROUTES.map((route) => server.getRequests(route).length);

test('offline, shows the cached balance and its age', async () => {
  await cacheWallet();

  await renderApp({ isOnline: false });

  expect(await screen.findByText(BALANCE)).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test('shows the cached balance before any response', async () => {
  await cacheWallet();

  await renderApp({ server: createSilentServer() });

  expect(await screen.findByText(BALANCE)).toBeOnTheScreen();
});

test("sends all of the Wallet's requests before any response", async () => {
  const { server } = await renderApp({ server: createSilentServer() });

  await waitFor(() => expect(countWalletRequests(server)).toEqual(WALLET_ROUTES.map(() => 1)));
});

test('shows the first response although the socket opened while it was in flight', async () => {
  const server = createFakeServer();
  let sendResponse;
  server.setResponse(
    'GET /wallet',
    () => new Promise((resolve) => (sendResponse = () => resolve(buildWallet()))),
  );
  const { services } = await renderApp({ server });
  await waitFor(() => expect(sendResponse).toBeDefined());
  server.hangRoute('GET /wallet');

  await act(async () => void services.sockets.at(-1).onopen());
  await act(async () => sendResponse());

  expect(await screen.findByText(BALANCE)).toBeOnTheScreen();
});
