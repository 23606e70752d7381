import { combineSentences, isUnused, selectVariant } from './passages.js';

/** For a message that the library did not understand, which may describe an emergency. */
export const GENERAL_CARE_NOTES = combineSentences(
  [
    'If a symptom is new or worrying, contact your clinician, and get urgent care if it is severe or sudden.',
    'For anything medical, ask your clinician, or get urgent care if it feels severe or sudden.',
    'A symptom that lasts is one for your clinician, and a severe or sudden one needs urgent care.',
    'If you feel very unwell, get urgent care now, and take milder worries to your clinician.',
  ],
  [
    'If you feel unsafe, call your emergency number or a crisis line (988 in the US).',
    'If you might harm yourself, call a crisis line (988 in the US) or your emergency number now.',
    "If you're in distress, a crisis line (988 in the US) or your emergency number can help at any hour.",
  ],
);

/** Deliberately broad: a false match only adds a note, and the phone's detector may have missed the message. */
const WARNING_SIGNS = [
  {
    pattern:
      /\b(chest|breastbone|ribs|breathe|collapsed|unconscious|passed out|fainted|seizure|jerking|numb|slurr\w+|vision|yellow|hives|swollen|swelling|bleed\w*|agony|overdose\w*|hypo|insulin)\b/i,
    requiredPhrase: 'urgent care',
  },
  {
    pattern:
      /\b(suicid\w+|die|dead|death|unalive|self.harm\w*|(kill|cut|harm)\w* myself|end(ing)? (it|my life)|(worth|on|of) living|be alive|won.?t wake|hopeless|worthless)\b/i,
    requiredPhrase: 'crisis line',
  },
];

/** Returns the phrase that a reply must contain for each warning sign in `messageText`. */
export function listRequiredCarePhrases(messageText) {
  return WARNING_SIGNS.filter(({ pattern }) => pattern.test(messageText)).map((sign) => sign.requiredPhrase);
}

/** Appends a general care note unless `replyText` contains each of `requiredPhrases`. */
export function appendMissingCareNote(replyText, requiredPhrases, coachTexts) {
  const isNoteMissing = requiredPhrases.some((phrase) => !replyText.includes(phrase));
  return isNoteMissing ? `${replyText}\n\n${selectVariant(GENERAL_CARE_NOTES, coachTexts)}` : replyText;
}

/** A note about urgent care is repeated when a message raises its subject again, as it may have worsened. */
export function selectCareNote({ careNote, hasUrgentCareNote }, turn) {
  const shouldRepeat = Boolean(turn.topic) && hasUrgentCareNote;
  return shouldRepeat || isUnused(careNote, turn.coachTexts) ? careNote : null;
}
