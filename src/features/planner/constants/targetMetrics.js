import { METRICS } from '@/features/progress/constants/metrics';

/** `name` is a field of Targets. `step` is its smallest change in the planner, in the stored unit. */
export const TARGET_METRICS = [
  { ...METRICS.proteinG, name: 'proteinG', unit: 'g', step: 5 },
  { ...METRICS.kcal, name: 'kcal', unit: 'kcal', step: 50 },
  { ...METRICS.waterMl, name: 'waterMl', unit: 'ml', step: 250 },
  { ...METRICS.moveMin, name: 'moveMin', unit: 'min', step: 5 },
];
