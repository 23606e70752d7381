import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';

import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
// Tests connect while their other imports are evaluated, which blocks the event loop on a busy machine.
const CONNECTION_TIMEOUT_MS = 30_000;
const UNKNOWN_DATABASE_CODE = '3D000';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/evenpace_dev`;

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const statement = `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`;
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

/** Creates the database named in `databaseUrl` if it is missing, and applies every migration. */
export async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    // A refused connection to a host with several addresses is an AggregateError with an empty message.
    const reason = cause.message || cause.code;
    throw new Error(`Cannot open the database (${reason}). Start PostgreSQL or set DATABASE_URL.`, { cause });
  }
  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    logger: { ...console, info: () => {}, debug: () => {} },
  });
}

export async function dropDatabase(databaseUrl) {
  const statement = `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`;
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
