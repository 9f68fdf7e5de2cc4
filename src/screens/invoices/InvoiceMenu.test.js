import { screen, waitFor } from '@testing-library/react-native';

import { buildInvoice } from '../../../dev/fakes/server/invoices';
import { renderInvoiceReview, renderManualEntry } from '../../../dev/testing/invoiceReview';
import { listDrafts } from '../../stores/invoiceDraftStore';

async function confirmMenuAction(user, label) {
  await user.press(screen.getByRole('button', { name: 'Invoice options' }));
  await user.press(screen.getByText(label));
  await user.press(screen.getByRole('button', { name: label }));
}

test.each([
  ['Discard invoice', 'POST /invoices/{id}/discard'],
  ['Mark as paid elsewhere', 'POST /invoices/{id}/mark-paid-externally'],
])('"%s" closes the invoice after a confirmation', async (label, route) => {
  const { user, server, getCurrentRoute } = await renderInvoiceReview(buildInvoice());

  await confirmMenuAction(user, label);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests(route)).toHaveLength(1);
});

test("shows the server's refusal", async () => {
  const { user, server } = await renderInvoiceReview(buildInvoice());
  server.refuseRoute('POST /invoices/{id}/discard', {
    code: 'invoice_locked',
    message: 'It has a payment.',
  });

  await confirmMenuAction(user, 'Discard invoice');

  expect(await screen.findByText('It has a payment.')).toBeOnTheScreen();
});

test('discards an unsent entry while offline', async () => {
  const { user } = await renderManualEntry({ isOnline: false });
  await user.paste(screen.getByLabelText('Supplier'), 'Banksia Greens');

  await user.press(screen.getByRole('button', { name: 'Invoice options' }));
  await user.press(screen.getByRole('button', { name: 'Discard invoice' }));

  expect(listDrafts()).toEqual([]);
});

test('opens from beside a warning that the invoice may not be payable', async () => {
  const { user } = await renderInvoiceReview(buildInvoice({ warnings: ['bpay_only'] }));

  await user.press(screen.getByRole('button', { name: 'Discard or mark as paid' }));

  expect(screen.getByText('Mark as paid elsewhere')).toBeOnTheScreen();
});
