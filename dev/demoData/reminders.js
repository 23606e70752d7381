import { createReminder } from '@/features/reminders/utils/reminders';

export function createReminderRecords() {
  return {
    reminders: [
      createReminder({ kind: 'medication' }),
      createReminder({ id: 'demo-reminder-water', kind: 'water' }),
      createReminder({ id: 'demo-reminder-walk', kind: 'movement', label: 'Walk after work' }),
      createReminder({ id: 'demo-reminder-checkin', kind: 'wellbeing', enabled: false }),
    ],
  };
}
