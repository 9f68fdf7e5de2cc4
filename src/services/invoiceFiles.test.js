import { File, Paths } from 'expo-file-system';

import { invoiceFiles } from './invoiceFiles';

// These tests run on the in-memory native module that expo-file-system ships for Jest.
function createCacheFile(content) {
  const file = new File(Paths.cache, 'picked.pdf');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

test("reads a file's size and leading bytes", async () => {
  const { uri } = createCacheFile('%PDF-1.7 body');

  const { byteCount, headerBytes } = await invoiceFiles.inspectFile(uri, 4);

  expect(byteCount).toBe(13);
  expect(String.fromCharCode(...headerBytes)).toBe('%PDF');
});

test('keeps a saved file after the cache is purged', async () => {
  const pickedFile = createCacheFile('%PDF-1.7 body');
  await invoiceFiles.saveFile(pickedFile.uri, 'kept.pdf');

  pickedFile.delete();

  const part = await invoiceFiles.getUploadPart('kept.pdf');
  expect(part.uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await part.text()).toBe('%PDF-1.7 body');
});

test('has no upload part for a deleted file', async () => {
  await invoiceFiles.saveFile(createCacheFile('%PDF').uri, 'deleted.pdf');

  await invoiceFiles.deleteFile('deleted.pdf');

  expect(await invoiceFiles.getUploadPart('deleted.pdf')).toBeNull();
});

test('accepts the deletion of a missing file', async () => {
  await expect(invoiceFiles.deleteFile('missing.pdf')).resolves.toBeUndefined();
});
