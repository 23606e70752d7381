import { accountStore } from '@/features/account/store';
import { lastExportStore } from '@/features/backup/store';
import { draftStore, messageStore, sharingStore, usageStore } from '@/features/coach/store';
import { waterStore } from '@/features/hydration/store';
import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { movementStore } from '@/features/movement/store';
import { favouriteMealStore, mealStore } from '@/features/nutrition/store';
import { setupDraftStore } from '@/features/onboarding/store';
import { fourWeekPlanStore } from '@/features/planner/store';
import { profileStore } from '@/features/profile/store';
import { reminderStore } from '@/features/reminders/store';
import { entitlementStore } from '@/features/subscription/store';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';
import { activeSessionStore, planStore, sessionStore, workoutWeekStore } from '@/features/workouts/store';

/** Loading, export, restore and deletion all use this list. A test fails if a feature's store is missing. */
export const ALL_STORES = [
  accountStore,
  activeSessionStore,
  checkinStore,
  doseLogStore,
  draftStore,
  entitlementStore,
  favouriteMealStore,
  fourWeekPlanStore,
  lastExportStore,
  mealStore,
  messageStore,
  movementStore,
  planStore,
  profileStore,
  reminderStore,
  scheduleStore,
  sessionStore,
  setupDraftStore,
  sharingStore,
  usageStore,
  waterStore,
  weightStore,
  workoutWeekStore,
];
