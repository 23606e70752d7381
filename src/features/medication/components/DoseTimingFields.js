import { useFormContext, useWatch } from 'react-hook-form';

import { OptionCards, RowGroup, SegmentedControl } from '@/shared/components';
import { ChoiceField, DateTimeField } from '@/shared/forms';
import { useNow, useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { countDaysBetween } from '@/shared/utils/dates';
import { formatCount, formatRelativeDate } from '@/shared/utils/format';

import { findDoseFormSchedule, listDueDateChoices, UNSCHEDULED } from '../utils/doseForm';

const STATUS_OPTIONS = [
  { value: 'taken', label: 'Taken' },
  { value: 'skipped', label: 'Skipped' },
];

const UNSCHEDULED_OPTION = { value: UNSCHEDULED, label: 'Not on my schedule' };

function describeOffset(dueDate, takenDate) {
  const dayCount = countDaysBetween(dueDate, takenDate);
  if (dayCount === 0) return 'Scheduled dose';
  return `Scheduled dose, taken ${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'later' : 'earlier'}`;
}

/** Edits the dose form's `dueDate`, `status` and `dateTime`. */
export function DoseTimingFields({ schedules, doseLogs, hasRecordedStrength }) {
  const now = useNow();
  const today = useToday();
  const { getFieldState, getValues, resetField, setValue } = useFormContext();
  const [selectedDueDate, status, { date }] = useWatch({ name: ['dueDate', 'status', 'dateTime'] });
  const isTaken = status === 'taken';

  const scheduledOptions = listDueDateChoices({ schedules, doseLogs, date, selectedDueDate, now }).map(
    (dueDate) => ({
      value: dueDate,
      label: formatRelativeDate(dueDate, today, 'long'),
      description: describeOffset(dueDate, isTaken ? date : dueDate),
    }),
  );

  /** A backdated dose gets the strength of its own date, unless the user has stated one. */
  function updateDefaultStrength() {
    if (hasRecordedStrength || getFieldState('doseStrength').isDirty) return;
    resetField('doseStrength', {
      defaultValue: findDoseFormSchedule(schedules, getValues())?.doseStrength ?? '',
    });
  }

  /** Moving the date to before the selected dose must not mark that dose as taken early by accident. */
  function handleDateTimeChange({ date: nextDate }) {
    if (nextDate !== date && selectedDueDate !== UNSCHEDULED && nextDate < selectedDueDate)
      setValue('dueDate', null);
    updateDefaultStrength();
  }

  return (
    <>
      <ChoiceField
        as={OptionCards}
        name="dueDate"
        label="Which dose is this?"
        options={[...scheduledOptions, UNSCHEDULED_OPTION]}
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
