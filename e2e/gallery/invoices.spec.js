import { expect } from '@playwright/test';
import { createId } from '../../dev/fakes/server/common';
import {
  buildFieldConfidence,
  buildInvoice,
  buildInvoiceSummary,
  buildUnreadInvoice,
  buildWaitingInvoices,
} from '../../dev/fakes/server/invoices';
import { captureQueryStates, captureScreen } from './captureScreen';

const LONG_NAME = 'Woolloomooloo Commercial Refrigeration and Air Services Trust';
const PDF_FILE = {
  name: 'invoice.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'),
};
const PAGE = { width: 1000, height: 1414 };

const capture = { route: 'InvoiceCapture' };
const waiting = { route: 'WaitingInvoices' };
const review = { route: 'InvoiceReview', params: { invoiceId: createId(200) } };
const viewer = { route: 'InvoiceDocument', params: { invoiceId: createId(200) } };

const serveInvoice = (invoice) => (server) => server.setResponse('GET /invoices/{id}', invoice);
const getButton = (page, name) => page.getByRole('button', { name });
const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Upload a file/).click();
  await (await chooser).setFiles(file);
}

captureQueryStates('invoices/capture', {
  ...capture,
  request: 'GET /invoices',
  expectedText: 'Banksia Greens',
});

captureScreen('invoices/capture-empty', {
  ...capture,
  arrange: (server) => server.setResponse('GET /invoices', buildWaitingInvoices([])),
  expectedText: "You're all caught up",
});

captureQueryStates('invoices/waiting', {
  ...waiting,
  request: 'GET /invoices',
  expectedText: 'Banksia Greens',
});

captureScreen('invoices/waiting-empty', {
  ...waiting,
  arrange: (server) => server.setResponse('GET /invoices', buildWaitingInvoices([])),
  expectedText: "You're all caught up",
});

captureScreen('invoices/waiting-list', {
  ...waiting,
  arrange: (server) =>
    server.setResponse(
      'GET /invoices',
      buildWaitingInvoices([
        buildInvoiceSummary({
          id: createId(201),
          supplierName: LONG_NAME,
          amountCents: 100_000_000,
          dueDate: '2027-01-04',
          isOverdue: true,
        }),
        buildInvoiceSummary({ source: 'email', supplierName: 'Coolabah Dairy' }),
        buildInvoiceSummary({
          id: createId(202),
          supplierName: 'Kestrel Roasters',
          status: 'ready',
        }),
        buildInvoiceSummary({
          id: createId(203),
          supplierName: 'Saltbush Linen',
          paymentId: createId(1000),
        }),
        buildUnreadInvoice({ id: createId(204), source: 'camera' }),
        buildUnreadInvoice({ id: createId(205), status: 'failed' }),
      ]),
    ),
  expectedText: 'Reading the details…',
});

captureScreen('invoices/capture-camera-denied', {
  ...capture,
  arrange: (_server, page) =>
    page.addInitScript(() => localStorage.setItem('isCameraDenied', 'true')),
  act: (page) => getButton(page, 'Take a photo').click(),
  expectedText: 'Camera access is off',
});

captureScreen('invoices/capture-wrong-type', {
  ...capture,
  act: (page) => chooseFile(page, { ...PDF_FILE, buffer: Buffer.from('Not a PDF') }),
  expectedText: "We can't read that type of file.",
});

captureScreen('invoices/capture-queued-offline', {
  ...capture,
  isOffline: true,
  act: async (page) => {
    await chooseFile(page, PDF_FILE);
    await page.getByText('Waiting to upload').waitFor();
    await getButton(page, 'Back').last().click();
  },
  expectedText: "Uploads when you're online",
});

captureQueryStates('invoices/review', {
  ...review,
  request: 'GET /invoices/{id}',
  arrange: serveInvoice(
    buildInvoice({ fieldConfidence: buildFieldConfidence({ accountNumber: 0.55 }) }),
  ),
  expectedText: '1 detail to check',
});

captureScreen('invoices/review-empty', {
  route: 'InvoiceReview',
  params: { draftId: createId(290) },
  expectedText: 'Enter the supplier to continue',
});

captureScreen('invoices/review-reading', {
  ...review,
  arrange: serveInvoice(buildUnreadInvoice()),
  expectedText: 'Reading your invoice',
});

captureScreen('invoices/review-edited-amount', {
  ...review,
  act: (page) => getField(page, 'Amount').fill('4260'),
  expectedText: 'Use this',
});

captureScreen('invoices/review-saved-earlier', {
  ...review,
  arrange: serveInvoice(
    buildInvoice({
      status: 'ready',
      fieldConfidence: buildFieldConfidence({ bsb: 1, accountNumber: 1, amountCents: 1 }),
    }),
  ),
  act: (page) => getField(page, 'Amount').fill('4260'),
  expectedText: 'Saved earlier as',
});

captureScreen('invoices/review-flagged-bsb', {
  ...review,
  arrange: serveInvoice(buildInvoice({ fieldConfidence: buildFieldConfidence({ bsb: 0.55 }) })),
  act: async (page) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await getButton(page, 'Yes, it matches').scrollIntoViewIfNeeded();
  },
  expectedText: 'Does the BSB match?',
});

captureScreen('invoices/review-invalid', {
  ...review,
  arrange: serveInvoice(
    buildInvoice({ supplierAbn: '56990417264', accountNumber: '1045883201', invoiceNumber: '' }),
  ),
  expectedText: 'Fix the ABN to continue',
});

captureScreen('invoices/review-failed', {
  ...review,
  arrange: serveInvoice(
    buildUnreadInvoice({ status: 'failed', failureReason: 'This PDF is protected by a password.' }),
  ),
  expectedText: 'Enter the details below.',
});

captureScreen('invoices/review-bank-change', {
  ...review,
  arrange: (server) => {
    server.setResponse(
      'GET /invoices/{id}',
      buildInvoice({ source: 'email', senderEmail: 'accounts@coolabah.example' }),
    );
    server.setResponse('POST /invoice-checks', {
      payeeCheck: { status: 'changed', previousBsb: '083004', previousAccountNumber: '551209871' },
    });
  },
  act: (page) => page.getByText('Last paid to').scrollIntoViewIfNeeded(),
});

captureScreen('invoices/review-warnings', {
  ...review,
  arrange: (server) => {
    server.setResponse('GET /invoices/{id}', buildInvoice({ warnings: ['direct_debit'] }));
    server.setResponse('POST /invoice-checks', {
      payeeCheck: { status: 'same' },
      duplicateOf: buildInvoiceSummary({ id: createId(201), paymentId: createId(1000) }),
    });
  },
  expectedText: 'This may be a duplicate.',
});

captureScreen('invoices/review-extreme', {
  ...review,
  arrange: serveInvoice(
    buildInvoice({
      supplierName: LONG_NAME,
      invoiceNumber: 'INV-2027-000-184-662-B',
      accountNumber: '104588329',
      amountCents: 100_000_000,
      gstCents: 9_090_909,
      fieldConfidence: {},
    }),
  ),
  expectedText: '8 details to check',
});

captureScreen('invoices/review-upload-refused', {
  ...capture,
  arrange: (server) =>
    server.refuseRoute('POST /invoices', {
      status: 415,
      code: 'file_type_unsupported',
      message: 'Choose a PDF, JPG or PNG.',
    }),
  act: (page) => chooseFile(page, PDF_FILE),
  expectedText: 'Remove this upload',
});

captureScreen('invoices/review-menu', {
  ...review,
  act: (page) => getButton(page, 'Invoice options').click(),
  expectedText: 'Mark as paid elsewhere',
});

captureScreen('invoices/review-discard', {
  ...review,
  act: async (page) => {
    await getButton(page, 'Invoice options').click();
    // A click during the opening animation would scroll the sheet's container.
    await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
    await getButton(page, /^Discard invoice/).click();
  },
  expectedText: 'Discard this invoice?',
});

captureScreen('invoices/review-locked', {
  ...review,
  arrange: serveInvoice(
    buildInvoice({ status: 'ready', isLocked: true, paymentId: createId(1000) }),
  ),
  expectedText: 'View payment',
});

captureQueryStates('invoices/document', {
  ...viewer,
  request: 'GET /invoices/{id}',
  arrange: serveInvoice(buildInvoice({ pages: [PAGE, PAGE, PAGE] })),
  expectedText: '1 of 3',
});

captureScreen('invoices/document-zoomed', {
  ...viewer,
  act: (page) => getButton(page, 'Zoom in').click(),
});

captureScreen('invoices/document-empty', {
  ...viewer,
  arrange: serveInvoice(buildInvoice({ source: 'manual', pages: [], fileUrl: null })),
  expectedText: 'No file for this invoice',
});
