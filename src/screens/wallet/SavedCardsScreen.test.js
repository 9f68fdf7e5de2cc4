import { screen } from '@testing-library/react-native';

import { createFakePaymentSheet } from '../../../dev/fakes/paymentSheet';
import { buildCard } from '../../../dev/fakes/server/wallet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { SavedCardsScreen } from './SavedCardsScreen';

const findRemoveButton = () => screen.findByRole('button', { name: 'Remove Visa ending 4242' });

test('saves a card with only the token from the payment sheet', async () => {
  const paymentSheet = createFakePaymentSheet({ chooseToken: async () => 'fake_mastercard' });
  const { user, server } = await renderScreen(SavedCardsScreen, { services: { paymentSheet } });

  await user.press(await screen.findByRole('button', { name: 'Add a card' }));

  await screen.findByText('Mastercard ending 4444 saved');
  expect(server.getRequests('POST /cards')[0].body).toEqual({ paymentToken: 'fake_mastercard' });
});

test('shows why a card was not saved', async () => {
  const { user, server } = await renderScreen(SavedCardsScreen);
  server.refuseRoute('POST /cards', {
    status: 422,
    code: 'card_declined',
    message: 'Your card was declined.',
  });

  await user.press(await screen.findByRole('button', { name: 'Add a card' }));

  expect(await screen.findByText('Your card was declined.')).toBeOnTheScreen();
});

test('warns that removing the refill card switches auto refill off', async () => {
  const { user } = await renderScreen(SavedCardsScreen);

  await user.press(await findRemoveButton());

  expect(await screen.findByText(/switches auto refill off/)).toBeOnTheScreen();
});

test('removes a card after confirmation', async () => {
  const { user, server } = await renderScreen(SavedCardsScreen);
  await user.press(await findRemoveButton());
  server.setResponse('GET /cards', { items: [] });

  await user.press(await screen.findByRole('button', { name: 'Remove card' }));

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /cards/{id}')).toMatchObject([
    { params: { id: buildCard().id } },
  ]);
});

test('tells a viewer why cards cannot be changed', async () => {
  await renderScreen(SavedCardsScreen, { role: 'viewer' });

  expect(await findRemoveButton()).toBeDisabled();
  expect(screen.getByText('Only an owner or approver can change cards.')).toBeOnTheScreen();
});
