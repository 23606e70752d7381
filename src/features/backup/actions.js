import { profileStore } from '@/features/profile/store';
import { createTimestamp } from '@/shared/utils/dates';
import { readSnapshot, readSnapshotSchemas, restoreSnapshot } from '@/storage';

import { MAX_BACKUP_SIZE_BYTES } from './constants/backupFile';
import { lastExportStore } from './store';
import { parseBackup, serializeBackup } from './utils/backupFile';

export async function exportBackup(files) {
  const stores = await readSnapshot();
  const exportedAt = createTimestamp(new Date());
  await files.shareJson(serializeBackup({ exportedAt, stores }));
  // The file has been shared by now, so failing to record the date is not a failed export.
  await lastExportStore.saveValue(exportedAt).catch(console.error);
}

/**
 * Validates `file`, and changes no stored data.
 *
 * @param {import('@/services/files').PickedFile} file
 * @returns {Promise<import('./utils/backupFile').BackupReadResult>}
 */
export async function readBackupFile(file) {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) return { refusal: { reason: 'too_large' } };
  return parseBackup(await file.readText(), await readSnapshotSchemas());
}

/** Keeps this phone's `deviceLock` setting, which must not change without authentication. */
export function restoreBackup({ stores }) {
  const [profileRecord] = stores.profile;
  const { deviceLock } = profileStore.getValue() ?? profileRecord.value;
  const profile = [{ ...profileRecord, value: { ...profileRecord.value, deviceLock } }];
  return restoreSnapshot({ ...stores, profile });
}
