import { useForm } from 'react-hook-form';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { pickChangedTargets, getTargetsOn } from '@/features/profile/utils/datedTargets';
import { useWorkoutDays } from '@/features/workouts/hooks/useWorkoutDays';
import { ChoiceField, FormScreen } from '@/shared/forms';
import { getWeekday } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

import { saveTargetOverrides, saveWorkoutChoices } from '../actions';
import { TargetFields } from '../components/TargetFields';
import { WorkoutOptions } from '../components/WorkoutOptions';
import { usePlannableMetrics } from '../hooks/usePlannableMetrics';
import { getDayTargetLimits } from '../utils/plannedTargets';
import { createWorkoutChoices } from '../utils/workoutChoices';

export function PlannerDayFormScreen({ route }) {
  const { date } = route.params;
  const workoutChoices = createWorkoutChoices(useWorkoutDays(date));
  const targets = getTargetsOn(useProfile().targets, date);
  const metrics = usePlannableMetrics();
  const form = useForm({ defaultValues: { planId: workoutChoices[date], targets } });

  async function saveDay(values) {
    // An unedited week keeps its suggestions, which follow a change of dose day.
    if (values.planId !== workoutChoices[date]) {
      await saveWorkoutChoices({ ...workoutChoices, [date]: values.planId });
    }
    await saveTargetOverrides([
      { startDate: date, endDate: date, changes: pickChangedTargets(values.targets, targets) },
    ]);
  }

  return (
    <FormScreen title={formatWeekday(getWeekday(date))} form={form} saveLabel="Save day" onSave={saveDay}>
      <ChoiceField as={WorkoutOptions} name="planId" label="Workout" />
      <TargetFields
        label="Targets for this day only"
        hint="Your usual targets are under Daily targets in Settings."
        metrics={metrics}
        getLimits={getDayTargetLimits}
      />
    </FormScreen>
  );
}
