import { ReminderFormScreen } from './screens/ReminderFormScreen';
import { RemindersScreen } from './screens/RemindersScreen';

export const reminderRoutes = [
  { name: 'Reminders', component: RemindersScreen },
  { name: 'ReminderForm', component: ReminderFormScreen, isModal: true },
];
