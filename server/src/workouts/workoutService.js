import { buildWorkoutPrompt } from './buildWorkoutPrompt.js';
import { parseWorkoutReply } from './parseWorkoutReply.js';
import { ApiError } from '../http/ApiError.js';
import { LanguageModelError } from '../languageModel/LanguageModelError.js';

export function createWorkoutService({ rateLimiter, languageModel }) {
  async function requestWorkout({ email, workoutRequest }) {
    if (!languageModel) throw new LanguageModelError('not_configured');

    await rateLimiter.countRequest(['WORKOUTS_PER_USER'], { email });
    const replyText = await languageModel.generateText(buildWorkoutPrompt(workoutRequest));
    return parseWorkoutReply(replyText, workoutRequest);
  }

  /** There is no fallback here, because the app builds the plan itself after a 503. */
  async function generateWorkout({ email, workoutRequest }) {
    try {
      return await requestWorkout({ email, workoutRequest });
    } catch (cause) {
      if (!(cause instanceof LanguageModelError)) throw cause;
      throw new ApiError({
        status: 503,
        code: 'model_unavailable',
        message: 'No workout from the language model',
        cause,
      });
    }
  }

  return { generateWorkout };
}
