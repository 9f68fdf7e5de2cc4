import { useInvoiceDraftSync } from '../../src/hooks/useInvoiceDraftSync';
import { saveDraft } from '../../src/stores/invoiceDraftStore';
import { buildBusiness } from '../fakes/server/account';
import { createId } from '../fakes/server/common';

export function buildInvoiceFields(overrides) {
  return {
    supplierName: 'Coolabah Dairy Pty Ltd',
    supplierAbn: null,
    invoiceNumber: 'CD-10877',
    bsb: '062184',
    accountNumber: '10458832',
    amountCents: 462000,
    gstCents: null,
    dueDate: null,
    ...overrides,
  };
}

/** Adds a manual entry that has passed Review and has not been sent. Returns the draft's ID. */
export function addReviewedDraft({ id = createId(290), ...fields } = {}) {
  saveDraft({ id, businessId: buildBusiness().id, reviewedFields: buildInvoiceFields(fields) });
  return id;
}

/** Wraps a screen in the sync task, which the app runs outside its screens. */
export function withDraftSync(ScreenComponent) {
  return function SyncedScreen(props) {
    useInvoiceDraftSync();
    return <ScreenComponent {...props} />;
  };
}
