import {
  buildCheckin,
  buildDoseLog,
  buildMeal,
  buildMovementEntry,
  buildPillSchedule,
  buildSchedule,
  buildTimestamp,
  buildWaterEntry,
  TODAY,
} from '@test/factories';

import { summarizeWeek } from '../weekSummary';
import { buildHealthRecords } from './fixtures';

const NOW = new Date('2027-01-11T09:00');
const SCHEDULES = [buildSchedule({ startDate: '2027-01-04' })];

function summarizeWeekOf(weekStart, overrides) {
  return summarizeWeek(buildHealthRecords({ schedules: SCHEDULES, ...overrides }), { weekStart, now: NOW });
}

describe('summarizeWeek', () => {
  // The profile uses 1,921.8 kcal on a day without movement.
  const WORKED_WEEK = {
    doseLogs: [buildDoseLog({ dueDate: '2027-01-04' })],
    meals: [
      buildMeal({ date: '2027-01-04', kcal: 600, proteinG: 40 }),
      buildMeal({ date: '2027-01-04', kcal: 800, proteinG: 50 }),
      buildMeal({ date: '2027-01-05', kcal: 1000, proteinG: 60 }),
      buildMeal({ date: '2027-01-09', kcal: 1800, proteinG: null }),
    ],
    waterEntries: [
      buildWaterEntry({ date: '2027-01-04', ml: 2000 }),
      buildWaterEntry({ date: '2027-01-07', ml: 1500 }),
    ],
    movementEntries: [
      buildMovementEntry({ date: '2027-01-04', minutes: 20, kcalEst: 105 }),
      buildMovementEntry({ date: '2027-01-09', minutes: 40, kcalEst: 220 }),
    ],
    checkins: [
      buildCheckin({ date: '2027-01-05', mood: 2, energy: 2 }),
      buildCheckin({ date: '2027-01-09', mood: 5, energy: 4 }),
    ],
  };

  it('returns every figure of a worked week', () => {
    const { days, ...figures } = summarizeWeekOf('2027-01-04', WORKED_WEEK);

    expect(figures).toEqual({
      averages: {
        kcal: 1400,
        proteinG: 75,
        waterMl: 1750,
        moveMin: 15,
        balanceKcal: -630,
        mood: 3.5,
        energy: 3,
      },
      totalMoveMin: 60,
      takenDoseCount: 1,
      doseCount: 1,
    });
  });

  it.each([
    ['proteinG', [90, 60, null, null, null, null, null]],
    ['waterMl', [2000, null, null, 1500, null, null, null]],
    ['kcal', [1400, 1000, null, null, null, 1800, null]],
    ['moveMin', [20, 0, null, 0, null, 40, null]],
    ['balanceKcal', [-630, -920, null, null, null, -340, null]],
    ['mood', [null, 2, null, null, null, 5, null]],
  ])('returns %s for each day of a worked week', (metric, expectedValues) => {
    const { days } = summarizeWeekOf('2027-01-04', WORKED_WEEK);

    expect(days.map((day) => day[metric])).toEqual(expectedValues);
  });

  it.each([
    ['2026-12-28', 20],
    ['2027-01-04', 30],
  ])('splits Sunday from Monday, giving the week of %s %i minutes', (weekStart, expectedMinutes) => {
    const movementEntries = [
      buildMovementEntry({ date: '2027-01-03', minutes: 20 }),
      buildMovementEntry({ date: '2027-01-04', minutes: 30 }),
    ];

    expect(summarizeWeekOf(weekStart, { movementEntries }).totalMoveMin).toBe(expectedMinutes);
  });

  it.each(['2027-01-03', '2027-01-05'])('counts a Monday dose taken on %s once, in its own week', (date) => {
    const doseLogs = [buildDoseLog({ dueDate: '2027-01-04', takenAt: buildTimestamp(date, '20:00') })];

    expect(summarizeWeekOf('2027-01-04', { doseLogs })).toMatchObject({ takenDoseCount: 1, doseCount: 1 });
  });

  it('counts the daily doses that are still to come', () => {
    const summary = summarizeWeekOf(TODAY, { schedules: [buildPillSchedule()], doseLogs: [buildDoseLog()] });

    expect(summary).toMatchObject({ takenDoseCount: 1, doseCount: 7 });
  });
});
