import { SetupCompleteScreen } from './screens/SetupCompleteScreen';
import { SetupScreen } from './screens/SetupScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const setupRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Setup', component: SetupScreen },
];

export const setupCompleteRoute = { name: 'SetupComplete', component: SetupCompleteScreen };
