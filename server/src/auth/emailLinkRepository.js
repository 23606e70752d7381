/** Replaces any earlier link to `email`. */
export async function upsertEmailLink(database, { email, tokenHash, codeHash, expiresAt }) {
  await database.query(
    `INSERT INTO email_links (email, token_hash, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET token_hash = $2, code_hash = $3, expires_at = $4, attempt_count = 0`,
    [email, tokenHash, codeHash, expiresAt],
  );
}

/** @returns {Promise<boolean>} False when `email` has no link, or its attempts are used up. */
export async function incrementAttemptCount(database, { email, maxAttemptCount }) {
  const { rowCount } = await database.query(
    'UPDATE email_links SET attempt_count = attempt_count + 1 WHERE email = $1 AND attempt_count < $2',
    [email, maxAttemptCount],
  );
  return rowCount === 1;
}

/** @returns {Promise<boolean>} Whether an unexpired link matched. */
export async function consumeLinkByCode(database, { email, codeHash, now }) {
  const { rowCount } = await database.query(
    'DELETE FROM email_links WHERE email = $1 AND code_hash = $2 AND expires_at > $3',
    [email, codeHash, now],
  );
  return rowCount === 1;
}

/** @returns {Promise<string | undefined>} The address of the unexpired link that matched. */
export async function consumeLinkByToken(database, { tokenHash, now }) {
  const { rows } = await database.query(
    'DELETE FROM email_links WHERE token_hash = $1 AND expires_at > $2 RETURNING email',
    [tokenHash, now],
  );
  return rows[0]?.email;
}

export async function deleteEmailLink(database, email) {
  await database.query('DELETE FROM email_links WHERE email = $1', [email]);
}
