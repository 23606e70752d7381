import { buildSchedule, TODAY } from '@test/factories';

import { buildMedicationReminder } from '../../__tests__/fixtures';
import { describeDoseTiming, describeTiming, describeTodayStatus } from '../describe';

describe('describeTiming', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], /^Every day at 8:00\sAM$/],
    [[1, 2, 3, 4, 5, 6], /^Every day but Sun at 8:00\sAM$/],
    [[5, 4, 3, 2, 1], /^Weekdays at 8:00\sAM$/],
    [[0, 6], /^Weekends at 8:00\sAM$/],
    [[0, 3], /^Wed, Sun at 8:00\sAM$/],
    [[2], /^Tuesdays at 8:00\sAM$/],
  ])('names the weekdays %j', (weekdays, expectedPattern) => {
    expect(describeTiming({ times: ['08:00'], weekdays })).toMatch(expectedPattern);
  });

  it('summarises more than three times', () => {
    const text = describeTiming({ times: ['08:00', '10:00', '12:00', '14:00'], weekdays: [2] });

    expect(text).toMatch(/^Tuesdays · 4 times from 8:00\sAM to 2:00\sPM$/);
  });
});

describe('describeDoseTiming', () => {
  it('names a future start date', () => {
    const text = describeDoseTiming(buildSchedule({ startDate: '2027-01-25' }), TODAY);

    expect(text).toMatch(/^Mondays at 8:00\sAM · starts on Jan 25$/);
  });

  it('says that the reminder is paused without an active schedule', () => {
    expect(describeDoseTiming(undefined, TODAY)).toBe('Paused while no doses are scheduled');
  });
});

describe('describeTodayStatus', () => {
  it.each([
    [true, 'Logged'],
    [false, 'Not logged yet'],
  ])('describes a past dose with isLogged %s as "%s"', (isLogged, expectedText) => {
    const text = describeTodayStatus({ reminder: buildMedicationReminder(), remainingCount: 0, isLogged });

    expect(text).toBe(expectedText);
  });
});
