import { screen } from '@testing-library/react-native';

import { buildBusiness, buildSecondBusiness } from '../../../dev/fakes/server/account';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSessionStore } from '../../stores/sessionStore';
import { BusinessPickerScreen } from './BusinessPickerScreen';

const session = { businesses: [buildBusiness(), buildSecondBusiness()] };

test("shows each business's name, ABN and balance, also offline", async () => {
  await renderScreen(BusinessPickerScreen, { session, isOnline: false });

  const name = 'Ridgeline Builders, ABN 56 990 417 263, Approver, wallet balance A$3,140.00';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('replaces the stored balances with current ones', async () => {
  const server = createFakeServer();
  server.setResponse('GET /businesses', { items: [buildBusiness({ balanceCents: 70000 })] });

  await renderScreen(BusinessPickerScreen, { server });

  expect(await screen.findByText('A$700.00')).toBeOnTheScreen();
});

test('withholds a stored balance while the current one loads', async () => {
  const server = createFakeServer();
  server.hangRoute('GET /businesses');

  await renderScreen(BusinessPickerScreen, { server });

  expect(screen.getByRole('button', { name: /wallet balance loading/ })).toBeEnabled();
});

test('makes the chosen business active', async () => {
  const { user } = await renderScreen(BusinessPickerScreen, { session });

  await user.press(screen.getByRole('button', { name: /^Ridgeline Builders/ }));

  expect(useSessionStore.getState().businessId).toBe(buildSecondBusiness().id);
});

test('keeps the list usable when the balances cannot be refreshed', async () => {
  const server = createFakeServer();
  server.failRoute('GET /businesses');

  await renderScreen(BusinessPickerScreen, { server });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Harbour Lane Cafe/ })).toBeEnabled();
});

test('offers sign-out to a user with no business left', async () => {
  await renderScreen(BusinessPickerScreen, { session: { businesses: [] } });

  expect(screen.getByText('No businesses')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
