import * as v from 'valibot';

import { allowNull, idSchema, timestampSchema } from '@/storage/fieldSchemas';

/**
 * @typedef {object} CachedEntitlement
 * @property {string} userId
 * @property {boolean} pro
 * @property {string | null} expiresAt An ISO instant.
 * @property {string} source
 * @property {string} checkedAt When the server last confirmed it.
 */
export const cachedEntitlementSchema = v.object({
  userId: idSchema,
  pro: v.boolean(),
  expiresAt: allowNull(v.pipe(v.string(), v.isoTimestamp())),
  source: v.string(),
  checkedAt: timestampSchema,
});
