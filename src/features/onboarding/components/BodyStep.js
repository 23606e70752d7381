import { useFormContext, useWatch } from 'react-hook-form';

import { BodyFields } from '@/features/profile/components/BodyFields';
import {
  DEFAULT_UNITS,
  UNIT_SYSTEM_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from '@/features/profile/constants/options';
import { SegmentedControl } from '@/shared/components';
import { ChoiceField, MeasureField } from '@/shared/forms';
import { convertMeasureInput } from '@/shared/utils/measureInput';

const WEIGHT_FIELD_NAMES = ['weightKg', 'goalWeightKg', 'startWeightKg'];

export function BodyStep() {
  const { getValues, setValue, clearErrors } = useFormContext();
  const unitSystem = useWatch({ name: 'unit' });

  function convertField(name, unit) {
    setValue(name, convertMeasureInput(getValues(name), unit));
    clearErrors(name);
  }

  function applyWeightUnit(weightUnit) {
    setValue('weightUnit', weightUnit);
    WEIGHT_FIELD_NAMES.forEach((name) => convertField(name, weightUnit));
  }

  function applyUnitSystem(nextUnitSystem) {
    const { heightUnit, weightUnit } = DEFAULT_UNITS[nextUnitSystem];
    convertField('heightCm', heightUnit);
    applyWeightUnit(weightUnit);
  }

  return (
    <>
      <ChoiceField
        as={SegmentedControl}
        name="unit"
        label="Units"
        options={UNIT_SYSTEM_OPTIONS}
        onChange={applyUnitSystem}
      />
      <BodyFields />
      <MeasureField name="weightKg" label="Current weight" />
      {unitSystem === 'imperial' && (
        <ChoiceField
          as={SegmentedControl}
          name="weightUnit"
          label="Weight unit"
          isLabelHidden
          options={WEIGHT_UNIT_OPTIONS}
          onChange={applyWeightUnit}
        />
      )}
    </>
  );
}
