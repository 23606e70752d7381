import dayjs from 'dayjs';

import { createSubscriptionService, PurchaseError } from '@/services/subscriptions';

/** The default of server/dev/index.js. */
export const DEV_BILLING_API_KEY = 'evenpace-development-billing-key-0000';

const OFFERINGS = [
  { id: 'pro_yearly', price: '$39.99', period: 'year' },
  { id: 'pro_monthly', price: '$5.99', period: 'month' },
];

/** A store that charges nothing, and reports each purchase to the server as a store integration would. */
export function createFakeSubscriptionService({ api, httpClient }) {
  const service = createSubscriptionService(api);
  const queuedFailureCodes = [];

  /** A past `expiresAt` ends Pro. */
  async function setProExpiry(expiresAt) {
    const { user } = await api.getAccount();
    await httpClient.sendRequest({
      method: 'PUT',
      url: `/entitlements/${user.id}`,
      data: { expiresAt, source: 'development' },
      bearerToken: DEV_BILLING_API_KEY,
    });
  }

  return {
    ...service,
    getOfferings: async () => OFFERINGS,
    async purchase(offeringId) {
      const code = queuedFailureCodes.shift();
      if (code) throw new PurchaseError({ code, offeringId });

      const { period } = OFFERINGS.find((offering) => offering.id === offeringId);
      await setProExpiry(dayjs().add(1, period).toISOString());
      return service.getEntitlement();
    },
    setProExpiry,
    failNextPurchase: (code) => queuedFailureCodes.push(code),
  };
}
