import StarIcon from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { Columns, RowGroup, SegmentedControl } from '@/shared/components';
import {
  ChoiceField,
  DateTimeField,
  FormScreen,
  NumberField,
  SwitchField,
  TextField,
  useEditedEntry,
  useSchemaForm,
} from '@/shared/forms';
import { saveFormRecord } from '@/shared/utils/writes';

import { deleteMealEntry } from '../actions';
import { MealFormShortcuts } from '../components/MealFormShortcuts';
import { MEAL_SLOT_OPTIONS } from '../constants/meals';
import { favouriteMealStore, mealStore } from '../store';
import { createMealFormValues, mealFormSchema } from '../utils/mealForm';
import { convertToFavourite, getFavouriteId } from '../utils/meals';

export function MealFormScreen() {
  const { entry, initialDateTime, getEntryFields } = useEditedEntry(mealStore);
  const [favourite] = useState(() => favouriteMealStore.findRecord(getFavouriteId(entry?.name)));
  const form = useSchemaForm({
    schema: mealFormSchema,
    defaultValues: createMealFormValues({
      entry,
      dateTime: initialDateTime,
      isFavourite: Boolean(favourite),
    }),
  });

  async function updateFavourite(meal, isFavourite) {
    const namedFavourite = favouriteMealStore.findRecord(getFavouriteId(meal.name));
    // Editing one portion of an existing favourite leaves the favourite's amounts alone.
    const isPortion = Boolean(favourite && namedFavourite);
    if (isFavourite && !isPortion) await favouriteMealStore.saveRecord(convertToFavourite(meal));
    if (!isFavourite && isPortion && namedFavourite.id === favourite.id)
      await favouriteMealStore.removeRecord(favourite.id);
  }

  async function saveEntry({ dateTime, isFavourite, ...meal }) {
    await updateFavourite(meal, isFavourite);
    const record = { ...meal, ...getEntryFields(dateTime) };
    await saveFormRecord({ store: mealStore, originalRecord: entry, record, message: 'Meal updated' });
  }

  return (
    <FormScreen
      title={entry ? 'Edit meal' : 'Add meal'}
      form={form}
      saveLabel="Save meal"
      onSave={saveEntry}
      deleteAction={entry && { label: 'Delete meal', onDelete: () => deleteMealEntry(entry) }}
    >
      {!entry && <MealFormShortcuts getEntryFields={getEntryFields} />}
      <TextField
        name="name"
        label="Name"
        placeholder="What did you have?"
        autoFocus={!entry}
        nextName="kcal"
      />
      <ChoiceField as={SegmentedControl} name="slot" label="Meal" isLabelHidden options={MEAL_SLOT_OPTIONS} />
      <Columns>
        <NumberField name="kcal" label="Calories" unit="kcal" isInteger nextName="proteinG" />
        <NumberField name="proteinG" label="Protein" unit="g" nextName="carbsG" />
      </Columns>
      <Columns>
        <NumberField name="carbsG" label="Carbs" unit="g" placeholder="Optional" nextName="fatG" />
        <NumberField name="fatG" label="Fat" unit="g" placeholder="Optional" />
      </Columns>
      <RowGroup>
        <DateTimeField name="dateTime" />
        <SwitchField name="isFavourite" label="Save as favourite" icon={StarIcon} />
      </RowGroup>
    </FormScreen>
  );
}
