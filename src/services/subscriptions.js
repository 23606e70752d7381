import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

/** @typedef {import('@/api/createApi').Schemas['Entitlement']} Entitlement */

/** @typedef {{ id: string, price: string, period: 'month' | 'year' }} Offering The store formats `price`. */

/**
 * @typedef {object} SubscriptionService
 * @property {() => Promise<Offering[]>} getOfferings
 * @property {(offeringId: string) => Promise<Entitlement>} purchase Can reject with a PurchaseError.
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {() => Promise<unknown>} openStore Opens the store's list of the user's subscriptions.
 */

export class PurchaseError extends Error {
  /** @param {{ code: 'cancelled' | 'pending' | 'failed', offeringId: string }} details */
  constructor({ code, offeringId }) {
    super(`Purchase of offeringId ${offeringId} did not complete: ${code}`);
    this.name = 'PurchaseError';
    this.code = code;
  }
}

/**
 * No store billing is connected, so there is nothing to buy. Only the server decides who has Pro.
 *
 * @returns {SubscriptionService}
 */
export function createSubscriptionService(api) {
  const getEntitlement = async () => (await api.getAccount()).entitlement;
  return {
    getOfferings: async () => [],
    purchase: (offeringId) => Promise.reject(new PurchaseError({ code: 'failed', offeringId })),
    restore: getEntitlement,
    getEntitlement,
    openStore: () => openURL(Platform.OS === 'ios' ? APP_STORE_URL : PLAY_STORE_URL),
  };
}
