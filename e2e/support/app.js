/** Points the app at a server. Call it before `page.goto`. */
export async function setServerUrls(page, { apiUrl, controlUrl }) {
  await page.addInitScript(
    (urls) => {
      globalThis.billwrenServerUrls = urls;
    },
    { apiUrl, controlUrl },
  );
}

/** Stores a session before the page's first load; a reload keeps what the app has stored since. */
export async function seedSession(
  page,
  { token, user, businesses, businessId = businesses[0].id },
) {
  const state = { user, businesses, businessId, isLockEnabled: user.biometricEnabled };
  await page.addInitScript(
    (seed) => {
      if (!sessionStorage.getItem('isSeeded')) {
        localStorage.setItem('billwren.dev.token', seed.token);
        const state = { ...seed.state, businessesUpdatedAt: Date.now() };
        localStorage.setItem('billwren.session', JSON.stringify({ state, version: 0 }));
        addEventListener('pagehide', () => sessionStorage.setItem('isSeeded', 'true'));
      }
    },
    { token, state },
  );
}

export async function navigateTo(page, name, params) {
  await page.waitForFunction(() => globalThis.billwrenDev);
  await page.evaluate((route) => globalThis.billwrenDev.navigate(route.name, route.params), {
    name,
    params,
  });
}

/** Hides the page, advances its clock and shows it again. Needs `page.clock.install()`. */
export async function backgroundApp(page, { minutes }) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(minutes * 60_000);
  await setVisibility(page, 'visible');
}

async function setVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
