/** @typedef {{ id: string, email: string, passwordHash: string | null, isEmailVerified: boolean }} User */

const USER_COLUMNS = 'id, email, password_hash AS "passwordHash", is_email_verified AS "isEmailVerified"';

/** @returns {Promise<User | undefined>} Undefined when `email` is taken. */
export async function insertUser(database, { email, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO users (email, password_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, passwordHash],
  );
  return rows[0];
}

/**
 * The update changes no value. It locks an existing row and makes RETURNING include it.
 * @returns {Promise<User>}
 */
export async function insertOrLockUser(transaction, email) {
  const { rows } = await transaction.query(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}`,
    [email],
  );
  return rows[0];
}

/** @returns {Promise<User | undefined>} */
export async function findUserByEmail(database, email) {
  const { rows } = await database.query(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
  return rows[0];
}

/** @returns {Promise<User | undefined>} */
export async function lockUser(transaction, userId) {
  const { rows } = await transaction.query(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR UPDATE`, [
    userId,
  ]);
  return rows[0];
}

export async function updatePasswordHash(database, { userId, passwordHash }) {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

/** @returns {Promise<User>} */
export async function verifyEmailAndClearPassword(database, userId) {
  const { rows } = await database.query(
    `UPDATE users SET is_email_verified = true, password_hash = NULL WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId],
  );
  return rows[0];
}

/** Cascades to the user's sessions, refresh tokens, entitlement and coach usage. */
export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
