import { useForm, useWatch } from 'react-hook-form';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { pickChangedTargets } from '@/features/profile/utils/datedTargets';
import { OptionTiles } from '@/shared/components';
import { ChoiceField, FormScreen } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';
import { getLatestDate } from '@/shared/utils/dates';

import { saveTargetOverrides, saveWeekFocus, saveWorkoutChoices } from '../actions';
import { TargetFields } from '../components/TargetFields';
import { WeekWorkoutsPicker } from '../components/WeekWorkoutsPicker';
import { usePlannableMetrics } from '../hooks/usePlannableMetrics';
import { usePlanWeeks } from '../hooks/usePlanWeeks';
import { fourWeekPlanStore } from '../store';
import { getFocusOption, listFocusOptions, listSteppedMetrics } from '../utils/fourWeekPlan';
import { getWeekTargetLimits } from '../utils/plannedTargets';
import { createWorkoutChoices } from '../utils/workoutChoices';

export function PlannerWeekFormScreen({ route }) {
  const profile = useProfile();
  const metrics = listSteppedMetrics(usePlannableMetrics());
  const week = usePlanWeeks(fourWeekPlanStore.useValue())[route.params.weekIndex];
  // Days that have passed keep their targets and workouts.
  const startDate = getLatestDate([week.startDate, useToday()]);
  const form = useForm({
    defaultValues: {
      focus: week.focus,
      targets: week.targets,
      workoutChoices: createWorkoutChoices(week.workoutDays),
    },
  });
  const selectedFocus = getFocusOption(useWatch({ name: 'focus', control: form.control }), profile);

  async function saveWeek({ focus, targets, workoutChoices }) {
    await saveWeekFocus(week.index, focus);
    await saveWorkoutChoices(workoutChoices);
    await saveTargetOverrides([
      { startDate, endDate: week.endDate, changes: pickChangedTargets(targets, week.targets) },
    ]);
  }

  return (
    <FormScreen title={`Week ${week.index + 1}`} form={form} saveLabel="Save week" onSave={saveWeek}>
      <ChoiceField
        as={OptionTiles}
        name="focus"
        label="Focus"
        hint={selectedFocus.description}
        color={selectedFocus.color}
        options={listFocusOptions(profile)}
      />
      <TargetFields
        label="Daily targets"
        hint="Each can go as high as your usual target."
        metrics={metrics}
        getLimits={getWeekTargetLimits}
      />
      <ChoiceField
        as={WeekWorkoutsPicker}
        name="workoutChoices"
        label="Workouts"
        workoutDays={week.workoutDays.filter((day) => day.date >= startDate)}
      />
    </FormScreen>
  );
}
