import { useContext } from 'react';

import { LockContext } from '../LockContext';

/**
 * Whatever reacts to a link or a notification waits for false. Either can arrive before the app is active
 * and has decided whether to authenticate, so an app that is only covered counts as locked.
 */
export function useIsLocked() {
  return useContext(LockContext).isCovered;
}
