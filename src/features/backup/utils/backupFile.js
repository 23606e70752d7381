import * as v from 'valibot';

import { getTimestampDate } from '@/shared/utils/dates';
import { SCHEMA_VERSION } from '@/storage';

import { BACKUP_FORMAT } from '../constants/backupFile';
import { backupHeaderSchema, createBackupSchema } from '../schema';

/**
 * @typedef {object} Refusal Why a file cannot be restored.
 * @property {keyof typeof import('../constants/refusals').REFUSAL_COPY} reason
 * @property {string} [storeName] The first invalid store of a `corrupt` backup.
 * @property {number} [recordIndex] The first invalid record in that store.
 *
 * @typedef {{ backup: import('../schema').Backup } | { refusal: Refusal }} BackupReadResult
 */

const SAMPLE_LENGTH = 2000;
const MIN_SPREADSHEET_ROW_COUNT = 2;

const jsonSchema = v.pipe(v.string(), v.parseJson());

/** @param {import('../schema').Backup} backup */
export function serializeBackup({ exportedAt, stores }) {
  return {
    fileName: `${BACKUP_FORMAT}-${getTimestampDate(exportedAt)}.json`,
    text: JSON.stringify({ format: BACKUP_FORMAT, schemaVersion: SCHEMA_VERSION, exportedAt, stores }),
  };
}

function isDelimitedText(text) {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const delimitedRows = sample.split(/[\r\n]/).filter((line) => /[,;\t|]/.test(line));
  return !sample.includes('\0') && delimitedRows.length >= MIN_SPREADSHEET_ROW_COUNT;
}

function classifyInvalidJson(text) {
  if (text === '') return 'empty';
  if (text.startsWith('{') || text.includes(BACKUP_FORMAT)) return 'truncated';
  return isDelimitedText(text) ? 'spreadsheet' : 'foreign';
}

/** A release can add a store without raising schemaVersion. Ignoring that store would lose its records. */
function hasUnknownRecords(stores, recordSchemas) {
  return Object.entries(stores).some(
    ([storeName, records]) => !Object.hasOwn(recordSchemas, storeName) && records?.length > 0,
  );
}

function createRefusal(reason, location) {
  return { refusal: { reason, ...location } };
}

/**
 * Accepts a backup only if every record in it satisfies its store's schema in `recordSchemas`.
 *
 * @returns {BackupReadResult}
 */
export function parseBackup(text, recordSchemas) {
  // trim also removes a byte order mark.
  const trimmedText = text.trim();
  const { success: isJson, output: content } = v.safeParse(jsonSchema, trimmedText);
  if (!isJson) return createRefusal(classifyInvalidJson(trimmedText));
  if (content?.format !== BACKUP_FORMAT) return createRefusal('foreign');
  if (!v.is(backupHeaderSchema, content)) return createRefusal('corrupt');
  if (content.schemaVersion > SCHEMA_VERSION) return createRefusal('newer');

  const { output: backup, issues } = v.safeParse(createBackupSchema(recordSchemas), content, {
    abortEarly: true,
  });
  if (issues) {
    const [, storeName, recordIndex] = issues[0].path.map((pathItem) => pathItem.key);
    return createRefusal('corrupt', { storeName, recordIndex });
  }
  return hasUnknownRecords(content.stores, recordSchemas) ? createRefusal('newer') : { backup };
}
