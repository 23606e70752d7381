import { getYear } from '@/shared/utils/dates';

const UNDERWEIGHT_BMI = 18.5;
const SEX_OFFSET_KCAL = { male: 5, female: -161, unspecified: -161 };

/** Scales the resting rate to a day without logged movement. */
export const EVERYDAY_ACTIVITY_FACTOR = 1.2;

/** Only the birth year is known, so this is the age reached during the year of `date`. */
export function calculateAge(birthYear, date) {
  return getYear(date) - birthYear;
}

/** Returns the weight at which a person of `heightCm` has a body mass index of `bmi`. */
export function calculateWeightAtBmi(bmi, heightCm) {
  return bmi * (heightCm / 100) ** 2;
}

export function isUnderweight(weightKg, heightCm) {
  return weightKg < calculateWeightAtBmi(UNDERWEIGHT_BMI, heightCm);
}

/** The Mifflin-St Jeor equation, unrounded. */
export function calculateRestingKcal({ sex, weightKg, heightCm, age }) {
  return 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSET_KCAL[sex];
}
