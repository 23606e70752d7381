import * as yup from 'yup';

import { TARGET_LIMITS } from '@/features/profile/constants/limits';
import { createMeasureRule, createNumberRule } from '@/shared/forms';
import { createMeasureInput } from '@/shared/utils/measureInput';
import { formatNumberInput } from '@/shared/utils/numbers';

const OPTIONAL_INTEGER = { isInteger: true, isOptional: true };

export const targetsFormSchema = yup.object({
  kcal: createNumberRule({ noun: 'calories', limits: TARGET_LIMITS.kcal, unit: 'kcal', ...OPTIONAL_INTEGER }),
  proteinG: createNumberRule({
    noun: 'protein',
    limits: TARGET_LIMITS.proteinG,
    unit: 'g',
    ...OPTIONAL_INTEGER,
  }),
  waterMl: createMeasureRule({ noun: 'water', limits: TARGET_LIMITS.waterMl, isOptional: true }),
  moveMin: createNumberRule({ noun: 'minutes', limits: TARGET_LIMITS.moveMin, ...OPTIONAL_INTEGER }),
});

export function createTargetsFormValues({ kcal, proteinG, waterMl, moveMin }, waterUnit) {
  return {
    kcal: formatNumberInput(kcal),
    proteinG: formatNumberInput(proteinG),
    waterMl: createMeasureInput(waterMl, waterUnit),
    moveMin: formatNumberInput(moveMin),
  };
}
