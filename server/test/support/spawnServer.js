import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { createApiClient } from './createApiClient.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const POSTGRES_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
);

/** Runs `entryPath` in a new process on a free loopback port, until `testContext` ends. */
export function spawnServer(testContext, { entryPath = 'src/server.js', environment }) {
  const child = spawn(process.execPath, [entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...POSTGRES_VARIABLES, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let stdout = '';
  let stderr = '';
  child.stdout.on('data', (chunk) => (stdout += chunk));
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const exitPromise = once(child, 'close').then(([exitCode]) => ({ exitCode, stderr }));
  testContext.after(() => child.kill('SIGKILL'));

  async function waitForOutput(pattern) {
    while (!pattern.test(stdout)) {
      if (child.stdout.closed) throw new Error(`Server exited before printing ${pattern}: ${stderr}`);
      await Promise.race([once(child.stdout, 'data'), exitPromise]);
    }
    return stdout.match(pattern);
  }

  async function waitForApi() {
    const [, port] = await waitForOutput(/"port":(\d+),"msg":"Server listening"/);
    return createApiClient(`http://127.0.0.1:${port}`);
  }

  return {
    waitForOutput,
    waitForApi,
    waitForExit: () => exitPromise,
    sendSignal: (signal) => child.kill(signal),
  };
}
