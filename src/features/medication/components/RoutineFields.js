import { useWatch } from 'react-hook-form';

import { OptionCards, RowGroup, WeekdayPicker } from '@/shared/components';
import { ChoiceField, TimeField } from '@/shared/forms';
import { colors } from '@/shared/theme';

import { ROUTINE_OPTIONS } from '../constants/routines';

/** Edits the form fields `routine`, `weekday` and `time`. `onDaysChange` follows a change of the first two. */
export function RoutineFields({ onDaysChange }) {
  const routine = useWatch({ name: 'routine' });
  return (
    <>
      <ChoiceField
        as={OptionCards}
        name="routine"
        label="Routine"
        isLabelHidden
        options={ROUTINE_OPTIONS}
        color={colors.medication}
        onChange={onDaysChange}
      />
      {routine === 'weekly_injection' && (
        <ChoiceField
          as={WeekdayPicker}
          name="weekday"
          label="Injection day"
          color={colors.medication}
          onChange={onDaysChange}
        />
      )}
      {routine && (
        <RowGroup>
          <TimeField name="time" label="Time" />
        </RowGroup>
      )}
    </>
  );
}
