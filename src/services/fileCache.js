import { Directory, Paths } from 'expo-file-system';

export const SHARED_DIRECTORY_NAME = 'Shared';

// The other names are those under which the Expo modules leave their copies, on both platforms.
const DIRECTORY_NAMES = [
  SHARED_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
];

export function createFileCache() {
  return {
    /** Deletes the cached copies of picked invoices and of shared documents. */
    async deleteFiles() {
      DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
        .filter((directory) => directory.exists)
        .forEach((directory) => directory.delete());
    },
  };
}
