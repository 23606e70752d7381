import { createValueStore } from '@/storage';

import { profileSchema } from './schema';

/** Null until setup is complete. */
export const profileStore = createValueStore({ name: 'profile', schema: profileSchema });
