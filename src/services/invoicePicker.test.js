import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { invoicePicker } from './invoicePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const URI = 'file:///cache/picked';

describe.each([
  ['takePhoto', ImagePicker.launchCameraAsync],
  ['choosePhoto', ImagePicker.launchImageLibraryAsync],
  ['chooseFile', DocumentPicker.getDocumentAsync],
  ['getPendingPhoto', ImagePicker.getPendingResultAsync],
])('%s', (methodName, libraryFunction) => {
  test("resolves to the asset's URI", async () => {
    libraryFunction.mockResolvedValue({ canceled: false, assets: [{ uri: URI }] });

    expect(await invoicePicker[methodName]()).toBe(URI);
  });

  test('resolves to null when the user cancels', async () => {
    libraryFunction.mockResolvedValue({ canceled: true, assets: null });

    expect(await invoicePicker[methodName]()).toBeNull();
  });
});

test.each([null, { code: 'ERR_PICKER', message: 'Failed' }])(
  'has no pending photo for %p',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await invoicePicker.getPendingPhoto()).toBeNull();
  },
);

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, true],
  [{ status: 'denied', granted: false, canAskAgain: false }, false],
])('reports permission %p as %p', async (permission, expected) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(permission);

  expect(await invoicePicker.requestCameraAccess()).toBe(expected);
});
