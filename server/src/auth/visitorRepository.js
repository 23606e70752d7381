/** @returns {Promise<boolean>} Whether the visitor exists. */
export async function extendVisitor(database, { installationHash, expiresAt }) {
  const { rowCount } = await database.query(
    'UPDATE visitors SET expires_at = $2 WHERE installation_hash = $1',
    [installationHash, expiresAt],
  );
  return rowCount === 1;
}

export async function insertVisitor(database, { installationHash, expiresAt }) {
  await database.query(
    'INSERT INTO visitors (installation_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [installationHash, expiresAt],
  );
}
