import { WEEKDAYS } from '@/shared/utils/dates';

/** Water, every day at 08:00. */
export function buildReminder(overrides) {
  return {
    id: 'water',
    kind: 'water',
    times: ['08:00'],
    weekdays: WEEKDAYS,
    label: null,
    enabled: true,
    ...overrides,
  };
}

export function buildMedicationReminder(overrides) {
  return buildReminder({ id: 'medication', kind: 'medication', times: [], weekdays: [], ...overrides });
}

/** Monday to Friday at `timeCount` times, so it needs `5 * timeCount` triggers. */
export function buildWeekdayReminder({ timeCount, ...overrides }) {
  const times = Array.from({ length: timeCount }, (_, index) => `${10 + index}:00`);
  return buildReminder({ times, weekdays: [1, 2, 3, 4, 5], ...overrides });
}
