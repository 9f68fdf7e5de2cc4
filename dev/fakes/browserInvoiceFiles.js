const DATABASE_NAME = 'billwren-invoice-uploads';
const STORE_NAME = 'files';

/** Stands in for expo-file-system. IndexedDB keeps a queued capture across a page reload. */
export const browserInvoiceFiles = {
  async inspectFile(uri, headerByteCount) {
    const blob = await readBlob(uri);
    const header = await blob.slice(0, headerByteCount).arrayBuffer();
    return { byteCount: blob.size, headerBytes: new Uint8Array(header) };
  },

  async saveFile(uri, fileName) {
    const blob = await readBlob(uri);
    const file = new File([await blob.arrayBuffer()], fileName, { type: blob.type });
    await runRequest((store) => store.put(file, fileName));
  },

  async getUploadPart(fileName) {
    return (await runRequest((store) => store.get(fileName))) ?? null;
  },

  async getFileUri(fileName) {
    return URL.createObjectURL(await runRequest((store) => store.get(fileName)));
  },

  async deleteFile(fileName) {
    await runRequest((store) => store.delete(fileName));
  },
};

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

async function runRequest(createRequest) {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);
  try {
    const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    return await waitForRequest(createRequest(store));
  } finally {
    database.close();
  }
}

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}
