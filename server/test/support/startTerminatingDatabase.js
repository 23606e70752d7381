import { createServer } from 'node:net';

import { listenOnLoopback } from './listenOnLoopback.js';

/** A message of the PostgreSQL protocol: a type byte, a length that includes itself, and the payload. */
function encodeMessage(type, payload) {
  const length = Buffer.alloc(4);
  length.writeInt32BE(length.byteLength + payload.length);
  return Buffer.concat([Buffer.from(type), length, Buffer.from(payload)]);
}

const AUTHENTICATION_OK = encodeMessage('R', '\0\0\0\0');
const READY_FOR_QUERY = encodeMessage('Z', 'I');
const ADMIN_SHUTDOWN_ERROR = encodeMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0');

/**
 * Accepts each connection and terminates it in the same packet, as PostgreSQL can when a shutdown begins.
 * @returns {Promise<string>} The database URL.
 */
export async function startTerminatingDatabase(testContext) {
  const packet = Buffer.concat([AUTHENTICATION_OK, READY_FOR_QUERY, ADMIN_SHUTDOWN_ERROR]);
  const server = createServer((socket) => socket.once('data', () => socket.end(packet)));
  return `postgres://user@${await listenOnLoopback(testContext, server)}/evenpace`;
}
