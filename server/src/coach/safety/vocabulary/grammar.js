import { defineTerms, matchAny } from '../matching/pattern.js';

export const NEGATION = defineTerms('not, no, never, nobody, nothing, none, neither, nor, without');

const FUNCTION_WORD = defineTerms(`
  it, them, me, mine, one, myself, now, yet, soon, sooner, early, earlier, already, again, altogether,
  completely, suddenly, gradually, faster, quicker, slower, slowly, quickly, further, by, from, safely,
  instead, anyway, today, tonight, tomorrow, this/next week/month/time, the next/following week/day, every,
  a bit/little/level/notch/step, cold turkey, for, at, to, until, till, before, after, over, during, while,
  once, when, if, because, cos, even, though, although, despite, unless, rather, just, like, as, since, so,
  and, or, then, too, without, out, help, is, would, i, please
`);

export const CONTENT_WORD = defineTerms('*').unlessPartOf(FUNCTION_WORD);

/** Words that can stand between a verb and its object: "skip this week's shot". */
const OBJECT_MODIFIER = defineTerms(`
  my, your, their, me, the, a, an, this, that, these, next, last, one, two, #, some, both, all, of, on, to,
  from, with, taking, using, doing, having, current, usual, weekly, daily, morning, evening, night, nightly,
  second, first, week, weeks, todays, tonights, tomorrows, mondays, tuesdays, wednesdays, thursdays, fridays,
  saturdays, sundays, own, whole, full, half, lower, higher, smaller, bigger, lowest, highest, starting,
  starter, old, previous, missed, same, new, extra, another, few, couple, oral, long, acting, weight, loss,
  back, over, blood, about, less, more
`);

/** Matches a verb whose direct object is `object`, which "jab" is not in "skip breakfast on jab day". */
export function matchVerbWithObject(verb, object) {
  const withOneModifier = OBJECT_MODIFIER.followedBy(object);
  const withTwoModifiers = OBJECT_MODIFIER.followedBy(withOneModifier);
  const withThreeModifiers = OBJECT_MODIFIER.followedBy(withTwoModifiers);
  return matchAny(verb).followedBy(matchAny(object, withOneModifier, withTwoModifiers, withThreeModifiers));
}
