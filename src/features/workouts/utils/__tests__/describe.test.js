import { buildPlanExercise } from '../../__tests__/fixtures';
import { describeCompletedSets, describePrescription } from '../describe';

describe('describePrescription', () => {
  it.each([
    ['split_squat', { sets: 2, amount: 8, restSec: 45 }, '2 × 8 reps each side · 45 s rest'],
    ['heel_dig', { sets: 1, amount: 120, restSec: 0 }, 'Warm-up · 2 min'],
    ['heel_dig', { sets: 2, amount: 30, restSec: 0 }, '2 × 30 s'],
    ['calf_stretch', { sets: 1, amount: 30, restSec: 0 }, 'Cool-down · 30 s each side'],
  ])('describes %s with %j as "%s"', (exerciseId, prescription, expectedText) => {
    expect(describePrescription(buildPlanExercise(exerciseId, prescription))).toBe(expectedText);
  });
});

describe('describeCompletedSets', () => {
  it('counts equal sets', () => {
    const sets = [8, 8, 6].map((reps) => ({ exerciseId: 'sit_to_stand', reps, loadKg: null }));

    expect(describeCompletedSets(sets, 'kg')).toBe('2 × 8 reps · 6 reps');
  });

  it('splits 81 seconds into minutes and seconds', () => {
    const sets = [{ exerciseId: 'heel_dig', seconds: 81, loadKg: null }];

    expect(describeCompletedSets(sets, 'kg')).toBe('1 min 21 s');
  });
});
