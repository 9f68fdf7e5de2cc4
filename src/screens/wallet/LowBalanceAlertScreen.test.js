import { act, screen, waitFor } from '@testing-library/react-native';

import { buildWallet } from '../../../dev/fakes/server/wallet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { LowBalanceAlertScreen } from './LowBalanceAlertScreen';

const SAVE_ROUTE = 'PUT /wallet/low-balance-alert';

async function renderWithThreshold(text) {
  const view = await renderScreen(LowBalanceAlertScreen);
  await view.user.paste(await screen.findByLabelText('Alert me below'), text);
  return view;
}

test('saves the threshold and channels, then goes back', async () => {
  const { user, server, getCurrentRoute } = await renderWithThreshold('1000');
  await user.press(screen.getByRole('switch', { name: 'Email' }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({
    lowThresholdCents: 100000,
    lowAlertPush: true,
    lowAlertEmail: false,
  });
});

test('says in a sentence what the settings will do', async () => {
  await renderWithThreshold('1000');

  expect(screen.getByText(/below A\$1,000, we will tell you by push and email/)).toBeOnTheScreen();
});

test("shows the server's refusal and keeps the typed amount", async () => {
  const { user, server } = await renderWithThreshold('1000');
  server.refuseRoute(SAVE_ROUTE, {
    status: 403,
    code: 'forbidden',
    message: 'Your role has changed.',
  });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Your role has changed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alert me below')).toHaveDisplayValue('1,000');
});

test('keeps the typed amount when the settings change elsewhere', async () => {
  const { server, queryClient } = await renderWithThreshold('1000');
  server.setResponse('GET /wallet', buildWallet({ lowAlertEmail: false }));

  await act(() => queryClient.invalidateQueries());

  await screen.findByRole('switch', { name: 'Email', checked: false });
  expect(screen.getByLabelText('Alert me below')).toHaveDisplayValue('1,000');
});

test('asks before discarding an edit', async () => {
  const { user, getCurrentRoute } = await renderWithThreshold('1000');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).not.toBe('Previous');
});

test('goes back once the edit is discarded', async () => {
  const { user, getCurrentRoute } = await renderWithThreshold('1000');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  await user.press(await screen.findByRole('button', { name: 'Discard changes' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
});

test('disables Save offline', async () => {
  const { setOnline } = await renderWithThreshold('1000');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
