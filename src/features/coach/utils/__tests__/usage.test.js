import { describeUsage } from '../usage';

const FREE_USER = {
  usage: { accountId: 'user', tier: 'free', count: 2, limit: 10, resetsAt: '2027-01-12T05:00:00.000Z' },
  accountId: 'user',
  tier: 'free',
  now: new Date('2027-01-11T23:59:00-05:00'),
};

it('subtracts the reported count from the limit', () => {
  expect(describeUsage(FREE_USER)).toBe('8 left today');
});

it.each([
  ['before any reply', { usage: null }, '10 a day'],
  ['from the reset time', { now: new Date('2027-01-12T00:00:00-05:00') }, '10 a day'],
  ['for another account', { accountId: 'other-user' }, '10 a day'],
  ['after an upgrade', { tier: 'pro' }, '100 a day'],
  ['after signing out', { accountId: null, tier: 'visitor' }, '3 messages'],
])('states only the allowance %s', (_situation, changes, expectedText) => {
  expect(describeUsage({ ...FREE_USER, ...changes })).toBe(expectedText);
});
