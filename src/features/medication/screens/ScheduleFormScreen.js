import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Footnote } from '@/shared/components';
import { FormScreen, NumberField, TextField, useSchemaForm } from '@/shared/forms';
import { colors } from '@/shared/theme';

import { startSchedule } from '../actions';
import { NextDoseDateField } from '../components/NextDoseDateField';
import { RoutineFields } from '../components/RoutineFields';
import { scheduleStore } from '../store';
import {
  convertToScheduleFields,
  createScheduleFormSchema,
  createScheduleFormValues,
} from '../utils/scheduleForm';

const TITLE_BY_MODE = { edit: 'Edit medication', resume: 'Resume doses', new: 'New medication' };

/** Params: `mode` is `edit`, `resume` (after a pause) or `new` (a switch, starting from a blank form). */
export function ScheduleFormScreen({ route }) {
  const { mode } = route.params;
  const [schedule] = useState(() => (mode === 'new' ? undefined : scheduleStore.getRecords().at(-1)));
  const continuedSchedule = mode === 'edit' ? schedule : undefined;
  const form = useSchemaForm({
    schema: createScheduleFormSchema(continuedSchedule),
    defaultValues: createScheduleFormValues(schedule),
  });
  const routine = useWatch({ control: form.control, name: 'routine' });

  return (
    <FormScreen
      title={TITLE_BY_MODE[mode]}
      form={form}
      saveLabel="Save medication"
      color={colors.medication}
      onSave={(values) => startSchedule({ ...convertToScheduleFields(values), startDate: values.startDate })}
    >
      <TextField
        name="name"
        label="Medication name"
        placeholder="Optional"
        autoCorrect={false}
        nextName="doseStrength"
      />
      <TextField
        name="doseStrength"
        label="Strength"
        placeholder="As on your label"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoutineFields onDaysChange={() => form.setValue('startDate', null)} />
      <NextDoseDateField continuedSchedule={continuedSchedule} />
      {routine === 'daily_pill' && (
        <NumberField
          name="foodDelayMinutes"
          label="Wait before food or drink"
          hint="Only if your leaflet or clinician gives one."
          placeholder="Optional"
          unit="min"
          isInteger
        />
      )}
      <Footnote>Enter the routine your clinician gave you. Your dose history stays as it is.</Footnote>
    </FormScreen>
  );
}
