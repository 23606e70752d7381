import * as v from 'valibot';

import { createOptionSchema, dateSchema } from '@/storage/fieldSchemas';

import { FOCUS_OPTIONS, PLAN_WEEK_COUNT } from './constants/fourWeekPlan';

/**
 * A plan's targets are in the profile and its workouts in the workout weeks. It keeps no copy of
 * either, so the planner shows what applies whatever else has edited them.
 *
 * @typedef {object} FourWeekPlan
 * @property {string} startDate Any day of the first week.
 * @property {string[]} focuses A value of FOCUS_OPTIONS for each week.
 */
export const fourWeekPlanSchema = v.object({
  startDate: dateSchema,
  focuses: v.pipe(v.array(createOptionSchema(FOCUS_OPTIONS)), v.length(PLAN_WEEK_COUNT)),
});
