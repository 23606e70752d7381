import { logUnexpectedError } from '@/api/ApiError';

import { convertGeneratedPlan, generateLocalPlan, listAllowedExercises } from '../utils/planning';

/** The request names no limitation: it lists only the exercises that are already allowed. */
function createRequest(preferences) {
  const { goal, experience, minutesPerSession } = preferences;
  const candidateExercises = listAllowedExercises(preferences).map(({ id, name, category, measure }) => ({
    id,
    name,
    category,
    measure,
  }));
  return { goal, experience, minutesPerSession, candidateExercises };
}

/** Returns null when the request fails or its reply is unusable. */
async function requestPlan({ api, preferences }) {
  try {
    return convertGeneratedPlan({
      reply: await api.generateWorkout(createRequest(preferences)),
      preferences,
    });
  } catch (error) {
    logUnexpectedError(error);
    return null;
  }
}

/** Returns the server's plan, or else a local one with `isLocal` set. */
export async function generatePlan({ api, preferences, seed }) {
  const serverPlan = await requestPlan({ api, preferences });
  if (serverPlan) return { ...serverPlan, isLocal: false };
  return { ...generateLocalPlan({ ...preferences, seed }), isLocal: true };
}
