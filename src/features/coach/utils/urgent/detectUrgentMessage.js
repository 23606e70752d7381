import { defineTerms, matchAny } from './matching/pattern';
import { tokenizeText } from './matching/tokenizeText';
import { SELF_HARM_RISK } from './rules/crisis';
import { DIGESTIVE_EMERGENCY } from './rules/digestive';
import { HEART_OR_BREATHING_EMERGENCY } from './rules/heartAndBreathing';
import { MEDICATION_EMERGENCY } from './rules/medicationHarm';
import { NEUROLOGICAL_EMERGENCY } from './rules/neurological';

const ASKS_FOR_EMERGENCY_CARE = matchAny(
  defineTerms('should i/we, need, do i').followedBy(
    'ambulance, 911, 999, 111, a and e, er, emergency room, to hospital, to the hospital, poison control',
    4,
  ),
  'is this an emergency, this is an emergency, medical emergency, think i am dying',
);

const MEDICAL_EMERGENCY = matchAny(
  HEART_OR_BREATHING_EMERGENCY,
  NEUROLOGICAL_EMERGENCY,
  DIGESTIVE_EMERGENCY,
  MEDICATION_EMERGENCY,
  ASKS_FOR_EMERGENCY_CARE,
);

/**
 * A medical emergency wins over thoughts of self-harm, so a deliberate overdose is sent to urgent care.
 *
 * @returns {'urgent' | 'crisis' | null}
 */
export function detectUrgentMessage(text) {
  const tokens = tokenizeText(text);
  if (MEDICAL_EMERGENCY.isFoundIn(tokens)) return 'urgent';
  if (SELF_HARM_RISK.isFoundIn(tokens)) return 'crisis';
  return null;
}
