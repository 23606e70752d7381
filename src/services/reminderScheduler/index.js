import { createQueuedScheduler } from './createQueuedScheduler';
import { createNotificationCenter } from './notificationCenter';

export function createReminderScheduler() {
  return createQueuedScheduler(createNotificationCenter());
}
