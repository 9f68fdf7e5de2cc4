import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildBusiness } from '../../dev/fakes/server/account';
import { createId } from '../../dev/fakes/server/common';
import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { pressButtons } from '../../dev/testing/pressButtons';
import { renderScreen } from '../../dev/testing/renderScreen';
import { restartUserStores } from '../../dev/testing/restartUserStores';
import { Button } from '../components/Button';
import { MoneyActionButton } from '../components/MoneyActionButton';
import { MoneyActionNotice } from '../components/MoneyActionNotice';
import { UnconfirmedActions } from '../components/UnconfirmedActions';
import { getSignOutWarnings } from '../stores/createUserStore';
import { useMoneyActionStore } from '../stores/moneyActionStore';
import { useMoneyAction } from './useMoneyAction';

const ROUTE = 'POST /topups';
const STORAGE_KEY = 'billwren.moneyActions';
const REQUEST = { path: '/topups', body: { amountCents: 20000 }, description: 'Top-up of A$200' };
const RECORD = {
  ...REQUEST,
  scope: 'topup',
  businessId: buildBusiness().id,
  idempotencyKey: 'key',
};

function TopupForm() {
  const action = useMoneyAction('topup');
  return (
    <>
      <MoneyActionNotice action={action} />
      <MoneyActionButton
        action={action}
        label="Pay"
        onPress={() => action.submitRequest(REQUEST)}
      />
    </>
  );
}

const listKeys = (server) =>
  server.getRequests(ROUTE).map(({ headers }) => headers['idempotency-key']);

const listStoredKeys = () =>
  useMoneyActionStore.getState().records.map(({ idempotencyKey }) => idempotencyKey);

async function renderUnconfirmed(breakRoute = 'dropRoute') {
  const context = await renderScreen(TopupForm);
  context.server[breakRoute](ROUTE);
  await pressButtons(context.user, 'Pay');
  await screen.findByText('This is unconfirmed.');
  context.server.restoreRoute(ROUTE);
  return context;
}

test('stores the request and its key before sending', async () => {
  const server = createFakeServer();
  let storedValue;
  server.setResponse(ROUTE, async () => {
    storedValue = await AsyncStorage.getItem(STORAGE_KEY);
    return {};
  });
  const { user } = await renderScreen(TopupForm, { server });

  await pressButtons(user, 'Pay');
  await screen.findByRole('button', { name: 'Pay', busy: false });

  expect(JSON.parse(storedValue).state.records).toMatchObject([
    { ...REQUEST, idempotencyKey: listKeys(server)[0] },
  ]);
});

test('sends nothing when the request cannot be stored', async () => {
  const { user, server } = await renderScreen(TopupForm);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await pressButtons(user, 'Pay');

  expect(await screen.findByText(/couldn't save this request/)).toBeOnTheScreen();
  expect(listKeys(server)).toEqual([]);
});

test('sends one request when submitted twice at once', async () => {
  function DoubleSubmitButton() {
    const action = useMoneyAction('topup');
    const submitTwice = () => [REQUEST, REQUEST].forEach(action.submitRequest);
    return <Button label={action.result ? 'Paid' : 'Pay'} onPress={submitTwice} />;
  }
  const { user, server } = await renderScreen(DoubleSubmitButton);

  await pressButtons(user, 'Pay');
  await screen.findByText('Paid');

  expect(listKeys(server)).toHaveLength(1);
});

test.each(['dropRoute', 'failRoute'])(
  'checks again with the same key after %s',
  async (breakRoute) => {
    const { user, server } = await renderUnconfirmed(breakRoute);

    await pressButtons(user, 'Check again');
    await screen.findByRole('button', { name: 'Pay' });

    const [firstKey] = listKeys(server);
    expect(listKeys(server)).toEqual([firstKey, firstKey]);
  },
);

test('checks again with the same key and body after a restart', async () => {
  const { server } = await renderUnconfirmed();
  await screen.unmountAsync();
  await restartUserStores();
  const { user } = await renderScreen(UnconfirmedActions, { server });

  await pressButtons(user, 'Check again');
  await screen.findByText('Top-up of A$200 went through');

  const [firstRequest, secondRequest] = server.getRequests(ROUTE);
  expect(secondRequest).toEqual(firstRequest);
});

test('uses a new key after a refusal', async () => {
  const { user, server } = await renderScreen(TopupForm);
  server.refuseRoute(ROUTE, { code: 'cards_unavailable', message: 'Cards are unavailable.' });
  await pressButtons(user, 'Pay');
  await screen.findByText('Cards are unavailable.');

  await pressButtons(user, 'Pay');
  await screen.findByText('Cards are unavailable.');

  expect(new Set(listKeys(server)).size).toBe(2);
});

test.each([
  [400, undefined],
  [403, 'forbidden'],
  [404, undefined],
  [408, undefined],
  [422, 'idempotency_key_reused'],
  [429, 'rate_limited'],
])('keeps the key when the check is refused with status %i and code %s', async (status, code) => {
  const { user, server } = await renderUnconfirmed();
  server.refuseRoute(ROUTE, { status, code, message: 'Refused.' });

  await pressButtons(user, 'Check again');

  await screen.findByText(/(Refused|couldn't do that).* Checking again/);
  expect(listStoredKeys()).toEqual([listKeys(server)[0]]);
});

test('keeps the key when the check finds that the membership has ended', async () => {
  const { user, server } = await renderUnconfirmed();
  const refusal = { status: 404, code: 'not_found', message: 'No access.' };
  [ROUTE, 'GET /wallet'].forEach((route) => server.refuseRoute(route, refusal));

  await pressButtons(user, 'Check again');

  await screen.findByText(/No access/);
  expect(listStoredKeys()).toEqual([listKeys(server)[0]]);
});

test('releases the key when a business rule refuses the check', async () => {
  const { user, server } = await renderUnconfirmed();
  server.refuseRoute(ROUTE, {
    status: 404,
    code: 'not_found',
    message: 'That card is no longer saved.',
  });

  await pressButtons(user, 'Check again');

  await screen.findByText('That card is no longer saved.');
  expect(listStoredKeys()).toEqual([]);
});

test('does not report a replayed top-up that failed as a success', async () => {
  useMoneyActionStore.getState().addRecord(RECORD);
  const { user, server } = await renderScreen(UnconfirmedActions);
  server.setResponse(ROUTE, { status: 'failed' });

  await pressButtons(user, 'Check again');

  expect(await screen.findByText("Top-up of A$200 didn't go through")).toBeOnTheScreen();
});

test('lets a user who has become a viewer dismiss the notice', async () => {
  useMoneyActionStore.getState().addRecord(RECORD);
  const { user } = await renderScreen(UnconfirmedActions, { role: 'viewer' });

  await pressButtons(user, 'Dismiss');

  expect(listStoredKeys()).toEqual([]);
});

test('blocks the action offline, with the cached balance', async () => {
  const { user, server, setOnline, queryClient } = await renderScreen(TopupForm);
  queryClient.setQueryData([createId(1), buildBusiness().id, '/wallet', {}], {
    balanceCents: 50000,
  });
  await setOnline(false);

  await pressButtons(user, 'Pay');

  expect(screen.getByRole('alert')).toHaveTextContent(/while offline.*balance is A\$500\.00/);
  expect(listKeys(server)).toEqual([]);
});

test('does not resend on reconnect', async () => {
  const { server, setOnline } = await renderUnconfirmed();

  await setOnline(false);
  await setOnline(true);

  expect(listKeys(server)).toHaveLength(1);
});

test('warns at sign-out while an action is unconfirmed', async () => {
  await renderUnconfirmed();

  expect(getSignOutWarnings()).toEqual([expect.stringContaining('Top-up of A$200')]);
});

test("hides another business's unconfirmed action", async () => {
  useMoneyActionStore.getState().addRecord({ ...RECORD, businessId: createId(99) });

  await renderScreen(UnconfirmedActions);

  expect(screen.queryByText(/unconfirmed/)).toBeNull();
});
