import * as fc from 'fast-check';

import { TODAY } from '@test/factories';

import { listDateTicks, listWeightTicks } from '../chartAxes';
import { layOutWeightChart } from '../weightChartLayout';
import { listTrendPoints } from '../weightTrend';
import { buildWeightSeries } from './fixtures';

function layOutEntries(weightEntries, overrides) {
  const points = listTrendPoints({ weightEntries, startDate: weightEntries[0].date, endDate: TODAY });
  return layOutWeightChart({
    points,
    medicationChanges: [],
    endDate: TODAY,
    unit: 'kg',
    width: 216,
    height: 100,
    ...overrides,
  });
}

describe('layOutWeightChart', () => {
  it('spaces weigh-ins by date', () => {
    const { points } = layOutEntries(['2027-01-01', '2027-01-02', TODAY].map((date) => ({ date, kg: 90 })));

    expect(points.map((point) => point.x)).toEqual([8, 28, 208]);
  });

  it('centres a single weigh-in', () => {
    expect(layOutEntries(buildWeightSeries([90])).points).toMatchObject([{ x: 108, y: 50 }]);
  });

  it('draws equal weights as a flat line', () => {
    expect(layOutEntries(buildWeightSeries([90, 90])).points).toMatchObject([{ trendY: 50 }, { trendY: 50 }]);
  });

  it('labels only the later of two close marks', () => {
    const medicationChanges = [
      { date: '2027-01-05', label: '5 mg' },
      { date: '2027-01-06', label: '7.5 mg' },
    ];

    const { marks } = layOutEntries(buildWeightSeries([90, 89], 10), { medicationChanges });

    expect(marks.map((mark) => mark.labelBox)).toEqual([null, { left: 108, width: 108, align: 'left' }]);
  });

  it('keeps every point of any history inside the plot', () => {
    const weightsArbitrary = fc.array(fc.double({ min: 30, max: 350, noNaN: true }), { minLength: 1 });

    fc.assert(
      fc.property(
        weightsArbitrary,
        fc.integer({ min: 1, max: 400 }),
        fc.constantFrom('kg', 'lb', 'st'),
        (kgs, intervalDays, unit) => {
          const { points } = layOutEntries(buildWeightSeries(kgs, intervalDays), { unit });
          return points.every(
            ({ x, y, trendY }) => x > 0 && x < 216 && Math.min(y, trendY) > 0 && Math.max(y, trendY) < 100,
          );
        },
      ),
      { seed: 1 },
    );
  });
});

it.each([
  ['kg', ['84', '86', '88', '90', '92']],
  ['lb', ['185', '190', '195', '200']],
  ['st', ['13 st 2', '13 st 6', '13 st 10', '14 st', '14 st 4']],
])('pads the weight axis to round values of %s', (unit, expectedLabels) => {
  expect(listWeightTicks([90, 84.6], unit).map((tick) => tick.label)).toEqual(expectedLabels);
});

it.each([
  ['2027-01-11', ['Jan 11']],
  ['2026-12-12', ['Dec 15', 'Dec 23', 'Dec 31', 'Jan 8']],
  ['2026-10-12', ['Nov', 'Dec', 'Jan']],
  ['2026-01-11', ['Apr', 'Jul', 'Oct', '2027']],
  ['2022-01-12', ['2023', '2024', '2025', '2026', '2027']],
])('labels the date axis from %s', (startDate, expectedLabels) => {
  expect(listDateTicks(startDate, TODAY).map((tick) => tick.label)).toEqual(expectedLabels);
});
