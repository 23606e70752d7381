import { buildDoseLog, buildMeal, buildPillSchedule, buildProfile, TODAY } from '@test/factories';

import { buildHealthRecords } from '../../__tests__/fixtures';
import { describeComparisonStatus, describePatternDetail, describePatternTitle } from '../describePattern';
import { findPatterns } from '../findPatterns';
import { simulateHistory } from './fixtures';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

const listTitles = (options) =>
  findPatterns(simulateHistory(options), TODAY).patterns.map(describePatternTitle);

function createScalingEffect({ field, factor, daysSinceMonday }) {
  return (day) => daysSinceMonday.includes(day.daysSinceMonday) && { [field]: day[field] * factor };
}

it('finds a 25% protein decrease on dose day +1 in at least 90% of 200 histories', () => {
  const getEffect = createScalingEffect({ field: 'proteinG', factor: 0.75, daysSinceMonday: [1] });

  const detectedSeeds = SEEDS.filter((seed) =>
    listTitles({ seed, getEffect }).includes('Protein dips the day after your dose'),
  );

  expect(detectedSeeds.length).toBeGreaterThanOrEqual(180);
});

it('shows a card in at most 5% of 200 histories of pure noise', () => {
  const falsePositiveSeeds = SEEDS.filter((seed) => listTitles({ seed }).length > 0);

  expect(falsePositiveSeeds.length).toBeLessThanOrEqual(10);
});

it.each([
  [
    'You drink less water at weekends',
    createScalingEffect({ field: 'ml', factor: 0.6, daysSinceMonday: [5, 6] }),
  ],
  [
    'Calories are lower in the two days after your dose',
    createScalingEffect({ field: 'kcal', factor: 0.6, daysSinceMonday: [1, 2] }),
  ],
  [
    'Side effects are more common the day after your dose',
    (day) => day.daysSinceMonday === 1 && { symptoms: [{ name: 'nausea' }] },
  ],
  ['Your energy dips on dose day', (day) => day.daysSinceMonday === 0 && { energy: 2 }],
  ['Your mood is brighter on days you move', (day) => day.minutes > 0 && { mood: 5 }],
])('finds "%s"', (expectedTitle, getEffect) => {
  expect(listTitles({ getEffect })).toEqual([expectedTitle]);
});

it('counts from the day a dose was taken, not the day it was due', () => {
  const getEffect = createScalingEffect({ field: 'proteinG', factor: 0.5, daysSinceMonday: [3] });

  expect(listTitles({ doseDelayDays: 2, getEffect })).toEqual(['Protein dips the day after your dose']);
});

it('has no dose-day cards on a daily schedule', () => {
  const getEffect = createScalingEffect({ field: 'proteinG', factor: 0.6, daysSinceMonday: [1] });

  expect(listTitles({ getEffect, schedules: [buildPillSchedule()] })).toEqual([]);
});

it('has no calorie cards when calorie guidance is unsuitable', () => {
  const getEffect = createScalingEffect({ field: 'kcal', factor: 0.5, daysSinceMonday: [1] });

  expect(listTitles({ getEffect, profile: buildProfile({ healthFlags: ['eating_disorder'] }) })).toEqual([]);
});

it('ignores a difference that is consistent but small', () => {
  expect(listTitles({ getEffect: (day) => ({ proteinG: day.daysSinceMonday === 1 ? 87 : 90 }) })).toEqual([]);
});

it('states both means and the number of weeks', () => {
  const records = simulateHistory({
    getEffect: (day) => ({ proteinG: day.daysSinceMonday === 1 ? 60 : 90 }),
  });
  const meals = records.meals.filter((meal) => meal.date >= '2026-11-16');

  const [pattern] = findPatterns({ ...records, meals }, TODAY).patterns;

  expect(describePatternDetail(pattern, 'ml')).toBe(
    '60 g on average, against 90 g on other days. From 8 weeks of logs.',
  );
});

it('says what is still needed, without counting today', () => {
  const records = buildHealthRecords({
    doseLogs: [buildDoseLog({ dueDate: '2027-01-04' }), buildDoseLog()],
    meals: ['2027-01-04', '2027-01-09', TODAY].map((date) => buildMeal({ date })),
  });

  expect(findPatterns(records, TODAY).statuses.map(describeComparisonStatus)).toEqual([
    'Needs protein logged on 4 more dose days and 4 more days between doses.',
    'Needs protein logged on 4 more weekend days and 4 more weekdays.',
    'Needs calories logged on 5 more days with movement and 3 more rest days.',
  ]);
});
