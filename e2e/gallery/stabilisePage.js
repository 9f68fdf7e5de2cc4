import { REQUEST_TIMEOUT_MS } from '../../src/api/createApiClient';

/** Keeps a state the same for all of its pictures. Call it after installing the page's clock. */
export async function stabilisePage(page) {
  await page.addInitScript(isolateMediaQueryReads);
  await page.addInitScript(disableTimeout, REQUEST_TIMEOUT_MS);
}

/** Playwright scrolls to a button in a sheet that is still opening, which no user can do. */
export async function resetClippedScrolling(page) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('*')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
}

// Chromium skips a MediaQueryList's change event if `matches` is read before the next frame, and
// react-native-web reads it on every render. Reading from a second list keeps the event.
function isolateMediaQueryReads() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

// On a slow machine, a loading state would time out between two pictures.
function disableTimeout(disabledDelayMs) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    setTimeout(delayMs === disabledDelayMs ? () => {} : callback, delayMs, ...parameters);
}
