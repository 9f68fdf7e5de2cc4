import { screen, waitFor } from '@testing-library/react-native';

import { createFakeBiometrics } from '../../../dev/fakes/biometrics';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSessionStore } from '../../stores/sessionStore';
import { SettingsMenuScreen } from './SettingsMenuScreen';

function findLockSwitch() {
  return screen.findByRole('switch', { name: 'Unlock with Face ID' });
}

test.each([
  ['Auto refill', 'AutoRefill'],
  ['Low-balance alert', 'LowBalanceAlert'],
  ['Saved cards', 'SavedCards'],
  ['Export statement', 'StatementExport'],
  ['Request data deletion', 'DataDeletion'],
])('opens %s, even before any data has loaded', async (title, expectedRouteName) => {
  const { user, getCurrentRoute } = await renderScreen(SettingsMenuScreen, { isOnline: false });

  await user.press(screen.getByText(title));

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('turns the lock on after a successful prompt, and tells the server', async () => {
  const { user, server } = await renderScreen(SettingsMenuScreen);

  await user.press(await findLockSwitch());

  await waitFor(async () => expect(await findLockSwitch()).toBeChecked());
  expect(server.getRequests('PATCH /me')[0].body).toEqual({ biometricEnabled: true });
});

test('leaves the lock off when the prompt fails', async () => {
  const biometrics = createFakeBiometrics(async () => 'failed');
  const { user } = await renderScreen(SettingsMenuScreen, { services: { biometrics } });

  await user.press(await findLockSwitch());

  expect(await screen.findByText(/so the lock is still off/)).toBeOnTheScreen();
  expect(await findLockSwitch()).not.toBeChecked();
});

test('disables the lock switch, with the reason, when nothing is enrolled', async () => {
  const biometrics = Object.assign(createFakeBiometrics(), { isEnrolled: false });

  await renderScreen(SettingsMenuScreen, { services: { biometrics } });

  expect(await findLockSwitch()).toBeDisabled();
  expect(screen.getByText("Set up Face ID in your phone's settings first")).toBeOnTheScreen();
});

test('stays signed in when the sign-out question is declined', async () => {
  const { user } = await renderScreen(SettingsMenuScreen);
  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await user.press(screen.getByRole('button', { name: 'Stay signed in' }));

  expect(screen.queryByText('Sign out of Billwren?')).toBeNull();
  expect(useSessionStore.getState().token).toBe('session-token');
});
