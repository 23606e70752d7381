/** @typedef {{ name: string, emailHash: string, ipHash: string }} CounterKey */

/**
 * @param {CounterKey} key
 * @returns {Promise<Date | undefined>} The end of the window, or undefined when `maxCount` is reached.
 */
export async function incrementCounter(database, key, { maxCount, now, nextResetsAt }) {
  const { rows } = await database.query(
    `INSERT INTO rate_limits AS stored (email_hash, ip_hash, name, request_count, resets_at)
     VALUES ($1, $2, $3, 1, $6)
     ON CONFLICT (email_hash, ip_hash, name) DO UPDATE SET
       request_count = CASE WHEN stored.resets_at <= $5 THEN 1 ELSE stored.request_count + 1 END,
       resets_at = CASE WHEN stored.resets_at <= $5 THEN excluded.resets_at ELSE stored.resets_at END
     WHERE stored.resets_at <= $5 OR stored.request_count < $4
     RETURNING resets_at AS "resetsAt"`,
    [key.emailHash, key.ipHash, key.name, maxCount, now, nextResetsAt],
  );
  return rows[0]?.resetsAt;
}

/** Does nothing once the window that ended at `resetsAt` has been replaced. */
export async function decrementCounter(database, key, resetsAt) {
  await database.query(
    `UPDATE rate_limits SET request_count = request_count - 1
     WHERE email_hash = $1 AND ip_hash = $2 AND name = $3 AND resets_at = $4`,
    [key.emailHash, key.ipHash, key.name, resetsAt],
  );
}

export async function findCounterResetTime(database, key) {
  const { rows } = await database.query(
    'SELECT resets_at AS "resetsAt" FROM rate_limits WHERE email_hash = $1 AND ip_hash = $2 AND name = $3',
    [key.emailHash, key.ipHash, key.name],
  );
  return rows[0].resetsAt;
}

export async function deleteCountersByEmail(database, emailHash) {
  await database.query('DELETE FROM rate_limits WHERE email_hash = $1', [emailHash]);
}
