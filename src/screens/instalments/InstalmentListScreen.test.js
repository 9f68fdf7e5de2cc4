import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { buildPlanPage } from '../../../dev/fakes/server/instalments';
import { failedPlan, processingPlan } from '../../../dev/fakes/server/paymentExamples';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { InstalmentListScreen } from './InstalmentListScreen';

const ROUTE = 'GET /instalments';

function renderPlans(plans, dueIn30DaysCents) {
  const server = createFakeServer();
  server.setResponse(ROUTE, buildPlanPage(plans, dueIn30DaysCents));
  return renderScreen(InstalmentListScreen, { server });
}

test('shows the progress of a plan and what is left to pay', async () => {
  await renderPlans([processingPlan]);

  expect(await screen.findByRole('button', { name: /Kestrel Roasters/ })).toHaveTextContent(
    /1 of 3 paid.*A\$2,560\.00left to pay/,
  );
});

test('shows what is due in the next 30 days', async () => {
  await renderPlans([processingPlan], 507250);

  expect(await screen.findByText('A$5,072.50')).toBeOnTheScreen();
});

test('marks a failed instalment in words', async () => {
  await renderPlans([failedPlan]);

  expect(await screen.findByRole('button', { name: /Fri 8 Jan/ })).toHaveTextContent(/Failed/);
});

test('opens the pressed instalment', async () => {
  const { user, getCurrentRoute } = await renderPlans([processingPlan]);

  await pressButtons(user, /Fri 15 Jan/);

  expect(getCurrentRoute()).toEqual({
    name: 'InstalmentDetail',
    params: { paymentId: processingPlan.id, instalmentId: processingPlan.instalments[1].id },
  });
});

test('lists repaid plans under Completed', async () => {
  const { user } = await renderScreen(InstalmentListScreen);

  await user.press(screen.getByRole('tab', { name: 'Completed' }));

  expect(await screen.findByText('Wattle Refrigeration')).toBeOnTheScreen();
});

test('leads to invoice capture when there is no plan', async () => {
  const { user, getCurrentRoute } = await renderPlans([]);

  await pressButtons(user, 'Pay an invoice');

  expect(getCurrentRoute().name).toBe('InvoiceCapture');
});

test('loads the plans on a retry after an error', async () => {
  const server = createFakeServer();
  server.failRoute(ROUTE);
  const { user } = await renderScreen(InstalmentListScreen, { server });
  await screen.findByText('Try again');
  server.restoreRoute(ROUTE);

  await pressButtons(user, 'Try again');

  expect(await screen.findByText('Kestrel Roasters')).toBeOnTheScreen();
});

test('keeps the plans offline, with their last update', async () => {
  const { setOnline } = await renderPlans([processingPlan]);
  await screen.findByText('Kestrel Roasters');

  await setOnline(false);

  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Kestrel Roasters')).toBeOnTheScreen();
});
