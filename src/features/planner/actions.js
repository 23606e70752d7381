import { profileStore } from '@/features/profile/store';
import { getOwnTargets, replaceTargetsFrom } from '@/features/profile/utils/datedTargets';
import { workoutWeekStore } from '@/features/workouts/store';
import { getLatestDate } from '@/shared/utils/dates';

import { fourWeekPlanStore } from './store';
import { listPlanWeeks } from './utils/fourWeekPlan';
import { overrideTargetsBetween } from './utils/plannedTargets';
import { convertToWorkoutWeek, createWorkoutChoices } from './utils/workoutChoices';

function updateTargets(getNextTargets) {
  return profileStore.updateValue((profile) => ({ ...profile, targets: getNextTargets(profile.targets) }));
}

/** Each of `overrides` is `{ startDate, endDate, changes }`. */
export function saveTargetOverrides(overrides) {
  return updateTargets((targets) => overrides.reduce(overrideTargetsBetween, targets));
}

export function saveWorkoutChoices(workoutChoices) {
  return workoutWeekStore.saveRecord(convertToWorkoutWeek(workoutChoices));
}

export function saveWeekFocus(weekIndex, focus) {
  return fourWeekPlanStore.updateValue((plan) => ({
    ...plan,
    focuses: plan.focuses.map((otherFocus, index) => (index === weekIndex ? focus : otherFocus)),
  }));
}

/** The plan is written first, so that a start that fails midway can still be ended. */
export async function startFourWeekPlan(weeks) {
  await fourWeekPlanStore.saveValue({
    startDate: weeks[0].startDate,
    focuses: weeks.map((week) => week.focus),
  });
  await workoutWeekStore.changeRecords(() => ({
    savedRecords: weeks.map((week) => convertToWorkoutWeek(createWorkoutChoices(week.workoutDays))),
  }));
  await saveTargetOverrides(
    weeks.map(({ startDate, endDate, targets }) => ({ startDate, endDate, changes: targets })),
  );
}

/** Restores the user's own targets from today, and suggested workouts from next week. */
export async function endFourWeekPlan({ plan, today }) {
  const effectiveDate = getLatestDate([plan.startDate, today]);
  const futureWeeks = listPlanWeeks(plan.startDate).filter((week) => week.weekStart > today);

  await updateTargets((targets) =>
    replaceTargetsFrom(targets, { effectiveDate, targets: getOwnTargets(targets) }),
  );
  await workoutWeekStore.changeRecords(() => ({ removedIds: futureWeeks.map((week) => week.weekStart) }));
  await fourWeekPlanStore.removeValue();
}
