import { useNotificationSync } from '../hooks/useNotificationSync';
import { useNotificationTaps } from '../hooks/useNotificationTaps';

export function ReminderEffects() {
  useNotificationSync();
  useNotificationTaps();
  return null;
}
