import { accountStore } from '../store';

/** @returns {import('../schema').User | null} Null for a visitor. */
export function useAccount() {
  return accountStore.useValue();
}
