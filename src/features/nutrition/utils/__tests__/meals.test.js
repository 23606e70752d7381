import { buildMeal } from '@test/factories';

import { getMealSlotAt, listRecentMeals, sumNutrients } from '../meals';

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

it('lists each recent meal name once, newest first', () => {
  const meals = ['soup', 'Salad', null, 'Soup'].map((name) => buildMeal({ name }));

  expect(listRecentMeals({ meals, favourites: [] }).map((meal) => meal.name)).toEqual(['Soup', 'Salad']);
});

it('leaves favourites out of the recent meals', () => {
  expect(listRecentMeals({ meals: [buildMeal({ name: 'Soup' })], favourites: [{ id: 'soup' }] })).toEqual([]);
});
