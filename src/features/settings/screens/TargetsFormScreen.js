import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';

import { updateProfile } from '@/features/profile/actions';
import { TargetNotices } from '@/features/profile/components/TargetNotices';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { changeTargetsFrom, getOwnTargets, pickChangedTargets } from '@/features/profile/utils/datedTargets';
import { calculateDefaultTargets } from '@/features/profile/utils/defaultTargets';
import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';
import { Button, Columns, Footnote, Text } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { FormScreen, MeasureField, NumberField, useSchemaForm } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';

import { createTargetsFormValues, targetsFormSchema } from '../utils/targetsForm';

export function TargetsFormScreen() {
  const today = useToday();
  const profile = useProfile();
  const defaultTargets = calculateDefaultTargets({ profile, weightKg: useWeightKgOn(today), date: today });
  const form = useSchemaForm({
    schema: targetsFormSchema,
    defaultValues: createTargetsFormValues(getOwnTargets(profile.targets), profile.waterUnit),
  });

  function fillInDefaultTargets() {
    form.reset(createTargetsFormValues(defaultTargets, profile.waterUnit), { keepDefaultValues: true });
  }

  function saveTargets(values) {
    const targets = { ...values, waterMl: values.waterMl && Math.round(values.waterMl) };
    const changes = pickChangedTargets(targets, getOwnTargets(profile.targets));
    return updateProfile({ targets: changeTargetsFrom(profile.targets, { effectiveDate: today, changes }) });
  }

  return (
    <FormScreen title="Daily targets" form={form} saveLabel="Save targets" onSave={saveTargets}>
      <Text variant="description">Changes apply from today. Leave one blank to track without a target.</Text>
      <Columns>
        <NumberField name="proteinG" label="Protein" unit="g" placeholder="None" isInteger nextName="kcal" />
        <NumberField
          name="kcal"
          label="Calories"
          unit="kcal"
          placeholder="None"
          isInteger
          nextName="waterMl"
        />
      </Columns>
      <Columns>
        <MeasureField name="waterMl" label="Water" placeholder="None" />
        <NumberField name="moveMin" label="Movement" unit="min" placeholder="None" isInteger />
      </Columns>
      <TargetNotices defaultTargets={defaultTargets} />
      <Button
        label="Use suggested targets"
        variant="secondary"
        icon={RotateCcwIcon}
        onPress={fillInDefaultTargets}
      />
      <Footnote>{ESTIMATE_NOTE}</Footnote>
    </FormScreen>
  );
}
