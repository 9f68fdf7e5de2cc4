import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSessionStore } from '../../stores/sessionStore';
import { NoAccountScreen } from './NoAccountScreen';
import { SignInCodeScreen } from './SignInCodeScreen';

const email = 'owner@example.com';

function renderCodeScreen(params, server) {
  return renderScreen(SignInCodeScreen, {
    server,
    isSignedIn: false,
    params: { email, ...params },
    routes: [{ name: 'NoAccount', component: NoAccountScreen }],
  });
}

function getCodeInput() {
  return screen.getByLabelText('6-digit code');
}

afterEach(() => jest.useRealTimers());

test('keeps Sign in disabled until there are six digits', async () => {
  const { user } = await renderCodeScreen();

  await user.type(getCodeInput(), '48120');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('signs in as soon as a whole code is pasted', async () => {
  const { user, server, services } = await renderCodeScreen();

  await user.paste(getCodeInput(), '481 207');

  await waitFor(() => expect(useSessionStore.getState().token).toBe('session-token'));
  expect(server.getRequests('POST /auth/verify')[0].body).toEqual({ email, code: '481207' });
  expect(await services.tokenStore.getToken()).toBe('session-token');
});

test('clears a wrong code and says why', async () => {
  const { user, server } = await renderCodeScreen();
  server.refuseRoute('POST /auth/verify', {
    status: 422,
    code: 'code_incorrect',
    message: 'Wrong code.',
  });

  await user.paste(getCodeInput(), '481207');

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

test('offers a new code at once when the code has expired', async () => {
  const { user, server } = await renderCodeScreen();
  server.refuseRoute('POST /auth/verify', {
    status: 422,
    code: 'code_expired',
    message: 'Expired.',
  });
  await user.paste(getCodeInput(), '481207');

  await user.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('We sent you a new code.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')[0].body).toEqual({ email });
});

test('offers a new code after 30 seconds', async () => {
  jest.useFakeTimers();
  await renderCodeScreen();

  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(screen.getByText('Send a new code in 0:01')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('keeps the code and offers a retry after 15 seconds without an answer', async () => {
  jest.useFakeTimers();
  const { server } = await renderCodeScreen();
  server.hangRoute('POST /auth/verify');
  await userEvent.setup().paste(getCodeInput(), '481207');

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(getCodeInput()).toHaveDisplayValue('481207');
});

test('shows "No account found", with no sign-up form, for an unknown address', async () => {
  const server = createFakeServer();
  server.refuseRoute('POST /auth/verify', {
    status: 403,
    code: 'account_not_found',
    message: 'None.',
  });

  await renderCodeScreen({ code: '481207' }, server);

  expect(await screen.findByText('No account found. Sign up on the web')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /sign up/i })).toBeNull();
});
