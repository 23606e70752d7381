import { MINUTE_MS } from '../durations.js';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

const DELETE_STATEMENTS = [
  'DELETE FROM email_links WHERE expires_at <= $1',
  'DELETE FROM sessions WHERE expires_at <= $1',
  // The active token and its parent stay for as long as their session.
  `DELETE FROM refresh_tokens USING sessions
   WHERE sessions.id = session_id AND generation < active_generation - 1 AND refresh_tokens.expires_at <= $1`,
  'DELETE FROM rate_limits WHERE resets_at <= $1',
  'DELETE FROM visitors WHERE expires_at <= $1',
  // The row stops a client from claiming its day again, so it stays until that day has ended in every zone.
  `DELETE FROM coach_usage WHERE resets_at + interval '2 days' <= $1`,
];

export async function deleteExpiredRows(database, now) {
  for (const statement of DELETE_STATEMENTS) await database.query(statement, [now]);
}

/**
 * Deletes expired rows now and at an interval. Several instances can do so at once.
 * @returns {() => Promise<void>} Stops the interval and waits for a deletion in progress.
 */
export function startCleanup({ pool, clock, logger }) {
  function runCleanup() {
    return deleteExpiredRows(pool, clock.getNow()).catch((error) => {
      logger.warn({ err: error.cause ?? error }, 'Deleting expired rows failed');
    });
  }

  let latestCleanup = runCleanup();
  const interval = setInterval(() => {
    latestCleanup = runCleanup();
  }, CLEANUP_INTERVAL_MS);

  return async function stopCleanup() {
    clearInterval(interval);
    await latestCleanup;
  };
}
