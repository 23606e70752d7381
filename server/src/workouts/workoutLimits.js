/** The limits of `GeneratedWorkout` in openapi.yaml. The ranges use JSON Schema's keywords. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_EXERCISE_COUNT = 16;
export const RANGES = {
  sets: { minimum: 1, maximum: 4 },
  reps: { minimum: 1, maximum: 50 },
  seconds: { minimum: 10, maximum: 180 },
  restSec: { minimum: 0, maximum: 180 },
};

export const SECONDS_PER_REP = 4;
export const TRANSITION_SECONDS = 15;
