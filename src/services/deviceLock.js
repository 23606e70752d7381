import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { runSystemPrompt } from './systemPrompts';

export const deviceLock = {
  /**
   * Asks for biometrics or the passcode.
   *
   * @returns {Promise<'authenticated' | 'refused' | 'unavailable'>} `unavailable` on a phone with no screen lock.
   */
  async authenticateOwner(promptMessage) {
    // isEnrolledAsync would overlook a phone that has only a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

    const { success } = await runSystemPrompt(() => authenticateAsync({ promptMessage }));
    return success ? 'authenticated' : 'refused';
  },
};
