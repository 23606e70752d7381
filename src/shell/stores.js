import * as account from '@/features/account/store';
import * as backup from '@/features/backup/store';
import * as coach from '@/features/coach/store';
import * as hydration from '@/features/hydration/store';
import * as medication from '@/features/medication/store';
import * as movement from '@/features/movement/store';
import * as nutrition from '@/features/nutrition/store';
import * as onboarding from '@/features/onboarding/store';
import * as planner from '@/features/planner/store';
import * as profile from '@/features/profile/store';
import * as reminders from '@/features/reminders/store';
import * as subscription from '@/features/subscription/store';
import * as weight from '@/features/weight/store';
import * as wellbeing from '@/features/wellbeing/store';
import * as workouts from '@/features/workouts/store';

const STORE_MODULES = [
  account,
  backup,
  coach,
  hydration,
  medication,
  movement,
  nutrition,
  onboarding,
  planner,
  profile,
  reminders,
  subscription,
  weight,
  wellbeing,
  workouts,
];

/** Every export of every feature's store.js. Loading, export, restore and deletion all use this list. */
export const ALL_STORES = STORE_MODULES.flatMap((storeModule) => Object.values(storeModule)).filter(
  (store) => store.collection,
);
