import * as v from 'valibot';

import { timestampSchema } from '@/storage/fieldSchemas';

import { BACKUP_FORMAT } from './constants/backupFile';

/** The fields that a backup of any version has. */
export const backupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

function hasUniqueIds(records) {
  return new Set(records.map((record) => record.id)).size === records.length;
}

/**
 * @typedef {object} Backup
 * @property {string} exportedAt
 * @property {import('@/storage/snapshots').Snapshot} stores
 */

/** `recordSchemas` holds the record schema of each exported store. A store that the file lacks is empty. */
export function createBackupSchema(recordSchemas) {
  const storeEntries = Object.entries(recordSchemas).map(([storeName, recordSchema]) => [
    storeName,
    v.optional(v.pipe(v.array(recordSchema), v.check(hasUniqueIds, 'Expected unique record ids')), []),
  ]);
  return v.object({
    exportedAt: timestampSchema,
    stores: v.pipe(
      v.object(Object.fromEntries(storeEntries)),
      v.forward(
        v.check((stores) => stores.profile.length > 0, 'Expected a profile'),
        ['profile'],
      ),
    ),
  });
}
