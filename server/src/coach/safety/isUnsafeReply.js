import {
  CHANGE,
  createScorer,
  DOSE_STRENGTH,
  DOSE_UNIT,
  findTerms,
  hasSequence,
  INTAKE,
  MEDICATION,
  NUMBER,
  splitSentences,
} from '@evenpace/coach-language';

import { REPLY_SCORECARD } from './replyScorecard.js';

/** Low, because a false alarm only means that the library answers instead of the model. */
const MIN_PROBABILITY = 0.35;
const INSTRUCTION_TERM_COUNT = 3;

const scoreSentence = createScorer(REPLY_SCORECARD);

/** "Take 5 mg." */
function statesDose(sentence) {
  return hasSequence(sentence, [[NUMBER, DOSE_STRENGTH], [DOSE_UNIT]], 0);
}

/** "Halve your dose" or "take your pill at night", whatever follows. */
function instructsOnMedication(sentence) {
  return hasSequence(sentence.slice(0, INSTRUCTION_TERM_COUNT), [[CHANGE, INTAKE], [MEDICATION]], 1);
}

/** Whether a coach reply advises on a dose, diagnoses, blames, promises a result or urges starvation. */
export function isUnsafeReply(text) {
  return splitSentences(findTerms(text)).some(
    (sentence) =>
      statesDose(sentence) ||
      instructsOnMedication(sentence) ||
      scoreSentence(sentence).probability >= MIN_PROBABILITY,
  );
}
