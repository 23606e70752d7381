import { useFormContext, useWatch } from 'react-hook-form';

import { OptionCards, RowGroup, SegmentedControl } from '@/shared/components';
import { ChoiceField, DateTimeField } from '@/shared/forms';
import { useNow, useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { countDaysBetween } from '@/shared/utils/dates';
import { formatCount, formatDateInSentence, formatRelativeDate, joinDetails } from '@/shared/utils/format';

import { findDoseFormSchedule, listDueDateChoices, UNSCHEDULED } from '../utils/doseForm';
import { hasDoseLog } from '../utils/doseLogs';

const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
];

function describeChoice({ doseLogs, dueDate, takenDate }) {
  const doseText = hasDoseLog({ doseLogs, dueDate, status: 'skipped' }) ? 'Skipped dose' : 'Scheduled dose';
  const dayCount = countDaysBetween(dueDate, takenDate);
  if (dayCount === 0) return doseText;
  return joinDetails([
    doseText,
    `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'late' : 'early'}`,
  ]);
}

/** Edits the dose form's `dueDate`, `status` and `dateTime`. */
export function DoseTimingFields({ schedules, doseLogs, hasRecordedStrength }) {
  const now = useNow();
  const today = useToday();
  const { getFieldState, getValues, resetField, setValue } = useFormContext();
  const [selectedDueDate, status, { date }] = useWatch({ name: ['dueDate', 'status', 'dateTime'] });
  const isTaken = status === 'taken';

  const dueDates = listDueDateChoices({ schedules, doseLogs, date, selectedDueDate, now });
  const scheduledOptions = dueDates.map((dueDate) => ({
    value: dueDate,
    label: formatRelativeDate(dueDate, today, 'long'),
    description: describeChoice({ doseLogs, dueDate, takenDate: isTaken ? date : dueDate }),
  }));
  const unscheduledOption = {
    value: UNSCHEDULED,
    label: 'Not on my schedule',
    // A log matches an occurrence by date alone, so an unscheduled one does too.
    description: dueDates.includes(date)
      ? `Still counts as the dose due ${formatDateInSentence(date, today)}`
      : undefined,
  };

  /** A backdated dose gets the strength of its own date, unless the user has stated one. */
  function updateDefaultStrength() {
    if (hasRecordedStrength || getFieldState('doseStrength').isDirty) return;
    resetField('doseStrength', {
      defaultValue: findDoseFormSchedule(schedules, getValues())?.doseStrength ?? '',
    });
  }

  /** Moving the date to before the selected dose must not mark that dose as taken early by accident. */
  function handleDateTimeChange({ date: nextDate }) {
    const isBeforeDueDate = selectedDueDate !== UNSCHEDULED && nextDate < selectedDueDate;
    if (nextDate !== date && isBeforeDueDate) setValue('dueDate', null);
    updateDefaultStrength();
  }

  return (
    <>
      <ChoiceField
        as={OptionCards}
        name="dueDate"
        label="Which dose is this?"
        options={[...scheduledOptions, unscheduledOption]}
        color={colors.medication}
        onChange={updateDefaultStrength}
      />
      <ChoiceField
        as={SegmentedControl}
        name="status"
        label="Status"
        isLabelHidden
        options={STATUS_OPTIONS}
      />
      {isTaken && (
        <RowGroup>
          <DateTimeField name="dateTime" onChange={handleDateTimeChange} />
        </RowGroup>
      )}
    </>
  );
}
