import { buildMeal, buildMovementEntry, buildProfile, TODAY } from '@test/factories';

import { calculateEnergyBalance } from '../calculateEnergyBalance';

function calculateBalance(overrides) {
  return calculateEnergyBalance({
    profile: buildProfile(),
    weightKg: 90,
    date: TODAY,
    meals: [],
    movementEntries: [],
    ...overrides,
  });
}

it('subtracts 1.2 times the resting rate and the movement, to the nearest 10', () => {
  const balance = calculateBalance({
    meals: [buildMeal({ kcal: 1400 })],
    movementEntries: [buildMovementEntry({ kcalEst: 105 })],
  });

  expect(balance.balanceKcal).toBe(-630);
});

it('has no figure when only protein is logged', () => {
  expect(calculateBalance({ meals: [buildMeal({ kcal: null })] }).balanceKcal).toBeNull();
});

it('returns null for a user who gets no calorie guidance', () => {
  expect(calculateBalance({ profile: buildProfile({ healthFlags: ['pregnancy'] }) })).toBeNull();
});
