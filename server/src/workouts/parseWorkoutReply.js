import {
  MAX_EXERCISE_COUNT,
  MAX_TITLE_LENGTH,
  RANGES,
  SECONDS_PER_REP,
  TRANSITION_SECONDS,
} from './workoutLimits.js';
import { isUnsafeReply } from '../coach/safety/isUnsafeReply.js';
import { LanguageModelError } from '../languageModel/LanguageModelError.js';

const SECONDS_PER_MINUTE = 60;
const DEFAULT_TITLE = 'Strength workout';

function isIntegerInRange(value, { minimum, maximum }) {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new LanguageModelError('invalid_json', { cause });
  }
}

function parseTitle(value) {
  const title = typeof value === 'string' ? value.trim() : '';
  if (title === '' || title.length > MAX_TITLE_LENGTH) {
    throw new LanguageModelError('invalid_title');
  }
  // The reply check also refuses harmless titles such as "Step Up", which must not cost the workout.
  return isUnsafeReply(title) ? DEFAULT_TITLE : title;
}

function parseExercise(value, candidateExercises) {
  const candidate = candidateExercises.find(({ id }) => id === value?.exerciseId);
  if (!candidate) throw new LanguageModelError('unknown_exercise');

  const amounts = { sets: value.sets, [candidate.measure]: value.amount, restSec: value.restSec };
  const isValid = Object.entries(amounts).every(([name, amount]) => isIntegerInRange(amount, RANGES[name]));
  if (!isValid) throw new LanguageModelError('amount_out_of_range');
  return { exerciseId: candidate.id, ...amounts };
}

function parseExercises(value, candidateExercises) {
  if (!Array.isArray(value) || value.length === 0 || value.length > MAX_EXERCISE_COUNT) {
    throw new LanguageModelError('invalid_exercise_list');
  }
  const exercises = value.map((exercise) => parseExercise(exercise, candidateExercises));
  const exerciseIds = new Set(exercises.map(({ exerciseId }) => exerciseId));
  if (exerciseIds.size < exercises.length) throw new LanguageModelError('repeated_exercise');
  return exercises;
}

function calculateExerciseSeconds({ sets, reps, seconds, restSec }) {
  const secondsPerSet = seconds ?? reps * SECONDS_PER_REP;
  return TRANSITION_SECONDS + sets * (secondsPerSet + restSec);
}

/** A lower bound: only the app knows which exercises are done on each side, and it checks the time again. */
function calculateMinimumSeconds(exercises) {
  const totalSeconds = exercises.reduce((sum, exercise) => sum + calculateExerciseSeconds(exercise), 0);
  return totalSeconds - exercises.at(-1).restSec;
}

/** Returns the `GeneratedWorkout` of openapi.yaml, or throws a `LanguageModelError`. */
export function parseWorkoutReply(replyText, { candidateExercises, minutesPerSession }) {
  const reply = parseJson(replyText);
  const title = parseTitle(reply?.title);
  const exercises = parseExercises(reply.exercises, candidateExercises);
  if (calculateMinimumSeconds(exercises) > minutesPerSession * SECONDS_PER_MINUTE) {
    throw new LanguageModelError('workout_too_long');
  }
  return { title, exercises };
}
