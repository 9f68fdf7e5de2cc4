import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const OWNER_EMAIL = 'owner@acceptance.test';

const INVOICE_FIELDS = {
  supplierName: 'Kestrel Roasters',
  bsb: '062184',
  accountNumber: '10458832',
};

async function sendRequest(method, url, { body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : undefined;
}

/** Arranges and inspects a dev server's state, through its API and its control API. */
export function createBackend({ apiUrl, controlUrl }) {
  const callControl = (method, path, body) => sendRequest(method, controlUrl + path, { body });
  const listMail = (email) => callControl('GET', `/mail?to=${encodeURIComponent(email)}`);

  async function readSignInCode(email) {
    await expect.poll(() => listMail(email)).not.toHaveLength(0);
    const [newestMessage] = await listMail(email);
    return newestMessage.text.match(/\b\d{6}\b/)[0];
  }

  async function createSession() {
    await sendRequest('POST', `${apiUrl}/auth/code`, { body: { email: OWNER_EMAIL } });
    const code = await readSignInCode(OWNER_EMAIL);
    return sendRequest('POST', `${apiUrl}/auth/verify`, { body: { email: OWNER_EMAIL, code } });
  }

  return {
    callControl,
    readSignInCode,
    createSession,
    setClock: (now) => callControl('POST', '/clock', { now }),
    createBusiness: ({ name = 'Harbour Lane Cafe', balanceCents }) =>
      callControl('POST', '/businesses', { name, ownerEmail: OWNER_EMAIL, balanceCents }),
    createClient: (session, business) => createBusinessClient(apiUrl, session.token, business.id),
  };
}

function createBusinessClient(apiUrl, token, businessId) {
  const callApi = (method, path, body) =>
    sendRequest(method, apiUrl + path, {
      body,
      headers: {
        Authorization: `Bearer ${token}`,
        'X-Business-Id': businessId,
        'Idempotency-Key': randomUUID(),
      },
    });

  const createInvoice = (fields) =>
    callApi('POST', '/invoices', {
      ...INVOICE_FIELDS,
      invoiceNumber: randomUUID().slice(0, 8),
      ...fields,
    });

  /** Confirms a payment for a new invoice. Without `firstDate`, its first debit is today's. */
  async function createPayment({ termDays, firstDate, ...invoiceFields }) {
    const invoice = await createInvoice(invoiceFields);
    const options = { invoiceId: invoice.id, mode: termDays ? 'instalments' : 'full', termDays };
    const quote = await callApi('POST', '/payment-quotes', { ...options, firstDate });
    const { invoiceVersion, totalCents, requestedDate } = quote;
    const confirmation = { invoiceVersion, totalCents, firstDate: requestedDate };
    return callApi('POST', '/payments', { ...options, ...confirmation });
  }

  return { callApi, createInvoice, createPayment };
}
