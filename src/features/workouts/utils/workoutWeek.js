import { listDoseHistory } from '@/features/medication/utils/doseHistory';
import { findScheduleOn } from '@/features/medication/utils/schedules';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getNextDateOnWeekday,
  getTimestampDate,
  getWeekday,
  listWeekDates,
} from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

import { getPlanOrStarter, STARTER_PLAN_ID } from './plans';

/** `dayOffsets` count from the dose day, best first. */
const PATTERN_BY_EXPERIENCE = {
  new: { workoutCount: 2, dayOffsets: [2, 5, 3, 6, 4, 0, 1] },
  some: { workoutCount: 3, dayOffsets: [2, 4, 6, 3, 5, 0, 1] },
};
/** Without a weekly dose, offsets count from Saturday, which puts the first workout on Monday. */
const DEFAULT_REFERENCE_WEEKDAY = 6;

/**
 * @typedef {object} WorkoutDay
 * @property {string} date
 * @property {import('../schema').WorkoutPlan | null} plan Null on a rest day.
 * @property {boolean} isDone Whether strength movement is logged, from the player or by hand.
 * @property {boolean} isWeeklyDoseDay
 */

/** Sunday and Monday are adjacent too, because the pattern repeats each week. */
function isAdjacentDay(firstDate, secondDate) {
  return [1, DAYS_PER_WEEK - 1].includes(Math.abs(countDaysBetween(firstDate, secondDate)));
}

/** A logged dose counts on the day it was taken. */
function listWeeklyDoseDates({ schedules, ...range }) {
  return listDoseHistory({ schedules, ...range })
    .filter(
      (dose) => dose.status !== 'skipped' && findScheduleOn(schedules, dose.dueDate)?.frequency === 'weekly',
    )
    .map((dose) => dose.date);
}

function suggestWorkouts({ weekDates, doseDates, schedules, profile }) {
  const { workoutCount, dayOffsets } = PATTERN_BY_EXPERIENCE[profile.workoutPreferences.experience];
  const referenceWeekday = findScheduleOn(schedules, weekDates.at(-1))?.weekday ?? DEFAULT_REFERENCE_WEEKDAY;
  const excludedDates = doseDates.flatMap((date) => [date, addDays(date, 1)]);
  const candidateDates = dayOffsets
    .map((offset) => getNextDateOnWeekday(weekDates[0], (referenceWeekday + offset) % DAYS_PER_WEEK))
    .filter((date) => !excludedDates.includes(date) && date >= getTimestampDate(profile.createdAt));

  const spacedDates = [];
  for (const date of candidateDates) {
    if (!spacedDates.some((spacedDate) => isAdjacentDay(spacedDate, date))) spacedDates.push(date);
  }
  return spacedDates.slice(0, workoutCount).map((date) => ({ date, planId: STARTER_PLAN_ID }));
}

/** @returns {WorkoutDay[]} The seven days from the Monday `weekStart`. */
export function listWorkoutDays({
  weekStart,
  workoutWeeks,
  plans,
  movementEntries,
  schedules,
  doseLogs,
  profile,
  now,
}) {
  const weekDates = listWeekDates(weekStart);
  // A dose on the Sunday before excludes Monday.
  const doseDates = listWeeklyDoseDates({
    schedules,
    doseLogs,
    startDate: addDays(weekStart, -1),
    endDate: weekDates.at(-1),
    now,
  });
  const workouts =
    workoutWeeks.find((week) => week.id === weekStart)?.workouts ??
    suggestWorkouts({ weekDates, doseDates, schedules, profile });

  return weekDates.map((date) => {
    const workout = workouts.find((plannedWorkout) => plannedWorkout.date === date);
    return {
      date,
      plan: workout ? getPlanOrStarter(plans, workout.planId) : null,
      isDone: movementEntries.some((entry) => entry.date === date && entry.type === 'strength'),
      isWeeklyDoseDay: doseDates.includes(date),
    };
  });
}

/** A workout counts on any day, planned or not. */
export function countWorkoutDays(workoutDays) {
  return {
    doneCount: workoutDays.filter((day) => day.isDone).length,
    plannedCount: workoutDays.filter((day) => day.plan).length,
  };
}

/** Returns text such as "1 of 2 done". */
export function describeWorkoutCount(workoutDays) {
  const { doneCount, plannedCount } = countWorkoutDays(workoutDays);
  if (doneCount > plannedCount) return `${doneCount} done`;
  return plannedCount === 0 ? 'None planned' : `${doneCount} of ${plannedCount} done`;
}

/** @returns {'done' | 'planned' | 'dose' | 'rest'} */
export function getDayStatus({ isDone, plan, isWeeklyDoseDay }) {
  if (isDone) return 'done';
  if (plan) return 'planned';
  return isWeeklyDoseDay ? 'dose' : 'rest';
}

/** Returns text such as "Monday dose, Wednesday done, Saturday planned". */
export function describeWorkoutDays(workoutDays) {
  const dayDescriptions = workoutDays
    .filter((day) => getDayStatus(day) !== 'rest')
    .map((day) => `${formatWeekday(getWeekday(day.date))} ${getDayStatus(day)}`);
  return dayDescriptions.join(', ') || 'Rest every day';
}
