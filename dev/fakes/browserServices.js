const TOKEN_KEY = 'billwren.dev.token';

export function createBrowserTokenStore() {
  return {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}

/** Downloads the file that a phone would offer in its share sheet. */
export function createBrowserShareService() {
  return {
    async shareFile({ fileName, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = fileName;
      link.click();
    },
  };
}
