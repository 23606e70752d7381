import { MAX_BACKUP_SIZE_MB } from './backupFile';

/** What the user reads for each reason of a Refusal. */
export const REFUSAL_COPY = {
  unreadable: {
    title: 'We couldn’t open that file',
    message: 'If it’s in cloud storage, download it to this phone and try again.',
  },
  too_large: {
    title: 'That file is too large',
    message: `A backup can be up to ${MAX_BACKUP_SIZE_MB} MB. Check that you chose the right file.`,
  },
  empty: {
    title: 'That file is empty',
    message: 'It may not have finished downloading. Download it again, or choose another backup.',
  },
  truncated: {
    title: 'That file is incomplete',
    message: 'It was cut short or damaged. Download it again, or choose another backup.',
  },
  spreadsheet: {
    title: 'That looks like a spreadsheet',
    message: 'To add its entries, use “Import from another app” in Settings.',
  },
  foreign: {
    title: 'That isn’t an Evenpace backup',
    message: 'Look for a file whose name starts with “evenpace-backup”.',
  },
  newer: {
    title: 'Evenpace needs an update',
    message: 'This backup is from a newer version of Evenpace. Update the app and try again.',
  },
  corrupt: {
    title: 'That backup is damaged',
    message: 'Export it again, or choose another backup.',
  },
};
