import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import MoonIcon from 'lucide-react-native/icons/moon';

import { usePlans } from '@/features/workouts/hooks/usePlans';
import { describePlanLength } from '@/features/workouts/utils/describe';
import { OptionCards } from '@/shared/components';

/** Selects the id of a workout plan, or null for a rest day. */
export function WorkoutOptions(controlProps) {
  const planOptions = usePlans().map((plan) => ({
    value: plan.id,
    label: plan.title,
    description: describePlanLength(plan.exercises),
    icon: DumbbellIcon,
  }));
  return (
    <OptionCards
      options={[{ value: null, label: 'Rest day', icon: MoonIcon }, ...planOptions]}
      {...controlProps}
    />
  );
}
