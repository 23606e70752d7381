import { createListStore } from '@/storage';

import { reminderSchema } from './schema';

export const reminderStore = createListStore({ name: 'reminders', schema: reminderSchema, sortField: 'id' });
