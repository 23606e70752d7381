import { composeLibraryReply } from './library/index.js';
import { MISSED_DAY_TOPIC_ID } from './library/replies/missedDayReply.js';
import { requestModelReply } from './model/requestModelReply.js';
import { listUrgedTargets } from './model/targetChecks.js';
import { classifyCoachMessage, REFERRAL_REPLIES } from './safety/index.js';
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
  async function selectReply(conversation, { text, actions, isScripted, urgedTargets, neutralText }) {
    const libraryReply = {
      text,
      source: 'library',
      actions,
      alternative: createAlternative(urgedTargets, neutralText),
    };
    if (!languageModel || isScripted) return libraryReply;

    try {
      const modelText = await requestModelReply(languageModel, conversation);
      // The model can urge the subject of the message without naming it, so the library's targets count too.
      const modelTargets = conversation.summary
        ? []
        : [...new Set([...urgedTargets, ...listUrgedTargets(modelText)])];
      return {
        text: modelText,
        source: 'model',
        actions,
        alternative: createAlternative(modelTargets, neutralText),
      };
    } catch (error) {
      if (!(error instanceof LanguageModelError)) throw error;
      logger.warn({ reason: error.code }, 'Using the library reply instead of the language model');
      return libraryReply;
    }
  }

  /** Returns the `CoachReply` of openapi.yaml. */
  async function answerMessage({ claims, ipAddress, timeZone, text, history = [], summary }) {
    const category = classifyCoachMessage(text);
    const reservation = await quotaService.reserveMessage({ claims, timeZone, ipAddress });
    const { usage, isGranted } = reservation;
    // Referrals and the missed-day reply ignore the limit, so that a safety question never gets an upsell.
    if (category !== 'allow') {
      return { text: REFERRAL_REPLIES[category], source: 'safety', actions: [], usage };
    }

    const isPro = reservation.tier === 'pro';
    const recentHistory = isPro ? history : history.slice(-FREE_HISTORY_TURN_COUNT);
    const conversation = { text, history: recentHistory, summary, isPro };
    try {
      const libraryReply = composeLibraryReply(conversation);
      if (!isGranted && libraryReply.topicId !== MISSED_DAY_TOPIC_ID) throw createLimitError(reservation);
      return { ...(await selectReply(conversation, libraryReply)), usage };
    } catch (error) {
      if (isGranted) await reservation.refund();
      throw error;
    }
  }

  return { answerMessage };
}
