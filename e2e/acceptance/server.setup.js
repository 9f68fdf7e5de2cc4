import { test } from '@playwright/test';

import { buildDevServer } from './devServer';

const BUILD_TIMEOUT_MS = 600_000;

test('build the dev server', () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  buildDevServer();
});
