import { useWatch } from 'react-hook-form';

import { OptionCards, RowGroup, Text } from '@/shared/components';
import { ChoiceField, DateField } from '@/shared/forms';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { addDays, countDaysBetween, DAYS_PER_WEEK, getNextDateOnWeekday } from '@/shared/utils/dates';
import { formatCount, formatRelativeDate } from '@/shared/utils/format';

import { doseLogStore } from '../store';
import { findLastTakenLog, getDoseLogDate, hasDoseLog } from '../utils/doseLogs';
import { isStartDateRequired } from '../utils/scheduleForm';
import { getEarliestStartDate } from '../utils/schedules';

const WEEK_OFFSETS = [0, 1, 2];

/** Edits the form field `startDate`. Nothing is preselected, because that would be advice on timing. */
export function NextDoseDateField({ continuedSchedule }) {
  const today = useToday();
  const doseLogs = doseLogStore.useRecords();
  const [routine, weekday, startDate] = useWatch({ name: ['routine', 'weekday', 'startDate'] });
  const isWeekly = routine === 'weekly_injection';
  const isRoutineComplete = isWeekly ? weekday !== null : routine !== null;
  if (!isRoutineComplete || !isStartDateRequired({ routine, weekday }, continuedSchedule)) return null;

  const earliestDate = getEarliestStartDate({ doseLogs, today });
  const lastTakenLog = findLastTakenLog(doseLogs);
  const describeInterval = (date) =>
    lastTakenLog &&
    `${formatCount(countDaysBetween(getDoseLogDate(lastTakenLog), date), 'day')} after your last dose`;

  if (!isWeekly) {
    return (
      <>
        <RowGroup>
          <DateField name="startDate" label="Next dose" minimumDate={earliestDate} />
        </RowGroup>
        {startDate && lastTakenLog && <Text variant="caption">{describeInterval(startDate)}</Text>}
      </>
    );
  }

  const firstDate = getNextDateOnWeekday(earliestDate, weekday);
  const options = WEEK_OFFSETS.map((weekOffset) => addDays(firstDate, weekOffset * DAYS_PER_WEEK))
    .filter((dueDate) => !hasDoseLog({ doseLogs, dueDate, status: 'taken' }))
    .map((dueDate) => ({
      value: dueDate,
      label: formatRelativeDate(dueDate, today, 'long'),
      description: describeInterval(dueDate),
    }));
  return (
    <ChoiceField
      as={OptionCards}
      name="startDate"
      label="When is your next dose?"
      hint="Your clinician or the leaflet can tell you which date is right."
      options={options}
      color={colors.medication}
    />
  );
}
