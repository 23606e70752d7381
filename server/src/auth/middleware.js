import { createUnauthorizedError } from './errors.js';
import { findActiveSession } from './sessionRepository.js';
import { ApiError } from '../http/ApiError.js';
import { getBearerToken } from '../http/getBearerToken.js';

/**
 * A user has `session`, and a visitor has `installationHash`.
 * @typedef {object} Caller
 * @property {import('./sessionRepository.js').ActiveSession} [session]
 * @property {string} [installationHash]
 * @property {boolean} isPro
 */

/** Sets `response.locals.caller`. It reads the session each time, so a deletion takes effect at once. */
export function createAuthenticator({ pool, clock, accessTokens }) {
  async function identifyCaller(accessToken) {
    const { sessionId, installationHash } = accessTokens.verifyToken(accessToken);
    if (installationHash) return { installationHash, isPro: false };

    const session = await findActiveSession(pool, { sessionId, now: clock.getNow() });
    if (!session) throw createUnauthorizedError('accessToken');
    return { session, isPro: session.proExpiresAt !== null && session.proExpiresAt > clock.getNow() };
  }

  return async function authenticateRequest(request, response, next) {
    response.locals.caller = await identifyCaller(getBearerToken(request));
    next();
  };
}

export function requireAccount(_request, response, next) {
  if (!response.locals.caller.session) {
    throw new ApiError({
      status: 403,
      code: 'account_required',
      message: 'accessToken belongs to a visitor',
    });
  }
  next();
}

export function requirePro(_request, response, next) {
  if (!response.locals.caller.isPro) {
    throw new ApiError({
      status: 403,
      code: 'pro_required',
      message: 'The caller has no active entitlement',
    });
  }
  next();
}
