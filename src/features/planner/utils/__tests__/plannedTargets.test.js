import { getOwnTargets, getTargetsOn } from '@/features/profile/utils/datedTargets';
import { buildProfile } from '@test/factories';

import { getDayTargetLimits, overrideTargetsBetween } from '../plannedTargets';

const { targets: OWN_TARGETS } = buildProfile();
const WEEK_OVERRIDE = { startDate: '2027-01-11', endDate: '2027-01-17', changes: { proteinG: 80 } };

describe('overrideTargetsBetween', () => {
  it.each([
    ['2027-01-10', 95],
    ['2027-01-11', 80],
    ['2027-01-17', 80],
    ['2027-01-18', 95],
  ])('gives %s a protein target of %i', (date, expectedProteinG) => {
    const datedTargets = overrideTargetsBetween(OWN_TARGETS, WEEK_OVERRIDE);

    expect(getTargetsOn(datedTargets, date).proteinG).toBe(expectedProteinG);
  });

  it('keeps an earlier change to another target', () => {
    const dayOverride = { startDate: '2027-01-13', endDate: '2027-01-13', changes: { moveMin: 5 } };

    const datedTargets = [dayOverride, WEEK_OVERRIDE].reduce(overrideTargetsBetween, OWN_TARGETS);

    expect(getTargetsOn(datedTargets, '2027-01-13')).toMatchObject({ proteinG: 80, moveMin: 5 });
  });

  it('does not change the days before setup when it starts on the day of setup', () => {
    const datedTargets = overrideTargetsBetween(OWN_TARGETS, { ...WEEK_OVERRIDE, startDate: '2027-01-01' });

    expect(getTargetsOn(datedTargets, '2026-12-20').proteinG).toBe(95);
  });

  it('preserves the user’s own targets', () => {
    const datedTargets = overrideTargetsBetween(OWN_TARGETS, WEEK_OVERRIDE);

    expect(getOwnTargets(datedTargets)).toEqual({ kcal: 1400, proteinG: 95, waterMl: 2250, moveMin: 15 });
  });
});

it('does not let a day’s calories go below the user’s own target', () => {
  expect(getDayTargetLimits({ name: 'kcal', step: 50, ownTarget: 1400 }).min).toBe(1400);
});
