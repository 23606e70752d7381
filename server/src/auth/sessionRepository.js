/**
 * A session joined with its user and their entitlement.
 * @typedef {object} ActiveSession
 * @property {string} id
 * @property {'password' | 'email'} signInMethod
 * @property {Date} createdAt
 * @property {string} userId
 * @property {string} email
 * @property {string | null} passwordHash
 * @property {boolean} isPro
 * @property {Date | null} proExpiresAt
 * @property {string | null} proSource
 */

/** Selects an `ActiveSession`. $1 is the session's id and $2 is the current time. */
export const SELECT_ACTIVE_SESSION = `
  SELECT sessions.id, sign_in_method AS "signInMethod", created_at AS "createdAt",
    users.id AS "userId", email, password_hash AS "passwordHash",
    coalesce(entitlements.expires_at > $2, false) AS "isPro",
    entitlements.expires_at AS "proExpiresAt", source AS "proSource"
  FROM sessions
  JOIN users ON users.id = sessions.user_id
  LEFT JOIN entitlements ON entitlements.user_id = users.id
  WHERE sessions.id = $1 AND sessions.expires_at > $2`;

/** @returns {Promise<string>} The session's id. */
export async function insertSession(database, { userId, signInMethod, now, expiresAt }) {
  const { rows } = await database.query(
    `INSERT INTO sessions (user_id, sign_in_method, created_at, expires_at) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [userId, signInMethod, now, expiresAt],
  );
  return rows[0].id;
}

/** @returns {Promise<ActiveSession | undefined>} */
export async function findActiveSession(database, { sessionId, now }) {
  const { rows } = await database.query({
    name: 'find_active_session',
    text: SELECT_ACTIVE_SESSION,
    values: [sessionId, now],
  });
  return rows[0];
}

/** @returns {Promise<{ id: string, activeGeneration: number, tokenGeneration: number } | undefined>} */
export async function lockSessionByToken(transaction, { tokenHash, now }) {
  const { rows } = await transaction.query(
    `SELECT id, active_generation AS "activeGeneration", generation AS "tokenGeneration"
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id
     WHERE token_hash = $1 AND sessions.expires_at > $2
     FOR UPDATE OF sessions`,
    [tokenHash, now],
  );
  return rows[0];
}

/** Makes `tokenHash` the session's active refresh token and extends the session to `expiresAt`. */
export async function activateRefreshToken(transaction, { sessionId, generation, tokenHash, expiresAt }) {
  await transaction.query(
    `INSERT INTO refresh_tokens (session_id, generation, token_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (session_id, generation) DO UPDATE SET token_hash = $3, expires_at = $4`,
    [sessionId, generation, tokenHash, expiresAt],
  );
  await transaction.query('UPDATE sessions SET active_generation = $2, expires_at = $3 WHERE id = $1', [
    sessionId,
    generation,
    expiresAt,
  ]);
}

export async function deleteSessionByToken(database, tokenHash) {
  await database.query(
    'DELETE FROM sessions USING refresh_tokens WHERE sessions.id = session_id AND token_hash = $1',
    [tokenHash],
  );
}

export async function deleteUserSessions(database, { userId, exceptSessionId = null }) {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptSessionId,
  ]);
}
