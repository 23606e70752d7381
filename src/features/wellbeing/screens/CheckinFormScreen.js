import * as yup from 'yup';

import { OptionTiles, RowGroup, SegmentedControl } from '@/shared/components';
import {
  ChoiceField,
  createTextRule,
  DateTimeField,
  FormScreen,
  TextField,
  useEditedEntry,
  useSchemaForm,
} from '@/shared/forms';
import { colors } from '@/shared/theme';

import { deleteCheckin, saveCheckin } from '../actions';
import { SymptomPicker } from '../components/SymptomPicker';
import {
  APPETITE_OPTIONS,
  CHECKIN_NOTE_MAX_LENGTH,
  ENERGY_OPTIONS,
  MOOD_OPTIONS,
} from '../constants/options';
import { checkinStore } from '../store';
import { hasCheckinDetails } from '../utils/checkins';

const formSchema = yup.object({
  mood: yup
    .number()
    .nullable()
    .test(
      'has-answer',
      'Choose a mood, or answer one of the questions below.',
      (mood, { parent }) => mood !== null || hasCheckinDetails(parent),
    ),
  note: createTextRule({ maxLength: CHECKIN_NOTE_MAX_LENGTH }),
});

export function CheckinFormScreen() {
  const { entry, initialDateTime, getEntryFields } = useEditedEntry(checkinStore);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      mood: entry?.mood ?? null,
      energy: entry?.energy ?? null,
      appetite: entry?.appetite ?? null,
      symptoms: entry?.symptoms ?? [],
      note: entry?.note ?? '',
      dateTime: initialDateTime,
    },
  });

  function saveEntry({ dateTime, ...answers }) {
    const record = { ...getEntryFields(dateTime), ...answers };
    return saveCheckin({ originalRecord: entry, record });
  }

  return (
    <FormScreen
      title="Daily check-in"
      form={form}
      saveLabel="Save check-in"
      onSave={saveEntry}
      deleteAction={entry && { label: 'Delete check-in', onDelete: () => deleteCheckin(entry) }}
    >
      <ChoiceField
        as={OptionTiles}
        name="mood"
        label="Mood"
        options={MOOD_OPTIONS}
        color={colors.mood}
        isClearable
      />
      <ChoiceField as={SegmentedControl} name="energy" label="Energy" options={ENERGY_OPTIONS} isClearable />
      <ChoiceField
        as={SegmentedControl}
        name="appetite"
        label="Appetite"
        options={APPETITE_OPTIONS}
        isClearable
      />
      <ChoiceField as={SymptomPicker} name="symptoms" label="Side effects" />
      <TextField name="note" label="Note" placeholder="Optional" multiline />
      <RowGroup>
        <DateTimeField name="dateTime" />
      </RowGroup>
    </FormScreen>
  );
}
