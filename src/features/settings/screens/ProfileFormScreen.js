import * as yup from 'yup';

import { updateProfile } from '@/features/profile/actions';
import { BodyFields } from '@/features/profile/components/BodyFields';
import { GoalWeightField } from '@/features/profile/components/GoalWeightField';
import { HealthFlagsField } from '@/features/profile/components/HealthFlagsField';
import { DEFAULT_UNITS, GOAL_OPTIONS } from '@/features/profile/constants/options';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { adaptTargetsToProfile } from '@/features/profile/utils/datedTargets';
import {
  createBirthYearRule,
  heightRule,
  optionalWeightRule,
  weightRule,
} from '@/features/profile/utils/formRules';
import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';
import { SegmentedControl } from '@/shared/components';
import { ChoiceField, FormScreen, MeasureField, useSchemaForm } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';
import { createMeasureInput } from '@/shared/utils/measureInput';
import { formatNumberInput } from '@/shared/utils/numbers';

import { TreatmentStartField } from '../components/TreatmentStartField';

export function ProfileFormScreen() {
  const today = useToday();
  const profile = useProfile();
  const weightKg = useWeightKgOn(today);
  const form = useSchemaForm({
    schema: yup.object({
      birthYear: createBirthYearRule(today),
      heightCm: heightRule,
      startWeightKg: weightRule,
      goalWeightKg: optionalWeightRule,
    }),
    defaultValues: {
      goal: profile.goal,
      sex: profile.sex,
      birthYear: formatNumberInput(profile.birthYear),
      heightCm: createMeasureInput(profile.heightCm, DEFAULT_UNITS[profile.unit].heightUnit),
      startWeightKg: createMeasureInput(profile.startWeightKg, profile.weightUnit),
      goalWeightKg: createMeasureInput(profile.goalWeightKg, profile.weightUnit),
      treatmentStartDate: profile.treatmentStartDate,
      healthFlags: profile.healthFlags,
    },
  });

  function saveProfile(changes) {
    const targets = adaptTargetsToProfile({
      profile,
      nextProfile: { ...profile, ...changes },
      weightKg,
      today,
    });
    return updateProfile({ ...changes, targets });
  }

  return (
    <FormScreen title="Profile" form={form} saveLabel="Save profile" onSave={saveProfile}>
      <ChoiceField as={SegmentedControl} name="goal" label="Goal" options={GOAL_OPTIONS} />
      <BodyFields />
      <MeasureField name="startWeightKg" label="Start weight" />
      <GoalWeightField />
      <TreatmentStartField />
      <HealthFlagsField />
    </FormScreen>
  );
}
