export const REPS_LIMITS = { min: 1, max: 50 };
export const SET_COUNT_LIMITS = { min: 1, max: 4 };
export const SET_SECONDS_LIMITS = { min: 1, max: 180 };
export const REST_SECONDS_LIMITS = { min: 0, max: 180 };
export const LOAD_KG_LIMITS = { min: 0, max: 300 };
export const MAX_PLAN_TITLE_LENGTH = 40;
