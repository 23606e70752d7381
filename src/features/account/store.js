import { createValueStore } from '@/storage';

import { userSchema } from './schema';

/** The signed-in user, or null for a visitor. The tokens are in secure storage. */
export const accountStore = createValueStore({ name: 'account', schema: userSchema, isExported: false });
