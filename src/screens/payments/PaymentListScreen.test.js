import { act, screen, waitFor } from '@testing-library/react-native';

import { buildPage, createId } from '../../../dev/fakes/server/common';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { failedPayment, paidPayment } from '../../../dev/fakes/server/paymentExamples';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PaymentListScreen } from './PaymentListScreen';

const ROUTE = 'GET /payments';

function renderPayments(bodyOrHandler) {
  const server = createFakeServer();
  server.setResponse(ROUTE, bodyOrHandler);
  return renderScreen(PaymentListScreen, { server });
}

const getLatestQuery = (server) => server.getRequests(ROUTE).at(-1).query;

test('opens the pressed payment', async () => {
  const { user, getCurrentRoute } = await renderScreen(PaymentListScreen);

  await pressButtons(user, /Ironbark Electrical/);

  expect(getCurrentRoute()).toEqual({
    name: 'PaymentDetail',
    params: { paymentId: failedPayment.id },
  });
});

test('asks the server for the chosen state', async () => {
  const { user, server } = await renderScreen(PaymentListScreen);

  await user.press(screen.getByRole('radio', { name: 'Failed' }));

  await waitFor(() => expect(getLatestQuery(server)).toEqual({ state: 'failed' }));
});

test('sends the search text as typed, without the outer spaces', async () => {
  const { user, server } = await renderScreen(PaymentListScreen);

  await user.paste(screen.getByRole('searchbox'), ' Café 100% & Co ');

  await waitFor(() => expect(getLatestQuery(server)).toEqual({ search: 'Café 100% & Co' }));
});

test('clears a search that finds nothing', async () => {
  const { user } = await renderPayments(({ query }) =>
    buildPage(query.search ? [] : [paidPayment]),
  );
  await user.paste(screen.getByRole('searchbox'), 'zzz');

  await pressButtons(user, 'Show all payments');

  expect(await screen.findByText('Banksia Greens')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await renderPayments(({ query }) =>
    query.cursor === 'next'
      ? buildPage([paidPayment])
      : buildPage([failedPayment], { nextCursor: 'next' }),
  );

  expect(await screen.findByText('Banksia Greens')).toBeOnTheScreen();
});

test('loads the next page after a refresh that was in flight', async () => {
  const server = createFakeServer();
  const firstPage = buildPage([failedPayment], { nextCursor: 'next' });
  server.setResponse(ROUTE, ({ query }) =>
    query.cursor ? new Response(null, { status: 500 }) : firstPage,
  );
  const { user, queryClient } = await renderScreen(PaymentListScreen, { server });
  await screen.findByRole('button', { name: /Couldn't load more/ });
  let finishRefresh;
  const refresh = new Promise((resolve) => (finishRefresh = resolve));
  server.setResponse(ROUTE, ({ query }) => (query.cursor ? buildPage([paidPayment]) : refresh));
  await act(async () => void queryClient.invalidateQueries());

  await pressButtons(user, /load more|Show more/);
  await act(async () => finishRefresh(firstPage));

  expect(await screen.findByText('Banksia Greens')).toBeOnTheScreen();
});

test('mounts only the rows near the viewport of 5,000 payments', async () => {
  const payments = Array.from({ length: 5000 }, (_, index) => ({
    ...paidPayment,
    id: createId(10_000 + index),
  }));

  await renderPayments(buildPage(payments));

  expect((await screen.findAllByText('Banksia Greens')).length).toBeLessThan(100);
});

test('offers to retry a page that failed to load', async () => {
  await renderPayments(({ query }) =>
    query.cursor
      ? new Response(null, { status: 500 })
      : buildPage([failedPayment], { nextCursor: 'next' }),
  );

  expect(await screen.findByRole('button', { name: /Couldn't load more/ })).toBeEnabled();
});

test('says that a filter without a cached result is unavailable offline', async () => {
  const { user, setOnline } = await renderScreen(PaymentListScreen);
  await screen.findByText('Ironbark Electrical');
  await setOnline(false);

  await user.press(screen.getByRole('radio', { name: 'Paid' }));

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});
