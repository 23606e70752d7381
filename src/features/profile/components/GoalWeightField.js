import { useWatch } from 'react-hook-form';

import { MeasureField } from '@/shared/forms';
import { parseMeasureInput } from '@/shared/utils/measureInput';
import { isInRange } from '@/shared/utils/numbers';

import { WEIGHT_KG_LIMITS } from '../constants/limits';
import { isUnderweight } from '../utils/body';

const LOW_GOAL_HINT =
  'That is a low weight for your height. Please talk to your clinician before you aim for it.';

/** Edits the form field `goalWeightKg`, and reads `heightCm`. */
export function GoalWeightField() {
  const [goalWeightKg, heightCm] = useWatch({ name: ['goalWeightKg', 'heightCm'] }).map(parseMeasureInput);
  const isLow = isInRange(goalWeightKg, WEIGHT_KG_LIMITS) && isUnderweight(goalWeightKg, heightCm);
  return (
    <MeasureField
      name="goalWeightKg"
      label="Goal weight"
      placeholder="Optional"
      hint={isLow && LOW_GOAL_HINT}
    />
  );
}
