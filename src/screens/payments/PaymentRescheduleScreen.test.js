import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { scheduledPlan } from '../../../dev/fakes/server/paymentExamples';
import { buildDateQuote } from '../../../dev/fakes/server/payments';
import { pressButtons } from '../../../dev/testing/pressButtons';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { PaymentRescheduleScreen } from './PaymentRescheduleScreen';

const RESCHEDULE_ROUTE = 'POST /payments/{id}/reschedule';

async function renderReschedule() {
  const server = createFakeServer();
  server.setResponse(
    'GET /payments/{id}/date-quote',
    ({ query: { date = scheduledPlan.firstDate } }) =>
      buildDateQuote({ requestedDate: date, date, isDebitImmediate: false }),
  );
  const params = { paymentId: scheduledPlan.id };
  const context = await renderScreen(PaymentRescheduleScreen, { server, params });
  await screen.findByText('Thu 14 Jan 2027');
  return context;
}

test('disables saving until the date changes', async () => {
  await renderReschedule();

  expect(screen.getByRole('button', { name: 'Save date' })).toBeDisabled();
});

test('saves the picked date and goes back', async () => {
  const { user, server, getCurrentRoute } = await renderReschedule();

  await pressButtons(user, /^First payment/, 'Wed 20 Jan 2027', 'Done', 'Move to Wed 20 Jan');
  await screen.findByText(/^Moved to/);

  expect(server.getRequests(RESCHEDULE_ROUTE)).toMatchObject([
    { body: { firstDate: '2027-01-20' } },
  ]);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('warns when the new date is after the due date', async () => {
  const { user } = await renderReschedule();

  await pressButtons(user, /^First payment/, 'Thu 28 Jan 2027', 'Done');

  expect(await screen.findByRole('alert')).toHaveTextContent(/2 days after the due date/);
});

test("disables the days before the server's minimum date", async () => {
  const { user } = await renderReschedule();

  await pressButtons(user, /^First payment/);

  expect(screen.getByRole('button', { name: 'Mon 11 Jan 2027' })).toBeDisabled();
});
