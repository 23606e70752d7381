import { useMemo } from 'react';

import { movementStore } from '@/features/movement/store';

import { sessionStore } from '../store';
import { listCompletedSessions } from '../utils/sessionHistory';

/** Returns the completed sessions, newest first, with the corrections that were made in the movement log. */
export function useCompletedSessions() {
  const sessions = sessionStore.useRecords();
  const movementEntries = movementStore.useRecords();
  return useMemo(() => listCompletedSessions(sessions, movementEntries), [sessions, movementEntries]);
}
