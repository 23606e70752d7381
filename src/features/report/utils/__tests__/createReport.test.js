import { buildHealthRecords, buildWeightSeries } from '@/features/progress/utils/__tests__/fixtures';
import {
  buildCheckin,
  buildDoseLog,
  buildMeal,
  buildMovementEntry,
  buildSchedule,
  TODAY,
} from '@test/factories';

import { createReport } from '../createReport';
import { describeMedication } from '../describeReport';
import { renderReport } from '../document/renderReport';

function createFourWeekReport(overrides) {
  return createReport(buildHealthRecords(overrides), {
    startDate: '2026-12-15',
    endDate: TODAY,
    now: new Date('2027-01-11T09:00'),
  });
}

describe('createReport', () => {
  it('groups the doses of the period by status, and leaves out one that is still due', () => {
    const report = createFourWeekReport({
      schedules: [buildSchedule({ startDate: '2026-12-07' })],
      doseLogs: [
        buildDoseLog({ dueDate: '2026-12-14' }),
        buildDoseLog({ dueDate: '2026-12-21' }),
        buildDoseLog({ dueDate: '2026-12-28', status: 'skipped' }),
      ],
    });

    expect(report.doseDates).toEqual({
      taken: ['2026-12-21'],
      skipped: ['2026-12-28'],
      missed: ['2027-01-04'],
    });
  });

  it('lists the strengths used in the period, with the date each began', () => {
    const report = createFourWeekReport({
      doseLogs: [
        buildDoseLog({ dueDate: '2026-12-07', doseStrength: '2.5 mg' }),
        buildDoseLog({ dueDate: '2026-12-14', doseStrength: '5 mg' }),
        buildDoseLog({ dueDate: '2026-12-21', doseStrength: '5 mg' }),
      ],
    });

    expect(report.medicationPeriods).toMatchObject([{ strength: '5 mg', startDate: '2026-12-14' }]);
  });

  it('measures the weight change within the period', () => {
    expect(createFourWeekReport({ weightEntries: buildWeightSeries([95, 90, 88], 20) }).weightChangeKg).toBe(
      -2,
    );
  });

  it('averages protein over finished days', () => {
    const meals = [buildMeal({ date: '2027-01-05', proteinG: 80 }), buildMeal({ proteinG: 10 })];

    expect(createFourWeekReport({ meals }).proteinG).toEqual({ average: 80, dayCount: 1 });
  });

  it('counts guided and manual strength entries as sessions', () => {
    const movementEntries = [
      buildMovementEntry({ type: 'strength', sessionId: 'session' }),
      buildMovementEntry({ type: 'strength' }),
      buildMovementEntry({ type: 'walking' }),
    ];

    expect(createFourWeekReport({ movementEntries }).strengthSessionCount).toBe(2);
  });

  it('counts a side effect once a day, at its highest severity', () => {
    const checkins = ['moderate', 'mild'].map((severity) =>
      buildCheckin({ symptoms: [{ name: 'nausea', severity }] }),
    );

    expect(createFourWeekReport({ checkins }).sideEffects).toEqual([
      {
        label: 'Nausea',
        dayCount: 1,
        dayCountBySeverity: { mild: 0, moderate: 1, severe: 0 },
        lastDate: '2027-01-11',
      },
    ]);
  });

  it('lists a severe side effect before a more frequent mild one', () => {
    const nausea = { name: 'nausea', severity: 'mild' };
    const checkins = [
      buildCheckin({ date: '2027-01-10', symptoms: [nausea] }),
      buildCheckin({ symptoms: [nausea, { name: 'vomiting', severity: 'severe' }] }),
    ];

    expect(createFourWeekReport({ checkins }).sideEffects).toMatchObject([
      { label: 'Vomiting' },
      { label: 'Nausea' },
    ]);
  });
});

describe('describeMedication', () => {
  it('names the current schedule before the first dose', () => {
    const report = createFourWeekReport({
      schedules: [buildSchedule({ name: 'Wegovy', doseStrength: '0.25 mg' })],
    });

    expect(describeMedication(report)).toBe('Wegovy · 0.25 mg');
  });

  it('does not count a strength that was filled in later as a change', () => {
    const report = createFourWeekReport({
      doseLogs: [
        buildDoseLog({ dueDate: '2026-12-21', medicationName: 'Mounjaro' }),
        buildDoseLog({ dueDate: '2026-12-28', medicationName: 'Mounjaro', doseStrength: '2.5 mg' }),
        buildDoseLog({ dueDate: '2027-01-04', medicationName: 'Mounjaro', doseStrength: '5 mg' }),
      ],
    });

    expect(describeMedication(report)).toBe('Mounjaro · 5 mg · 1 change');
  });
});

describe('renderReport', () => {
  it('escapes the user’s text wherever it appears', () => {
    const text = '"><i>&';
    const report = createFourWeekReport({
      schedules: [buildSchedule({ name: text, doseStrength: text })],
      doseLogs: [
        buildDoseLog({ dueDate: '2027-01-04', doseStrength: '5 mg' }),
        buildDoseLog({ medicationName: text, doseStrength: text }),
      ],
      weightEntries: buildWeightSeries([90, 89], 10),
      checkins: [buildCheckin({ symptoms: [{ name: text, severity: 'mild' }] })],
    });

    const markup = renderReport(report);

    expect(markup).toContain('<td>&quot;&gt;&lt;i&gt;&amp;</td>');
    expect(markup).not.toContain('<i>');
  });

  it('says when the logs start, if that is after the start of the period', () => {
    expect(renderReport(createFourWeekReport())).toContain('Logs start on Jan 1, 2027');
  });

  it('leaves out notes', () => {
    const report = createFourWeekReport({
      doseLogs: [buildDoseLog({ note: 'Private' })],
      checkins: [buildCheckin({ note: 'Private' })],
    });

    expect(renderReport(report)).not.toContain('Private');
  });

  it.each([[[]], [[90]], [[90, 90]]])('prints no invalid value for the weights %j', (kgs) => {
    const report = createFourWeekReport({ weightEntries: buildWeightSeries(kgs) });

    expect(renderReport(report)).not.toMatch(/NaN|Infinity|undefined|null/);
  });

  it('says how many side effects did not fit', () => {
    const symptoms = Array.from({ length: 32 }, (_, index) => ({
      name: `Imported ${index}`,
      severity: 'mild',
    }));

    const markup = renderReport(createFourWeekReport({ checkins: [buildCheckin({ symptoms })] }));

    expect(markup).toContain('Not shown: 2 other side effects.');
  });
});
