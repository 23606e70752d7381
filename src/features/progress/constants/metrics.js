import { colors } from '@/shared/theme';

/** Keyed by the field of DayTotals, which is also the field of Targets where the metric has a target. */
export const METRICS = {
  proteinG: { label: 'Protein', color: colors.protein },
  waterMl: { label: 'Water', color: colors.water },
  kcal: { label: 'Calories', color: colors.calories },
  moveMin: { label: 'Movement', color: colors.movement },
  balanceKcal: { label: 'Energy balance', color: colors.textSoft },
  mood: { label: 'Mood', color: colors.mood, scaleMax: 5 },
  energy: { label: 'Energy', color: colors.mood, scaleMax: 5 },
  symptoms: { label: 'Side effects', color: colors.medication },
};

const MEAL_FORM = { label: 'Add meal', routeName: 'MealForm' };
const WATER_FORM = { label: 'Add water', routeName: 'WaterForm' };
const MOVEMENT_FORM = { label: 'Add movement', routeName: 'MovementForm' };
const CHECKIN_FORM = { label: 'Check in', routeName: 'CheckinForm' };

/** `form` is where an empty chart sends the user. */
export const WEEK_METRIC_OPTIONS = [
  { value: 'proteinG', label: 'Protein', form: MEAL_FORM },
  { value: 'waterMl', label: 'Water', form: WATER_FORM },
  { value: 'kcal', label: 'Calories', form: MEAL_FORM },
  { value: 'moveMin', label: 'Move', accessibilityLabel: 'Movement', form: MOVEMENT_FORM },
  { value: 'balanceKcal', label: 'Balance', accessibilityLabel: 'Energy balance', form: MEAL_FORM },
  { value: 'mood', label: 'Mood', form: CHECKIN_FORM },
];
