import { buildWeightEntry, TODAY } from '@test/factories';

import { calculateTrendChange, listTrendPoints } from '../weightTrend';
import { buildWeightSeries } from './fixtures';

const listAllPoints = (weightEntries) =>
  listTrendPoints({ weightEntries, startDate: '2020-01-01', endDate: TODAY });

describe('listTrendPoints', () => {
  it('returns a flat trend for equal weights', () => {
    const points = listAllPoints(buildWeightSeries([90, 90]));

    expect(points.map((point) => point.trendKg)).toEqual([90, 90]);
  });

  it('follows a steady loss across irregular gaps without lag', () => {
    const points = listAllPoints([
      buildWeightEntry({ date: '2026-12-22', kg: 90 }),
      buildWeightEntry({ date: '2026-12-23', kg: 89.9 }),
      buildWeightEntry({ date: '2027-01-01', kg: 89 }),
      buildWeightEntry({ date: '2027-01-11', kg: 88 }),
    ]);

    expect(points.at(-1).trendKg).toBeCloseTo(88, 1);
  });

  it('moves 0.4 kg for a one-day rise of 2 kg', () => {
    const points = listAllPoints(buildWeightSeries([...Array(30).fill(90), 92]));

    expect(points.at(-1).trendKg).toBeCloseTo(90.4, 1);
  });

  it('restarts from the first weigh-in after a long gap', () => {
    const points = listAllPoints(buildWeightSeries([100, 85], 180));

    expect(points.map((point) => point.trendKg)).toEqual([100, 85]);
  });

  it('gives a weigh-in the same trend in every range', () => {
    const weightEntries = buildWeightSeries([...Array(30).fill(90), 92]);

    const [point] = listTrendPoints({ weightEntries, startDate: TODAY, endDate: TODAY });

    expect(point.trendKg).toBeCloseTo(90.4, 1);
  });

  it('downsamples five years and keeps both ends', () => {
    const points = listAllPoints(buildWeightSeries(Array(1826).fill(90)));

    expect([points.length, points[0].date, points.at(-1).date]).toEqual([93, '2022-01-12', '2027-01-11']);
  });
});

describe('calculateTrendChange', () => {
  it('compares the latest weigh-in with the one a period before it', () => {
    const weightEntries = buildWeightSeries([93, 92, 91, 90], 7);

    const change = calculateTrendChange({ weightEntries, today: '2027-01-14', periodDays: 7 });

    expect(change).toEqual({ changeKg: expect.closeTo(-1, 1), dayCount: 7 });
  });

  it.each([
    ['there is no weigh-in', [], TODAY],
    ['the weigh-ins span under half the period', buildWeightSeries([91, 90], 3), TODAY],
    ['the latest weigh-in is older than the period', buildWeightSeries([91, 90], 7), '2027-01-19'],
  ])('returns null when %s', (_, weightEntries, today) => {
    expect(calculateTrendChange({ weightEntries, today, periodDays: 7 })).toBeNull();
  });
});
