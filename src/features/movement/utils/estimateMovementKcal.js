import { MINUTES_PER_HOUR } from '@/shared/utils/dates';

/** Metabolic equivalents: kcal per kg per hour. Only strength varies with intensity. */
const MET_BY_TYPE = { walking: 3.5, stretching: 2.3, other: 4 };
const STRENGTH_MET_BY_INTENSITY = { light: 3.5, moderate: 5, hard: 6 };

export function estimateMovementKcal({ type, intensity, minutes, weightKg }) {
  const met = type === 'strength' ? STRENGTH_MET_BY_INTENSITY[intensity] : MET_BY_TYPE[type];
  return Math.round((met * weightKg * minutes) / MINUTES_PER_HOUR);
}
