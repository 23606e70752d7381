import { createEntryStore, createListStore } from '@/storage';

import { activeSessionSchema, workoutPlanSchema, workoutSessionSchema, workoutWeekSchema } from './schema';

export const planStore = createListStore({
  name: 'workoutPlans',
  schema: workoutPlanSchema,
  sortField: 'createdAt',
});

/** Holds at most one record. It is apart from the history because the player rewrites it every few seconds. */
export const activeSessionStore = createListStore({
  name: 'activeWorkoutSession',
  schema: activeSessionSchema,
  sortField: 'startedAt',
});

export const sessionStore = createEntryStore({ name: 'workoutSessions', schema: workoutSessionSchema });

export const workoutWeekStore = createListStore({
  name: 'workoutWeeks',
  schema: workoutWeekSchema,
  sortField: 'id',
});
