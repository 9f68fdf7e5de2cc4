import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { buildCard, buildWallet } from '../../../dev/fakes/server/wallet';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { AutoRefillScreen } from './AutoRefillScreen';

const SAVE_ROUTE = 'PUT /wallet/auto-refill';
const REFILL_OFF = {
  autoRefillOn: false,
  refillTriggerCents: 0,
  refillAmountCents: 0,
  refillCardId: null,
};

async function renderAutoRefill(walletOverrides, role, server = createFakeServer()) {
  server.setResponse('GET /wallet', buildWallet(walletOverrides));
  const view = await renderScreen(AutoRefillScreen, { server, role });
  await screen.findByRole('switch', { name: 'Auto refill' });
  return view;
}

async function enableRefill(user, { trigger, amount }) {
  await user.press(screen.getByRole('switch', { name: 'Auto refill' }));
  await user.type(screen.getByLabelText('When the balance falls below'), trigger);
  await user.type(screen.getByLabelText('Add this amount'), amount);
}

const chooseVisa = async (user) => user.press(await screen.findByRole('radio', { name: /Visa/ }));
const pressSave = (user) => user.press(screen.getByRole('button', { name: 'Save' }));

test('saves the trigger, amount and card, then goes back', async () => {
  const { user, server, getCurrentRoute } = await renderAutoRefill(REFILL_OFF);
  await enableRefill(user, { trigger: '500', amount: '2000' });
  await chooseVisa(user);

  await pressSave(user);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(SAVE_ROUTE)[0].body).toEqual({
    autoRefillOn: true,
    refillTriggerCents: 50000,
    refillAmountCents: 200000,
    refillCardId: buildCard().id,
  });
});

test('says in a sentence what the settings will do', async () => {
  await renderAutoRefill({ refillTriggerCents: 50000, refillAmountCents: 200000 });

  expect(
    await screen.findByText(
      'When your balance falls below A$500, we will add A$2,000 from your Visa ending 4242.',
    ),
  ).toBeOnTheScreen();
});

test('warns that saving can charge the card when the balance is already below the trigger', async () => {
  await renderAutoRefill({ balanceCents: 40000, refillTriggerCents: 50000 });

  expect(screen.getByText(/saving can charge your card straight away/)).toBeOnTheScreen();
});

test('refuses a refill smaller than the trigger', async () => {
  const { user, server } = await renderAutoRefill(REFILL_OFF);
  await enableRefill(user, { trigger: '500', amount: '499.99' });
  await chooseVisa(user);

  await pressSave(user);

  expect(
    await screen.findByText('The refill must be at least the amount above.'),
  ).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('clears that error when the trigger is lowered', async () => {
  const { user } = await renderAutoRefill(REFILL_OFF);
  await enableRefill(user, { trigger: '500', amount: '400' });
  await chooseVisa(user);
  await pressSave(user);
  await screen.findByText('The refill must be at least the amount above.');

  await user.paste(screen.getByLabelText('When the balance falls below'), '300');

  await waitFor(() => expect(screen.queryByText(/must be at least/)).not.toBeOnTheScreen());
});

test('selects the only saved card', async () => {
  const { user } = await renderAutoRefill(REFILL_OFF);

  await enableRefill(user, { trigger: '500', amount: '2000' });

  expect(await screen.findByRole('radio', { name: /Visa/ })).toBeChecked();
});

test('requires a card', async () => {
  const server = createFakeServer();
  server.setResponse('GET /cards', { items: [] });
  const { user } = await renderAutoRefill(REFILL_OFF, 'owner', server);
  await enableRefill(user, { trigger: '500', amount: '2000' });

  await pressSave(user);

  expect(await screen.findByText('Choose a card for auto refill.')).toBeOnTheScreen();
});

test('keeps the saved amounts when switching off', async () => {
  const { user, server, getCurrentRoute } = await renderAutoRefill({ refillTriggerCents: 50000 });
  await user.press(screen.getByRole('switch', { name: 'Auto refill' }));

  await pressSave(user);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
    autoRefillOn: false,
    refillTriggerCents: 50000,
  });
});

test('tells a viewer why nothing can be changed', async () => {
  await renderAutoRefill({}, 'viewer');

  expect(screen.getByRole('switch', { name: 'Auto refill' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Only an owner or approver can change this.')).toBeOnTheScreen();
});
