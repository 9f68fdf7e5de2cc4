import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';

import { createFakeBiometrics } from '../../dev/fakes/biometrics';
import { buildUser } from '../../dev/fakes/server/account';
import { leaveApp } from '../../dev/testing/leaveApp';
import { renderScreen } from '../../dev/testing/renderScreen';
import { useSessionStore } from '../stores/sessionStore';
import { LockGate } from './LockGate';

const MINUTE_MS = 60_000;

function GatedScreen() {
  return (
    <LockGate>
      <TextInput aria-label="Content" />
    </LockGate>
  );
}

/** The prompts resolve to `results` in turn; any later prompt stays open. */
async function renderGate(results, { biometricEnabled = true } = {}) {
  const authenticate = jest.fn(() => new Promise(() => {}));
  results.forEach((result) => authenticate.mockResolvedValueOnce(result));
  const context = await renderScreen(GatedScreen, {
    session: { user: buildUser({ biometricEnabled }) },
    services: { biometrics: createFakeBiometrics(authenticate) },
  });
  return { ...context, authenticate };
}

async function retryUnlock(user) {
  await screen.findByText(/We couldn't confirm/);
  await user.press(screen.getByRole('button', { name: /^Unlock with/ }));
}

test('prompts on a cold start, before any content is mounted', async () => {
  const { authenticate } = await renderGate([]);

  expect(authenticate).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText('Content', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['after 6 minutes in the background', 6 * MINUTE_MS],
  ['when the clock was set back', -60 * MINUTE_MS],
])('hides the content and prompts %s', async (_description, durationMs) => {
  const { services, authenticate } = await renderGate(['success']);
  await screen.findByLabelText('Content');

  await leaveApp(services, durationMs);

  expect(screen.queryByLabelText('Content')).toBeNull();
  expect(authenticate).toHaveBeenCalledTimes(2);
});

test.each([
  ['after 4 minutes in the background, as in the camera', 4 * MINUTE_MS, 'background'],
  ['after 6 minutes behind a system prompt', 6 * MINUTE_MS, 'inactive'],
])('stays unlocked %s', async (_description, durationMs, status) => {
  const { services, authenticate } = await renderGate(['success']);
  await screen.findByLabelText('Content');

  await leaveApp(services, durationMs, status);

  expect(screen.getByLabelText('Content')).toBeOnTheScreen();
  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('never prompts when the lock is off', async () => {
  const { services, authenticate } = await renderGate([], { biometricEnabled: false });

  await leaveApp(services, 6 * MINUTE_MS);

  expect(screen.getByLabelText('Content')).toBeOnTheScreen();
  expect(authenticate).not.toHaveBeenCalled();
});

test('keeps typed text across a lock', async () => {
  const { services, user } = await renderGate(['success', 'success']);
  await user.paste(await screen.findByLabelText('Content'), 'INV-42');

  await leaveApp(services, 6 * MINUTE_MS);

  expect(await screen.findByLabelText('Content')).toHaveDisplayValue('INV-42');
});

test("keeps Android's back button from the hidden screens", async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { services } = await renderGate(['success']);
  await screen.findByLabelText('Content');
  await leaveApp(services, 6 * MINUTE_MS);

  const [, handleBack] = addListener.mock.lastCall;

  expect(handleBack()).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('covers the content while the app switcher is open', async () => {
  const { services } = await renderGate(['success']);
  await screen.findByLabelText('Content');

  await act(async () => services.appState.emit('inactive'));

  expect(screen.getByLabelText('Billwren')).toBeOnTheScreen();
});

test('asks for the passcode after the third failure', async () => {
  const { user, authenticate } = await renderGate(['failed', 'failed', 'failed', 'success']);

  await retryUnlock(user);
  await retryUnlock(user);

  await screen.findByLabelText('Content');
  const actual = authenticate.mock.calls.map(([{ allowsPasscode }]) => allowsPasscode);
  expect(actual).toEqual([false, false, false, true]);
});

test('asks for the passcode at once when biometrics are locked out', async () => {
  const { authenticate } = await renderGate(['unavailable']);

  await waitFor(() => expect(authenticate).toHaveBeenLastCalledWith({ allowsPasscode: true }));
});

test('ends the session when the user chooses email instead', async () => {
  const { user, server } = await renderGate(['failed']);

  await user.press(screen.getByRole('button', { name: 'Sign in with email instead' }));

  await waitFor(() => expect(useSessionStore.getState().token).toBeNull());
  expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
});
