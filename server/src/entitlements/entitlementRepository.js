/** @returns {Promise<boolean>} False when no user has `userId`. */
export async function upsertEntitlement(database, { userId, source, expiresAt }) {
  const { rowCount } = await database.query(
    `INSERT INTO entitlements (user_id, source, expires_at)
     SELECT id, $2, $3 FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE SET source = $2, expires_at = $3`,
    [userId, source, expiresAt],
  );
  return rowCount === 1;
}
