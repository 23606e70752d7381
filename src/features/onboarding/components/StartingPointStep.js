import { useWatch } from 'react-hook-form';

import { GoalWeightField } from '@/features/profile/components/GoalWeightField';
import { HealthFlagsField } from '@/features/profile/components/HealthFlagsField';
import { RowGroup } from '@/shared/components';
import { DateField, MeasureField, SwitchField } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';
import { addDays } from '@/shared/utils/dates';

export function StartingPointStep() {
  const today = useToday();
  const hasStartedEarlier = useWatch({ name: 'hasStartedEarlier' });
  return (
    <>
      <GoalWeightField />
      <RowGroup>
        <SwitchField
          name="hasStartedEarlier"
          label="I started before today"
          description="Count progress from your first dose"
        />
        {hasStartedEarlier && (
          <DateField name="treatmentStartDate" label="Start date" maximumDate={addDays(today, -1)} />
        )}
      </RowGroup>
      {hasStartedEarlier && <MeasureField name="startWeightKg" label="Start weight" placeholder="Optional" />}
      <HealthFlagsField />
    </>
  );
}
