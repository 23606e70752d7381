import { buildMeal } from '@test/factories';

import { getMealSlotAt, sumNutrients } from '../meals';

it.each([
  ['01:00', 'snack'],
  ['07:30', 'breakfast'],
  ['12:00', 'lunch'],
  ['16:00', 'snack'],
  ['19:00', 'dinner'],
])('preselects the slot at %s as %s', (time, expectedSlot) => {
  expect(getMealSlotAt(time)).toBe(expectedSlot);
});

it('sums a nutrient that no meal states to null', () => {
  const totals = sumNutrients([
    buildMeal({ kcal: 300, proteinG: 12 }),
    buildMeal({ kcal: null, proteinG: 20 }),
  ]);

  expect(totals).toEqual({ kcal: 300, proteinG: 32, carbsG: null, fatG: null });
});
