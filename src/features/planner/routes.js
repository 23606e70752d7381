import { PlannerDayFormScreen } from './screens/PlannerDayFormScreen';
import { PlannerScreen } from './screens/PlannerScreen';
import { PlannerWeekFormScreen } from './screens/PlannerWeekFormScreen';

export const plannerRoutes = [
  { name: 'Planner', component: PlannerScreen },
  { name: 'PlannerDayForm', component: PlannerDayFormScreen, isModal: true },
  { name: 'PlannerWeekForm', component: PlannerWeekFormScreen, isModal: true },
];
