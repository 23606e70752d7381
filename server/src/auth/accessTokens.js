import { subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { createUnauthorizedError } from './errors.js';
import { addDuration, MINUTE_MS } from '../durations.js';
import { computeHmac } from '../secrets.js';

/** @typedef {{ sessionId: string } | { installationHash: string }} AccessClaims */

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

function importSigningKey(secret) {
  const keyBytes = Buffer.from(
    computeHmac({ secret, purpose: 'access-token', value: ALGORITHM }),
    'base64url',
  );
  return subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
}

export function createAccessTokens({ config, clock }) {
  const keyPromise = importSigningKey(config.authSecret);

  /** @param {AccessClaims} claims */
  async function signToken(claims) {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: ALGORITHM })
      .setExpirationTime(addDuration(clock.getNow(), ACCESS_TOKEN_LIFETIME_MS))
      .sign(await keyPromise);
  }

  /** @returns {Promise<AccessClaims>} */
  async function verifyToken(accessToken) {
    try {
      const options = { algorithms: [ALGORITHM], currentDate: clock.getNow() };
      const { payload } = await jwtVerify(accessToken, await keyPromise, options);
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? createUnauthorizedError('accessToken') : error;
    }
  }

  return { signToken, verifyToken };
}
