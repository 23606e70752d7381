import { clampNumber, roundToStep } from '@/shared/utils/numbers';

import {
  calculateAge,
  calculateRestingKcal,
  calculateWeightAtBmi,
  EVERYDAY_ACTIVITY_FACTOR,
  isUnderweight,
} from './body';

const ADULT_AGE = 18;
const OVERWEIGHT_BMI = 25;
/** Protein and water scale with weight only up to this index. */
const REFERENCE_BMI = 27.5;

const DEFICIT_KCAL = 500;
const MIN_KCAL_BY_SEX = { female: 1200, unspecified: 1200, male: 1500 };
const KCAL = { step: 50, max: 3000 };
const PROTEIN_G = { perKg: 1.2, step: 5, min: 60, max: 120 };
const WATER_ML = { perKg: 30, step: 250, min: 1500, max: 3000 };
const MOVE_MIN_BY_EXPERIENCE = { new: 15, some: 25 };

const CALORIE_FLAGS = ['pregnancy', 'breastfeeding', 'eating_disorder'];
const PROTEIN_AND_WATER_FLAGS = ['kidney_disease', 'fluid_limit'];

function hasAnyFlag(profile, flags) {
  return profile.healthFlags.some((flag) => flags.includes(flag));
}

/** When false, the app suggests no calorie target, shows no energy balance and does not praise weight loss. */
export function isCalorieGuidanceSuitable({ profile, weightKg, date }) {
  return (
    !hasAnyFlag(profile, CALORIE_FLAGS) &&
    calculateAge(profile.birthYear, date) >= ADULT_AGE &&
    !isUnderweight(weightKg, profile.heightCm)
  );
}

/** When false, protein and water targets come only from the user's clinician. */
export function isProteinAndWaterGuidanceSuitable(profile) {
  return !hasAnyFlag(profile, PROTEIN_AND_WATER_FLAGS);
}

function calculateKcalTarget({ profile, weightKg, date }) {
  const { goal, sex, heightCm, birthYear } = profile;
  const restingKcal = calculateRestingKcal({ sex, weightKg, heightCm, age: calculateAge(birthYear, date) });
  const hasDeficit = goal === 'weight_loss' && weightKg >= calculateWeightAtBmi(OVERWEIGHT_BMI, heightCm);
  const kcal = restingKcal * EVERYDAY_ACTIVITY_FACTOR - (hasDeficit ? DEFICIT_KCAL : 0);
  return clampNumber(roundToStep(kcal, KCAL.step), { min: MIN_KCAL_BY_SEX[sex], max: KCAL.max });
}

/** @returns {import('../schema').Targets} */
export function calculateDefaultTargets({ profile, weightKg, date }) {
  const referenceKg = Math.min(weightKg, calculateWeightAtBmi(REFERENCE_BMI, profile.heightCm));
  const proteinG = roundToStep(PROTEIN_G.perKg * referenceKg, PROTEIN_G.step);
  const waterMl = Math.floor((WATER_ML.perKg * referenceKg) / WATER_ML.step) * WATER_ML.step;
  const hasKcal = isCalorieGuidanceSuitable({ profile, weightKg, date });
  const hasProteinAndWater = isProteinAndWaterGuidanceSuitable(profile);
  return {
    kcal: hasKcal ? calculateKcalTarget({ profile, weightKg, date }) : null,
    proteinG: hasProteinAndWater ? clampNumber(proteinG, PROTEIN_G) : null,
    waterMl: hasProteinAndWater ? clampNumber(waterMl, WATER_ML) : null,
    moveMin: MOVE_MIN_BY_EXPERIENCE[profile.workoutPreferences.experience],
  };
}
