import { createValueStore } from '@/storage';

import { fourWeekPlanSchema } from './schema';

export const fourWeekPlanStore = createValueStore({ name: 'fourWeekPlan', schema: fourWeekPlanSchema });
