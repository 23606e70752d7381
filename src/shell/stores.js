import * as hydration from '@/features/hydration/store';
import * as medication from '@/features/medication/store';
import * as movement from '@/features/movement/store';
import * as nutrition from '@/features/nutrition/store';
import * as onboarding from '@/features/onboarding/store';
import * as profile from '@/features/profile/store';
import * as weight from '@/features/weight/store';
import * as wellbeing from '@/features/wellbeing/store';

const STORE_MODULES = [hydration, medication, movement, nutrition, onboarding, profile, weight, wellbeing];

/** Every export of every feature's store.js. Loading, export, restore and deletion all use this list. */
export const ALL_STORES = STORE_MODULES.flatMap((storeModule) => Object.values(storeModule));
