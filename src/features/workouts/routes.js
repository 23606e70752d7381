import { PlanBuilderScreen } from './screens/PlanBuilderScreen';
import { PlanDetailScreen } from './screens/PlanDetailScreen';
import { PlanNameFormScreen } from './screens/PlanNameFormScreen';
import { PlayerScreen } from './screens/PlayerScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';
import { SessionHistoryScreen } from './screens/SessionHistoryScreen';

export const workoutRoutes = [
  { name: 'PlanDetail', component: PlanDetailScreen },
  { name: 'PlanBuilder', component: PlanBuilderScreen, isModal: true },
  { name: 'PlanNameForm', component: PlanNameFormScreen, isModal: true },
  {
    name: 'Player',
    component: PlayerScreen,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: 'SessionHistory', component: SessionHistoryScreen },
  { name: 'SessionDetail', component: SessionDetailScreen },
];
