import { findDraft, saveDraft, useInvoiceDraftStore } from './invoiceDraftStore';

test('keeps the edits of an invoice when its repeated upload resolves to the same ID', () => {
  saveDraft({ id: 'upload', fileName: 'upload.pdf' });
  saveDraft({ id: 'invoice', invoiceId: 'invoice', edits: { amountCents: '130.00' } });

  saveDraft({ id: 'upload', invoiceId: 'invoice', fileName: null });

  const actual = findDraft(useInvoiceDraftStore.getState(), { invoiceId: 'invoice' });
  expect(actual.edits).toEqual({ amountCents: '130.00' });
});
