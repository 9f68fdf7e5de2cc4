import { test as baseTest } from '@playwright/test';

import { seedSession, setServerUrls } from '../support/app';
import { createBackend } from './backend';
import { startDevServer } from './devServer';

/** Wednesday 13 January 2027, after that day's debit run. */
const START_TIME = '2027-01-13T10:00:00+11:00';

export const test = baseTest.extend({
  /** A server of the test's own, so that the test can move its clock. */
  backend: async ({ page }, provide) => {
    const { stopServer, ...urls } = await startDevServer();
    try {
      const backend = createBackend(urls);
      await backend.setClock(START_TIME);
      await setServerUrls(page, urls);
      await provide(backend);
      await page.close();
    } finally {
      await stopServer();
    }
  },

  /** Creates a business, signs the page in to it, and returns an API client for it. */
  createSignedInBusiness: async ({ page, backend }, provide) => {
    await provide(async ({ balanceCents }) => {
      const business = await backend.createBusiness({ balanceCents });
      const session = await backend.createSession();
      await seedSession(page, session);
      return backend.createClient(session, business);
    });
  },
});
