import { convertToFavourite } from '@/features/nutrition/utils/favourites';

import { isDayAfterWeeklyDose } from './medication';

const DAY_AFTER_DOSE_PORTION = 0.68;
const FAVOURITE_NAMES = ['Protein shake', 'Eggs on toast'];
const TIME_BY_SLOT = { breakfast: '08:40', lunch: '12:35', snack: '15:15', dinner: '18:45' };

const MENU = [
  { slot: 'breakfast', name: 'Greek yogurt, berries', kcal: 220, proteinG: 20, carbsG: 24, fatG: 5 },
  { slot: 'breakfast', name: 'Eggs on toast', kcal: 320, proteinG: 19, carbsG: 26, fatG: 15 },
  { slot: 'breakfast', name: 'Porridge with milk', kcal: 290, proteinG: 15, carbsG: 42, fatG: 7 },
  { slot: 'lunch', name: 'Chicken and rice', kcal: 480, proteinG: 36, carbsG: 52, fatG: 13 },
  { slot: 'lunch', name: 'Lentil soup and bread', kcal: 410, proteinG: 24, carbsG: 58, fatG: 9 },
  { slot: 'lunch', name: 'Tuna salad', kcal: 380, proteinG: 31, carbsG: 18, fatG: 20 },
  { slot: 'snack', name: 'Apple and cheese', kcal: 170, proteinG: 8, carbsG: 16, fatG: 8 },
  { slot: 'snack', name: 'Protein shake', kcal: 150, proteinG: 20, carbsG: 9, fatG: 3 },
  { slot: 'dinner', name: 'Salmon and greens', kcal: 500, proteinG: 36, carbsG: 24, fatG: 28 },
  { slot: 'dinner', name: 'Tofu stir-fry', kcal: 460, proteinG: 27, carbsG: 44, fatG: 19 },
  { slot: 'dinner', name: 'Turkey chilli', kcal: 490, proteinG: 35, carbsG: 48, fatG: 16 },
];

function createMealEntries(context, date) {
  const { getRandom, isLogged, createEntries } = context;
  const loggedSlots = Object.keys(TIME_BY_SLOT).filter((slot) => slot !== 'snack' || isLogged(0.7));
  return loggedSlots.flatMap((slot) => {
    const choices = MENU.filter((meal) => meal.slot === slot);
    const { name, kcal, proteinG, carbsG, fatG } = choices[Math.floor(getRandom() * choices.length)];
    const scaleAmount = (amount) =>
      Math.round(amount * (isDayAfterWeeklyDose(context, date) ? DAY_AFTER_DOSE_PORTION : 1));
    return createEntries(date, TIME_BY_SLOT[slot], {
      slot,
      name,
      kcal: scaleAmount(kcal),
      proteinG: scaleAmount(proteinG),
      carbsG: scaleAmount(carbsG),
      fatG: scaleAmount(fatG),
    });
  });
}

export function createMealRecords(context) {
  const { dates, isLogged } = context;
  const loggedDates = dates.filter((date) => date === dates.at(-1) || isLogged(0.92));
  return {
    mealEntries: loggedDates.flatMap((date) => createMealEntries(context, date)),
    favouriteMeals: MENU.filter((meal) => FAVOURITE_NAMES.includes(meal.name)).map(convertToFavourite),
  };
}
