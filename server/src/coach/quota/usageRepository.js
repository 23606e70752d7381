import { SELECT_ACTIVE_SESSION } from '../../auth/sessionRepository.js';

/**
 * `count` and `resetsAt` are null when the limit is reached.
 * @typedef {{ isPro: boolean, count: number | null, resetsAt: Date | null, userId: string }} DailyUsage
 */

// After a reset the day advances by at least one, so changing the time zone cannot repeat a day.
const NEXT_DAY = 'greatest(excluded.day, stored.day + 1)';

/** @returns {Promise<DailyUsage | undefined>} Undefined when the session has ended. */
export async function incrementDailyUsage(database, { sessionId, now, timeZone, limits }) {
  const { rows } = await database.query({
    name: 'increment_daily_usage',
    text: `
      WITH active_session AS (${SELECT_ACTIVE_SESSION} FOR KEY SHARE OF users),
      new_usage AS (
        INSERT INTO coach_usage AS stored (user_id, day, message_count, resets_at)
        SELECT "userId", local_day, 1, (local_day + 1)::timestamp AT TIME ZONE $3
        FROM active_session, CAST($2::timestamptz AT TIME ZONE $3 AS date) AS local_day
        ON CONFLICT (user_id) DO UPDATE SET
          day = CASE WHEN stored.resets_at > $2 THEN stored.day ELSE ${NEXT_DAY} END,
          message_count = CASE WHEN stored.resets_at > $2 THEN stored.message_count + 1 ELSE 1 END,
          resets_at = CASE WHEN stored.resets_at > $2 THEN stored.resets_at
            ELSE (${NEXT_DAY} + 1)::timestamp AT TIME ZONE $3 END
        WHERE stored.resets_at <= $2
          OR stored.message_count < (SELECT CASE WHEN "isPro" THEN $4::int ELSE $5::int END FROM active_session)
        RETURNING message_count, resets_at
      )
      SELECT "userId", "isPro", message_count AS count, resets_at AS "resetsAt"
      FROM active_session LEFT JOIN new_usage ON true`,
    values: [sessionId, now, timeZone, limits.pro, limits.free],
  });
  return rows[0];
}

/** Does nothing once the day that ended at `resetsAt` has been replaced. */
export async function decrementDailyUsage(database, { userId, resetsAt }) {
  await database.query(
    'UPDATE coach_usage SET message_count = message_count - 1 WHERE user_id = $1 AND resets_at = $2',
    [userId, resetsAt],
  );
}

/** @returns {Promise<Date | undefined>} */
export async function findDailyResetTime(database, userId) {
  const { rows } = await database.query(
    'SELECT resets_at AS "resetsAt" FROM coach_usage WHERE user_id = $1',
    [userId],
  );
  return rows[0]?.resetsAt;
}

/** @returns {Promise<number | undefined>} The new count, or undefined when `limit` is reached. */
export async function incrementVisitorUsage(database, { installationHash, limit }) {
  const { rows } = await database.query(
    `UPDATE visitors SET message_count = message_count + 1 WHERE installation_hash = $1 AND message_count < $2
     RETURNING message_count AS count`,
    [installationHash, limit],
  );
  return rows[0]?.count;
}

export async function decrementVisitorUsage(database, installationHash) {
  await database.query('UPDATE visitors SET message_count = message_count - 1 WHERE installation_hash = $1', [
    installationHash,
  ]);
}
