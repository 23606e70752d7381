import { buildDoseLog, buildPillSchedule, buildSchedule, TODAY } from '@test/factories';

import { describeScheduleStart, describeSkippedDose } from '../describe';

describe('describeScheduleStart', () => {
  it('names the next Monday for a Monday schedule that applies from Tuesday', () => {
    expect(describeScheduleStart(buildSchedule({ startDate: '2027-01-12' }), TODAY)).toBe('Starts on Jan 18');
  });

  it('names the start date of a daily schedule', () => {
    expect(describeScheduleStart(buildPillSchedule({ startDate: '2027-01-12' }), TODAY)).toBe(
      'Starts tomorrow',
    );
  });
});

describe('describeSkippedDose', () => {
  it('names the date of a dose that was skipped in advance', () => {
    const log = buildDoseLog({ dueDate: '2027-01-18', status: 'skipped' });

    expect(describeSkippedDose(log, TODAY)).toBe('The dose due on Jan 18 is logged as skipped');
  });
});
