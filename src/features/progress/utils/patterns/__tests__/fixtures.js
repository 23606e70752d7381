import { addDays, listDates } from '@/shared/utils/dates';
import { clampNumber } from '@/shared/utils/numbers';
import { createRandom } from '@/shared/utils/random';
import { buildDoseLog, buildSchedule, buildTimestamp } from '@test/factories';

import { buildHealthRecords } from '../../__tests__/fixtures';

/** The 12 weeks before TODAY, starting on a Monday. */
const DATES = listDates('2026-10-19', '2027-01-10');
const RELATIVE_STANDARD_DEVIATION = 0.15;
const PROBABILITY = { unloggedDay: 0.15, movement: 0.6, symptom: 0.1 };

/** The Box-Muller transform. */
function sampleStandardNormal(getRandom) {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

function simulateDay({ date, dayIndex, getRandom }) {
  const sampleAround = (mean) => mean * (1 + RELATIVE_STANDARD_DEVIATION * sampleStandardNormal(getRandom));
  const sampleRating = () => clampNumber(Math.round(sampleAround(3.5)), { min: 1, max: 5 });
  return {
    date,
    daysSinceMonday: dayIndex % 7,
    kcal: sampleAround(1400),
    proteinG: sampleAround(90),
    ml: sampleAround(2000),
    minutes: getRandom() < PROBABILITY.movement ? sampleAround(20) : 0,
    kcalEst: 105,
    mood: sampleRating(),
    energy: sampleRating(),
    symptoms: getRandom() < PROBABILITY.symptom ? [{ name: 'nausea', severity: 'mild' }] : [],
  };
}

/**
 * Returns records of independent noise, with a dose due every Monday and taken `doseDelayDays` later.
 * `getEffect(day)` returns the fields to replace in a day. One object serves as all of a day's entries.
 */
export function simulateHistory({ seed = 1, doseDelayDays = 0, getEffect, ...overrides } = {}) {
  const getRandom = createRandom(seed);
  const days = DATES.map((date, dayIndex) => simulateDay({ date, dayIndex, getRandom }))
    .filter(() => getRandom() >= PROBABILITY.unloggedDay)
    .map((day) => ({ ...day, ...getEffect?.(day) }));
  const doseLogs = DATES.filter((_, dayIndex) => dayIndex % 7 === 0).map((dueDate) =>
    buildDoseLog({ dueDate, takenAt: buildTimestamp(addDays(dueDate, doseDelayDays), '08:00') }),
  );
  return buildHealthRecords({
    schedules: [buildSchedule({ startDate: DATES[0] })],
    doseLogs,
    meals: days,
    waterEntries: days,
    checkins: days,
    movementEntries: days.filter((day) => day.minutes > 0),
    ...overrides,
  });
}
