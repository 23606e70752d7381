import { accountRoutes } from '@/features/account/routes';
import { backupRoutes } from '@/features/backup/routes';
import { coachRoutes } from '@/features/coach/routes';
import { hydrationRoutes } from '@/features/hydration/routes';
import { importRoutes } from '@/features/import/routes';
import { lockRoutes } from '@/features/lock/routes';
import { medicationRoutes } from '@/features/medication/routes';
import { movementRoutes } from '@/features/movement/routes';
import { nutritionRoutes } from '@/features/nutrition/routes';
import { setupCompleteRoute, setupRoutes } from '@/features/onboarding/routes';
import { plannerRoutes } from '@/features/planner/routes';
import { reminderRoutes } from '@/features/reminders/routes';
import { reportRoutes } from '@/features/report/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { subscriptionRoutes } from '@/features/subscription/routes';
import { weightRoutes } from '@/features/weight/routes';
import { wellbeingRoutes } from '@/features/wellbeing/routes';
import { workoutRoutes } from '@/features/workouts/routes';

import { MainTabs } from './MainTabs';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {() => import('react').ComponentType} getComponent Defers the screen's module until it opens.
 * @property {boolean} [isModal]
 * @property {object} [options]
 */

/** @type {Route[]} The routes of a phone without a profile. The first is the initial one. */
export const ROUTES_BEFORE_SETUP = [...setupRoutes, ...accountRoutes, ...backupRoutes];

/** @type {Route[]} */
export const ROUTES_AFTER_SETUP = [
  { name: 'Tabs', getComponent: () => MainTabs },
  setupCompleteRoute,
  ...accountRoutes,
  ...backupRoutes,
  ...coachRoutes,
  ...hydrationRoutes,
  ...importRoutes,
  ...lockRoutes,
  ...medicationRoutes,
  ...movementRoutes,
  ...nutritionRoutes,
  ...plannerRoutes,
  ...reminderRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...weightRoutes,
  ...wellbeingRoutes,
  ...workoutRoutes,
];
