import { Directory, File, FileMode, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'invoice-uploads';

/**
 * Holds captures until they are uploaded. They are in the document directory because iOS purges the
 * cache, and are addressed by name because an app update changes that directory's path.
 */
export const invoiceFiles = {
  async inspectFile(uri, headerByteCount) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      const headerBytes = handle.readBytes(Math.min(headerByteCount, file.size));
      return { byteCount: file.size, headerBytes };
    } finally {
      handle.close();
    }
  },

  async saveFile(uri, fileName) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(uri).copy(getStoredFile(fileName));
  },

  /** Resolves to a value that FormData accepts, or to null when the file no longer exists. */
  async getUploadPart(fileName) {
    const file = getStoredFile(fileName);
    return file.exists ? file : null;
  },

  async getFileUri(fileName) {
    return getStoredFile(fileName).uri;
  },

  async deleteFile(fileName) {
    const file = getStoredFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },
};

function getStoredFile(fileName) {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}
