import { useForm } from 'react-hook-form';

import { WorkoutPreferenceFields } from '@/features/profile/components/WorkoutPreferenceFields';
import { GOAL_OPTIONS } from '@/features/profile/constants/options';
import { Footnote, SegmentedControl } from '@/shared/components';
import { ChoiceField, FormScreen } from '@/shared/forms';

/** The first step of the plan builder. It passes the edited PlanPreferences to `onGenerate`. */
export function PlanQuestionsForm({ preferences: { goal, ...workoutPreferences }, onGenerate }) {
  const form = useForm({ defaultValues: { goal, workoutPreferences } });

  async function generateAndStayOpen(values) {
    await onGenerate({ goal: values.goal, ...values.workoutPreferences });
    return false;
  }

  return (
    <FormScreen title="New plan" form={form} saveLabel="Generate plan" onSave={generateAndStayOpen}>
      <ChoiceField as={SegmentedControl} name="goal" label="Goal" options={GOAL_OPTIONS} />
      <WorkoutPreferenceFields />
      <Footnote>
        Generating sends your goal, experience, time and the list of exercises that suit you to our server and
        its AI model. Your logs and what you marked as sore aren’t sent. Offline, the plan is built on this
        phone.
      </Footnote>
    </FormScreen>
  );
}
