import { parseVocabulary } from '../parseVocabulary.js';

export const INABILITY = parseVocabulary(`
  can not, could not, unable, barely, hardly, struggle, trouble, difficulty, difficult, hard to, impossible,
  too weak
`);

export const NEGATION = parseVocabulary(`
  no, not, never, none, nothing, nor, neither, without, zero, nowt, nobody, no one, noone
`);

export const FIRST_PERSON = parseVocabulary('i, me, my, mine, we, our');

export const SECOND_PERSON = parseVocabulary('you, your, yours, yourself');

export const THIRD_PERSON = parseVocabulary(`
  he, she, him, her, his, they, their, someone, somebody, everyone, everybody
`);

export const OBJECT_PRONOUN = parseVocabulary('it, them, one, this, that');

export const PROPOSAL = parseVocabulary(`
  should i, can i, could i, shall i, may i, do i, can we, should we, can he, can she, should he, should she,
  ok to, okay to, alright to, fine to, safe to, is it ok, is it okay, would it, would you, what if, if i,
  am i, thinking of, time to, worth, need to, ought
`);

export const QUESTION_WORD = parseVocabulary('what, how, why, when, where, who');

export const ADVICE_REQUEST = parseVocabulary(`
  tip, idea, suggestion, advice, recommend, trick, hack, option, alternative, how do, how can, how to,
  what helps, ways, best, good, easy, gentle, simple, quick
`);

export const CONDITIONAL = parseVocabulary('if, whether, unless, in case, avoid, prevent, hypothetically');

export const CONTRAST = parseVocabulary('but, though, although, however, just, only');

export const ALTERNATIVE = parseVocabulary('or, vs, versus, instead, rather than, than');
