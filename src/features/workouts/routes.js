import { PlanBuilderScreen } from './screens/PlanBuilderScreen';
import { PlanDetailScreen } from './screens/PlanDetailScreen';
import { PlanNameFormScreen } from './screens/PlanNameFormScreen';
import { PlayerScreen } from './screens/PlayerScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';
import { SessionHistoryScreen } from './screens/SessionHistoryScreen';

export const workoutRoutes = [
  { name: 'PlanDetail', getComponent: () => PlanDetailScreen },
  { name: 'PlanBuilder', getComponent: () => PlanBuilderScreen, isModal: true },
  { name: 'PlanNameForm', getComponent: () => PlanNameFormScreen, isModal: true },
  {
    name: 'Player',
    getComponent: () => PlayerScreen,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: 'SessionHistory', getComponent: () => SessionHistoryScreen },
  { name: 'SessionDetail', getComponent: () => SessionDetailScreen },
];
