import { UNHANDLED_ROUTE_STATUS } from '../../dev/fakes/server/createFakeServer';
import { setServerUrls } from '../support/app';

// Playwright answers every request to these addresses, so nothing listens on them.
const API_URL = 'http://localhost:18080';
const CONTROL_URL = 'http://localhost:18090';

/** Sends the page's API requests to `server`, and reports those that no handler matches. */
export async function connectFakeServer(page, server, reportProblem) {
  await setServerUrls(page, { apiUrl: API_URL, controlUrl: CONTROL_URL });

  // A silent socket stands in for the event stream, and keeps Metro from reloading the page.
  await page.routeWebSocket(/.*/, () => {});
  await page.route(`${CONTROL_URL}/**`, (route) => route.fulfill({ json: [] }));
  await page.route(`${API_URL}/**`, async (route) => {
    const request = route.request();
    const response = await server
      .fetch(request.url(), {
        method: request.method(),
        headers: request.headers(),
        body: request.postDataBuffer(),
      })
      .catch(() => null);
    if (!response) {
      await route.abort('connectionreset');
      return;
    }
    if (response.status === UNHANDLED_ROUTE_STATUS) {
      reportProblem(`Unhandled route: ${request.method()} ${request.url()}`);
    }
    await route.fulfill({
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
}
