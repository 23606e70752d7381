import { accountStore } from '@/features/account/store';
import { createTimestamp } from '@/shared/utils/dates';
import { createSerialQueue } from '@/shared/utils/queue';

import { entitlementStore } from './store';

// A slow check that began before a purchase must not overwrite its result.
const enqueue = createSerialQueue();

/** Caches and returns the result of `requestEntitlement`, a call to the subscription service. */
export function updateEntitlement(requestEntitlement) {
  const userId = accountStore.getValue()?.id;
  return enqueue(async () => {
    const entitlement = await requestEntitlement();
    if (userId && userId === accountStore.getValue()?.id) {
      await entitlementStore.saveValue({ ...entitlement, userId, checkedAt: createTimestamp(new Date()) });
    }
    return entitlement;
  });
}
