import pg from 'pg';

import { ApiError } from '../http/ApiError.js';

/**
 * What a repository function takes: the pool, or a transaction.
 * A statement with a `name` is prepared once for each connection, so PostgreSQL does not plan it each time.
 * @typedef {object} Database
 * @property {(statement: string | pg.QueryConfig, values?: unknown[]) => Promise<pg.QueryResult>} query
 */

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

/** Connection, transaction state, authorization, unknown database, rollback, resources and shutdown. */
const OUTAGE_SQLSTATE_CLASSES = ['08', '25', '28', '3D', '40', '53', '57'];

/** pg reports a refused, closed or timed-out connection as a plain Error, without a SQLSTATE. */
function rethrowDatabaseError(cause) {
  const isOutage =
    !(cause instanceof pg.DatabaseError) || OUTAGE_SQLSTATE_CLASSES.includes(cause.code.slice(0, 2));
  if (!isOutage) throw cause;
  throw new ApiError({ status: 503, code: 'service_unavailable', message: 'Database unavailable', cause });
}

/** Its queries throw a 503 `ApiError` during an outage, and reconnect after it. */
export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that lost its network in the middle of a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. A restart can close a connection at any moment,
  // even before `await pool.connect()` resumes, so each client keeps its listener for its whole life.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection closed'));
  });
  pool.on('error', () => logger.debug('Idle database connection removed from the pool'));

  function bindQuery(client) {
    return (statement, values) => client.query(statement, values).catch(rethrowDatabaseError);
  }

  /** Commits when `runQueries` resolves and rolls back when it rejects. */
  async function runTransaction(runQueries) {
    const client = await pool.connect().catch(rethrowDatabaseError);
    const transaction = { query: bindQuery(client) };
    let shouldDiscardClient = true;
    try {
      await transaction.query('BEGIN');
      const result = await runQueries(transaction);
      await transaction.query('COMMIT');
      shouldDiscardClient = false;
      return result;
    } catch (error) {
      // In an outage ROLLBACK would only time out too. Closing the connection has the same effect.
      if (error.code !== 'service_unavailable') {
        await transaction.query('ROLLBACK');
        shouldDiscardClient = false;
      }
      throw error;
    } finally {
      client.release(shouldDiscardClient);
    }
  }

  return { query: bindQuery(pool), runTransaction, end: () => pool.end() };
}
