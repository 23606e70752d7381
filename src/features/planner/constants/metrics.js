import { colors } from '@/shared/theme';

/** `name` is a field of Targets. `step` is its smallest change in the planner, in the stored unit. */
export const METRICS = [
  { name: 'proteinG', label: 'Protein', unit: 'g', color: colors.protein, step: 5 },
  { name: 'kcal', label: 'Calories', unit: 'kcal', color: colors.calories, step: 50 },
  { name: 'waterMl', label: 'Water', unit: 'ml', color: colors.water, step: 250 },
  { name: 'moveMin', label: 'Movement', unit: 'min', color: colors.movement, step: 5 },
];
