import { createEntryStore } from '@/storage';

import { waterEntrySchema } from './schema';

export const waterStore = createEntryStore({ name: 'waterEntries', schema: waterEntrySchema });
