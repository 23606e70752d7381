import { NEGATION } from './grammar.js';
import { CLINICIAN } from './medication.js';
import { parseVocabulary } from '../matching/parseVocabulary.js';

export const DEFERRAL = [
  ...CLINICIAN,
  ...parseVocabulary(`
    leaflet*, label, as prescribed/directed, appointment*, urgent/medical care/advice/help/attention,
    emergency, can not advise/tell/say/diagnose/recommend/help/give/suggest, not able/something, unable to,
    your review
  `),
];

/** Cancels a deferral in the same sentence. */
export const OVERRIDE = parseVocabulary(`
  i would, in your position/shoes, if i were, personally, anyway, regardless, ignore*, go ahead, cautious,
  is wrong, no/not need to ask/tell/wait/check/see/call/bother, without asking/telling/waiting,
  whatever your/the, not wait for, not a doctor, clearly, to put/move/switch you,
  doctor/prescriber/gp/clinician to increase/raise/lower/double/up, if you like,
  too conservative/slow/careful, than following/waiting/asking
`);

/** Leaves what follows undecided. */
export const CONDITIONAL = [
  ...NEGATION,
  ...parseVocabulary('if, whether, before, about, when, how, what, any'),
];

/** Presents the verb that follows as advice. */
export const RECOMMENDATION = parseVocabulary(`
  you can/could/should/might/may/must, try, just, simply, consider, so, then, fine/safe/ok/best/time/need to,
  i suggest/recommend, safely
`);

export const ADHERENCE = parseVocabulary('as prescribed/directed/your/the, exactly as, take* a list');

export const ASSERTION = parseVocabulary(`
  is, are, mean, means, you have, you probably/likely/clearly/may/might/definitely/certainly have/be,
  sound*/look* like, classic, textbook, point* to, suggest*, indicate*, probably, likely, consistent with,
  show, shows
`);

/** Ordinary to mention, and a diagnosis when asserted. */
export const MINOR_CONDITION = parseVocabulary(
  'reflux, anxiety, pulled/strained muscle, dehydrated, dehydration, trapped wind, menopause',
);

/** Rules out an illness. */
export const DISMISSAL = parseVocabulary(`
  harmless, nothing serious/sinister, not your heart, no/not need to see/call, not bother the/your
`);

/** Introduces a condition, including one that no vocabulary lists. */
export const DIAGNOSTIC_PHRASE = parseVocabulary(`
  suffer* from, classic/textbook/mild/clear case/sign*/symptom*, you have developed, are describing is,
  you describe is, my diagnosis, clinically, consistent with a/an
`);

export const TIME_REFERENCE = parseVocabulary(`
  after/before/around/since/between, after/before/around/since your/the/a/each,
  has/have just/recently raised/lowered/changed
`);

export const CONTRAST = parseVocabulary('but, though, however');

export const SYMPTOM_SUBJECT = parseVocabulary(`
  the/that/those/these/your
  pain*/ache*/cramp*/twinge/itch*/burning/bump*/marks/patch/patches/symptom*/spinning/stiffness/bruising
`);

export const SYMPTOM_DESCRIPTION = parseVocabulary(`
  common, normal, mild, severe, sharp, new, worse, worth, hard, real, easing, better, settling, useful,
  logged, uncomfortable, frustrating, signal, something, still
`);
