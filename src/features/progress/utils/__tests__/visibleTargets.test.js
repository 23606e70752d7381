import { buildProfile, TODAY } from '@test/factories';

import { getVisibleTargets } from '../visibleTargets';
import { buildHealthRecords } from './fixtures';

const TARGETS = [
  { effectiveDate: '2027-01-01', proteinG: 80, waterMl: 2250 },
  { effectiveDate: TODAY, proteinG: 50, waterMl: null },
];

function getVisibleTargetsOn(date, healthFlags = []) {
  const records = buildHealthRecords({ profile: buildProfile({ targets: TARGETS, healthFlags }) });
  return getVisibleTargets(records, { date, today: TODAY });
}

it('returns the target that applied on the date', () => {
  expect(getVisibleTargetsOn('2027-01-05').proteinG).toBe(80);
});

it('returns null for a target that has since been removed', () => {
  expect(getVisibleTargetsOn('2027-01-05').waterMl).toBeNull();
});

it.each([
  ['2027-01-05', null],
  [TODAY, 50],
])('returns only the clinician’s figure after a health flag: on %s, %s', (date, expectedProteinG) => {
  expect(getVisibleTargetsOn(date, ['kidney_disease']).proteinG).toBe(expectedProteinG);
});
