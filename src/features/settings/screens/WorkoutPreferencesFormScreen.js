import { useForm } from 'react-hook-form';

import { updateProfile } from '@/features/profile/actions';
import { WorkoutPreferenceFields } from '@/features/profile/components/WorkoutPreferenceFields';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { Text } from '@/shared/components';
import { FormScreen } from '@/shared/forms';

export function WorkoutPreferencesFormScreen() {
  const { workoutPreferences } = useProfile();
  const form = useForm({ defaultValues: { workoutPreferences } });
  return (
    <FormScreen title="Workouts" form={form} saveLabel="Save preferences" onSave={updateProfile}>
      <Text variant="description">
        Changing what is sore or difficult rebuilds your starter plan. The other answers are the starting
        point for new plans.
      </Text>
      <WorkoutPreferenceFields />
    </FormScreen>
  );
}
