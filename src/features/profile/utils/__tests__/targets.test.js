import { buildProfile, TODAY } from '@test/factories';

import { calculateRestingKcal, isUnderweight } from '../body';
import {
  adaptTargetsToProfile,
  getKcalTargetStartDate,
  getTargetsOn,
  replaceTargetsFrom,
} from '../datedTargets';
import { calculateDefaultTargets } from '../defaultTargets';

function calculateTargets({ weightKg = 90, ...overrides }) {
  return calculateDefaultTargets({ profile: buildProfile(overrides), weightKg, date: TODAY });
}

describe('calculateRestingKcal', () => {
  it.each([
    ['female', 1601.5],
    ['unspecified', 1601.5],
    ['male', 1767.5],
  ])('uses the offset for %s', (sex, expectedKcal) => {
    expect(calculateRestingKcal({ sex, weightKg: 90, heightCm: 170, age: 40 })).toBe(expectedKcal);
  });
});

describe('isUnderweight', () => {
  it.each([
    [53.4, true],
    [53.5, false],
  ])('at %d kg and 170 cm is %s', (weightKg, expected) => {
    expect(isUnderweight(weightKg, 170)).toBe(expected);
  });
});

describe('calculateDefaultTargets', () => {
  it.each([
    ['female', 90, 170, 1987, { kcal: 1400, proteinG: 95, waterMl: 2250 }],
    ['female', 65, 152, 1957, { kcal: 1200, proteinG: 75, waterMl: 1750 }],
    ['male', 160, 185, 1992, { kcal: 2600, proteinG: 115, waterMl: 2750 }],
    ['female', 60, 170, 1997, { kcal: 1600, proteinG: 70, waterMl: 1750 }],
  ])('computes targets for %s, %d kg, %d cm, born %d', (sex, weightKg, heightCm, birthYear, expected) => {
    expect(calculateTargets({ sex, weightKg, heightCm, birthYear })).toMatchObject(expected);
  });

  it('applies no deficit to a goal other than weight loss', () => {
    expect(calculateTargets({ goal: 'strength' }).kcal).toBe(1900);
  });

  it('sets 25 minutes of movement for a user with some experience', () => {
    expect(calculateTargets({ workoutPreferences: { experience: 'some' } }).moveMin).toBe(25);
  });

  it.each([
    { healthFlags: ['pregnancy'] },
    { healthFlags: ['breastfeeding'] },
    { healthFlags: ['eating_disorder'] },
    { birthYear: 2010 },
    { weightKg: 53 },
  ])('sets no calorie target for %j', (overrides) => {
    expect(calculateTargets(overrides).kcal).toBeNull();
  });

  it.each(['kidney_disease', 'fluid_limit'])('sets no protein or water target with %s', (flag) => {
    expect(calculateTargets({ healthFlags: [flag] })).toMatchObject({
      kcal: 1400,
      proteinG: null,
      waterMl: null,
    });
  });
});

describe('dated targets', () => {
  it('keeps the old target on the day before a change', () => {
    const datedTargets = replaceTargetsFrom(buildProfile().targets, {
      effectiveDate: TODAY,
      targets: { kcal: 1600 },
    });

    expect(getTargetsOn(datedTargets, '2027-01-10').kcal).toBe(1400);
  });

  it('uses the first targets for a date before setup', () => {
    expect(getTargetsOn(buildProfile().targets, '2026-06-01').kcal).toBe(1400);
  });
});

describe('getKcalTargetStartDate', () => {
  function getStartDate(intermediateKcal) {
    const datedTargets = [
      { effectiveDate: '2027-01-01', kcal: 1400 },
      { effectiveDate: '2027-01-05', kcal: intermediateKcal },
      { effectiveDate: '2027-01-06', kcal: 1400 },
    ];
    return getKcalTargetStartDate(datedTargets, TODAY);
  }

  it('ignores a temporary change', () => {
    expect(getStartDate(1800)).toBe('2027-01-01');
  });

  it('returns the date on which a removed target was entered again', () => {
    expect(getStartDate(null)).toBe('2027-01-06');
  });
});

describe('adaptTargetsToProfile', () => {
  const flaggedProfile = buildProfile({
    healthFlags: ['kidney_disease'],
    targets: [{ effectiveDate: '2027-01-01', kcal: 1400, proteinG: 50, waterMl: null, moveMin: 15 }],
  });

  function adaptTargets(profile, changes) {
    return getTargetsOn(
      adaptTargetsToProfile({ profile, nextProfile: { ...profile, ...changes }, weightKg: 90, today: TODAY }),
      TODAY,
    );
  }

  it('ends the targets that a new health flag rules out', () => {
    expect(adaptTargets(buildProfile(), { healthFlags: ['fluid_limit'] })).toEqual({
      kcal: 1400,
      proteinG: null,
      waterMl: null,
      moveMin: 15,
    });
  });

  it('applies a new health flag to planned targets without dropping them', () => {
    const plannedEntry = {
      effectiveDate: '2027-02-01',
      kcal: 1400,
      proteinG: 95,
      waterMl: 2250,
      moveMin: 30,
    };
    const profile = buildProfile({ targets: [...buildProfile().targets, plannedEntry] });
    const nextProfile = { ...profile, healthFlags: ['pregnancy'] };

    const datedTargets = adaptTargetsToProfile({ profile, nextProfile, weightKg: 90, today: TODAY });

    expect(datedTargets.at(-1)).toEqual({ ...plannedEntry, kcal: null });
  });

  it('keeps a clinician’s figure through an unrelated edit', () => {
    expect(adaptTargets(flaggedProfile, { heightCm: 171 }).proteinG).toBe(50);
  });

  it('restores only the blank targets when a flag is removed', () => {
    expect(adaptTargets(flaggedProfile, { healthFlags: [] })).toMatchObject({ proteinG: 50, waterMl: 2250 });
  });
});
