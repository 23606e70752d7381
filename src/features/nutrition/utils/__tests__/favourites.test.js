import { buildMeal } from '@test/factories';

import { getFavouriteChange, listRecentMeals } from '../favourites';

describe('getFavouriteChange', () => {
  const favourites = [
    { id: 'porridge', name: 'Porridge', kcal: 300 },
    { id: 'soup', name: 'Soup', kcal: 200 },
  ];

  function getChange({ originalName, name, isFavourite }) {
    return getFavouriteChange({
      favourites,
      originalName,
      meal: buildMeal({ name, kcal: 450 }),
      isFavourite,
    });
  }

  it('replaces the amounts of a favourite when a new meal is saved under its name', () => {
    expect(getChange({ name: 'soup', isFavourite: true })).toMatchObject({
      savedRecords: [{ id: 'soup', kcal: 450 }],
    });
  });

  it('keeps a favourite when a new meal of its name is not saved as one', () => {
    expect(getChange({ name: 'Soup', isFavourite: false })).toBeNull();
  });

  it('keeps the amounts of a favourite when one of its entries is edited', () => {
    expect(getChange({ originalName: 'Soup', name: 'Soup', isFavourite: true })).toBeNull();
  });

  it('removes a favourite when the switch is turned off in one of its entries', () => {
    expect(getChange({ originalName: 'Soup', name: 'Soup', isFavourite: false })).toEqual({
      removedIds: ['soup'],
    });
  });

  it('keeps a favourite when its entry is renamed and not saved as one', () => {
    expect(getChange({ originalName: 'Soup', name: 'Soup with bread', isFavourite: false })).toBeNull();
  });

  it('keeps the amounts of another favourite when an entry is renamed to it', () => {
    expect(getChange({ originalName: 'Porridge', name: 'Soup', isFavourite: true })).toBeNull();
  });
});

describe('listRecentMeals', () => {
  it('lists each recent meal name once, newest first', () => {
    const meals = ['soup', 'Salad', null, 'Soup'].map((name) => buildMeal({ name }));

    expect(listRecentMeals({ meals, favourites: [] }).map((meal) => meal.name)).toEqual(['Soup', 'Salad']);
  });

  it('leaves favourites out of the recent meals', () => {
    expect(listRecentMeals({ meals: [buildMeal({ name: 'Soup' })], favourites: [{ id: 'soup' }] })).toEqual(
      [],
    );
  });
});
