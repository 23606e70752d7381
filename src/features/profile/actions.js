import { profileStore } from './store';

/** @param {Partial<import('./schema').Profile>} changes */
export function updateProfile(changes) {
  return profileStore.updateValue((profile) => ({ ...profile, ...changes }));
}
