import { createValueStore } from '@/storage';

import { setupDraftSchema } from './schema';

/** Null before setup starts and after it ends. */
export const setupDraftStore = createValueStore({
  name: 'setupDraft',
  schema: setupDraftSchema,
  isExported: false,
});
