import { addDays } from '@/shared/utils/dates';
import { buildProfile, buildSchedule, buildWeightEntry, TODAY } from '@test/factories';

export function buildHealthRecords(overrides) {
  return {
    profile: buildProfile(),
    schedules: [buildSchedule()],
    doseLogs: [],
    meals: [],
    waterEntries: [],
    weightEntries: [],
    movementEntries: [],
    checkins: [],
    ...overrides,
  };
}

/** Returns one entry for each of `kgs`, `intervalDays` apart and ending on TODAY. */
export function buildWeightSeries(kgs, intervalDays = 1) {
  return kgs.map((kg, index) =>
    buildWeightEntry({ date: addDays(TODAY, (index + 1 - kgs.length) * intervalDays), kg }),
  );
}
