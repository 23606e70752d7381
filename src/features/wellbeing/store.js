import { createEntryStore } from '@/storage';

import { moodCheckinSchema } from './schema';

export const checkinStore = createEntryStore({ name: 'moodCheckins', schema: moodCheckinSchema });
