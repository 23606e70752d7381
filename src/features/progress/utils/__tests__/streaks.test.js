import { buildDoseLog, buildMeal, buildSchedule, buildWaterEntry } from '@test/factories';

import { countDoseStreak, countLoggingStreak } from '../streaks';
import { buildHealthRecords } from './fixtures';

describe('countLoggingStreak', () => {
  const records = buildHealthRecords({
    meals: [buildMeal({ date: '2027-01-06' }), buildMeal({ date: '2027-01-08' })],
    doseLogs: [buildDoseLog({ dueDate: '2027-01-09' })],
    waterEntries: [buildWaterEntry({ date: '2027-01-10' })],
  });

  it('counts consecutive days with any kind of log', () => {
    expect(countLoggingStreak(records, '2027-01-10')).toBe(3);
  });

  it('keeps the streak while today has no log', () => {
    expect(countLoggingStreak(records, '2027-01-11')).toBe(3);
  });

  it('returns 0 after a whole day without a log', () => {
    expect(countLoggingStreak(records, '2027-01-12')).toBe(0);
  });
});

describe('countDoseStreak', () => {
  function countStreakOn(date, statusByDueDate) {
    return countDoseStreak({
      schedules: [buildSchedule({ startDate: '2027-01-04' })],
      doseLogs: Object.entries(statusByDueDate).map(([dueDate, status]) => buildDoseLog({ dueDate, status })),
      now: new Date(`${date}T12:00`),
    });
  }

  it('counts weekly doses, not days', () => {
    expect(
      countStreakOn('2027-01-20', { '2027-01-04': 'taken', '2027-01-11': 'taken', '2027-01-18': 'taken' }),
    ).toBe(3);
  });

  it('keeps the streak while a dose is due', () => {
    expect(countStreakOn('2027-01-12', { '2027-01-04': 'taken' })).toBe(1);
  });

  it('returns 0 once the latest dose is missed', () => {
    expect(countStreakOn('2027-01-15', { '2027-01-04': 'taken' })).toBe(0);
  });

  it('restarts after a missed dose', () => {
    expect(countStreakOn('2027-01-20', { '2027-01-04': 'taken', '2027-01-18': 'taken' })).toBe(1);
  });

  it('continues across a skipped dose', () => {
    expect(
      countStreakOn('2027-01-20', { '2027-01-04': 'taken', '2027-01-11': 'skipped', '2027-01-18': 'taken' }),
    ).toBe(2);
  });

  it('counts an imported dose only on a scheduled date', () => {
    const doseLogs = ['2026-12-28', '2027-01-04'].map((dueDate) =>
      buildDoseLog({ dueDate, scheduleId: null }),
    );

    const doseCount = countDoseStreak({
      schedules: [buildSchedule({ startDate: '2027-01-04' })],
      doseLogs,
      now: new Date('2027-01-05T12:00'),
    });

    expect(doseCount).toBe(1);
  });

  it('includes a dose logged before its due date', () => {
    expect(countStreakOn('2027-01-10', { '2027-01-04': 'taken', '2027-01-11': 'taken' })).toBe(2);
  });
});
