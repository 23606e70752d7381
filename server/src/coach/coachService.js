import { listUrgedTargets } from './model/targetChecks.js';
import { runWorkerTask } from './workerThread.js';
import { ApiError } from '../http/ApiError.js';
import { LanguageModelError } from '../languageModel/LanguageModelError.js';

const FREE_HISTORY_TURN_COUNT = 6;

function createLimitError({ tier, usage }) {
  return new ApiError({
    status: 429,
    code: `${tier}_limit_reached`,
    message: `The ${tier} limit of ${usage.limit} messages is reached`,
    resetsAt: usage.resetsAt ?? undefined,
  });
}

function createAlternative(urgedTargets, text) {
  return urgedTargets.length > 0 ? { urgedTargets, text } : undefined;
}

export function createCoachService({ quotaService, languageModel, logger }) {
  /** Rejects with a `LanguageModelError` when the model fails or its reply must not be shown. */
  async function requestModelText(prompt, summary) {
    const text = await languageModel.generateText(prompt);
    const rejectionCode = await runWorkerTask('findRejectionCode', { text, summary });
    if (rejectionCode) throw new LanguageModelError(rejectionCode);
    return text;
  }

  async function selectReply({ libraryReply, prompt }, summary) {
    const { text, actions, urgedTargets, neutralText } = libraryReply;
    const fallbackReply = {
      text,
      source: 'library',
      actions,
      alternative: createAlternative(urgedTargets, neutralText),
    };
    if (!prompt) return fallbackReply;

    try {
      const modelText = await requestModelText(prompt, summary);
      // The model can urge the subject of the message without naming it, so the library's targets count too.
      const modelTargets = summary ? [] : [...new Set([...urgedTargets, ...listUrgedTargets(modelText)])];
      return {
        text: modelText,
        source: 'model',
        actions,
        alternative: createAlternative(modelTargets, neutralText),
      };
    } catch (error) {
      if (!(error instanceof LanguageModelError)) throw error;
      logger.warn({ reason: error.code }, 'Using the library reply instead of the language model');
      return fallbackReply;
    }
  }

  /** Returns the `CoachReply` of openapi.yaml. */
  async function answerMessage({ claims, ipAddress, timeZone, text, history = [], summary }) {
    const reservation = await quotaService.reserveMessage({ claims, timeZone, ipAddress });
    const { usage, isGranted } = reservation;
    const isPro = reservation.tier === 'pro';
    const recentHistory = isPro ? history : history.slice(-FREE_HISTORY_TURN_COUNT);
    const conversation = { text, history: recentHistory, summary, isPro };
    try {
      const plan = await runWorkerTask('planReply', {
        conversation,
        hasLanguageModel: Boolean(languageModel),
      });
      // Referrals and the missed-day reply ignore the limit, so that a safety question never gets an upsell.
      if (plan.referralText) return { text: plan.referralText, source: 'safety', actions: [], usage };
      if (!isGranted && !plan.isMissedDay) throw createLimitError(reservation);
      return { ...(await selectReply(plan, summary)), usage };
    } catch (error) {
      if (isGranted) await reservation.refund();
      throw error;
    }
  }

  return { answerMessage };
}
