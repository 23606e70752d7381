import * as v from 'valibot';

import { createEntryStore, createValueStore } from '@/storage';

import { messageSchema, sharingSchema, usageSchema } from './schema';

export const messageStore = createEntryStore({
  name: 'coachMessages',
  schema: messageSchema,
  partitionBy: 'day',
});

export const draftStore = createValueStore({
  name: 'coachDraft',
  schema: v.string(),
  defaultValue: '',
  isExported: false,
});

export const sharingStore = createValueStore({
  name: 'coachSharing',
  schema: sharingSchema,
  defaultValue: { approval: null, historyIds: [], withdrawalCount: 0 },
  isExported: false,
});

export const usageStore = createValueStore({ name: 'coachUsage', schema: usageSchema, isExported: false });
