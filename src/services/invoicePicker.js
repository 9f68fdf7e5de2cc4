import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const IMAGE_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

/** Each picker resolves to the chosen file's URI, or to null when the user cancels. */
export const invoicePicker = {
  async requestCameraAccess() {
    const permission = await requestCameraPermissionsAsync();
    return permission.granted;
  },

  async takePhoto() {
    return getAssetUri(await launchCameraAsync(IMAGE_OPTIONS));
  },

  // The system photo picker needs no permission.
  async choosePhoto() {
    return getAssetUri(await launchImageLibraryAsync(IMAGE_OPTIONS));
  },

  async chooseFile() {
    return getAssetUri(
      await getDocumentAsync({ type: DOCUMENT_TYPES, copyToCacheDirectory: true }),
    );
  },

  /** Android can destroy the app's activity while the camera is open, and keeps the result. */
  async getPendingPhoto() {
    return getAssetUri(await getPendingResultAsync());
  },
};

// A cancelled result has `assets: null`. A pending result can be null, or an error with no assets.
function getAssetUri(result) {
  return result?.assets?.[0]?.uri ?? null;
}
