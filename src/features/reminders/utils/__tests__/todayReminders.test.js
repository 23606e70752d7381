import { buildDoseLog, buildSchedule } from '@test/factories';

import { buildMedicationReminder, buildReminder } from '../../__tests__/fixtures';
import { listTodayReminders } from '../todayReminders';

function listItems({ reminders, doseLogs = [], now = '2027-01-11T09:00' }) {
  return listTodayReminders({ reminders, schedules: [buildSchedule()], doseLogs, now: new Date(now) });
}

describe('listTodayReminders', () => {
  it('gives the next time and the number of times that remain', () => {
    const items = listItems({ reminders: [buildReminder({ times: ['08:00', '12:00', '16:00'] })] });

    expect(items).toMatchObject([{ time: '12:00', remainingCount: 2 }]);
  });

  it('lists upcoming reminders by time, before those that have passed', () => {
    const reminders = ['08:00', '18:00', '12:00'].map((time) => buildReminder({ times: [time] }));

    expect(listItems({ reminders }).map((item) => item.time)).toEqual(['12:00', '18:00', '08:00']);
  });

  it.each([
    ['a disabled reminder', buildReminder({ enabled: false })],
    ['a reminder for another weekday', buildReminder({ weekdays: [1] })],
    ['the medication reminder on a day without a dose', buildMedicationReminder()],
  ])('omits %s', (_description, reminder) => {
    expect(listItems({ reminders: [reminder], now: '2027-01-12T07:00' })).toEqual([]);
  });

  it('does not list a dose that was taken early as upcoming', () => {
    const items = listItems({
      reminders: [buildMedicationReminder()],
      doseLogs: [buildDoseLog()],
      now: '2027-01-11T07:00',
    });

    expect(items).toMatchObject([{ time: '08:00', remainingCount: 0, isLogged: true }]);
  });
});
