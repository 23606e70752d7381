import { hydrationRoutes } from '@/features/hydration/routes';
import { medicationRoutes } from '@/features/medication/routes';
import { movementRoutes } from '@/features/movement/routes';
import { nutritionRoutes } from '@/features/nutrition/routes';
import { setupRoutes } from '@/features/onboarding/routes';
import { settingsRoutes } from '@/features/settings/routes';
import { weightRoutes } from '@/features/weight/routes';
import { wellbeingRoutes } from '@/features/wellbeing/routes';

import { MainTabs } from './MainTabs';

/** @typedef {{ name: string, component: import('react').ComponentType, isModal?: boolean, options?: object }} Route */

/** @type {Route[]} The routes of a phone without a profile. The first is the initial one. */
export const ROUTES_BEFORE_SETUP = [...setupRoutes];

/** @type {Route[]} */
export const ROUTES_AFTER_SETUP = [
  { name: 'Tabs', component: MainTabs },
  ...hydrationRoutes,
  ...medicationRoutes,
  ...movementRoutes,
  ...nutritionRoutes,
  ...settingsRoutes,
  ...weightRoutes,
  ...wellbeingRoutes,
];
