import { createEntryStore } from '@/storage';

import { movementEntrySchema } from './schema';

export const movementStore = createEntryStore({ name: 'movementEntries', schema: movementEntrySchema });
