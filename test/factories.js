import { combineDateAndTime, createTimestamp } from '@/shared/utils/dates';
import { createEntryTime } from '@/shared/utils/entryTime';
import { createId } from '@/shared/utils/ids';

/** A Monday. Rendered tests start at 09:00 on this day unless they pass `now`. */
export const TODAY = '2027-01-11';

export function buildTimestamp(date, time) {
  return createTimestamp(combineDateAndTime(date, time));
}

/** A woman of 40, 170 cm and 90 kg, with the default targets for those figures. */
export function buildProfile(overrides) {
  return {
    id: 'profile',
    goal: 'weight_loss',
    sex: 'female',
    birthYear: 1987,
    heightCm: 170,
    unit: 'metric',
    weightUnit: 'kg',
    waterUnit: 'ml',
    startWeightKg: 90,
    goalWeightKg: null,
    treatmentStartDate: null,
    healthFlags: [],
    targets: [{ effectiveDate: '2027-01-01', kcal: 1400, proteinG: 95, waterMl: 2250, moveMin: 15 }],
    workoutPreferences: { experience: 'new', equipment: ['chair'], limitations: [], minutesPerSession: 20 },
    deviceLock: false,
    createdAt: '2027-01-01T09:00:00-05:00',
    ...overrides,
  };
}

/** An injection on Mondays at 08:00, starting today. */
export function buildSchedule(overrides) {
  return {
    id: 'schedule',
    name: null,
    form: 'injection',
    frequency: 'weekly',
    weekday: 1,
    time: '08:00',
    startDate: TODAY,
    endDate: null,
    doseStrength: null,
    foodDelayMinutes: null,
    ...overrides,
  };
}

export function buildPillSchedule(overrides) {
  return buildSchedule({ form: 'pill', frequency: 'daily', weekday: null, ...overrides });
}

export function buildDoseLog({ dueDate = TODAY, status = 'taken', ...overrides } = {}) {
  const dueAt = buildTimestamp(dueDate, '08:00');
  return {
    id: dueDate,
    scheduleId: 'schedule',
    dueDate,
    dueAt,
    status,
    takenAt: status === 'taken' ? dueAt : null,
    medicationName: null,
    doseStrength: null,
    site: null,
    note: null,
    ...overrides,
  };
}

/** Every entry factory takes `date` and `time`, and the record's own fields. */
function buildEntry({ date = TODAY, time = '08:00', ...fields }) {
  return { id: createId(), ...createEntryTime(combineDateAndTime(date, time)), ...fields };
}

export function buildMeal(overrides) {
  return buildEntry({
    slot: 'breakfast',
    name: 'Porridge',
    kcal: 300,
    proteinG: 12,
    carbsG: null,
    fatG: null,
    ...overrides,
  });
}

export function buildWaterEntry(overrides) {
  return buildEntry({ ml: 250, ...overrides });
}

export function buildWeightEntry({ date = TODAY, ...overrides } = {}) {
  return buildEntry({ id: date, date, kg: 90, ...overrides });
}

export function buildMovementEntry(overrides) {
  return buildEntry({
    type: 'walking',
    minutes: 20,
    intensity: 'moderate',
    kcalEst: 105,
    sessionId: null,
    ...overrides,
  });
}

export function buildCheckin(overrides) {
  return buildEntry({ mood: 4, energy: null, appetite: null, symptoms: [], note: null, ...overrides });
}
