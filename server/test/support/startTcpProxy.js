import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from './listenOnLoopback.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Simulates outages of the server at `targetUrl` without stopping it. Clients connect to `url`. */
export async function startTcpProxy(testContext, targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isDown = false;

  const server = createServer((socket) => {
    if (isDown) {
      socket.resetAndDestroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const url = new URL(targetUrl);
  url.host = await listenOnLoopback(testContext, server);

  return {
    url: url.href,
    startOutage() {
      isDown = true;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isDown = false;
    },
  };
}
