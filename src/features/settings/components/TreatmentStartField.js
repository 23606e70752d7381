import { useFormContext, useWatch } from 'react-hook-form';

import { GroupRow, RowGroup } from '@/shared/components';
import { DateField } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';

const FIELD_NAME = 'treatmentStartDate';

/** The date is optional, and the system picker cannot clear it. */
export function TreatmentStartField() {
  const today = useToday();
  const { setValue } = useFormContext();
  const startDate = useWatch({ name: FIELD_NAME });

  return (
    <RowGroup>
      <DateField name={FIELD_NAME} label="Treatment start" maximumDate={today} />
      {startDate && (
        <GroupRow
          label="Remove start date"
          color={colors.textSoft}
          accessory={false}
          onPress={() => setValue(FIELD_NAME, null, { shouldDirty: true })}
        />
      )}
    </RowGroup>
  );
}
