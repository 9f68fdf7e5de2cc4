import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createShareService() {
  return {
    /** Opens the share sheet for a new file. `content` is a string or a Uint8Array. */
    async shareFile({ fileName, mimeType, content }) {
      // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
      const file = new File(Paths.cache, fileName.replace(/[^\w. -]+/g, '-'));
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    },
  };
}
