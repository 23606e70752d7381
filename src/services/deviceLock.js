import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { runSystemPrompt } from './systemPrompts';

export const deviceLock = {
  /**
   * Asks for biometrics or the passcode.
   *
   * @returns {Promise<'authenticated' | 'refused' | 'unavailable'>} `unavailable` without a screen lock.
   */
  async authenticateOwner(promptMessage) {
    try {
      // isEnrolledAsync would overlook a phone that has only a passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

      const { success } = await runSystemPrompt(() => authenticateAsync({ promptMessage }));
      return success ? 'authenticated' : 'refused';
    } catch (error) {
      // Android rejects when the activity is being recreated, and a second attempt then works.
      console.error(error);
      return 'refused';
    }
  },

  /**
   * Android captures its app switcher image before JavaScript can draw a cover, so it needs the window
   * flag that also blocks screenshots. On iOS the cover is drawn in time.
   */
  async setIsHiddenInAppSwitcher(isHidden) {
    if (Platform.OS !== 'android') return;

    // The library ignores a repeated preventScreenCaptureAsync, although a recreated activity has lost the flag.
    await allowScreenCaptureAsync();
    if (isHidden) await preventScreenCaptureAsync();
  },
};
