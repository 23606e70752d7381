import { FavouriteMealsScreen } from './screens/FavouriteMealsScreen';
import { MealFormScreen } from './screens/MealFormScreen';

export const nutritionRoutes = [
  { name: 'MealForm', getComponent: () => MealFormScreen, isModal: true },
  { name: 'FavouriteMeals', getComponent: () => FavouriteMealsScreen },
];
