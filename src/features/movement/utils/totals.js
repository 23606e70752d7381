import { sumBy } from '@/shared/utils/arrays';

export function sumMovement(movementEntries) {
  return {
    minutes: sumBy(movementEntries, (entry) => entry.minutes),
    kcal: sumBy(movementEntries, (entry) => entry.kcalEst),
  };
}
