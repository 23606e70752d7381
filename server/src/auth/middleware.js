import { createUnauthorizedError } from './errors.js';
import { findActiveSession } from './sessionRepository.js';
import { ApiError } from '../http/ApiError.js';
import { getBearerToken } from '../http/getBearerToken.js';

/** Sets `response.locals.claims`. A valid token can outlive its session, so a route must also read that. */
export function createAccessTokenGuard({ accessTokens }) {
  return function requireAccessToken(request, response, next) {
    response.locals.claims = accessTokens.verifyToken(getBearerToken(request));
    next();
  };
}

/** Sets `response.locals.session`, unless the access token belongs to a visitor. */
export function createSessionLoader({ pool, clock }) {
  return async function loadSession(_request, { locals }, next) {
    const { sessionId } = locals.claims;
    if (sessionId) {
      locals.session = await findActiveSession(pool, { sessionId, now: clock.getNow() });
      if (!locals.session) throw createUnauthorizedError('accessToken');
    }
    next();
  };
}

export function requireAccount(_request, response, next) {
  if (!response.locals.session) {
    throw new ApiError({
      status: 403,
      code: 'account_required',
      message: 'accessToken belongs to a visitor',
    });
  }
  next();
}

export function requirePro(_request, response, next) {
  if (!response.locals.session?.isPro) {
    throw new ApiError({
      status: 403,
      code: 'pro_required',
      message: 'The caller has no active entitlement',
    });
  }
  next();
}
