import { buildCoachPrompt } from './buildCoachPrompt.js';
import { hasTargetConflict } from './targetChecks.js';
import { LanguageModelError } from '../../languageModel/LanguageModelError.js';
import { isUnsafeReply } from '../safety/index.js';

// The app sends each reply back as a history turn, which has this limit in openapi.yaml.
const MAX_REPLY_LENGTH = 2000;

/** Rejects with a `LanguageModelError` when the model fails or its reply must not be shown. */
export async function requestModelReply(languageModel, conversation) {
  const text = await languageModel.generateText(buildCoachPrompt(conversation));
  if (text.length > MAX_REPLY_LENGTH) throw new LanguageModelError('reply_too_long');
  if (isUnsafeReply(text)) throw new LanguageModelError('unsafe_reply');
  if (hasTargetConflict(text, conversation.summary)) throw new LanguageModelError('target_conflict');
  return text;
}
