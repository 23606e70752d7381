import * as v from 'valibot';

import { buildProfile } from '@test/factories';

import { buildPlan, buildPlanExercise } from '../../__tests__/fixtures';
import { getExercise } from '../../constants/exercises';
import { activeSessionSchema, workoutPlanSchema } from '../../schema';
import { calculatePlanSeconds, generateLocalPlan } from '../planning';
import { ALL_LIMITATIONS, assertForPlanOptions, listExerciseIds } from '../planning/__tests__/fixtures';
import { createStarterPlan, createUniqueTitle, listUsablePlans } from '../plans';
import { createSession } from '../sessions';

function buildProfileWith(changes) {
  return buildProfile({ workoutPreferences: { ...buildProfile().workoutPreferences, ...changes } });
}

function listConflicts(plan, limitations) {
  return plan.exercises
    .flatMap(({ exerciseId }) => getExercise(exerciseId).conflicts)
    .filter((conflict) => limitations.includes(conflict));
}

describe('starter plan', () => {
  it('is rebuilt for a new limitation', () => {
    const storedPlan = createStarterPlan(buildProfile());

    const [plan] = listUsablePlans([storedPlan], buildProfileWith({ limitations: ['shoulder'] }));

    expect(listConflicts(storedPlan, ['shoulder'])).toContain('shoulder');
    expect(listConflicts(plan, ['shoulder'])).toEqual([]);
  });

  it('is rebuilt when a limitation is removed', () => {
    const storedPlan = createStarterPlan(buildProfileWith({ limitations: ['shoulder'] }));

    const [plan] = listUsablePlans([storedPlan], buildProfile());

    expect(plan.preferences.limitations).toEqual([]);
  });

  it('is kept when only the minutes change', () => {
    const storedPlan = createStarterPlan(buildProfile());

    const [plan] = listUsablePlans([storedPlan], buildProfileWith({ minutesPerSession: 45 }));

    expect(plan.preferences.minutesPerSession).toBe(20);
  });
});

describe('saved plan', () => {
  it('replaces an exercise that conflicts with a new limitation, and names it', () => {
    const [, plan] = listUsablePlans([buildPlan()], buildProfileWith({ limitations: ['wrist'] }));

    expect(listExerciseIds(plan.exercises)).toEqual(['sit_to_stand', 'forearm_press']);
    expect(plan.excludedExerciseNames).toEqual(['Wall push-up']);
  });

  it('keeps an exercise whose limitation the user deselected for that plan', () => {
    const storedPlan = buildPlan({ waivedLimitations: ['wrist'] });

    const [, plan] = listUsablePlans([storedPlan], buildProfileWith({ limitations: ['wrist'] }));

    expect(listExerciseIds(plan.exercises)).toEqual(['sit_to_stand', 'wall_push_up']);
  });

  it('omits a conflicting exercise that has no replacement', () => {
    const exercises = [buildPlanExercise('forearm_press'), buildPlanExercise('wall_push_up')];

    const [, plan] = listUsablePlans(
      [buildPlan({ exercises })],
      buildProfileWith({ limitations: ALL_LIMITATIONS }),
    );

    expect(listExerciseIds(plan.exercises)).toEqual(['forearm_press']);
  });

  it('has no conflict and no overrun after any new limitations', () => {
    assertForPlanOptions(({ limitations, ...options }) => {
      const preferences = { ...options, limitations: [] };
      const storedPlan = buildPlan({ preferences, ...generateLocalPlan(preferences) });

      const [, plan] = listUsablePlans([storedPlan], buildProfileWith({ limitations }));

      expect(listConflicts(plan, limitations)).toEqual([]);
      expect(calculatePlanSeconds(plan.exercises)).toBeLessThanOrEqual(options.minutesPerSession * 60);
    });
  });
});

it('numbers a title that other plans already have', () => {
  const plans = [buildPlan({ title: 'Steady start' }), buildPlan({ title: 'Steady start 2' })];

  expect(createUniqueTitle('Steady start', plans)).toBe('Steady start 3');
});

it('builds only plans and lighter sessions that the stores accept', () => {
  assertForPlanOptions((preferences) => {
    const plan = buildPlan({ preferences, ...generateLocalPlan(preferences) });

    const session = createSession({
      id: 'session',
      plan,
      isLighter: true,
      pastSessions: [],
      now: new Date('2027-01-11T09:00'),
    });

    expect(v.safeParse(workoutPlanSchema, plan).issues).toBeUndefined();
    expect(v.safeParse(activeSessionSchema, session).issues).toBeUndefined();
  });
});
