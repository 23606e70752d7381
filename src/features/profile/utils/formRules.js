import { createMeasureRule, createNumberRule } from '@/shared/forms';
import { getYear } from '@/shared/utils/dates';

import { AGE_LIMITS, HEIGHT_CM_LIMITS, WEIGHT_KG_LIMITS } from '../constants/limits';

export const heightRule = createMeasureRule({ noun: 'a height', limits: HEIGHT_CM_LIMITS });
export const weightRule = createMeasureRule({ noun: 'a weight', limits: WEIGHT_KG_LIMITS });
export const optionalWeightRule = createMeasureRule({
  noun: 'a weight',
  limits: WEIGHT_KG_LIMITS,
  isOptional: true,
});

export function createBirthYearRule(today) {
  const limits = { min: getYear(today) - AGE_LIMITS.max, max: getYear(today) - AGE_LIMITS.min };
  return createNumberRule({
    limits,
    isInteger: true,
    message: `Enter a year between ${limits.min} and ${limits.max}.`,
  });
}
