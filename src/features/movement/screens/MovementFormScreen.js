import * as yup from 'yup';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { weightStore } from '@/features/weight/store';
import { getWeightKgOn } from '@/features/weight/utils/weights';
import { OptionTiles, RowGroup, SegmentedControl } from '@/shared/components';
import {
  ChoiceField,
  createNumberRule,
  DateTimeField,
  FormScreen,
  NumberField,
  useEditedEntry,
  useSchemaForm,
} from '@/shared/forms';
import { formatNumberInput } from '@/shared/utils/numbers';

import { deleteMovementEntry, saveMovementEntry } from '../actions';
import { KcalPreviewCard } from '../components/KcalPreviewCard';
import { INTENSITY_OPTIONS, MOVEMENT_MINUTES_LIMITS, MOVEMENT_TYPE_OPTIONS } from '../constants/movement';
import { movementStore } from '../store';
import { estimateMovementKcal } from '../utils/estimateMovementKcal';

const formSchema = yup.object({
  minutes: createNumberRule({ noun: 'minutes', limits: MOVEMENT_MINUTES_LIMITS, isInteger: true }),
});

export function MovementFormScreen() {
  const profile = useProfile();
  const { entry, initialDateTime, getEntryFields } = useEditedEntry(movementStore);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: {
      type: entry?.type ?? 'walking',
      minutes: formatNumberInput(entry?.minutes),
      intensity: entry?.intensity ?? 'moderate',
      dateTime: initialDateTime,
    },
  });

  function saveEntry({ dateTime, ...movement }) {
    const weightKg = getWeightKgOn({ weightEntries: weightStore.getRecords(), profile, date: dateTime.date });
    const kcalEst = estimateMovementKcal({ ...movement, weightKg });
    const record = { ...entry, ...getEntryFields(dateTime), ...movement, kcalEst };
    return saveMovementEntry({ originalRecord: entry, record });
  }

  return (
    <FormScreen
      title={entry ? 'Edit movement' : 'Add movement'}
      form={form}
      saveLabel="Save movement"
      onSave={saveEntry}
      deleteAction={entry && { label: 'Delete movement', onDelete: () => deleteMovementEntry(entry) }}
    >
      <ChoiceField as={OptionTiles} name="type" label="Activity" options={MOVEMENT_TYPE_OPTIONS} />
      <NumberField name="minutes" label="Minutes" unit="min" isInteger autoFocus={!entry} />
      <ChoiceField as={SegmentedControl} name="intensity" label="Intensity" options={INTENSITY_OPTIONS} />
      <KcalPreviewCard />
      <RowGroup>
        <DateTimeField name="dateTime" />
      </RowGroup>
    </FormScreen>
  );
}
