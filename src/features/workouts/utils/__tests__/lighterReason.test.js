import { buildCheckin } from '@test/factories';

import { findLighterReason } from '../lighterReason';

it.each([
  ['no check-in', [], null],
  ['a low mood alone', [{ mood: 1 }], null],
  ['low energy', [{ energy: 2 }], 'low energy'],
  ['energy that has recovered', [{ energy: 1 }, { energy: 3 }], null],
  ['a side effect', [{ energy: 5, symptoms: [{ name: 'nausea', severity: 'mild' }] }], 'side effects'],
])('finds the reason for a lighter workout after %s', (_description, checkins, expectedReason) => {
  expect(findLighterReason(checkins.map(buildCheckin))).toBe(expectedReason);
});
