import { getWeekday } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';
import {
  buildDoseLog,
  buildMovementEntry,
  buildPillSchedule,
  buildProfile,
  buildSchedule,
  buildTimestamp,
  TODAY,
} from '@test/factories';

import { listUsablePlans } from '../plans';
import { describeWorkoutCount, listWorkoutDays } from '../workoutWeek';

function listDays(overrides) {
  return listWorkoutDays({
    weekStart: TODAY,
    workoutWeeks: [],
    plans: listUsablePlans([], buildProfile()),
    movementEntries: [],
    schedules: [buildSchedule()],
    doseLogs: [],
    profile: buildProfile(),
    now: new Date(`${TODAY}T09:00`),
    ...overrides,
  });
}

function listPlannedWeekdays(overrides) {
  return listDays(overrides)
    .filter((day) => day.plan)
    .map((day) => formatWeekday(getWeekday(day.date), 3));
}

describe('suggested days', () => {
  it.each([
    [1, ['Wed', 'Sat']],
    [2, ['Thu', 'Sun']],
    [3, ['Mon', 'Fri']],
    [4, ['Tue', 'Sat']],
    [5, ['Wed', 'Sun']],
    [6, ['Mon', 'Thu']],
    [0, ['Tue', 'Fri']],
  ])('avoid dose weekday %i and the day after: %j', (weekday, expectedWeekdays) => {
    const schedules = [buildSchedule({ weekday, startDate: '2027-01-01' })];

    expect(listPlannedWeekdays({ schedules })).toEqual(expectedWeekdays);
  });

  it('are three for a user with some experience', () => {
    const profile = buildProfile({ workoutPreferences: { experience: 'some' } });

    expect(listPlannedWeekdays({ profile })).toEqual(['Wed', 'Fri', 'Sun']);
  });

  it('ignore daily doses', () => {
    expect(listPlannedWeekdays({ schedules: [buildPillSchedule()] })).toEqual(['Mon', 'Thu']);
  });

  it('avoid the day after a dose that was taken late', () => {
    const doseLogs = [buildDoseLog({ takenAt: buildTimestamp('2027-01-12', '08:00') })];

    expect(listPlannedWeekdays({ doseLogs })).toEqual(['Thu', 'Sat']);
  });

  it('never precede setup', () => {
    const profile = buildProfile({ createdAt: buildTimestamp('2027-01-15', '10:00') });

    expect(listPlannedWeekdays({ profile })).toEqual(['Sat']);
  });

  it('do not return to a week that the user has cleared', () => {
    expect(listPlannedWeekdays({ workoutWeeks: [{ id: TODAY, workouts: [] }] })).toEqual([]);
  });
});

it('uses the starter plan on a day whose plan was deleted', () => {
  const [monday] = listDays({
    workoutWeeks: [{ id: TODAY, workouts: [{ date: TODAY, planId: 'deleted' }] }],
  });

  expect(monday.plan.id).toBe('starter');
});

it('counts strength that was logged by hand, but not a walk', () => {
  const movementEntries = [
    buildMovementEntry({ type: 'strength' }),
    buildMovementEntry({ date: '2027-01-13' }),
  ];

  expect(describeWorkoutCount(listDays({ movementEntries }))).toBe('1 of 2 done');
});
