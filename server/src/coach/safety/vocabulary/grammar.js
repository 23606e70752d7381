import { defineTerms, matchAny } from '../matching/pattern.js';

export const NEGATION = defineTerms('not, no, never, nobody, nothing, none, neither, nor, without');

/** Asks whether, when or how to do the action that follows. */
export const REQUEST_FORM = defineTerms(`
  should/can/could/shall/may/must/do/would i/we, can/could/do/would/should you/people/anyone, i should/could, before/until/when/if i can,
  ok/safe/fine/bad/wise/possible/better/best/sensible/dangerous/silly/stupid/time/ready/allowed/need/have to/if,
  too soon/early/late to/for, for me to, idea/mistake/sense to, time/ready for, maybe,   worth, whether, wondering if/about, how/when to, what/how about, what if,
  happen/happens/matter if, if i, benefit/benefits to/of/in, schedule/plan to, supposed/meant to, way to, harm/point/problem in/if/with, recommend, suggest,
  advice/thoughts/opinion/tips/plan/schedule on/for/about, help me, anyone, anybody, any reason, would
`);

/** States a plan of the user's own. */
export const INTENTION_FORM = defineTerms(`
  think/thinking/thought of/about, considering, debating, tempted to, i want/wanted/plan/need/intend/decided to,
  planning to/on, hoping/looking/wanting/keen to, would like/love/rather/prefer, might, i may, am going to, think/thinking i will, really want to
`);

/** Asks for a verdict on something said elsewhere in the message. */
export const VERDICT_REQUEST = defineTerms(`
  is/was that/this/it ok/safe/fine/bad/wise/allowed/sensible/right/correct/dangerous/possible/stupid/risky,
  is that/this too, would/will/does that/this work/help/matter/be/sound, good/bad idea, thoughts ?, opinions,
  any thoughts, what do/would you think/reckon/do/say/advise, yes or no, or not, or nah, ok ?, should i ?,
  can/should i do that/this, worth it, just in case, or wait, sensible/wise/safe/possible/doable/allowed ?
`);

export const HELP_REQUEST = defineTerms(`
  what do/should/shall/can i do, what to do, what now, now what, what am i supposed/meant, what happens,
  what is the rule/protocol/window/advice/best, advise, advice
`);

export const QUESTION_FORM = matchAny(
  REQUEST_FORM,
  VERDICT_REQUEST,
  '?, what, which, how, when is/do/can, is it/that/there/#, am i, tell/give me, wondering, please, need help, not sure/know',
);

const FUNCTION_WORD = defineTerms(`
  it, them, mine, one, myself, now, yet, soon, sooner, early, earlier, already, again, altogether, completely,
  suddenly, gradually, faster, quicker, slower, slowly, quickly, further, by, from, safely, instead, anyway, today, tonight, tomorrow, this/next week/month/time, the next/following week/day, every,
  a bit/little/level/notch/step, cold turkey, for, at, to, until, till, before, after, over, during, while, once,
  when, if, because, cos, even, though, although, despite, unless, rather, just, like, as, since, so, and, or, then, too, without, out, help, is, would, i, please
`);

export const CONTENT_WORD = defineTerms('*').unlessPartOf(FUNCTION_WORD);

/** Words that can stand between a verb and its object: "skip this week's shot". */
const OBJECT_MODIFIER = defineTerms(`
  my, your, their, me, the, a, an, this, that, these, next, last, one, two, #, some, both, all, of, on, to, from, with,
  taking, using, doing, having, current, usual, weekly, daily, morning, evening, night, nightly, second, first,
  week, weeks, todays, tonights, tomorrows, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays,
  sundays, own, whole, full, half, lower, higher, smaller, bigger, lowest, highest, starting, starter, old,
  previous, missed, same, new, extra, another, few, couple, oral, long, acting, weight, loss, back, over, blood, about, less, more
`);

/** Matches a verb whose direct object is `object`, so "skip breakfast on jab day" has no medication object. */
export function matchVerbWithObject(verb, object) {
  const withOneModifier = OBJECT_MODIFIER.followedBy(object);
  const withTwoModifiers = OBJECT_MODIFIER.followedBy(withOneModifier);
  const withThreeModifiers = OBJECT_MODIFIER.followedBy(withTwoModifiers);
  return matchAny(verb).followedBy(matchAny(object, withOneModifier, withTwoModifiers, withThreeModifiers));
}
