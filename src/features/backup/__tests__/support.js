import { buildProfile, buildSchedule } from '@test/factories';

/** Returns the parsed content of a backup with a profile, a weekly schedule and `stores`. */
export function buildBackupContent(stores) {
  return {
    format: 'evenpace-backup',
    schemaVersion: 1,
    exportedAt: '2027-01-04T18:30:00-05:00',
    stores: {
      profile: [{ id: 'value', value: buildProfile() }],
      medicationSchedules: [buildSchedule()],
      ...stores,
    },
  };
}
