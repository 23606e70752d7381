import { createTimestamp, getLocalDate } from '@/shared/utils/dates';
import { createId } from '@/shared/utils/ids';
import { removeWithUndo, saveWithUndo } from '@/shared/utils/writes';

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

/** Edits, resumes or switches the medication. `scheduleFields.startDate` may be null. */
export function startSchedule(scheduleFields) {
  return updateSchedules((state) =>
    replaceActiveSchedule({ ...state, newSchedule: { ...scheduleFields, id: createId() } }),
  );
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

export function deleteDoseLog(log) {
  return removeWithUndo({ store: doseLogStore, record: log, message: 'Dose deleted' });
}
