import { screen } from '@testing-library/react-native';

import { buildDeletionRequest } from '../../../dev/fakes/server/account';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { DataDeletionScreen } from './DataDeletionScreen';

function findRequestButton() {
  return screen.findByRole('button', { name: 'Request data deletion' });
}

async function requestDeletion(user) {
  await user.press(await findRequestButton());
  await user.press(screen.getByRole('button', { name: 'Delete my data' }));
}

test('says that financial records are kept', async () => {
  await renderScreen(DataDeletionScreen);

  expect(await screen.findByText('Business financial records')).toBeOnTheScreen();
});

test('shows the status of a confirmed request', async () => {
  const { user } = await renderScreen(DataDeletionScreen);

  await requestDeletion(user);

  expect(await screen.findByText('Received')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request data deletion' })).toBeNull();
});

test('keeps the question open, with the error, when the request fails', async () => {
  const { user, server } = await renderScreen(DataDeletionScreen);
  server.dropRoute('POST /deletion-requests');

  await requestDeletion(user);

  expect(await screen.findByText(/We can't reach Billwren/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my data' })).toBeEnabled();
});

test('shows why a request cannot finish', async () => {
  const server = createFakeServer();
  const request = buildDeletionRequest({
    status: 'processing',
    blockedReason: 'A balance remains.',
  });
  server.setResponse('GET /deletion-requests', { items: [request] });

  await renderScreen(DataDeletionScreen, { server });

  expect(await screen.findByText(/A balance remains/)).toBeOnTheScreen();
});

test('disables the request while offline', async () => {
  const { setOnline } = await renderScreen(DataDeletionScreen);
  await findRequestButton();

  await setOnline(false);

  expect(await findRequestButton()).toBeDisabled();
});
