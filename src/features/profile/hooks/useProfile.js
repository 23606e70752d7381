import { profileStore } from '../store';

/**
 * Never null on a route that requires setup to be complete.
 *
 * @returns {import('../schema').Profile | null}
 */
export function useProfile() {
  return profileStore.useValue();
}
