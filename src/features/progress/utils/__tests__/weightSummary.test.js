import { buildProfile, TODAY } from '@test/factories';

import { summarizeWeight } from '../weightSummary';
import { buildWeightSeries } from './fixtures';

function summarizeWeeklyWeights(kgs, profileOverrides) {
  return summarizeWeight({
    profile: buildProfile(profileOverrides),
    weightEntries: buildWeightSeries(kgs, 7),
    today: TODAY,
  });
}

it('returns the change, weekly rate and goal distance of a steady loss', () => {
  expect(summarizeWeeklyWeights([90, 89.5, 89, 88.5, 88], { goalWeightKg: 75 })).toEqual({
    trendKg: expect.closeTo(88, 1),
    changeKg: expect.closeTo(-2, 1),
    changePercent: expect.closeTo(-2.2, 1),
    weeklyRateKg: expect.closeTo(-0.5, 1),
    goalDistanceKg: expect.closeTo(13, 1),
    isLossFast: false,
    shouldHighlightLoss: true,
  });
});

it.each([
  ['1.6 kg a week for four weeks', [90, 88.4, 86.8, 85.2, 83.6], true],
  ['1.5 kg a week for four weeks', [90, 88.5, 87, 85.5, 84], false],
  ['2 kg a week for three weeks', [90, 88, 86, 84], false],
])('classifies a loss of %s', (_, kgs, isLossFast) => {
  expect(summarizeWeeklyWeights(kgs)).toMatchObject({ isLossFast, shouldHighlightLoss: !isLossFast });
});

it('gives no encouragement to lose weight when calorie guidance is unsuitable', () => {
  const summary = summarizeWeeklyWeights([90, 89], { healthFlags: ['eating_disorder'], goalWeightKg: 70 });

  expect(summary).toMatchObject({ shouldHighlightLoss: false, goalDistanceKg: null });
});

it('returns a goal distance of 0 below the goal', () => {
  expect(summarizeWeeklyWeights([79], { goalWeightKg: 80 }).goalDistanceKg).toBe(0);
});

it('measures the distance to a goal above the start weight', () => {
  expect(summarizeWeeklyWeights([91], { goalWeightKg: 95 }).goalDistanceKg).toBe(4);
});
