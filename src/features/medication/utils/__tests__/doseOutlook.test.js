import { buildDoseLog, buildPillSchedule, buildSchedule, buildTimestamp } from '@test/factories';

import { getDoseOutlook } from '../doseOutlook';

function summarizeOutlook({ schedules = [buildSchedule()], doseLogs = [], now }) {
  const { candidates, isCertain, missedOccurrence } = getDoseOutlook({
    schedules,
    doseLogs,
    now: new Date(now),
  });
  return {
    dueDates: candidates.map((occurrence) => occurrence.dueDate),
    isCertain,
    missedDate: missedOccurrence?.dueDate,
  };
}

describe('daily schedule', () => {
  const eveningSchedules = [buildPillSchedule({ time: '22:00' })];

  it('names last night’s dose at 00:20', () => {
    expect(summarizeOutlook({ schedules: eveningSchedules, now: '2027-01-12T00:20' })).toMatchObject({
      dueDates: ['2027-01-11'],
      isCertain: true,
    });
  });

  it('names today’s 07:00 dose at 06:45 although yesterday’s is unlogged', () => {
    expect(
      summarizeOutlook({ schedules: [buildPillSchedule({ time: '07:00' })], now: '2027-01-12T06:45' }),
    ).toMatchObject({ dueDates: ['2027-01-12'], isCertain: true });
  });

  it('names both doses when neither is within 4 hours', () => {
    expect(summarizeOutlook({ schedules: eveningSchedules, now: '2027-01-12T07:00' })).toMatchObject({
      dueDates: ['2027-01-11', '2027-01-12'],
      isCertain: false,
    });
  });

  it('does not offer yesterday’s dose once today’s is logged', () => {
    const doseLogs = [buildDoseLog({ dueDate: '2027-01-12' })];

    expect(
      summarizeOutlook({ schedules: eveningSchedules, doseLogs, now: '2027-01-12T21:00' }).dueDates,
    ).toEqual(['2027-01-13']);
  });

  it('does not reopen an earlier dose when travel west repeats its date', () => {
    const doseLogs = [buildDoseLog({ dueDate: '2027-01-12', takenAt: '2027-01-12T08:00:00+13:00' })];

    expect(
      summarizeOutlook({ schedules: [buildPillSchedule()], doseLogs, now: '2027-01-11T23:00' }).dueDates,
    ).toEqual(['2027-01-13']);
  });

  it('names the first pill of a switch that precedes the due date of an early injection', () => {
    const schedules = [
      buildSchedule({ endDate: '2027-01-14' }),
      buildPillSchedule({ startDate: '2027-01-17' }),
    ];
    const doseLogs = [
      buildDoseLog({ dueDate: '2027-01-18', takenAt: buildTimestamp('2027-01-14', '20:00') }),
    ];

    expect(summarizeOutlook({ schedules, doseLogs, now: '2027-01-17T09:00' }).dueDates).toEqual([
      '2027-01-17',
    ]);
  });

  it('reports yesterday’s missed dose beside today’s', () => {
    expect(summarizeOutlook({ schedules: [buildPillSchedule()], now: '2027-01-12T09:00' })).toMatchObject({
      dueDates: ['2027-01-12'],
      missedDate: '2027-01-11',
    });
  });
});

describe('weekly schedule', () => {
  it('names the late dose, not next week’s, while it is due', () => {
    expect(summarizeOutlook({ now: '2027-01-13T20:00' })).toMatchObject({
      dueDates: ['2027-01-11'],
      isCertain: true,
    });
  });

  it('is uncertain before the day of the next dose', () => {
    expect(summarizeOutlook({ now: '2027-01-15T09:00' })).toMatchObject({
      dueDates: ['2027-01-18'],
      isCertain: false,
    });
  });

  it('moves past a dose that was taken a day early', () => {
    const doseLogs = [buildDoseLog({ takenAt: buildTimestamp('2027-01-10', '20:00') })];

    expect(summarizeOutlook({ doseLogs, now: '2027-01-11T09:00' }).dueDates).toEqual(['2027-01-18']);
  });

  it('keeps this week’s dose open when next week’s is skipped in advance', () => {
    const doseLogs = [buildDoseLog({ dueDate: '2027-01-18', status: 'skipped' })];

    expect(summarizeOutlook({ doseLogs, now: '2027-01-11T09:00' }).dueDates).toEqual(['2027-01-11']);
  });

  it('drops the missed dose once a later one is logged', () => {
    expect(
      summarizeOutlook({ doseLogs: [buildDoseLog({ dueDate: '2027-01-18' })], now: '2027-01-18T09:00' })
        .missedDate,
    ).toBeUndefined();
  });

  it('finds the first dose of a schedule that starts in three weeks', () => {
    expect(
      summarizeOutlook({ schedules: [buildSchedule({ startDate: '2027-02-01' })], now: '2027-01-11T09:00' })
        .dueDates,
    ).toEqual(['2027-02-01']);
  });
});
