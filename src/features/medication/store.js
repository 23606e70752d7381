import { createEntryStore, createListStore } from '@/storage';

import { doseLogSchema, medicationScheduleSchema } from './schema';

export const scheduleStore = createListStore({
  name: 'medicationSchedules',
  schema: medicationScheduleSchema,
  sortField: 'startDate',
});

export const doseLogStore = createEntryStore({
  name: 'doseLogs',
  schema: doseLogSchema,
  dateField: 'dueDate',
});
