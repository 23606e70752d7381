import { FavouriteMealsScreen } from './screens/FavouriteMealsScreen';
import { MealFormScreen } from './screens/MealFormScreen';

export const nutritionRoutes = [
  { name: 'MealForm', component: MealFormScreen, isModal: true },
  { name: 'FavouriteMeals', component: FavouriteMealsScreen },
];
