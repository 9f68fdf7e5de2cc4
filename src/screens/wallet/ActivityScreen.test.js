import { screen } from '@testing-library/react-native';

import { buildPage, createId } from '../../../dev/fakes/server/common';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import {
  buildFailedTopup,
  buildLedgerEntry,
  buildPendingTopup,
} from '../../../dev/fakes/server/wallet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ActivityScreen } from './ActivityScreen';

function renderActivity(response) {
  const server = createFakeServer();
  server.setResponse('GET /ledger-entries', response);
  return renderScreen(ActivityScreen, { server });
}

test('gives each day one heading', async () => {
  const dates = ['2027-01-12', '2027-01-12', '2027-01-08'];

  await renderActivity(
    buildPage(dates.map((date, index) => buildLedgerEntry({ id: createId(150 + index), date }))),
  );

  expect(await screen.findAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Fri 8 Jan' })).toBeOnTheScreen();
});

test('shows the balance after a settled entry', async () => {
  await renderActivity(buildPage([buildLedgerEntry({ balanceAfterCents: 70000 })]));

  expect(await screen.findByText('Bal. A$700.00')).toBeOnTheScreen();
});

test.each([
  ['Pending', buildPendingTopup()],
  ['Failed', buildFailedTopup()],
])('marks an entry as %s, with no balance', async (expected, entry) => {
  await renderActivity(buildPage([entry]));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText(/^Bal\./)).not.toBeOnTheScreen();
});

test("opens an entry's payment", async () => {
  const paymentId = createId(1000);
  const entry = buildLedgerEntry({ type: 'payment', paymentId, payeeName: 'Banksia Greens' });
  const { user, getCurrentRoute } = await renderActivity(buildPage([entry]));

  await user.press(await screen.findByRole('button', { name: /Banksia Greens/ }));

  expect(getCurrentRoute()).toMatchObject({ name: 'PaymentDetail', params: { paymentId } });
});

test('loads the next page when the end of the list is in view', async () => {
  await renderActivity(({ query }) =>
    query.cursor
      ? buildPage([buildLedgerEntry({ id: createId(150), description: 'Bank transfer' })])
      : buildPage([buildLedgerEntry()], { nextCursor: 'second' }),
  );

  expect(await screen.findByText('Bank transfer')).toBeOnTheScreen();
});

test('offers Add funds when there is no activity', async () => {
  const { user, getCurrentRoute } = await renderActivity(buildPage([]));

  await user.press(await screen.findByRole('button', { name: 'Add funds' }));

  expect(getCurrentRoute().name).toBe('AddFunds');
});
