import { screen } from '@testing-library/react-native';

import { buildInvoiceSummary, buildWaitingInvoices } from '../../../dev/fakes/server/invoices';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { WaitingInvoicesScreen } from './WaitingInvoicesScreen';

test('opens an invoice for review', async () => {
  const invoice = buildInvoiceSummary({ supplierName: 'Kestrel Roasters' });
  const server = createFakeServer();
  server.setResponse('GET /invoices', buildWaitingInvoices([invoice]));
  const { user, getCurrentRoute } = await renderScreen(WaitingInvoicesScreen, { server });

  await user.press(await screen.findByRole('button', { name: /Kestrel Roasters/ }));

  expect(getCurrentRoute()).toEqual({ name: 'InvoiceReview', params: { invoiceId: invoice.id } });
});
