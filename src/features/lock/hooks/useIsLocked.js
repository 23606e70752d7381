import { useContext } from 'react';

import { LockContext } from '../LockContext';

/** Screens stay mounted behind the lock, so whatever reacts to a link or a notification waits for false. */
export function useIsLocked() {
  return useContext(LockContext).isLocked;
}
