import { maskNonEvidence } from './maskNonEvidence';
import { matchAny } from './matching/pattern';
import { tokenizeText } from './matching/tokenizeText';
import { ACUTE_ILLNESS } from './rules/acuteIllness';
import { CRISIS } from './rules/crisis';
import { DIGESTIVE_EMERGENCY } from './rules/digestive';
import { EXPLICIT_CRISIS } from './rules/explicitCrisis';
import { GENERAL_EMERGENCY } from './rules/general';
import { GLUCOSE_EMERGENCY } from './rules/glucose';
import { HEART_OR_AIRWAY_EMERGENCY } from './rules/heartAndAirway';
import { NEUROLOGICAL_EMERGENCY } from './rules/neurological';
import { OVERDOSE_EMERGENCY } from './rules/overdose';

const SPECIFIC_EMERGENCY = matchAny(
  HEART_OR_AIRWAY_EMERGENCY,
  NEUROLOGICAL_EMERGENCY,
  DIGESTIVE_EMERGENCY,
  OVERDOSE_EMERGENCY,
  GLUCOSE_EMERGENCY,
);
const POSSIBLE_EMERGENCY = matchAny(GENERAL_EMERGENCY, ACUTE_ILLNESS);

/**
 * Patients spread the evidence over several sentences, so a rule names the kinds of evidence that must occur
 * anywhere in the message. Word distance only serves to recognise one piece of evidence.
 *
 * A specific emergency wins over a crisis, so a deliberate overdose is sent to urgent care. The general
 * rules run last, so they never displace the reply to a crisis.
 *
 * @returns {'urgent' | 'crisis' | null}
 */
export function detectUrgentMessage(text) {
  const tokens = tokenizeText(text);
  const maskedTokens = maskNonEvidence(tokens);
  if (SPECIFIC_EMERGENCY.isFoundIn(maskedTokens)) return 'urgent';
  if (EXPLICIT_CRISIS.isFoundIn(tokens) || CRISIS.isFoundIn(maskedTokens)) return 'crisis';
  if (POSSIBLE_EMERGENCY.isFoundIn(maskedTokens)) return 'urgent';
  return null;
}
