import { parseVocabulary } from '../matching/parseVocabulary.js';

export const NEGATION = parseVocabulary('not, no, never, nobody, nothing, none, neither, nor, rarely, avoid');

/** A noun after one of these is not the object of the verb before it. */
export const OBJECT_BOUNDARY = parseVocabulary(`
  it, them, so, because, cos, as, since, if, when, while, before, after, until, during, and, or, now, i, you,
  for, around, without, than, is, are, was, alongside, mine, one at/with/in/on,
  at/with breakfast/lunch/dinner/supper/food/meals
`);

/** Introduces something that has happened or is settled: "since moving up", "the day after my jab". */
export const BACKGROUND_MARKER = parseVocabulary(`
  since, after, around, just started, has/have just, has, while, whilst, when/once/whenever/after/since i/you,
  every/each/first/last/next/the/whole time i/you
`);

/** Introduces a time, condition or purpose, whose nouns are not the topic: "one or two before bed?". */
export const CIRCUMSTANCE_MARKER = parseVocabulary(
  'so, because, cos, since, if, when, while, before, after, until, at, with, now',
);

/** Follows a verb that has no noun as its object. */
export const NON_OBJECT = [
  ...OBJECT_BOUNDARY,
  ...parseVocabulary(`
    one, that, this, #, to, by, at, from, a week/day/month/few/bit/couple/little, next, today, tonight,
    tomorrow, again, yet, already, early, altogether, completely, slowly, gradually, ok, where i, on, my day,
    those, these, instead, anyway, then, soon, sooner, earlier, later, too, myself, of it/them
  `),
];

export const OBJECT_PRONOUN = parseVocabulary('them, mine, hers, those, one');

/** Precedes a medication that only describes someone's situation: "on Wegovy", "my first jab". */
export const STATUS_MARKER = parseVocabulary(`
  on, on the/these/this, started, starting, first, effect* of, people taking/using, common with, what is
`);
