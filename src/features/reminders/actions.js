import { doseLogStore, scheduleStore } from '@/features/medication/store';
import { removeWithUndo } from '@/shared/utils/writes';

import { useDeliveryState } from './hooks/useDeliveryState';
import { reminderStore } from './store';
import { planNotifications } from './utils/notificationPlan';

function reportSchedulingFailure(error) {
  console.error(error);
  useDeliveryState.setState({ hasFailed: true });
}

/** Makes the pending notifications match the stored records. A failure is reported in useDeliveryState. */
export async function syncNotifications(reminderScheduler) {
  try {
    // No await precedes replaceAll, so plans enter its queue in the order in which the records changed.
    await reminderScheduler.replaceAll(
      planNotifications({
        reminders: reminderStore.getRecords(),
        schedules: scheduleStore.getRecords(),
        doseLogs: doseLogStore.getRecords(),
        maxPendingCount: reminderScheduler.maxPendingCount,
        now: new Date(),
      }),
    );
    // Cleared before the next await, so that it cannot hide the failure of a later sync.
    useDeliveryState.setState({ hasFailed: false });
    useDeliveryState.setState({
      permission: await reminderScheduler.getPermission(),
      mutedKinds: await reminderScheduler.listMutedKinds(),
    });
  } catch (error) {
    reportSchedulingFailure(error);
  }
}

export async function requestNotificationPermission(reminderScheduler) {
  useDeliveryState.setState({ isPromptOpen: true });
  try {
    await reminderScheduler.requestPermission();
    await syncNotifications(reminderScheduler);
  } catch (error) {
    reportSchedulingFailure(error);
  }
  useDeliveryState.setState({ isPromptOpen: false });
}

/** Rejects only if `reminder` could not be stored. */
export async function saveReminder({ reminder, reminderScheduler }) {
  await reminderStore.saveRecord(reminder);
  if (reminder.enabled && useDeliveryState.getState().permission !== 'granted') {
    await requestNotificationPermission(reminderScheduler);
  }
}

export function deleteReminder(reminder) {
  return removeWithUndo({ store: reminderStore, record: reminder, message: 'Reminder deleted' });
}
