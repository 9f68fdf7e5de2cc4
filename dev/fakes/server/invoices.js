import { buildPage, createId } from './common';

const FIELD_LOCATIONS = {
  supplierName: { pageNumber: 1, left: 0.08, top: 0.062, width: 0.4, height: 0.024 },
  supplierAbn: { pageNumber: 1, left: 0.125, top: 0.098, width: 0.135, height: 0.013 },
  invoiceNumber: { pageNumber: 1, left: 0.825, top: 0.098, width: 0.095, height: 0.013 },
  dueDate: { pageNumber: 1, left: 0.81, top: 0.138, width: 0.11, height: 0.013 },
  gstCents: { pageNumber: 1, left: 0.84, top: 0.468, width: 0.08, height: 0.013 },
  amountCents: { pageNumber: 1, left: 0.82, top: 0.496, width: 0.1, height: 0.013 },
  bsb: { pageNumber: 1, left: 0.125, top: 0.658, width: 0.075, height: 0.013 },
  accountNumber: { pageNumber: 1, left: 0.35, top: 0.658, width: 0.095, height: 0.013 },
};

export function buildFieldConfidence(overrides) {
  const entries = Object.keys(FIELD_LOCATIONS).map((name) => [name, 0.97]);
  return { ...Object.fromEntries(entries), ...overrides };
}

export function buildInvoiceSummary(overrides) {
  return {
    id: createId(200),
    source: 'upload',
    status: 'needs_review',
    supplierName: 'Coolabah Dairy Pty Ltd',
    invoiceNumber: 'CD-10877',
    amountCents: 462000,
    dueDate: '2027-01-26',
    isOverdue: false,
    paymentId: null,
    createdAt: '2027-01-12T09:40:00+11:00',
    ...overrides,
  };
}

export function buildInvoice(overrides) {
  return {
    ...buildInvoiceSummary(),
    version: 1,
    isLocked: false,
    isExtractionPending: false,
    supplierAbn: '56990417263',
    bsb: '062184',
    accountNumber: '10458832',
    gstCents: 42000,
    fieldConfidence: buildFieldConfidence(),
    fieldLocations: FIELD_LOCATIONS,
    pages: [{ width: 1000, height: 1414 }],
    fileUrl: `/invoices/${createId(200)}/file`,
    senderEmail: null,
    failureReason: null,
    warnings: [],
    ...overrides,
  };
}

/** An invoice that has a file and no extraction result. */
export function buildUnreadInvoice({ status = 'extracting', ...overrides } = {}) {
  return buildInvoice({
    status,
    isExtractionPending: status === 'extracting',
    supplierName: '',
    supplierAbn: null,
    invoiceNumber: '',
    bsb: '',
    accountNumber: '',
    amountCents: null,
    gstCents: null,
    dueDate: null,
    fieldConfidence: {},
    fieldLocations: {},
    pages: [],
    ...overrides,
  });
}

export function buildWaitingInvoices(items) {
  const overdueCount = items.filter((item) => item.isOverdue).length;
  return buildPage(items, { waitingCount: items.length, overdueCount });
}

const waitingInvoices = [
  buildInvoiceSummary({
    id: createId(201),
    status: 'ready',
    supplierName: 'Banksia Greens',
    invoiceNumber: '8841',
    amountCents: 61250,
    dueDate: '2027-01-08',
    isOverdue: true,
  }),
  buildInvoiceSummary({ source: 'email' }),
];

const INVOICE_PAGE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1414" font-family="sans-serif"
  font-size="18" fill="#222">
  <rect width="1000" height="1414" fill="#fff"/>
  <text x="80" y="116" font-size="34" font-weight="bold" fill="#0F766E" textLength="400">Coolabah Dairy Pty Ltd</text>
  <text x="80" y="154">ABN</text><text x="125" y="154" textLength="135">56 990 417 263</text>
  <text x="920" y="116" font-size="28" text-anchor="end">TAX INVOICE</text>
  <text x="690" y="154">Invoice no.</text><text x="825" y="154" textLength="95">CD-10877</text>
  <text x="690" y="182">Issued</text><text x="810" y="182" textLength="110">12 Jan 2027</text>
  <text x="690" y="210">Due date</text><text x="810" y="210" textLength="110">26 Jan 2027</text>
  <text x="80" y="300" font-weight="bold">Bill to</text><text x="80" y="328">Harbour Lane Cafe</text>
  <path d="M80 440H920M80 610H920" stroke="#999"/>
  <text x="80" y="425" font-weight="bold">Description</text>
  <text x="80" y="485">Espresso machine milk system</text><text x="920" y="485" text-anchor="end">$3,400.00</text>
  <text x="80" y="530">Installation and training</text><text x="920" y="530" text-anchor="end">$650.00</text>
  <text x="80" y="575">Delivery</text><text x="920" y="575" text-anchor="end">$150.00</text>
  <text x="690" y="677">GST</text><text x="840" y="677" textLength="80">$420.00</text>
  <g font-weight="bold"><text x="690" y="717">Amount due</text><text x="820" y="717" textLength="100">$4,620.00</text></g>
  <text x="80" y="895" font-weight="bold">Pay by bank transfer</text>
  <text x="80" y="946">BSB</text><text x="125" y="946" textLength="75">062-184</text>
  <text x="232" y="946">Account No.</text><text x="350" y="946" textLength="95">1045 8832</text>
</svg>`.trim();

function createFileResponse(content, contentType) {
  return new Response(content, { headers: { 'content-type': contentType } });
}

export const invoiceHandlers = {
  'GET /invoices': () => buildWaitingInvoices(waitingInvoices),
  'POST /invoices': ({ body }) =>
    body instanceof FormData
      ? buildUnreadInvoice()
      : buildInvoice({ ...body, source: 'manual', status: 'ready', pages: [], fileUrl: null }),
  'POST /invoice-checks': () => ({ payeeCheck: { status: 'new' } }),
  'GET /invoices/{id}': ({ params }) => buildInvoice({ id: params.id }),
  'PUT /invoices/{id}': ({ params, body }) =>
    buildInvoice({ ...body, id: params.id, status: 'ready', version: 2 }),
  'POST /invoices/{id}/discard': ({ params }) =>
    buildInvoice({ id: params.id, status: 'discarded' }),
  'POST /invoices/{id}/mark-paid-externally': ({ params }) =>
    buildInvoice({ id: params.id, status: 'paid_externally' }),
  'GET /invoices/{id}/file': () => createFileResponse('%PDF-1.7', 'application/pdf'),
  // The real server sends a JPEG. SVG keeps this page and FIELD_LOCATIONS editable together.
  'GET /invoices/{id}/pages/{pageNumber}': () =>
    createFileResponse(INVOICE_PAGE_SVG, 'image/svg+xml'),
};
