import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';

import { Button, Footnote } from '@/shared/components';
import { FormScreen, TextField, useSchemaForm } from '@/shared/forms';

import { PlanExercises } from './PlanExercises';
import { PlanOverviewCard } from './PlanOverviewCard';
import { planTitleFormSchema } from '../utils/planForm';

/** The second step of the plan builder. It calls `onSave({ title, exercises })` or `onEditAnswers(title)`. */
export function PlanPreviewForm({ draft, preferences, onSave, onEditAnswers }) {
  const form = useSchemaForm({
    schema: planTitleFormSchema,
    defaultValues: { title: '', exercises: draft.exercises },
  });
  const { value: exercises, onChange: setExercises } = useController({
    name: 'exercises',
    control: form.control,
  }).field;

  // Setting the title as an edit makes the form ask before an unsaved plan is discarded.
  const { setValue } = form;
  useEffect(() => {
    setValue('title', draft.title, { shouldDirty: true });
  }, [setValue, draft.title]);

  return (
    <FormScreen title="Your new plan" form={form} saveLabel="Save plan" onSave={onSave}>
      <TextField name="title" label="Plan name" />
      <PlanOverviewCard exercises={exercises} preferences={preferences} />
      <PlanExercises exercises={exercises} preferences={preferences} onSwap={setExercises} />
      <Button
        variant="secondary"
        icon={SlidersHorizontalIcon}
        label="Change answers"
        onPress={() => onEditAnswers(form.getValues('title'))}
      />
      <Footnote>
        {draft.isLocal
          ? 'Built on this phone from the Evenpace exercise library.'
          : 'Chosen by AI from the Evenpace exercise library, and checked against your answers.'}
      </Footnote>
    </FormScreen>
  );
}
