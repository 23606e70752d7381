import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as yup from 'yup';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { weightRule } from '@/features/profile/utils/formRules';
import { Notice, RowGroup } from '@/shared/components';
import { DateTimeField, FormScreen, MeasureField, useEditedEntry, useSchemaForm } from '@/shared/forms';
import { formatDate } from '@/shared/utils/format';
import { createMeasureInput } from '@/shared/utils/measureInput';
import { formatMeasure } from '@/shared/utils/measures';

import { deleteWeightEntry, saveWeightEntry } from '../actions';
import { weightStore } from '../store';
import { createWeightEntry } from '../utils/weights';

const formSchema = yup.object({ kg: weightRule });

export function WeightFormScreen() {
  const { weightUnit } = useProfile();
  const { entry, initialDateTime, getEntryFields } = useEditedEntry(weightStore);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { kg: createMeasureInput(entry?.kg, weightUnit), dateTime: initialDateTime },
  });

  // Fixed at mount, so that the saved weight is not rendered as a conflict while the form closes.
  const [entriesAtMount] = useState(weightStore.getRecords);
  const { date } = useWatch({ control: form.control, name: 'dateTime' });
  const lastEntry = entriesAtMount.findLast((otherEntry) => otherEntry !== entry && otherEntry.date <= date);
  const lastWeightText = lastEntry && formatMeasure(lastEntry.kg, weightUnit);
  const isReplacing = lastEntry?.date === date;

  function saveEntry({ kg, dateTime }) {
    const record = createWeightEntry({ ...getEntryFields(dateTime), kg });
    return saveWeightEntry({ originalRecord: entry, record });
  }

  return (
    <FormScreen
      title={entry ? 'Edit weight' : 'Add weight'}
      form={form}
      saveLabel="Save weight"
      onSave={saveEntry}
      deleteAction={entry && { label: 'Delete weight', onDelete: () => deleteWeightEntry(entry) }}
    >
      <MeasureField
        name="kg"
        label="Weight"
        hint={
          lastEntry && !isReplacing && `Last weigh-in: ${lastWeightText} on ${formatDate(lastEntry.date)}`
        }
        autoFocus={!entry}
      />
      <RowGroup>
        <DateTimeField name="dateTime" />
      </RowGroup>
      {isReplacing && <Notice message={`Each day keeps one weight, so saving replaces ${lastWeightText}.`} />}
    </FormScreen>
  );
}
