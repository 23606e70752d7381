import { buildDoseLog, buildMeal, buildTimestamp } from '@test/factories';

import { findAddedDate } from '../findAddedDate';

it('returns the date of an entry that was added between two others', () => {
  const meals = ['2027-01-04', '2027-01-06', '2027-01-11'].map((date) => buildMeal({ date }));

  expect(findAddedDate([meals[0], meals[2]], meals)).toBe('2027-01-06');
});

it('returns the date on which an added dose was taken', () => {
  const lateLog = buildDoseLog({ dueDate: '2027-01-04', takenAt: buildTimestamp('2027-01-05', '08:00') });

  expect(findAddedDate([], [lateLog])).toBe('2027-01-05');
});

it('returns undefined when nothing was added', () => {
  const meals = [buildMeal()];

  expect(findAddedDate(meals, meals)).toBeUndefined();
});
