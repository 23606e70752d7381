import StarIcon from 'lucide-react-native/icons/star';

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

import { deleteMealEntry, saveMealEntry } from '../actions';
import { MealFormShortcuts } from '../components/MealFormShortcuts';
import { MEAL_SLOT_OPTIONS } from '../constants/meals';
import { favouriteMealStore, mealStore } from '../store';
import { findFavourite } from '../utils/favourites';
import { createMealFormValues, mealFormSchema } from '../utils/mealForm';

export function MealFormScreen() {
  const { entry, initialDateTime, getEntryFields } = useEditedEntry(mealStore);
  const favourite = findFavourite(favouriteMealStore.getRecords(), entry?.name);
  const form = useSchemaForm({
    schema: mealFormSchema,
    defaultValues: createMealFormValues({
      entry,
      dateTime: initialDateTime,
      isFavourite: Boolean(favourite),
    }),
  });

  function saveEntry({ dateTime, isFavourite, ...meal }) {
    const record = { ...meal, ...getEntryFields(dateTime) };
    return saveMealEntry({ originalRecord: entry, record, isFavourite });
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
