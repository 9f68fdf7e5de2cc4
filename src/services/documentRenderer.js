import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

// A4, in points.
const PAGE_SIZE = { width: 595, height: 842 };

export function createDocumentRenderer() {
  return {
    /** Renders `html` to a PDF, in the shape that the share service takes. */
    async renderDocument({ name, html }) {
      const { uri } = await printToFileAsync({ html, ...PAGE_SIZE });
      const file = new File(uri);
      const content = await file.bytes();
      file.delete();
      return { fileName: `${name}.pdf`, mimeType: 'application/pdf', content };
    },
  };
}
