import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SHARED_DIRECTORY_NAME } from './fileCache';

export function createShareService() {
  return {
    /** Opens the share sheet for a new file. `content` is a string or a Uint8Array. */
    async shareFile({ fileName, mimeType, content }) {
      // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
      directory.create({ idempotent: true });
      const file = new File(directory, fileName.replace(/[^\w. -]+/g, '-'));
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
  };
}
