import * as v from 'valibot';

import { allowNull, idSchema } from '@/storage/fieldSchemas';

/**
 * `usedLinkToken` is the spent token of the emailed link that signed the user in, if one did.
 *
 * @typedef {import('@/api/createApi').Schemas['User'] & { usedLinkToken: string | null }} User
 */
export const userSchema = v.object({
  id: idSchema,
  email: v.string(),
  hasPassword: v.boolean(),
  usedLinkToken: allowNull(v.string()),
});
