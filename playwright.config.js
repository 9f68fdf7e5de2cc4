const { execFileSync } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : process.env.PATH.split(path.delimiter).flatMap((directory) =>
        CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Uses a child process, because Node binds a port asynchronously and this file is synchronous. */
function findFreePort() {
  const script = `const server = require('node:net').createServer().listen(0, () => {
    process.stdout.write(String(server.address().port));
    server.close();
  });`;
  return execFileSync(process.execPath, ['-e', script], { encoding: 'utf8' });
}

// Each worker evaluates this file again, and inherits the port through the environment.
process.env.EXPORT_PORT ??= findFreePort();
const exportPort = Number(process.env.EXPORT_PORT);
const previewUrl = process.env.PREVIEW_URL;

// A development bundle keeps the console warnings that the gallery checks.
const exportServer = {
  command: `npx expo export --dev --no-minify --platform web --output-dir dist dev && npx expo serve dev/dist --port ${exportPort}`,
  port: exportPort,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  timeout: 600_000,
};

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: previewUrl ? undefined : exportServer,
  use: {
    baseURL: previewUrl ?? `http://localhost:${exportPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  projects: [
    {
      name: 'gallery',
      testDir: 'e2e/gallery',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'server-build', testDir: 'e2e/acceptance', testMatch: 'server.setup.js' },
    { name: 'acceptance', testDir: 'e2e/acceptance', dependencies: ['server-build'] },
  ],
});
