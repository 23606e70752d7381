import { ReminderFormScreen } from './screens/ReminderFormScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export const reminderRoutes = [
  { name: 'Reminders', getComponent: () => RemindersScreen },
  { name: 'ReminderForm', getComponent: () => ReminderFormScreen, isModal: true },
];
