/** Keeps the document as HTML, because a browser cannot print to a file. */
export function createFakeDocumentRenderer() {
  return {
    renderDocument: async ({ name, html }) => ({
      fileName: `${name}.html`,
      mimeType: 'text/html',
      content: html,
    }),
  };
}
