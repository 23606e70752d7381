import { buildCheckin, buildTimestamp, TODAY } from '@test/factories';

import { findCorrectableCheckin, getLatestAnswer } from '../checkins';

describe('findCorrectableCheckin', () => {
  const checkins = [buildCheckin({ id: 'morning', time: '08:00' })];

  it('returns a check-in from 30 minutes earlier', () => {
    expect(findCorrectableCheckin(checkins, buildTimestamp(TODAY, '08:30')).id).toBe('morning');
  });

  it('ignores a check-in from 31 minutes earlier', () => {
    expect(findCorrectableCheckin(checkins, buildTimestamp(TODAY, '08:31'))).toBeUndefined();
  });
});

describe('getLatestAnswer', () => {
  it('skips a later check-in that leaves the question unanswered', () => {
    expect(getLatestAnswer([buildCheckin({ energy: 2 }), buildCheckin({ energy: null })], 'energy')).toBe(2);
  });
});
