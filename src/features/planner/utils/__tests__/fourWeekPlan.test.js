import { buildProfile, TODAY } from '@test/factories';

import { listPlanWeeks, listStartedPlanWeeks, proposePlanWeeks } from '../fourWeekPlan';
import { listPlannableMetrics } from '../plannedTargets';

function proposeWeeks({ profile = buildProfile(), ...overrides } = {}) {
  const metrics = listPlannableMetrics({ profile, weightEntries: [] }, TODAY);
  return proposePlanWeeks({
    startDate: TODAY,
    profile,
    metrics,
    recentTotals: [],
    workoutDays: [],
    workoutPlans: [],
    ...overrides,
  });
}

it('steps protein, water and movement up to the user’s targets, and never plans calories', () => {
  const weeks = proposeWeeks();

  expect(weeks.map((week) => week.targets)).toEqual([
    { proteinG: 80, waterMl: 1500, moveMin: 5 },
    { proteinG: 85, waterMl: 1750, moveMin: 10 },
    { proteinG: 90, waterMl: 2000, moveMin: 15 },
    { proteinG: 95, waterMl: 2250, moveMin: 15 },
  ]);
});

it('starts one step above the average of the logged days', () => {
  const weeks = proposeWeeks({ recentTotals: [{ proteinG: 84 }, { proteinG: null }, { proteinG: 90 }] });

  expect(weeks.map((week) => week.targets.proteinG)).toEqual([90, 95, 95, 95]);
});

it('never exceeds an own target that is below the suggested minimum', () => {
  const profile = buildProfile({
    targets: [{ effectiveDate: TODAY, kcal: 1400, proteinG: 50, waterMl: 1200, moveMin: null }],
  });

  const [firstWeek] = proposeWeeks({ profile });

  expect(firstWeek.targets).toEqual({ proteinG: 50, waterMl: 1200 });
});

describe('with a fluid limit', () => {
  const profile = buildProfile({ healthFlags: ['fluid_limit'] });

  it('leaves a clinician’s protein and water figures alone', () => {
    expect(proposeWeeks({ profile })[0].targets).toEqual({ moveMin: 5 });
  });

  it('has no protein or water focus', () => {
    expect(proposeWeeks({ profile }).map((week) => week.focus)).toEqual([
      'routine',
      'routine',
      'routine',
      'strength',
    ]);
  });
});

it('assigns the workout plans to the workout days in turn', () => {
  const workoutPlans = [{ id: 'starter', starter: true }, { id: 'saved' }];
  const workoutDays = ['2027-01-13', '2027-01-16', '2027-01-20'].map((date) => ({
    date,
    plan: workoutPlans[0],
  }));

  const weeks = proposeWeeks({ workoutDays, workoutPlans });

  expect(weeks.map((week) => week.workoutDays.map((day) => day.plan.id))).toEqual([
    ['starter', 'saved'],
    ['starter'],
    [],
    [],
  ]);
});

it('ends the first week of a plan that starts on Wednesday on that Sunday', () => {
  expect(listPlanWeeks('2027-01-13')[0]).toMatchObject({ startDate: '2027-01-13', endDate: '2027-01-17' });
});

it('does not show a target for today only as the week’s target', () => {
  const profile = buildProfile({
    targets: [
      { effectiveDate: TODAY, proteinG: 110 },
      { effectiveDate: '2027-01-12', proteinG: 80 },
    ],
  });

  const [firstWeek] = listStartedPlanWeeks({
    plan: { startDate: TODAY, focuses: ['routine', 'protein', 'water', 'strength'] },
    profile,
    metrics: listPlannableMetrics({ profile, weightEntries: [] }, TODAY),
    workoutDays: [],
    today: TODAY,
  });

  expect(firstWeek.targets.proteinG).toBe(80);
});
