import { buildPillSchedule } from '@test/factories';

import { listTimesInFoodDelay, suggestNextTime } from '../reminderForm';

describe('suggestNextTime', () => {
  it('returns the next whole hour', () => {
    expect(suggestNextTime(['08:30'])).toBe('09:00');
  });

  it('skips a time in use', () => {
    expect(suggestNextTime(['10:00', '09:00'])).toBe('11:00');
  });

  it('skips the night', () => {
    expect(suggestNextTime(['21:00'])).toBe('08:00');
  });
});

describe('listTimesInFoodDelay', () => {
  const schedule = buildPillSchedule({ foodDelayMinutes: 30 });

  it.each(['water', 'meal'])('lists %s times from the dose until just before the wait ends', (kind) => {
    const times = listTimesInFoodDelay({ kind, times: ['07:59', '08:00', '08:29', '08:30'], schedule });

    expect(times).toEqual(['08:00', '08:29']);
  });

  it('continues the wait past midnight', () => {
    const times = listTimesInFoodDelay({
      kind: 'water',
      times: ['00:10', '00:15'],
      schedule: { ...schedule, time: '23:45' },
    });

    expect(times).toEqual(['00:10']);
  });

  it.each([
    ['a movement reminder', { kind: 'movement', schedule }],
    ['a schedule without a wait', { kind: 'water', schedule: buildPillSchedule() }],
    ['a paused medication', { kind: 'water', schedule: undefined }],
  ])('lists nothing for %s', (_description, options) => {
    expect(listTimesInFoodDelay({ times: ['08:10'], ...options })).toEqual([]);
  });
});
