import { useForm } from 'react-hook-form';

import { updateProfile } from '@/features/profile/actions';
import {
  DEFAULT_UNITS,
  UNIT_SYSTEM_OPTIONS,
  WATER_UNIT_OPTIONS,
  WEIGHT_UNIT_OPTIONS,
} from '@/features/profile/constants/options';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { SegmentedControl, Text } from '@/shared/components';
import { ChoiceField, FormScreen } from '@/shared/forms';

export function UnitsFormScreen() {
  const { unit, weightUnit, waterUnit } = useProfile();
  const form = useForm({ defaultValues: { unit, weightUnit, waterUnit } });

  function applyUnitSystem(unitSystem) {
    form.setValue('weightUnit', DEFAULT_UNITS[unitSystem].weightUnit);
    form.setValue('waterUnit', DEFAULT_UNITS[unitSystem].waterUnit);
  }

  return (
    <FormScreen title="Units" form={form} saveLabel="Save units" onSave={updateProfile}>
      <Text variant="description">Units change how figures are shown, never what you have logged.</Text>
      <ChoiceField
        as={SegmentedControl}
        name="unit"
        label="System"
        options={UNIT_SYSTEM_OPTIONS}
        onChange={applyUnitSystem}
      />
      <ChoiceField as={SegmentedControl} name="weightUnit" label="Weight" options={WEIGHT_UNIT_OPTIONS} />
      <ChoiceField as={SegmentedControl} name="waterUnit" label="Water" options={WATER_UNIT_OPTIONS} />
    </FormScreen>
  );
}
