import { createValueStore } from '@/storage';

import { cachedEntitlementSchema } from './schema';

/** Left out of backups, so that editing one cannot grant Pro. */
export const entitlementStore = createValueStore({
  name: 'entitlement',
  schema: cachedEntitlementSchema,
  isExported: false,
});
