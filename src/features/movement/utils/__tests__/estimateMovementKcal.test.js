import { estimateMovementKcal } from '../estimateMovementKcal';

it.each([
  ['moderate', 'walking', 140],
  ['hard', 'walking', 140],
  ['light', 'strength', 140],
  ['moderate', 'strength', 200],
  ['hard', 'strength', 240],
  ['light', 'stretching', 92],
  ['moderate', 'other', 160],
])('estimates 30 minutes of %s %s at 80 kg as %d kcal', (intensity, type, expectedKcal) => {
  expect(estimateMovementKcal({ type, intensity, minutes: 30, weightKg: 80 })).toBe(expectedKcal);
});
