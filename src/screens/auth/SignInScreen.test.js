import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../dev/testing/renderScreen';
import { SignInScreen } from './SignInScreen';

function renderSignIn(options) {
  return renderScreen(SignInScreen, { isSignedIn: false, ...options });
}

async function requestCode(user, email) {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
}

test('requests a code for the trimmed, lower-case address', async () => {
  const { user, server } = await renderSignIn();

  await requestCode(user, ' Owner@Example.com ');

  await waitFor(() => expect(server.getRequests('POST /auth/code')).toHaveLength(1));
  expect(server.getRequests('POST /auth/code')[0].body).toEqual({ email: 'owner@example.com' });
});

test('opens the code screen once the code is sent', async () => {
  const { user, getCurrentRoute } = await renderSignIn();

  await requestCode(user, 'owner@example.com');

  const expected = { name: 'SignInCode', params: { email: 'owner@example.com' } };
  await waitFor(() => expect(getCurrentRoute()).toEqual(expected));
});

test('explains an incomplete address without sending it', async () => {
  const { user, server } = await renderSignIn();

  await requestCode(user, 'owner@example');

  expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test("shows the server's message when requests are rate-limited", async () => {
  const { user, server } = await renderSignIn();
  const message = 'Too many codes. Wait a few minutes.';
  server.refuseRoute('POST /auth/code', { status: 429, code: 'rate_limited', message });

  await requestCode(user, 'owner@example.com');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('shows the offline message when the phone is offline', async () => {
  const { user } = await renderSignIn({ isOnline: false });

  await requestCode(user, 'owner@example.com');

  expect(await screen.findByText(/Connect to the internet and try again/)).toBeOnTheScreen();
});

test('retries with the same address after the server was unreachable', async () => {
  const { user, server, getCurrentRoute } = await renderSignIn();
  server.dropRoute('POST /auth/code');
  await requestCode(user, 'owner@example.com');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.restoreRoute('POST /auth/code');

  await user.press(retryButton);

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ email: 'owner@example.com' }));
});
