// Exports the production bundles for both phones, and checks their sources and sizes.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync, statSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;

function exportBundles(outputDirectory) {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: path.dirname(__dirname),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
    },
  );
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} sources`,
  );

  if (!sources.includes('/App.js')) {
    throw new Error(`The ${platform} source map has no /App.js, so its paths cannot be checked`);
  }
  const devSources = sources.filter((source) => /^\/(dev|e2e)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${devSources.join(', ')}`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'billwren-bundles-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
