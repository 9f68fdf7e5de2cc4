import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { buildBusiness } from '../../../dev/fakes/server/account';
import { buildInvoice, buildUnreadInvoice } from '../../../dev/fakes/server/invoices';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { InvoiceDocumentScreen } from './InvoiceDocumentScreen';

const PAGE = { width: 1414, height: 2000 };

function renderDocument(invoice, { pageNumber, services } = {}) {
  const server = createFakeServer();
  server.setResponse('GET /invoices/{id}', invoice);
  const params = { invoiceId: invoice.id, pageNumber };
  return renderScreen(InvoiceDocumentScreen, { server, params, services });
}

test("requests a page with the session's headers", async () => {
  await renderDocument(buildInvoice({ pages: [PAGE, PAGE] }), { pageNumber: 2 });

  const [source] = (await screen.findByLabelText('Invoice page 2 of 2')).props.source;

  expect(source.uri).toMatch(/\/invoices\/[\w-]+\/pages\/2$/);
  expect(source.headers).toEqual({
    Authorization: expect.stringMatching(/^Bearer .+/),
    'X-Business-Id': buildBusiness().id,
  });
});

test('turns pages up to the last one', async () => {
  const { user } = await renderDocument(buildInvoice({ pages: [PAGE, PAGE] }));

  await user.press(await screen.findByRole('button', { name: 'Next page' }));

  expect(screen.getByLabelText('Invoice page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

test('says that a manual entry has no file', async () => {
  await renderDocument(buildInvoice({ source: 'manual', pages: [], fileUrl: null }));

  expect(await screen.findByText('No file for this invoice')).toBeOnTheScreen();
});

test('shares the original of a file that has no pages, under a safe name', async () => {
  const share = { shareFile: jest.fn() };
  const invoice = buildUnreadInvoice({ status: 'failed', invoiceNumber: '../2027/41' });
  const { user } = await renderDocument(invoice, { services: { share } });

  await user.press(await screen.findByRole('button', { name: 'Open the original' }));

  await waitFor(() => expect(share.shareFile).toHaveBeenCalled());
  expect(share.shareFile.mock.calls[0][0]).toMatchObject({
    fileName: 'invoice-2027-41.pdf',
    mimeType: 'application/pdf',
  });
});
