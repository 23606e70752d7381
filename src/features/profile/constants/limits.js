export const WEIGHT_KG_LIMITS = { min: 30, max: 350 };
export const HEIGHT_CM_LIMITS = { min: 100, max: 250 };
export const AGE_LIMITS = { min: 12, max: 120 };
export const SESSION_MINUTES_LIMITS = { min: 10, max: 60 };

export const TARGET_LIMITS = {
  kcal: { min: 800, max: 6000 },
  proteinG: { min: 10, max: 300 },
  waterMl: { min: 250, max: 6000 },
  moveMin: { min: 1, max: 600 },
};
