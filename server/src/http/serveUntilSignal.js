import { once } from 'node:events';

import { createHttpServer } from './createHttpServer.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

function waitForStopSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Serves `app` until SIGINT or SIGTERM, then resolves once the requests in flight have finished. */
export async function serveUntilSignal({ app, host, port, logger }) {
  const stopSignal = waitForStopSignal();
  const server = createHttpServer(app).listen({ host, port });
  await once(server, 'listening');
  logger.info({ port: server.address().port }, 'Server listening');

  logger.info({ signal: await stopSignal }, 'Server stopping');
  server.close();
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, 'close');
  clearTimeout(timeout);
}
