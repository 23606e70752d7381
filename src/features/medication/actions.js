import { createTimestamp, getLocalDate } from '@/shared/utils/dates';
import { createId } from '@/shared/utils/ids';
import { removeWithUndo, saveFormRecord, saveWithUndo } from '@/shared/utils/writes';

import { doseLogStore, scheduleStore } from './store';
import { createScheduledDoseLog } from './utils/doseLogs';
import { endSchedules, findScheduleOn, replaceActiveSchedule } from './utils/schedules';

function updateSchedules(getNextSchedules) {
  return scheduleStore.changeRecords((schedules) => ({
    removedIds: schedules.map((schedule) => schedule.id),
    savedRecords: getNextSchedules({
      schedules,
      doseLogs: doseLogStore.getRecords(),
      today: getLocalDate(new Date()),
    }),
  }));
}

function removeSkipsFrom(startDate) {
  return doseLogStore.changeRecords((doseLogs) => ({
    removedIds: doseLogs
      .filter((log) => log.status === 'skipped' && log.dueDate >= startDate)
      .map((log) => log.id),
  }));
}

/** Edits, resumes or switches the medication. `scheduleFields.startDate` is null if the dose days stay. */
export async function startSchedule(scheduleFields) {
  await updateSchedules((state) =>
    replaceActiveSchedule({ ...state, newSchedule: { ...scheduleFields, id: createId() } }),
  );
  // A dose of the previous routine that was skipped in advance would match a dose of the new one.
  if (scheduleFields.startDate) await removeSkipsFrom(scheduleFields.startDate);
}

export function pauseMedication() {
  return updateSchedules(endSchedules);
}

export function markDoseTaken(occurrence, now) {
  // Today's schedule, not the occurrence's: a late dose has the strength that the user has by now.
  const schedule = findScheduleOn(scheduleStore.getRecords(), getLocalDate(now));
  const log = createScheduledDoseLog({ occurrence, schedule, takenAt: createTimestamp(now) });
  return saveWithUndo({ store: doseLogStore, record: log, message: 'Dose logged as taken' });
}

export function markDoseSkipped(occurrence) {
  const schedule = findScheduleOn(scheduleStore.getRecords(), occurrence.dueDate);
  const log = createScheduledDoseLog({ occurrence, schedule, takenAt: null });
  return saveWithUndo({ store: doseLogStore, record: log, message: 'Dose logged as skipped' });
}

export function saveDoseLog({ originalRecord, record }) {
  return saveFormRecord({ store: doseLogStore, originalRecord, record, message: 'Dose updated' });
}

export function deleteDoseLog(log) {
  return removeWithUndo({ store: doseLogStore, record: log, message: 'Dose deleted' });
}
