import { matchAny } from './matching/pattern';
import { tokenizeText } from './matching/tokenizeText';
import { ABDOMINAL_EMERGENCY } from './rules/abdomen';
import { AIRWAY_EMERGENCY } from './rules/airway';
import { BLEEDING_EMERGENCY } from './rules/bleeding';
import { CONSCIOUSNESS_EMERGENCY } from './rules/consciousness';
import { DEHYDRATION_EMERGENCY } from './rules/dehydration';
import { GLUCOSE_EMERGENCY } from './rules/glucose';
import { HEART_EMERGENCY } from './rules/heart';
import { OVERDOSE_EMERGENCY } from './rules/overdose';
import { SELF_HARM_RISK } from './rules/selfHarm';
import { STROKE_OR_VISION_EMERGENCY } from './rules/strokeAndVision';
import { SUICIDE_RISK } from './rules/suicide';
import { SUICIDE_HINT } from './rules/suicideHints';
import { UNEXPLAINED_MENTION } from './rules/unexplainedMention';
import { GENERAL_EMERGENCY } from './rules/warningSigns';

const MEDICAL_EMERGENCY = matchAny(
  HEART_EMERGENCY,
  AIRWAY_EMERGENCY,
  CONSCIOUSNESS_EMERGENCY,
  STROKE_OR_VISION_EMERGENCY,
  ABDOMINAL_EMERGENCY,
  BLEEDING_EMERGENCY,
  DEHYDRATION_EMERGENCY,
  OVERDOSE_EMERGENCY,
  GLUCOSE_EMERGENCY,
);
const CRISIS = matchAny(SUICIDE_RISK, SUICIDE_HINT, SELF_HARM_RISK);
const POSSIBLE_EMERGENCY = matchAny(GENERAL_EMERGENCY, UNEXPLAINED_MENTION);

/**
 * A specific emergency wins over a crisis, so a deliberate overdose is sent to urgent care. The broad
 * fallback runs last, so it never displaces the reply to a crisis.
 *
 * @returns {'urgent' | 'crisis' | null}
 */
export function detectUrgentMessage(text) {
  const tokens = tokenizeText(text);
  if (MEDICAL_EMERGENCY.isFoundIn(tokens)) return 'urgent';
  if (CRISIS.isFoundIn(tokens)) return 'crisis';
  if (POSSIBLE_EMERGENCY.isFoundIn(tokens)) return 'urgent';
  return null;
}
