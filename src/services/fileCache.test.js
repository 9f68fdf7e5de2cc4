import { Directory, File, Paths } from 'expo-file-system';

import { createFileCache } from './fileCache';

function createCachedFile(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'invoice.pdf');
  file.create({ overwrite: true });
  return file;
}

test.each(['Shared', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
  'deletes the files in %s',
  async (directoryName) => {
    const file = createCachedFile(directoryName);

    await createFileCache().deleteFiles();

    expect(file.exists).toBe(false);
  },
);

test("keeps other modules' cached files", async () => {
  const file = createCachedFile('Fonts');

  await createFileCache().deleteFiles();

  expect(file.exists).toBe(true);
});
