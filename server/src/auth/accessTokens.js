import { createSigner, createVerifier, TokenError } from 'fast-jwt';

import { createUnauthorizedError } from './errors.js';
import { addDuration, MINUTE_MS, SECOND_MS } from '../durations.js';
import { computeHmac } from '../secrets.js';

/** @typedef {{ sessionId: string } | { installationHash: string }} AccessClaims */

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

export function createAccessTokens({ config, clock }) {
  const key = computeHmac({ secret: config.authSecret, purpose: 'access-token', value: ALGORITHM });
  const signJwt = createSigner({ key, algorithm: ALGORITHM, noTimestamp: true });
  // fast-jwt cannot read `clock`, so `verifyToken` checks the expiry.
  const verifyJwt = createVerifier({
    key,
    algorithms: [ALGORITHM],
    requiredClaims: ['exp'],
    ignoreExpiration: true,
  });

  /** @param {AccessClaims} claims */
  function signToken(claims) {
    const expiresAt = addDuration(clock.getNow(), ACCESS_TOKEN_LIFETIME_MS);
    return signJwt({ ...claims, exp: Math.floor(expiresAt.getTime() / SECOND_MS) });
  }

  function verifySignature(accessToken) {
    try {
      return verifyJwt(accessToken);
    } catch (error) {
      throw error instanceof TokenError ? createUnauthorizedError('accessToken') : error;
    }
  }

  /** @returns {AccessClaims} */
  function verifyToken(accessToken) {
    const claims = verifySignature(accessToken);
    if (claims.exp * SECOND_MS <= clock.getNow().getTime()) throw createUnauthorizedError('accessToken');
    return claims;
  }

  return { signToken, verifyToken };
}
