import { useState } from 'react';

import { usePlans } from '@/features/workouts/hooks/usePlans';
import { getPlanOrStarter } from '@/features/workouts/utils/plans';
import { BottomSheet, GroupRow, RowGroup } from '@/shared/components';
import { colors } from '@/shared/theme';
import { getWeekday } from '@/shared/utils/dates';
import { formatDate, formatWeekday } from '@/shared/utils/format';

import { WorkoutOptions } from './WorkoutOptions';

/** Edits the WorkoutChoices in `value`, with one row for each of `workoutDays`. */
export function WeekWorkoutsPicker({ workoutDays, value, onChange }) {
  const plans = usePlans();
  const [editedDate, setEditedDate] = useState(null);

  function chooseWorkout(planId) {
    onChange({ ...value, [editedDate]: planId });
    setEditedDate(null);
  }

  return (
    <>
      <RowGroup>
        {workoutDays.map(({ date, isWeeklyDoseDay }) => (
          <GroupRow
            key={date}
            label={formatWeekday(getWeekday(date))}
            description={isWeeklyDoseDay ? 'Dose day' : undefined}
            value={value[date] ? getPlanOrStarter(plans, value[date]).title : 'Rest'}
            color={value[date] ? colors.movement : undefined}
            onPress={() => setEditedDate(date)}
          />
        ))}
      </RowGroup>
      {editedDate && (
        <BottomSheet title={formatDate(editedDate, 'long')} onClose={() => setEditedDate(null)}>
          <WorkoutOptions label="Workout" value={value[editedDate]} onChange={chooseWorkout} />
        </BottomSheet>
      )}
    </>
  );
}
