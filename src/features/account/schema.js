import * as v from 'valibot';

import { idSchema } from '@/storage/fieldSchemas';

/** @typedef {import('@/api/createApi').Schemas['User']} User */
export const userSchema = v.object({ id: idSchema, email: v.string(), hasPassword: v.boolean() });
