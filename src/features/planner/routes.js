import { PlannerDayFormScreen } from './screens/PlannerDayFormScreen';
import { PlannerScreen } from './screens/PlannerScreen';
import { PlannerWeekFormScreen } from './screens/PlannerWeekFormScreen';

export const plannerRoutes = [
  { name: 'Planner', getComponent: () => PlannerScreen },
  { name: 'PlannerDayForm', getComponent: () => PlannerDayFormScreen, isModal: true },
  { name: 'PlannerWeekForm', getComponent: () => PlannerWeekFormScreen, isModal: true },
];
