import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const EXECUTABLE_PATH = path.join(SERVER_DIRECTORY, 'bin/billwren-dev');
const ADDRESS_PATTERN = /^Billwren API: (?<apiUrl>\S+) +Control API: (?<controlUrl>\S+)$/;

export function buildDevServer() {
  execFileSync('go', ['build', '-o', EXECUTABLE_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
}

/** Starts the real server on free ports, with an empty database that `stopServer` drops. */
export async function startDevServer() {
  const child = spawn(EXECUTABLE_PATH, ['-temporary'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stopServer() {
    child.kill('SIGTERM');
    await exit;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const addresses = line.match(ADDRESS_PATTERN)?.groups;
    if (addresses) {
      return { ...addresses, stopServer };
    }
  }
  const [exitCode] = await exit;
  throw new Error(`The dev server exited with code ${exitCode} before it listened.`);
}
