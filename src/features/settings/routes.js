import { DisclaimerScreen } from './screens/DisclaimerScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileFormScreen } from './screens/ProfileFormScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TargetsFormScreen } from './screens/TargetsFormScreen';
import { UnitsFormScreen } from './screens/UnitsFormScreen';
import { WorkoutPreferencesFormScreen } from './screens/WorkoutPreferencesFormScreen';

export const settingsRoutes = [
  { name: 'Settings', getComponent: () => SettingsScreen },
  { name: 'Privacy', getComponent: () => PrivacyScreen },
  { name: 'Disclaimer', getComponent: () => DisclaimerScreen },
  { name: 'ProfileForm', getComponent: () => ProfileFormScreen, isModal: true },
  { name: 'TargetsForm', getComponent: () => TargetsFormScreen, isModal: true },
  { name: 'UnitsForm', getComponent: () => UnitsFormScreen, isModal: true },
  { name: 'WorkoutPreferencesForm', getComponent: () => WorkoutPreferencesFormScreen, isModal: true },
];
