import { act, screen } from '@testing-library/react-native';

import { InvoiceReviewScreen } from '../../src/screens/invoices/InvoiceReviewScreen';
import { createId } from '../fakes/server/common';
import { createFakeServer } from '../fakes/server/createFakeServer';
import { withDraftSync } from './invoiceDrafts';
import { renderScreen } from './renderScreen';

const SyncedReviewScreen = withDraftSync(InvoiceReviewScreen);

export const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

/** Opens Review on `invoice`. The result's `updateInvoice` delivers a later version of it. */
export async function renderInvoiceReview(
  invoice,
  { server = createFakeServer(), ...options } = {},
) {
  server.setResponse('GET /invoices/{id}', invoice);
  const params = { invoiceId: invoice.id };
  const context = await renderScreen(SyncedReviewScreen, { server, params, ...options });
  await screen.findByText('Supplier');

  async function updateInvoice(nextInvoice) {
    server.setResponse('GET /invoices/{id}', nextInvoice);
    await act(() => context.queryClient.invalidateQueries());
  }

  return { ...context, updateInvoice };
}

export function renderManualEntry(options) {
  return renderScreen(SyncedReviewScreen, { params: { draftId: createId(290) }, ...options });
}

export async function replaceFieldText(user, label, text) {
  await user.clear(screen.getByLabelText(label));
  await user.type(screen.getByLabelText(label), text);
}
