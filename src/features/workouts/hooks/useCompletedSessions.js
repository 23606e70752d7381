import { sessionStore } from '../store';
import { isSessionCompleted } from '../utils/sessions';

/** Newest first. */
export function useCompletedSessions() {
  return sessionStore.useRecords().filter(isSessionCompleted).reverse();
}
