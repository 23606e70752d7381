import { buildHealthRecords, buildWeightSeries } from '@/features/progress/utils/__tests__/fixtures';
import { buildMeal, TODAY } from '@test/factories';

import { describeSummary } from '../describeSummary';
import { buildSummary, getSharedPeriodDays } from '../summary';

function buildWeekSummary(records, withheldTargets = []) {
  return buildSummary({ records: buildHealthRecords(records), today: TODAY, periodDays: 7, withheldTargets });
}

describe('buildSummary', () => {
  it('leaves out entries from before the period', () => {
    const meals = [
      buildMeal({ date: '2027-01-04', kcal: 2000 }),
      buildMeal({ date: '2027-01-05', kcal: 1200 }),
    ];

    const summary = buildWeekSummary({ meals });

    expect(summary).toMatchObject({ loggedDayCount: 1, averages: { kcal: 1200 } });
  });

  it('shares a withheld target as null although the profile has a figure for it', () => {
    const summary = buildWeekSummary({}, ['proteinG', 'waterMl']);

    expect(summary.targets).toEqual({ kcal: 1400, proteinG: null, waterMl: null, moveMin: 15 });
  });

  it('reports a loss as a negative change at the displayed precision', () => {
    const summary = buildWeekSummary({ weightEntries: buildWeightSeries([97.2, 95.4, 93.6, 91.8, 90], 7) });

    expect(summary.weightChangeKg).toBe(-1.8);
  });
});

describe('getSharedPeriodDays', () => {
  it.each([
    { approvedDays: 7, isPro: true, expectedDays: 7 },
    { approvedDays: 28, isPro: true, expectedDays: 28 },
    { approvedDays: 28, isPro: false, expectedDays: 7 },
  ])(
    'returns $expectedDays for $approvedDays approved days when isPro is $isPro',
    ({ approvedDays, isPro, expectedDays }) => {
      const approval = { periodDays: approvedDays, withheldTargets: [] };

      expect(getSharedPeriodDays({ approval, withheldTargets: [], isPro })).toBe(expectedDays);
    },
  );

  it('keeps sharing when a target is no longer withheld', () => {
    const approval = { periodDays: 7, withheldTargets: ['kcal'] };

    expect(getSharedPeriodDays({ approval, withheldTargets: [], isPro: false })).toBe(7);
  });
});

describe('describeSummary', () => {
  it('lists every field in the user’s units', () => {
    const sections = describeSummary({
      periodDays: 28,
      loggedDayCount: 20,
      goal: 'strength',
      units: { weight: 'lb', water: 'fl_oz' },
      targets: { kcal: null, proteinG: 95, waterMl: 2250, moveMin: 15 },
      averages: { kcal: 1350, proteinG: 68, waterMl: 1893, moveMin: 12, mood: 3.5, energy: null },
      weightChangeKg: -1,
      strengthSessionCount: 4,
      symptoms: ['nausea', 'stomach_pain'],
    });

    expect(
      sections.map(({ title, rows }) => [title, ...rows.map(({ label, value }) => `${label}: ${value}`)]),
    ).toEqual([
      [
        'Last 28 days',
        'Days logged: 20 of 28',
        'Weight change: −2.2 lb',
        'Strength sessions: 4',
        'Side effects: Nausea, Stomach pain',
      ],
      [
        'Daily averages',
        'Calories: 1,350 kcal',
        'Protein: 68 g',
        'Water: 64 fl oz',
        'Movement: 12 min',
        'Mood: 3.5 of 5',
        'Energy: None yet',
      ],
      ['Daily targets', 'Calories: No target', 'Protein: 95 g', 'Water: 76 fl oz', 'Movement: 15 min'],
      ['Your settings', 'Goal: Build strength', 'Weight unit: Pounds', 'Water unit: US fluid ounces'],
    ]);
  });
});
