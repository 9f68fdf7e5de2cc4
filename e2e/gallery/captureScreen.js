import path from 'node:path';
import { expect, test } from '@playwright/test';
import { buildBusiness, buildUser } from '../../dev/fakes/server/account';
import { NOW } from '../../dev/fakes/server/common';
import { createFakeServer } from '../../dev/fakes/server/createFakeServer';
import { navigateTo, seedSession } from '../support/app';
import { connectFakeServer } from './connectFakeServer';
import { listAccessibilityProblems, watchConsole } from './pageChecks';
import { resetClippedScrolling, stabilisePage } from './stabilisePage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const QUIET_FRAME_COUNT = 10;
const TAB_NAMES = ['Wallet', 'Payments', 'Instalments', 'Settings'];

/**
 * Declares one screen state, and writes it to `screenshots/<name>.<scheme>.<width>.png`.
 * The order is: `arrange(server, page)`, open `route`, go offline, `act(page, server)`, and wait
 * for `expectedText`. A console message that matches `expectedError` is not a problem.
 */
export function captureScreen(name, state) {
  test(name, async ({ page }) => {
    const problems = new Set();
    const reportProblem = (problem) => state.expectedError?.test(problem) || problems.add(problem);
    const server = createFakeServer();
    watchConsole(page, reportProblem);
    await connectFakeServer(page, server, reportProblem);

    await openScreen(page, server, state);

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.${viewport.width}.png`),
          animations: 'disabled',
        });
        if (viewport === VIEWPORTS[0]) {
          (await listAccessibilityProblems(page)).forEach(reportProblem);
        }
      }
    }
    expect([...problems]).toEqual([]);
  });
}

/** Declares the content, loading, error and offline states of a screen that loads `request`. */
export function captureQueryStates(name, { request, expectedText, ...state }) {
  const arrangeThen = (changeRoute) => async (server, page) => {
    await state.arrange?.(server, page);
    changeRoute(server);
  };

  captureScreen(`${name}-content`, { ...state, expectedText });
  captureScreen(`${name}-offline`, { ...state, expectedText, isOffline: true });
  captureScreen(`${name}-loading`, {
    ...state,
    arrange: arrangeThen((server) => server.hangRoute(request)),
    act: (page) => page.getByLabel('Loading').filter({ visible: true }).last().waitFor(),
  });
  captureScreen(`${name}-error`, {
    ...state,
    arrange: arrangeThen((server) => server.failRoute(request)),
    expectedText: 'Try again',
  });
}

async function openScreen(page, server, state) {
  const { route, params, role, isSignedIn = true, isOffline, arrange, act, expectedText } = state;
  await page.clock.setSystemTime(NOW);
  await stabilisePage(page);
  if (role) {
    server.setResponse('GET /businesses', { items: [buildBusiness({ role })] });
  }
  if (isSignedIn) {
    const businesses = [buildBusiness(role && { role })];
    await seedSession(page, { token: 'gallery', user: buildUser(), businesses });
  }
  await arrange?.(server, page);
  await page.goto('/');

  if (TAB_NAMES.includes(route)) {
    await navigateTo(page, 'Tabs', { screen: route, params });
  } else if (route) {
    await navigateTo(page, route, params);
  }
  if (isOffline) {
    await waitForText(page, act ? undefined : expectedText);
    await waitUntilSettled(page);
    await page.context().setOffline(true);
  }
  await act?.(page, server);
  await waitForText(page, expectedText);
  await resetClippedScrolling(page);
  await page.mouse.move(0, 0);
}

async function waitForText(page, text) {
  if (text) {
    await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  }
}

/** Waits until the page stops changing, so that no transition or relayout is in progress. */
async function waitUntilSettled(page) {
  await page.evaluate(async (quietFrameCount) => {
    let remainingFrameCount = quietFrameCount;
    const observer = new MutationObserver(() => {
      remainingFrameCount = quietFrameCount;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (remainingFrameCount > 0) {
      await new Promise(requestAnimationFrame);
      remainingFrameCount -= 1;
    }
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}
