import { SetupCompleteScreen } from './screens/SetupCompleteScreen';
import { SetupScreen } from './screens/SetupScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const setupRoutes = [
  { name: 'Welcome', getComponent: () => WelcomeScreen },
  { name: 'Setup', getComponent: () => SetupScreen },
];

export const setupCompleteRoute = { name: 'SetupComplete', getComponent: () => SetupCompleteScreen };
