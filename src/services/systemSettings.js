import { openSettings } from 'expo-linking';

export const systemSettings = {
  /** Opens this app's page in the system settings. */
  openAppSettings: () => openSettings(),
};
