import { FormScreen, TextField, useSchemaForm } from '@/shared/forms';

import { renamePlan } from '../actions';
import { planStore } from '../store';
import { planTitleFormSchema } from '../utils/planForm';

export function PlanNameFormScreen({ route }) {
  const { planId } = route.params;
  const form = useSchemaForm({
    schema: planTitleFormSchema,
    defaultValues: { title: planStore.useRecord(planId).title },
  });
  return (
    <FormScreen
      title="Rename plan"
      form={form}
      saveLabel="Save name"
      onSave={({ title }) => renamePlan(planId, title)}
    >
      <TextField name="title" label="Plan name" autoFocus />
    </FormScreen>
  );
}
