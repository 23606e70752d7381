import { hasProAccess } from '../hasProAccess';

const ENTITLEMENT = {
  userId: 'user',
  pro: true,
  expiresAt: '2027-03-12T14:00:00.000Z',
  source: 'app_store',
  checkedAt: '2027-03-10T09:00:00-05:00',
};
const CHECKED_AT = new Date(ENTITLEMENT.checkedAt);

it.each([
  ['holds past the expiry date, when the subscription may have renewed', '2027-03-13T14:00:00Z', true],
  ['holds at exactly 7 days, across a daylight saving transition', '2027-03-17T14:00:00Z', true],
  ['ends one second after 7 days', '2027-03-17T14:00:01Z', false],
  ['holds when the rendered time is a minute behind the check', '2027-03-10T13:59:00Z', true],
  ['ends when the clock is set back a year', '2026-03-10T14:00:00Z', false],
])('%s', (_title, now, expectedAccess) => {
  expect(hasProAccess({ entitlement: ENTITLEMENT, userId: 'user', now: new Date(now) })).toBe(expectedAccess);
});

it.each([
  ['without a cached entitlement', null, 'user'],
  ['for a free user', { ...ENTITLEMENT, pro: false }, 'user'],
  ['for another user', ENTITLEMENT, 'otherUser'],
  ['for a visitor', ENTITLEMENT, undefined],
])('is false %s', (_title, entitlement, userId) => {
  expect(hasProAccess({ entitlement, userId, now: CHECKED_AT })).toBe(false);
});
