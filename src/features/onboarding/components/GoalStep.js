import { GOAL_OPTIONS } from '@/features/profile/constants/options';
import { OptionCards } from '@/shared/components';
import { ChoiceField } from '@/shared/forms';

export function GoalStep() {
  return <ChoiceField as={OptionCards} name="goal" label="Goal" isLabelHidden options={GOAL_OPTIONS} />;
}
