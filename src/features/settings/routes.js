import { DisclaimerScreen } from './screens/DisclaimerScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { ProfileFormScreen } from './screens/ProfileFormScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { TargetsFormScreen } from './screens/TargetsFormScreen';
import { UnitsFormScreen } from './screens/UnitsFormScreen';
import { WorkoutPreferencesFormScreen } from './screens/WorkoutPreferencesFormScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Disclaimer', component: DisclaimerScreen },
  { name: 'ProfileForm', component: ProfileFormScreen, isModal: true },
  { name: 'TargetsForm', component: TargetsFormScreen, isModal: true },
  { name: 'UnitsForm', component: UnitsFormScreen, isModal: true },
  { name: 'WorkoutPreferencesForm', component: WorkoutPreferencesFormScreen, isModal: true },
];
