import { renderApp } from '@test/renderApp';

import { doseLogStore } from '../store';

export const listLoggedDoses = () => doseLogStore.getRecords().map((log) => `${log.dueDate} ${log.status}`);

export function renderWithSchedule(schedule, { now, doseLogs = [] } = {}) {
  return renderApp({ now, records: { medicationSchedules: [schedule], doseLogs } });
}
