import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { createFakeInvoiceDevice } from '../../../dev/fakes/invoiceDevice';
import { buildBusiness } from '../../../dev/fakes/server/account';
import { createId } from '../../../dev/fakes/server/common';
import { createFakeServer } from '../../../dev/fakes/server/createFakeServer';
import { buildWaitingInvoices } from '../../../dev/fakes/server/invoices';
import { withDraftSync } from '../../../dev/testing/invoiceDrafts';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { saveDraft } from '../../stores/invoiceDraftStore';
import { InvoiceCaptureScreen } from './InvoiceCaptureScreen';
import { InvoiceReviewScreen } from './InvoiceReviewScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const UPLOAD = 'POST /invoices';

function renderCapture(options) {
  const routes = [{ name: 'InvoiceReview', component: InvoiceReviewScreen }];
  return renderScreen(withDraftSync(InvoiceCaptureScreen), { routes, ...options });
}

const pressButton = async (user, name) => user.press(await screen.findByRole('button', { name }));

async function getUpload(server) {
  await waitFor(() => expect(server.getRequests(UPLOAD)).toHaveLength(1));
  const { body } = server.getRequests(UPLOAD)[0];
  return { source: body.get('source'), extension: body.get('file').name.split('.').pop() };
}

describe('capture', () => {
  test.each([
    ['Take a photo', { source: 'camera', extension: 'jpg' }],
    [/Choose a photo/, { source: 'upload', extension: 'png' }],
    [/Upload a file/, { source: 'upload', extension: 'pdf' }],
  ])('%s uploads %p and opens Review', async (name, expected) => {
    const { user, server } = await renderCapture();

    await pressButton(user, name);

    expect(await screen.findByDisplayValue('Coolabah Dairy Pty Ltd')).toBeOnTheScreen();
    expect(await getUpload(server)).toEqual(expected);
  });

  test('converts a HEIC file to JPEG', async () => {
    const { user, server, services } = await renderCapture();
    services.invoicePicker.chooseFile = async () => 'file:///cache/scan.heic';

    await pressButton(user, /Upload a file/);

    expect((await getUpload(server)).extension).toBe('jpg');
  });

  test('prefills an offline photo with flagged values', async () => {
    const { user } = await renderCapture({ isOnline: false });

    await pressButton(user, 'Take a photo');

    expect(await screen.findByDisplayValue('062-184')).toBeOnTheScreen();
    expect(screen.getByLabelText('BSB needs checking')).toBeOnTheScreen();
  });

  test('uploads a photo when on-device OCR fails', async () => {
    const onDeviceOcr = { readFields: () => Promise.reject(new Error('model unavailable')) };
    const { user, server } = await renderCapture({ services: { onDeviceOcr } });

    await pressButton(user, 'Take a photo');

    expect((await getUpload(server)).source).toBe('camera');
  });

  test('offers Upload when camera access is denied', async () => {
    const { user, server, services } = await renderCapture();
    services.invoicePicker.requestCameraAccess = async () => false;

    await pressButton(user, 'Take a photo');
    await pressButton(user, 'Upload instead');

    expect((await getUpload(server)).source).toBe('upload');
  });

  test('offers the camera again after opening the settings', async () => {
    const systemSettings = { openSettings: jest.fn() };
    const { user, services } = await renderCapture({ services: { systemSettings } });
    services.invoicePicker.requestCameraAccess = async () => false;
    await pressButton(user, 'Take a photo');

    await pressButton(user, 'Open settings');

    expect(systemSettings.openSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  test('continues a refused upload as a manual entry', async () => {
    const { user, server } = await renderCapture();
    server.refuseRoute(UPLOAD, {
      status: 415,
      code: 'file_type_unsupported',
      message: 'Not a photo.',
    });
    await pressButton(user, 'Take a photo');
    await screen.findByText(/Not a photo/);
    server.restoreRoute(UPLOAD);
    await user.paste(screen.getByLabelText('Supplier'), 'Banksia Greens');
    await user.paste(screen.getByLabelText('BSB'), '083004');
    await user.paste(screen.getByLabelText('Account number'), '55120987');
    await user.paste(screen.getByLabelText('Amount'), '612.50');

    await pressButton(user, 'Continue');

    await waitFor(() => expect(server.getRequests(UPLOAD)).toHaveLength(2));
    expect(server.getRequests(UPLOAD)[1].body).toMatchObject({ amountCents: 61250 });
  });

  test('refuses a file of another type', async () => {
    const { user, services } = await renderCapture();
    services.invoicePicker.chooseFile = async () => 'file:///cache/invoice.docx';

    await pressButton(user, /Upload a file/);

    expect(await screen.findByText(/Choose a PDF, JPG or PNG/)).toBeOnTheScreen();
  });

  test('refuses a file over 10 MB without storing it', async () => {
    const { user, services } = await renderCapture();
    services.invoiceFiles.inspectFile = async () => ({
      byteCount: 12 * 1024 * 1024,
      headerBytes: Buffer.from('%PDF-1.7'),
    });

    await pressButton(user, /Upload a file/);

    expect(await screen.findByText(/too large \(12 MB\)/)).toBeOnTheScreen();
    expect(services.invoiceFiles.listFileNames()).toEqual([]);
  });

  test("copies the business's invoice address", async () => {
    const { user } = await renderCapture();

    await pressButton(user, /Email it in/);

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(buildBusiness().inboundEmail);
  });

  test('removes a refused upload and its file', async () => {
    const { user, server, services } = await renderCapture();
    server.refuseRoute(UPLOAD, {
      status: 415,
      code: 'file_type_unsupported',
      message: 'Not a PDF.',
    });

    await pressButton(user, /Upload a file/);
    await pressButton(user, 'Remove this upload');

    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
    expect(services.invoiceFiles.listFileNames()).toEqual([]);
  });

  test('uploads a photo that was taken while Android had stopped the app', async () => {
    const services = createFakeInvoiceDevice();
    services.invoicePicker.getPendingPhoto = async () => 'file:///cache/pending.jpg';

    const { server } = await renderApp({ services });

    expect(await getUpload(server)).toEqual({ source: 'camera', extension: 'jpg' });
  });
});

describe('Waiting for you', () => {
  test('marks an overdue invoice', async () => {
    await renderCapture();

    expect(await screen.findByRole('button', { name: /Banksia Greens/ })).toHaveTextContent(
      /Overdue/,
    );
  });

  test('shows an offline capture as waiting', async () => {
    const { user } = await renderCapture({ isOnline: false });

    await pressButton(user, 'Take a photo');
    await screen.findByText('Waiting to upload');
    await pressButton(user, 'Back');

    expect(await screen.findByRole('button', { name: /Photo from/ })).toHaveTextContent(/Waiting/);
  });

  test("omits another business's draft", async () => {
    const server = createFakeServer();
    server.setResponse('GET /invoices', buildWaitingInvoices([]));
    saveDraft({ id: createId(290), businessId: createId(99), edits: { supplierName: 'Redgum' } });

    await renderCapture({ server });

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });

  test('loads again after an error', async () => {
    const server = createFakeServer();
    server.failRoute('GET /invoices');
    const { user } = await renderCapture({ server });
    await screen.findByText('Try again');
    server.restoreRoute('GET /invoices');

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Banksia Greens')).toBeOnTheScreen();
  });
});
