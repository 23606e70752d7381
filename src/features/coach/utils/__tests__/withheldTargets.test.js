import { buildProfile, TODAY } from '@test/factories';

import {
  describeClinicianLimits,
  listSuitableActions,
  listWithheldTargets,
  selectReplyText,
} from '../withheldTargets';

describe('listWithheldTargets', () => {
  it.each([
    [{}, []],
    [{ healthFlags: ['kidney_disease'] }, ['proteinG', 'waterMl']],
    [{ healthFlags: ['pregnancy'] }, ['kcal']],
    [{ birthYear: 2011 }, ['kcal']],
  ])('for a profile with %j returns %j', (overrides, expectedTargets) => {
    const profile = buildProfile(overrides);

    expect(listWithheldTargets({ profile, weightKg: 90, date: TODAY })).toEqual(expectedTargets);
  });
});

describe('describeClinicianLimits', () => {
  it('returns null when no target is withheld', () => {
    expect(describeClinicianLimits([])).toBeNull();
  });

  it('does not mention calories to a user without a calorie target', () => {
    expect(describeClinicianLimits(['kcal'])).toBe(
      'Follow your clinician’s advice and limits on food and weight. They come before anything here.',
    );
  });
});

describe('selectReplyText', () => {
  const reply = {
    text: 'Drink more.',
    alternative: { urgedTargets: ['waterMl'], text: 'Ask your clinician.' },
  };

  it('returns the alternative when an urged target is withheld', () => {
    expect(selectReplyText(reply, ['proteinG', 'waterMl'])).toBe('Ask your clinician.');
  });

  it('returns the text when only another target is withheld', () => {
    expect(selectReplyText(reply, ['kcal'])).toBe('Drink more.');
  });
});

describe('listSuitableActions', () => {
  it('leaves out an action for a withheld target', () => {
    expect(listSuitableActions(['add_water', 'log_meal'], ['waterMl'])).toMatchObject([
      { value: 'log_meal' },
    ]);
  });

  it('leaves out an action of a newer server', () => {
    expect(listSuitableActions(['log_sleep'], [])).toEqual([]);
  });
});
