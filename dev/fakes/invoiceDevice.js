const FILE_HEADERS = {
  pdf: '%PDF-1.7',
  jpg: '\xFF\xD8\xFF\xE0',
  png: '\x89PNG\r\n',
  heic: '\x00\x00\x00\x18ftypheic',
  docx: 'PK\x03\x04',
};

/** An in-memory camera, picker and file store. A URI's extension decides the file's content. */
export function createFakeInvoiceDevice() {
  const storedFiles = new Map();

  return {
    invoicePicker: {
      requestCameraAccess: async () => true,
      takePhoto: async () => 'file:///cache/camera.heic',
      choosePhoto: async () => 'file:///cache/screenshot.png',
      chooseFile: async () => 'file:///cache/invoice.pdf',
      getPendingPhoto: async () => null,
    },
    imageConverter: {
      convertToJpeg: async (uri) => uri.replace(/\w+$/, 'converted.jpg'),
    },
    invoiceFiles: {
      inspectFile: async (uri) => ({ byteCount: 48_000, headerBytes: getHeaderBytes(uri) }),
      saveFile: async (uri, fileName) => {
        storedFiles.set(fileName, new File([getHeaderBytes(uri)], fileName));
      },
      getUploadPart: async (fileName) => storedFiles.get(fileName) ?? null,
      getFileUri: async (fileName) => `file:///documents/${fileName}`,
      deleteFile: async (fileName) => {
        storedFiles.delete(fileName);
      },
      listFileNames: () => [...storedFiles.keys()],
    },
  };
}

function getHeaderBytes(uri) {
  const extension = uri.split('.').pop();
  return Uint8Array.from(FILE_HEADERS[extension], (character) => character.charCodeAt(0));
}
