import { buildPillSchedule, buildSchedule } from '@test/factories';

import { buildMedicationReminder, buildReminder, buildWeekdayReminder } from '../../__tests__/fixtures';
import { planNotifications } from '../notificationPlan';

function createPlans(reminders, schedule = buildSchedule()) {
  return planNotifications({
    reminders,
    schedules: [schedule],
    doseLogs: [],
    maxPendingCount: 64,
    now: new Date('2027-01-11T07:00'),
  });
}

function countTriggersById(plans) {
  return plans.map((plan) => [plan.id, plan.triggers.length]);
}

it('uses one daily trigger per time for a reminder on every day', () => {
  const [plan] = createPlans([buildReminder({ times: ['08:00', '12:00'] })]);

  expect(plan.triggers).toEqual([
    { type: 'daily', time: '08:00' },
    { type: 'daily', time: '12:00' },
  ]);
});

it('uses a weekly trigger for each chosen weekday', () => {
  const [plan] = createPlans([buildReminder({ weekdays: [6, 0] })]);

  expect(plan.triggers).toEqual([
    { type: 'weekly', weekday: 6, time: '08:00' },
    { type: 'weekly', weekday: 0, time: '08:00' },
  ]);
});

it('omits disabled reminders', () => {
  const plans = createPlans([buildReminder({ enabled: false }), buildMedicationReminder({ enabled: false })]);

  expect(plans).toEqual([]);
});

it('names no medication and gives no instruction to take it', () => {
  const [plan] = createPlans(
    [buildMedicationReminder()],
    buildSchedule({ name: 'Tirzepatide', doseStrength: '5 mg' }),
  );

  expect(plan).toMatchObject({ title: 'Check your schedule', body: 'Open Evenpace to see what’s planned.' });
});

it('uses the label as the title', () => {
  const [plan] = createPlans([buildReminder({ label: 'Refill the bottle' })]);

  expect(plan.title).toBe('Refill the bottle');
});

it('fills the limit exactly', () => {
  const plans = createPlans([
    buildWeekdayReminder({ timeCount: 12 }),
    buildReminder({ id: 'meal', kind: 'meal', weekdays: [1, 2, 3, 4] }),
  ]);

  expect(countTriggersById(plans)).toEqual([
    ['water', 60],
    ['meal', 4],
  ]);
});

it('omits a whole reminder that exceeds the limit, and keeps a later one that fits', () => {
  const plans = createPlans([
    buildWeekdayReminder({ timeCount: 12 }),
    buildWeekdayReminder({ id: 'meal', kind: 'meal', timeCount: 1 }),
    buildReminder({ id: 'mood', kind: 'wellbeing' }),
  ]);

  expect(countTriggersById(plans)).toEqual([
    ['water', 60],
    ['mood', 1],
  ]);
});

it('puts medication ahead of a reminder that would use its reserve', () => {
  const plans = createPlans([buildWeekdayReminder({ timeCount: 11 }), buildMedicationReminder()]);

  expect(countTriggersById(plans)).toEqual([['medication', 1]]);
});

it.each([
  [1, 59],
  [10, 14],
])('with %i weekday times, gives dated doses the remaining %i requests', (timeCount, expectedCount) => {
  const reminders = [buildWeekdayReminder({ timeCount }), buildMedicationReminder()];

  const [plan] = createPlans(reminders, buildPillSchedule({ startDate: '2027-02-01' }));

  expect(plan.triggers).toHaveLength(expectedCount);
});
