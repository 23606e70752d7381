import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useServices } from '@/services/ServicesProvider';
import { OptionTiles, RowGroup } from '@/shared/components';
import { ChoiceField, FormScreen, SwitchField, TextField, useSchemaForm } from '@/shared/forms';
import { createId } from '@/shared/utils/ids';

import { deleteReminder, saveReminder } from '../actions';
import { NotificationPreview } from '../components/NotificationPreview';
import { TimingFields } from '../components/TimingFields';
import { KIND_OPTIONS } from '../constants/kinds';
import { MEDICATION_REMINDER_ID } from '../constants/reminders';
import { reminderStore } from '../store';
import { reminderFormSchema } from '../utils/reminderForm';
import { createReminder, getKindOption } from '../utils/reminders';

const DEFAULT_KIND = 'water';

function readInitialState({ reminderId } = {}) {
  const reminder = reminderStore.findRecord(reminderId);
  const values = reminder ?? createReminder({ id: createId(), kind: DEFAULT_KIND });
  const hasMedicationReminder = Boolean(reminderStore.findRecord(MEDICATION_REMINDER_ID));
  return {
    reminder,
    defaultValues: { ...values, label: values.label ?? '' },
    kindOptions: KIND_OPTIONS.filter((option) => option.value !== 'medication' || !hasMedicationReminder),
  };
}

/** Params: `reminderId` edits that reminder. */
export function ReminderFormScreen({ route }) {
  const { reminderScheduler } = useServices();
  const [{ reminder, defaultValues, kindOptions }] = useState(() => readInitialState(route.params));
  const [isTimingEdited, setIsTimingEdited] = useState(false);
  const form = useSchemaForm({ schema: reminderFormSchema, defaultValues });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { title, icon, color } = getKindOption(kind);

  function applyPreset(nextKind) {
    if (isTimingEdited || nextKind === 'medication') return;
    const { times, weekdays } = getKindOption(nextKind).preset;
    form.setValue('times', times, { shouldDirty: true });
    form.setValue('weekdays', weekdays, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={reminder ? 'Edit reminder' : 'Add reminder'}
      form={form}
      saveLabel="Save reminder"
      onSave={(values) => saveReminder({ reminder: createReminder(values), reminderScheduler })}
      deleteAction={reminder && { label: 'Delete reminder', onDelete: () => deleteReminder(reminder) }}
    >
      {reminder ? (
        <RowGroup>
          <SwitchField name="enabled" icon={icon} label={title} />
        </RowGroup>
      ) : (
        <ChoiceField
          as={OptionTiles}
          name="kind"
          label="Remind me about"
          isLabelHidden
          options={kindOptions}
          color={color}
          onChange={applyPreset}
        />
      )}
      <TimingFields kind={kind} color={color} onChange={() => setIsTimingEdited(true)} />
      <TextField name="label" label="Label" placeholder="Optional" />
      <NotificationPreview kind={kind} color={color} />
    </FormScreen>
  );
}
