import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;

export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, a database restart that closes an idle connection would end the process.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection closed'));
  return pool;
}
