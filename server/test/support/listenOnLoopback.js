import { once } from 'node:events';

/**
 * Starts a `net.Server` or `http.Server`, and closes it and its connections when `testContext` ends.
 * @returns {Promise<string>} Its host and port.
 */
export async function listenOnLoopback(testContext, server) {
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return `127.0.0.1:${server.address().port}`;
}
