import { screen, waitFor } from '@testing-library/react-native';

import { createId } from '../../../dev/fakes/server/common';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import {
  buildInvoice,
  buildInvoiceSummary,
  buildUnreadInvoice,
} from '../../../dev/fakes/server/invoices';
import {
  getContinueButton,
  renderInvoiceReview,
  replaceFieldText,
} from '../../../dev/testing/invoiceReview';

const CHECK = 'POST /invoice-checks';

function renderWithCheck(check) {
  const server = createFakeServer();
  server.setResponse(CHECK, { payeeCheck: { status: 'new' }, ...check });
  return renderInvoiceReview(buildInvoice(), { server });
}

test.each([
  ['credit', /looks like a credit/],
  ['foreign_currency', /not be in Australian dollars/],
  ['already_paid', /says it has been paid/],
  ['direct_debit', /will be direct debited/],
  ['bpay_only', /BPAY but no bank details/],
])('warns of %s', async (warning, expectedText) => {
  await renderInvoiceReview(buildInvoice({ warnings: [warning] }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the sender of an emailed invoice', async () => {
  await renderInvoiceReview(buildInvoice({ source: 'email', senderEmail: 'kim@coolabah.example' }));

  expect(screen.getByText(/Emailed by kim@coolabah.example/)).toBeOnTheScreen();
});

test('gives the reason for a failed extraction and allows manual entry', async () => {
  await renderInvoiceReview(
    buildUnreadInvoice({ status: 'failed', failureReason: 'The PDF needs a password.' }),
  );

  expect(
    screen.getByText(/The PDF needs a password\. Enter the details below\./),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Supplier')).toBeEnabled();
});

test('links a duplicate to its earlier payment', async () => {
  const paymentId = createId(1000);
  const { user, getCurrentRoute } = await renderWithCheck({
    duplicateOf: buildInvoiceSummary({ id: createId(201), paymentId }),
  });

  await user.press(await screen.findByRole('button', { name: 'View the earlier payment' }));

  expect(getCurrentRoute()).toEqual({ name: 'PaymentDetail', params: { paymentId } });
});

test('links an unpaid duplicate to the earlier invoice', async () => {
  const { user, getCurrentRoute } = await renderWithCheck({
    duplicateOf: buildInvoiceSummary({ id: createId(201) }),
  });

  await user.press(await screen.findByRole('button', { name: 'View the earlier invoice' }));

  expect(getCurrentRoute()).toEqual({
    name: 'InvoiceReview',
    params: { invoiceId: createId(201) },
  });
});

test('shows changed bank details beside the earlier ones', async () => {
  await renderWithCheck({
    payeeCheck: { status: 'changed', previousBsb: '083004', previousAccountNumber: '55120987' },
  });

  expect(
    await screen.findByText(/phone Coolabah Dairy Pty Ltd on a number you already know/),
  ).toBeOnTheScreen();
  expect(screen.getByText('BSB 083-004')).toBeOnTheScreen();
  expect(screen.getByText('BSB 062-184')).toBeOnTheScreen();
});

test('repeats a change of bank details beside Continue', async () => {
  await renderWithCheck({
    payeeCheck: { status: 'changed', previousBsb: '083004', previousAccountNumber: '55120987' },
  });

  expect(
    await screen.findByRole('button', { name: "This isn't the account you last paid" }),
  ).toBeOnTheScreen();
});

test('withdraws "Same account as last time" when the account is edited', async () => {
  const { user, server } = await renderWithCheck({ payeeCheck: { status: 'same' } });
  await screen.findByText('Same account as last time');
  server.hangRoute(CHECK);

  await replaceFieldText(user, 'Account number', '99887766');

  await waitFor(() => expect(server.getRequests(CHECK).at(-1).body.accountNumber).toBe('99887766'));
  expect(screen.queryByText('Same account as last time')).not.toBeOnTheScreen();
});

test('says so and allows Continue when the comparison fails', async () => {
  const server = createFakeServer();
  server.failRoute(CHECK);

  await renderInvoiceReview(buildInvoice(), { server });

  expect(await screen.findByText(/couldn't compare this/)).toBeOnTheScreen();
  expect(getContinueButton()).toBeEnabled();
});

test.each([
  [{ status: 'ready', isLocked: true, paymentId: createId(1000) }, /has a payment/],
  [{ status: 'discarded' }, /was discarded/],
  [{ status: 'paid_externally' }, /was paid elsewhere/],
])('is read-only for %p', async (overrides, expectedText) => {
  await renderInvoiceReview(buildInvoice(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
});
