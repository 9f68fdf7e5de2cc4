import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { buildInvoice } from '../../dev/fakes/server/invoices';
import { addReviewedDraft, withDraftSync } from '../../dev/testing/invoiceDrafts';
import { renderScreen } from '../../dev/testing/renderScreen';
import { useReviewedInvoice } from './useReviewedInvoice';

function ReviewedInvoiceProbe({ route }) {
  const { invoice, invoiceId, saveFailure } = useReviewedInvoice(route.params);
  return <Text>{saveFailure?.message ?? `${invoice.amountCents} as ${invoiceId}`}</Text>;
}

function renderDraft(options) {
  const params = { draftId: addReviewedDraft({ amountCents: 462000 }) };
  return renderScreen(withDraftSync(ReviewedInvoiceProbe), { params, ...options });
}

test('gives the accepted values and no invoice ID while offline', async () => {
  await renderDraft({ isOnline: false });

  expect(screen.getByText('462000 as null')).toBeOnTheScreen();
});

test('gives the ID of the one created invoice when the connection returns', async () => {
  const { server, setOnline } = await renderDraft({ isOnline: false });

  await setOnline(true);

  expect(await screen.findByText(`462000 as ${buildInvoice().id}`)).toBeOnTheScreen();
  expect(server.getRequests('POST /invoices')).toHaveLength(1);
});

test("reports the server's message for a refused field", async () => {
  const server = createFakeServer();
  const fields = { bsb: 'That BSB is not in use.' };
  server.refuseRoute('POST /invoices', {
    status: 422,
    code: 'validation_failed',
    message: 'Invalid.',
    fields,
  });

  await renderDraft({ server });

  expect(await screen.findByText('That BSB is not in use.')).toBeOnTheScreen();
});
