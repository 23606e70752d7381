import { listDoseOccurrences } from '@/features/medication/utils/occurrences';
import {
  buildCheckin,
  buildDoseLog,
  buildMeal,
  buildSchedule,
  buildTimestamp,
  buildWeightEntry,
} from '@test/factories';

import { FIXTURE_NAMES, readFixture } from '../../__tests__/fixtures';
import { parseImportFile } from '../parseImportFile';
import { planImport } from '../planImport';

const DATE = '2026-03-02';
const MEAL_HEADER = 'Date,Meal,Food,Calories';
const DOSE_CSV = `Date,Shot\n${DATE},Wegovy 0.25 mg`;
const WEIGHT_CSV = `Date,Weight (kg)\n${DATE},99\n2026-03-09,98`;
const NAUSEA_CSV = `Date,Shot,Nausea\n${DATE},,4`;

function planFile(text, storedRecords) {
  return planImport({
    parsedFile: parseImportFile(text, { weightUnit: 'kg', dateOrder: 'DMY' }),
    snapshot: { weightEntries: [], mealEntries: [], doseLogs: [], moodCheckins: [], ...storedRecords },
    startWeightKg: 90,
  });
}

it.each(FIXTURE_NAMES)('adds nothing when %s is imported twice', (fileName) => {
  const text = readFixture(fileName);

  expect(planFile(text, planFile(text).newRecords).newCount).toBe(0);
});

it('keeps the stored weight of a date', () => {
  const plan = planFile(WEIGHT_CSV, { weightEntries: [buildWeightEntry({ date: DATE })] });

  expect(plan.newRecords.weightEntries).toMatchObject([{ date: '2026-03-09' }]);
});

describe('meals', () => {
  it('adds only the second of two identical rows when the first was imported', () => {
    const row = `\n${DATE},Lunch,Egg,70`;

    expect(planFile(MEAL_HEADER + row + row, planFile(MEAL_HEADER + row).newRecords).newCount).toBe(1);
  });

  it('does not add a meal again when a later export has another total for it', () => {
    const { newRecords } = planFile(`${MEAL_HEADER}\n${DATE},Lunch,,300`);

    expect(planFile(`${MEAL_HEADER}\n${DATE},Lunch,,520`, newRecords).newCount).toBe(0);
  });

  it.each([
    ['Breakfast,PORRIDGE,280', 0],
    ['Breakfast,Oatmeal,300', 0],
    ['Breakfast,Banana,100', 1],
    ['Dinner,Porridge,300', 1],
  ])('beside a stored breakfast of porridge, counts %s as %d new', (cells, newCount) => {
    const plan = planFile(`${MEAL_HEADER}\n${DATE},${cells}`, { mealEntries: [buildMeal({ date: DATE })] });

    expect(plan.newCount).toBe(newCount);
  });

  it('does not add a daily total to a day that has meals', () => {
    const plan = planFile(`Date,Shot,Calories\n${DATE},,1250`, { mealEntries: [buildMeal({ date: DATE })] });

    expect(plan.newCount).toBe(0);
  });
});

describe('doses', () => {
  it('keeps a skipped dose, and counts the conflict', () => {
    const plan = planFile(DOSE_CSV, { doseLogs: [buildDoseLog({ dueDate: DATE, status: 'skipped' })] });

    expect(plan).toMatchObject({ newCount: 0, skippedDoseCount: 1 });
  });

  it('does not repeat a late dose that was logged under an earlier due date', () => {
    const lateLog = buildDoseLog({ dueDate: '2026-03-01', takenAt: buildTimestamp(DATE, '09:00') });

    expect(planFile(DOSE_CSV, { doseLogs: [lateLog] }).newCount).toBe(0);
  });

  it('marks the scheduled dose of its date as taken, and makes no earlier gap a missed dose', () => {
    const { doseLogs } = planFile(`${DOSE_CSV}\n2026-01-05,Wegovy 0.25 mg`).newRecords;

    const occurrences = listDoseOccurrences({
      schedules: [buildSchedule({ startDate: DATE })],
      doseLogs,
      startDate: '2026-01-01',
      endDate: '2026-03-08',
      now: new Date('2026-03-08T12:00'),
    });

    expect(occurrences).toMatchObject([{ dueDate: DATE, status: 'taken' }]);
  });
});

describe('check-ins', () => {
  it('adds a side effect to a day that has only a mood', () => {
    expect(planFile(NAUSEA_CSV, { moodCheckins: [buildCheckin({ date: DATE })] }).newCount).toBe(1);
  });

  it('keeps the stored severity of a side effect', () => {
    const checkin = buildCheckin({ date: DATE, symptoms: [{ name: 'nausea', severity: 'mild' }] });

    expect(planFile(NAUSEA_CSV, { moodCheckins: [checkin] }).newCount).toBe(0);
  });
});

describe('start weight', () => {
  it('offers the earliest weight', () => {
    expect(planFile(WEIGHT_CSV).startWeightEntry).toMatchObject({ date: DATE, kg: 99 });
  });

  it('offers it again when the file is already imported', () => {
    expect(planFile(WEIGHT_CSV, planFile(WEIGHT_CSV).newRecords).startWeightEntry).toMatchObject({ kg: 99 });
  });

  it.each(['2026-03-01', DATE])('offers none when another weight is stored on %s', (date) => {
    expect(planFile(WEIGHT_CSV, { weightEntries: [buildWeightEntry({ date })] }).startWeightEntry).toBeNull();
  });
});
