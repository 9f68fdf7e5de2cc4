import { act, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import {
  cancelledPayment,
  processingPlan,
  scheduledPlan,
} from '../../../dev/fakes/server/paymentExamples';
import { buildWallet } from '../../../dev/fakes/server/wallet';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { InstalmentDetailScreen } from './InstalmentDetailScreen';

const PAY_ROUTE = 'POST /instalments/{id}/pay';
const PAY_REST_ROUTE = 'POST /payments/{id}/pay-remaining';
const CONFIRM_LABEL = 'Pay A$1,280.00 now';

function renderInstalment({ plan = processingPlan, seq = 2, balanceCents = 500000, role } = {}) {
  const server = createFakeServer();
  server.setResponse('GET /wallet', buildWallet({ balanceCents }));
  const params = { paymentId: plan.id, instalmentId: plan.instalments[seq - 1].id };
  return renderScreen(InstalmentDetailScreen, { server, params, role });
}

test('shows the balance afterwards before paying', async () => {
  const { user, server } = await renderInstalment();

  await pressButtons(user, 'Pay now');

  expect(await screen.findByText('A$3,720.00')).toBeOnTheScreen();
  expect(server.getRequests(PAY_ROUTE)).toEqual([]);
});

test('pays the instalment early in two presses', async () => {
  const { user, server } = await renderInstalment();

  await pressButtons(user, 'Pay now', CONFIRM_LABEL);

  expect(await screen.findByText('Instalment paid early')).toBeOnTheScreen();
  expect(server.getRequests(PAY_ROUTE)).toMatchObject([
    { params: { id: processingPlan.instalments[1].id } },
  ]);
});

test('says that the first debit pays the supplier, whichever instalment it is', async () => {
  const { user } = await renderInstalment({ plan: scheduledPlan, seq: 3 });

  await pressButtons(user, 'Pay now');

  expect(screen.getByText(/sends Coolabah Dairy the full A\$4,620\.00/)).toBeOnTheScreen();
});

test('does not mention a payout once the supplier is paid', async () => {
  const { user } = await renderInstalment();

  await pressButtons(user, 'Pay now');

  expect(screen.queryByText(/This sends/)).toBeNull();
});

test('allows a debit of the whole balance', async () => {
  const { user } = await renderInstalment({ balanceCents: 128000 });

  await pressButtons(user, 'Pay now');

  expect(await screen.findByText('A$0.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

test('leads to Add funds with the shortfall', async () => {
  const { user, getCurrentRoute } = await renderInstalment({ balanceCents: 62500 });

  await pressButtons(user, 'Pay now', 'Add A$655.00');

  expect(getCurrentRoute()).toEqual({ name: 'AddFunds', params: { amountCents: 65500 } });
});

test('reopens the sheet on return from Add funds', async () => {
  const { user, server, queryClient, navigationRef } = await renderInstalment({ balanceCents: 0 });
  await pressButtons(user, 'Pay now', 'Add A$1,280.00');
  server.restoreRoute('GET /wallet');

  await act(() => queryClient.invalidateQueries());
  await act(async () => navigationRef.goBack());

  expect(await screen.findByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
});

describe('when the server finds the balance short', () => {
  async function payWithShortBalance() {
    const context = await renderInstalment();
    const details = { shortfallCents: 2000 };
    context.server.refuseRoute(PAY_ROUTE, {
      code: 'insufficient_funds',
      message: 'Short.',
      details,
    });
    await pressButtons(context.user, 'Pay now');
    await screen.findByText('Balance afterwards');
    context.server.hangRoute('GET /wallet');
    await pressButtons(context.user, CONFIRM_LABEL);
    return context;
  }

  test('offers Add funds', async () => {
    await payWithShortBalance();

    expect(await screen.findByRole('button', { name: 'Add A$20.00' })).toBeEnabled();
  });

  test('offers to pay again once funds arrive', async () => {
    const { server, queryClient } = await payWithShortBalance();
    await screen.findByText('Short by');
    server.restoreRoute('GET /wallet');

    await act(() => queryClient.invalidateQueries());

    expect(await screen.findByRole('button', { name: CONFIRM_LABEL })).toBeEnabled();
  });
});

test('closes the sheet when the instalment was already paid', async () => {
  const { user, server } = await renderInstalment();
  server.refuseRoute(PAY_ROUTE, {
    code: 'instalment_already_paid',
    message: 'It is already paid.',
  });

  await pressButtons(user, 'Pay now', CONFIRM_LABEL);

  expect(await screen.findByText('It is already paid.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: CONFIRM_LABEL })).toBeNull();
});

test('pays the rest with the total that the user saw', async () => {
  const { user, server } = await renderInstalment();

  await pressButtons(user, 'Pay the rest', 'Pay A$2,560.00 now');

  expect(await screen.findByText('Plan repaid')).toBeOnTheScreen();
  expect(server.getRequests(PAY_REST_ROUTE)).toMatchObject([{ body: { amountCents: 256000 } }]);
});

test('blocks paying offline', async () => {
  const { user, server, setOnline } = await renderInstalment();
  await pressButtons(user, 'Pay now');
  await setOnline(false);

  await pressButtons(user, CONFIRM_LABEL);

  expect(screen.getByText("You can't move money while offline.")).toBeOnTheScreen();
  expect(server.getRequests(PAY_ROUTE)).toEqual([]);
});

test('disables Pay now for a viewer, with the reason', async () => {
  await renderInstalment({ role: 'viewer' });

  expect(await screen.findByRole('button', { name: 'Pay now' })).toBeDisabled();
  expect(screen.getByText('Only an owner or approver can pay')).toBeOnTheScreen();
});

test('has no Pay now for a paid instalment', async () => {
  await renderInstalment({ seq: 1 });

  await screen.findByText('Instalment 1 of 3');

  expect(screen.queryByRole('button', { name: 'Pay now' })).toBeNull();
});

test('says that an instalment of a cancelled payment is not debited', async () => {
  await renderInstalment({ plan: cancelledPayment, seq: 1 });

  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
});
