import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createFakeInvoiceServices } from '../../dev/fakes/invoiceServices';
import { createId } from '../../dev/fakes/server/common';
import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { buildUnreadInvoice } from '../../dev/fakes/server/invoices';
import { addReviewedDraft, buildInvoiceFields } from '../../dev/testing/invoiceDrafts';
import { restartUserStores } from '../../dev/testing/restartUserStores';
import { createApiClient } from '../api/createApiClient';
import { clearUserStores, getSignOutWarnings } from './createUserStore';
import { queueInvoiceFile } from './invoiceCapture';
import { getDraft, removeDraft, retryDrafts, updateDraft } from './invoiceDraftStore';
import { startDraftSync } from './invoiceDraftSync';

const CREATE = 'POST /invoices';
const REVIEW = 'PUT /invoices/{id}';
const DISCARD = 'POST /invoices/{id}/discard';
const ACTIVE_BUSINESS_ID = createId(10);
const OTHER_BUSINESS_ID = createId(11);

let server;
let services;
let stopSync;

beforeEach(() => {
  server = createFakeServer();
  services = createFakeInvoiceServices();
  stopSync = () => {};
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

function startSync() {
  stopSync();
  const api = createApiClient({
    apiUrl: 'http://localhost',
    fetch: server.fetch,
    token: 'token',
    businessId: ACTIVE_BUSINESS_ID,
  });
  stopSync = startDraftSync({ ...services, getApi: () => api, onInvoiceSaved: () => {} });
}

async function queueFile(businessId = ACTIVE_BUSINESS_ID) {
  const file = { uri: 'file:///cache/invoice.pdf', source: 'upload', business: { id: businessId } };
  return (await queueInvoiceFile(file, services)).draftId;
}

const waitUntilCreated = (id) => waitFor(() => expect(getDraft(id).invoiceId).not.toBeNull());
const waitUntilSaved = (id) => waitFor(() => expect(getDraft(id).reviewedFields).toBeNull());
const waitUntilFailed = (id) => waitFor(() => expect(getDraft(id).failure).not.toBeNull());
const listHeaders = (name) => server.getRequests(CREATE).map(({ headers }) => headers[name]);

test('uploads an offline capture once when the connection returns', async () => {
  onlineManager.setOnline(false);
  startSync();
  const draftId = await queueFile();

  onlineManager.setOnline(true);

  await waitUntilCreated(draftId);
  expect(server.getRequests(CREATE)).toHaveLength(1);
});

test('uploads to the business of the capture after a restart and a business switch', async () => {
  const draftId = await queueFile(OTHER_BUSINESS_ID);
  await restartUserStores();

  startSync();

  await waitUntilCreated(draftId);
  expect(listHeaders('x-business-id')).toEqual([OTHER_BUSINESS_ID]);
});

test('repeats the idempotency key after a lost response and a restart', async () => {
  server.dropRoute(CREATE);
  startSync();
  const draftId = await queueFile();
  await waitUntilFailed(draftId);
  stopSync();
  await restartUserStores();
  server.restoreRoute(CREATE);

  startSync();

  await waitUntilCreated(draftId);
  expect(listHeaders('idempotency-key')).toEqual([draftId, draftId]);
});

test('deletes the stored file after its upload', async () => {
  await queueFile();

  startSync();

  await waitFor(() => expect(services.invoiceFiles.listFileNames()).toEqual([]));
});

test('discards the invoice of a draft that was discarded during its upload', async () => {
  const draftId = await queueFile();
  server.setResponse(CREATE, async () => {
    await removeDraft(draftId, services.invoiceFiles);
    return buildUnreadInvoice({ id: createId(207) });
  });

  startSync();

  await waitFor(() =>
    expect(server.getRequests(DISCARD)).toMatchObject([{ params: { id: createId(207) } }]),
  );
});

test('retries by itself after a server error', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  server.failRoute(CREATE);
  startSync();
  const draftId = await queueFile();
  await waitUntilFailed(draftId);
  server.restoreRoute(CREATE);

  jest.advanceTimersByTime(5000);

  await waitUntilCreated(draftId);
  expect(server.getRequests(CREATE)).toHaveLength(2);
});

test.each([
  [415, true],
  [401, false],
  [429, false],
])('status %d gives isPermanent=%p', async (status, isPermanent) => {
  server.refuseRoute(CREATE, { status, code: 'refused', message: 'Refused.' });
  const draftId = await queueFile();

  startSync();

  await waitUntilFailed(draftId);
  expect(getDraft(draftId).failure).toEqual({ message: 'Refused.', isPermanent });
});

test('continues past a capture whose file is missing', async () => {
  const missingId = await queueFile();
  const nextId = await queueFile();
  await services.invoiceFiles.deleteFile(getDraft(missingId).fileName);

  startSync();

  await waitUntilCreated(nextId);
  expect(getDraft(missingId).failure.message).toBe('The file is no longer on this phone.');
});

test('saves an offline review onto the uploaded file', async () => {
  const draftId = await queueFile();
  updateDraft(draftId, { reviewedFields: buildInvoiceFields() });

  startSync();

  await waitUntilSaved(draftId);
  expect(server.getRequests(CREATE)).toHaveLength(1);
  expect(server.getRequests(REVIEW).map(({ body }) => body)).toEqual([buildInvoiceFields()]);
});

test('creates a manual entry with one request', async () => {
  const draftId = addReviewedDraft();

  startSync();

  await waitUntilSaved(draftId);
  expect(server.getRequests(CREATE).map(({ body }) => body)).toEqual([buildInvoiceFields()]);
  expect(server.getRequests(REVIEW)).toEqual([]);
});

test('creates one invoice when a manual entry is changed after a lost response', async () => {
  server.dropRoute(CREATE);
  const draftId = addReviewedDraft({ amountCents: 13000 });
  startSync();
  await waitUntilFailed(draftId);
  server.restoreRoute(CREATE);

  addReviewedDraft({ amountCents: 18000 });
  retryDrafts();

  await waitUntilSaved(draftId);
  const [firstRequest, secondRequest] = server.getRequests(CREATE);
  expect(secondRequest).toEqual(firstRequest);
  expect(server.getRequests(REVIEW)[0].body.amountCents).toBe(18000);
});

test('warns before sign-out about unsent invoices', async () => {
  await queueFile();
  await queueFile(OTHER_BUSINESS_ID);

  expect(getSignOutWarnings()).toEqual(['2 invoices on this phone have not been sent yet.']);
});

test('deletes unsent files at sign-out', async () => {
  await queueFile();

  await clearUserStores(services);

  expect(services.invoiceFiles.listFileNames()).toEqual([]);
});
