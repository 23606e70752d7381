import { createUnauthorizedError } from './errors.js';
import {
  activateRefreshToken,
  deleteSessionByToken,
  insertSession,
  lockSessionByToken,
} from './sessionRepository.js';
import { addDuration, DAY_MS } from '../durations.js';
import { computeHmac, generateToken, hashToken } from '../secrets.js';

const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

export function createSessionService({ config, pool, clock, accessTokens }) {
  function getExpiryTime() {
    return addDuration(clock.getNow(), SESSION_IDLE_TIMEOUT_MS);
  }

  async function issueTokens(transaction, { sessionId, generation, refreshToken }) {
    const tokenHash = hashToken(refreshToken);
    await activateRefreshToken(transaction, { sessionId, generation, tokenHash, expiresAt: getExpiryTime() });
    return { accessToken: accessTokens.signToken({ sessionId }), refreshToken };
  }

  /** Returns the `Session` of openapi.yaml. */
  async function startSession(transaction, { user, signInMethod }) {
    const sessionId = await insertSession(transaction, {
      userId: user.id,
      signInMethod,
      now: clock.getNow(),
      expiresAt: getExpiryTime(),
    });
    const tokens = await issueTokens(transaction, {
      sessionId,
      generation: 0,
      refreshToken: generateToken(),
    });
    return { ...tokens, user: { id: user.id, email: user.email, hasPassword: user.passwordHash !== null } };
  }

  /** Returns null instead of throwing, because a rollback would undo the revocation. */
  async function rotateToken(transaction, refreshToken) {
    const tokenHash = hashToken(refreshToken);
    const session = await lockSessionByToken(transaction, { tokenHash, now: clock.getNow() });
    if (!session) return null;

    // A phone that lost a response is one generation behind. An older token means that a copy is in use.
    if (session.tokenGeneration < session.activeGeneration - 1) {
      await deleteSessionByToken(transaction, tokenHash);
      return null;
    }
    return issueTokens(transaction, {
      sessionId: session.id,
      generation: session.tokenGeneration + 1,
      // Derived from its parent, so a repeated request gets the same token and invalidates nothing.
      refreshToken: computeHmac({ secret: config.authSecret, purpose: 'refresh-token', value: refreshToken }),
    });
  }

  async function refreshSession(refreshToken) {
    const tokens = await pool.runTransaction((transaction) => rotateToken(transaction, refreshToken));
    if (!tokens) throw createUnauthorizedError('refreshToken');
    return tokens;
  }

  function endSession(refreshToken) {
    return deleteSessionByToken(pool, hashToken(refreshToken));
  }

  return { startSession, refreshSession, endSession };
}
