import { parseVocabulary } from '../matching/parseVocabulary.js';

export const NEGATION = parseVocabulary('not, no, never, nobody, nothing, none, neither, nor, rarely, avoid');

/** A noun after one of these is not the object of the verb before it. */
export const OBJECT_BOUNDARY = parseVocabulary(`
  it, them, so, because, cos, as, since, if, when, while, before, after, until, during, and, or, now, i, you,
  for, around, without, than, is, are, was, alongside
`);

/** Introduces something that has happened or is settled: "since moving up", "the day after my jab". */
export const BACKGROUND_MARKER = parseVocabulary(`
  since, after, around, when/once/whenever/after/since/time i/you, just started, has/have just, has, while,
  whilst
`);

/** Follows a verb that has no noun as its object. */
export const NON_OBJECT = [
  ...OBJECT_BOUNDARY,
  ...parseVocabulary(`
    one, that, this, mine, #, to, by, at, from, a week/day/month/few/bit/couple/little, next, today, tonight,
    tomorrow, again, yet, already, early, altogether, completely, slowly, gradually, ok, where i, on, my day
  `),
];

export const OBJECT_PRONOUN = parseVocabulary('them, mine, hers, those, one');

/** Precedes a medication that only describes someone's situation: "on Wegovy", "my first jab". */
export const STATUS_MARKER = parseVocabulary(`
  on, on the/these/this, started, starting, first, effect* of, people taking/using, common with, what is
`);
