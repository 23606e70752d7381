import { doseLogStore, scheduleStore } from '../store';

/** Returns every schedule and dose log, oldest first. */
export function useDoseRecords() {
  return { schedules: scheduleStore.useRecords(), doseLogs: doseLogStore.useRecords() };
}
