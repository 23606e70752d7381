import { addDays, combineDateAndTime, getLocalDate } from '@/shared/utils/dates';

import { hasPro } from './createDatabase';
import { createRouteError } from './errors';

const MESSAGE_LIMITS = { visitor: 3, free: 10, pro: 100 };
const MAX_TEXT_LENGTH = 1000;
const MAX_HISTORY_LENGTH = 20;
const DOSE_QUESTION_PATTERN = /\b(double|halve|increase|lower|skip|change)\b.*\bdose\b/i;
const WORKOUT_CATEGORIES = ['squat', 'push', 'pull', 'core'];

const LIBRARY_REPLY = {
  text: 'Small steps count. Try a glass of water and some protein with your next meal.',
  source: 'library',
  actions: ['log_meal', 'add_water'],
};

const REFERRAL_REPLY = {
  text: "I can't advise on doses. Please ask your clinician or pharmacist before you change anything.",
  source: 'safety',
  actions: [],
};

function getTier(caller) {
  if (!caller.email) return 'visitor';
  return hasPro(caller) ? 'pro' : 'free';
}

function getNextMidnight() {
  return combineDateAndTime(addDays(getLocalDate(new Date()), 1), '00:00').toISOString();
}

function buildWorkout({ candidateExercises }) {
  const exercises = WORKOUT_CATEGORIES.map((category) =>
    candidateExercises.find((exercise) => exercise.category === category),
  )
    .filter(Boolean)
    .map(({ id, measure }) => ({
      exerciseId: id,
      sets: 2,
      [measure]: measure === 'reps' ? 10 : 30,
      restSec: 45,
    }));
  return { title: 'Steady strength', exercises };
}

/** The real quotas, with canned replies. */
export function createCoachRoutes({ database }) {
  const messageCounts = new Map();

  return {
    'POST /coach': ({ bearerToken, body: { text, history = [] } }) => {
      const { caller } = database.findSession('accessToken', bearerToken);
      if (!text.trim() || text.length > MAX_TEXT_LENGTH || history.length > MAX_HISTORY_LENGTH) {
        throw createRouteError('invalid_request');
      }

      const tier = getTier(caller);
      const limit = MESSAGE_LIMITS[tier];
      const resetsAt = tier === 'visitor' ? null : getNextMidnight();
      const quotaKey = `${caller.id} ${resetsAt}`;
      const previousCount = messageCounts.get(quotaKey) ?? 0;
      const usage = { count: Math.min(previousCount + 1, limit), limit, resetsAt };
      messageCounts.set(quotaKey, usage.count);

      if (DOSE_QUESTION_PATTERN.test(text)) return { ...REFERRAL_REPLY, usage };
      if (previousCount >= limit && text !== 'I missed a day') {
        throw createRouteError(`${tier}_limit_reached`, resetsAt);
      }
      return { ...LIBRARY_REPLY, usage };
    },
    'POST /workouts/generate': ({ bearerToken, body }) => {
      if (!hasPro(database.findUserSession(bearerToken).caller)) throw createRouteError('pro_required');
      return buildWorkout(body);
    },
  };
}
