import { calculatePlanSeconds } from '@/features/workouts/utils/planning';
import { createStarterPlan } from '@/features/workouts/utils/plans';
import { completeSession, createSession } from '@/features/workouts/utils/sessions';
import { getWeekday } from '@/shared/utils/dates';

import { createProfileRecords, START_WEIGHT_KG } from './profile';

/** The days that the app suggests for a dose on Monday. */
const WORKOUT_WEEKDAYS = [3, 6];
const LIGHTER_SESSION_INTERVAL = 5;

function createCompletedWorkout({ id, at, plan, isLighter }) {
  const now = new Date(at);
  const session = createSession({ id, plan, isLighter, pastSessions: [], now });
  const completedSets = session.exercises.flatMap((exercise) => Array(exercise.sets).fill(exercise));
  const activeSession = { ...session, completedSets, activeSeconds: calculatePlanSeconds(session.exercises) };
  return completeSession({ activeSession, weightKg: START_WEIGHT_KG, now });
}

export function createWorkoutRecords(context) {
  const { dates, isLogged, createEntries } = context;
  const plan = createStarterPlan(createProfileRecords(context).profile[0].value);
  const workouts = dates
    .filter((date) => WORKOUT_WEEKDAYS.includes(getWeekday(date)) && isLogged(0.85))
    .flatMap((date) => createEntries(date, '17:30', {}))
    .map(({ id, at }, index) =>
      createCompletedWorkout({ id, at, plan, isLighter: index % LIGHTER_SESSION_INTERVAL === 0 }),
    );

  return {
    workoutPlans: [plan],
    workoutSessions: workouts.map(({ session }) => session),
    movementEntries: workouts.map(({ movementEntry }) => movementEntry),
  };
}
