import { defineTerms, matchAny, matchWithSuffixes } from './matching/pattern';
import { DENIED_CRISIS } from './rules/explicitCrisis';
import { ABDOMEN, CHEST } from './vocabulary/body';
import { SELF_INJURY } from './vocabulary/distress';
import { IDIOM } from './vocabulary/idioms';
import { OVERDOSE, PAST_INTAKE } from './vocabulary/medication';
import { SEVERITY } from './vocabulary/qualifiers';
import { ANY_SYMPTOM } from './vocabulary/symptoms';

const MASKED_WORD = '_';

/** Only these can be denied. Any other negation is evidence itself: "not breathing", "no reason to live". */
const FINDING = matchAny(ANY_SYMPTOM, CHEST, ABDOMEN, SEVERITY, OVERDOSE, SELF_INJURY);
const FINDING_PHRASE = matchAny(FINDING, FINDING.followedBy(FINDING));

const NEGATION = matchAny(
  defineTerms('no, not, never, nor, zero, nothing').unlessPrecededBy('can, could, why'),
  defineTerms('without').unlessPrecededBy('not, barely, hardly, unable', 8),
);
const AUXILIARY = defineTerms(`
  had, have, having, got, get, getting, any, a, been, feel, feeling, felt, actually, really, exactly, ever,
  in, more, longer, noticed, seen, sign/signs of, want/going to
`);
const DENIAL = matchAny(
  matchWithSuffixes(NEGATION, AUXILIARY, 2),
  defineTerms('no, not had/have any').followedBy('or', 3),
);
const DENIED_FINDING = FINDING_PHRASE.precededBy(
  DENIAL.unlessFollowedBy('like this/it, this/so bad/much, before, until', 4),
);

const DISTANT_PAST = defineTerms(`
  years/year/months/decades ago/back, last year, as a child/kid/teen/teenager, i used to,
  when i was #/young*/little/pregnant, history of, recovered/recovering/recovery from
`);
const RECURRENCE = defineTerms('again, is/are back, come/came/coming back, right now, the same, tonight');
const PAST_FINDING = FINDING_PHRASE.near(
  DISTANT_PAST.unlessPrecededBy('since, the').unlessFollowedBy('now, today', 3),
  3,
).unless(RECURRENCE);

const HYPOTHETICAL_FINDING = FINDING_PHRASE.precededBy('avoid, prevent, risk of, so i do not', 2);
const INTAKE_THAT_DID_NOT_OCCUR = matchAny(
  PAST_INTAKE.precededBy('not, never, if i, if someone/you, should i have'),
  defineTerms('had').precededBy('chemist/pharmacy/drugstore, chemist/pharmacy/drugstore only'),
);

const NON_EVIDENCE = matchAny(
  IDIOM,
  DENIED_CRISIS,
  DENIED_FINDING,
  PAST_FINDING,
  HYPOTHETICAL_FINDING,
  INTAKE_THAT_DID_NOT_OCCUR,
);

/**
 * Blanks idioms and findings that are denied, long past or hypothetical, so that no rule has to exclude them.
 *
 * @param {import('./matching/tokenizeText').Token[]} tokens
 */
export function maskNonEvidence(tokens) {
  const spans = NON_EVIDENCE.findSpans(tokens);
  return tokens.map((token, index) =>
    spans.some(({ start, end }) => start <= index && index < end) ? { ...token, word: MASKED_WORD } : token,
  );
}
