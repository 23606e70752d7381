import * as yup from 'yup';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { RowGroup } from '@/shared/components';
import {
  createMeasureRule,
  DateTimeField,
  FormScreen,
  MeasureField,
  useEditedEntry,
  useSchemaForm,
} from '@/shared/forms';
import { createMeasureInput } from '@/shared/utils/measureInput';

import { deleteWaterEntry, saveWaterEntry } from '../actions';
import { WATER_ML_LIMITS } from '../constants/water';
import { waterStore } from '../store';

const formSchema = yup.object({ ml: createMeasureRule({ noun: 'an amount', limits: WATER_ML_LIMITS }) });

export function WaterFormScreen() {
  const { waterUnit } = useProfile();
  const { entry, initialDateTime, getEntryFields } = useEditedEntry(waterStore);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { ml: createMeasureInput(entry?.ml, waterUnit), dateTime: initialDateTime },
  });

  function saveEntry({ ml, dateTime }) {
    const record = { ...getEntryFields(dateTime), ml: Math.round(ml) };
    return saveWaterEntry({ originalRecord: entry, record });
  }

  return (
    <FormScreen
      title={entry ? 'Edit water' : 'Add water'}
      form={form}
      saveLabel="Save water"
      onSave={saveEntry}
      deleteAction={entry && { label: 'Delete drink', onDelete: () => deleteWaterEntry(entry) }}
    >
      <MeasureField name="ml" label="Amount" autoFocus={!entry} />
      <RowGroup>
        <DateTimeField name="dateTime" />
      </RowGroup>
    </FormScreen>
  );
}
