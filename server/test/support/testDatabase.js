import { randomUUID } from 'node:crypto';
import { after } from 'node:test';

import pg from 'pg';

import { DEV_DATABASE_URL, dropDatabase, prepareDatabase, replaceDatabaseName } from '../../dev/database.js';

/** Each test file runs in its own process, and so gets its own database. */
export const TEST_DATABASE_URL = replaceDatabaseName(DEV_DATABASE_URL, `evenpace_test_${randomUUID()}`);

await prepareDatabase(TEST_DATABASE_URL);
const client = new pg.Client(TEST_DATABASE_URL);
await client.connect();

after(async () => {
  await client.end();
  await dropDatabase(TEST_DATABASE_URL);
});

const { rows: tables } = await client.query(
  `SELECT tablename AS name FROM pg_tables
   WHERE schemaname = 'public' AND tablename <> 'pgmigrations' ORDER BY name`,
);

export async function readTable(tableName) {
  const { rows } = await client.query(`SELECT * FROM ${tableName}`);
  return rows;
}

/** Returns the rows of each table that has any, by table name. */
export async function readDatabase() {
  const rowsByTable = {};
  for (const { name } of tables) {
    const rows = await readTable(name);
    if (rows.length > 0) rowsByTable[name] = rows;
  }
  return rowsByTable;
}

export async function clearDatabase() {
  await client.query(tables.map(({ name }) => `DELETE FROM ${name}`).join(';'));
}
