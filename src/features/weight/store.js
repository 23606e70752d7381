import { createEntryStore } from '@/storage';

import { weightEntrySchema } from './schema';

export const weightStore = createEntryStore({ name: 'weightEntries', schema: weightEntrySchema });
