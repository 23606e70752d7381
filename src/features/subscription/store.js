import { createValueStore } from '@/storage';

import { cachedEntitlementSchema } from './schema';

/** Not exported, so that editing a backup cannot grant Pro. */
export const entitlementStore = createValueStore({
  name: 'entitlement',
  schema: cachedEntitlementSchema,
  isExported: false,
});
