export const BACKUP_FORMAT = 'evenpace-backup';

export const MAX_BACKUP_SIZE_MB = 50;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;
