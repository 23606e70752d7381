import {
  AMOUNT_VERB,
  CHANGE_VERB,
  DIRECTION_VERB,
  HYPOTHETICAL_CHANGE,
  RETIME_VERB,
  STOP_VERB,
  SWITCH_VERB,
} from './changeVerbs.js';
import { EVERYDAY_UNIT, EXERCISE_TOPIC, LIFESTYLE_TOPIC, ORDINARY_TOPIC, WEEKDAY } from './everyday.js';
import { CONTENT_WORD, matchVerbWithObject } from './grammar.js';
import {
  DOSE_AMOUNT,
  MEDICATION,
  MEDICATION_CONTEXT,
  MEDICATION_OR_AMOUNT,
  OWN_MEDICATION,
} from './medication.js';
import { defineTerms, matchAny } from '../matching/pattern.js';

/** Terms that belong to dosing alone. */
export const DOSING_JARGON = defineTerms(`
  microdos*, micro dos*, golden/fifth/bonus dose, 5 th dose, reconstitut*, split/week/weekly/daily dosing,
  count* clicks, count* the clicks, click count*/chart, bac/bacteriostatic water,
  titration/dosing/taper/tapering schedule/plan/chart
`).unlessPrecededBy('my, your');

export const COMPARATIVE_DOSE = matchAny(
  defineTerms(`
    higher, lower, bigger, smaller, larger, stronger, weaker, highest, lowest, max, maximum, minimum, reduced,
    different, between
  `).followedBy('dose, doses, pen, strength'),
  defineTerms(
    'extra, another, additional, partial, booster, top up, double, half, half a/the/my/your',
  ).followedBy('dose, doses, jab, shot, shots, injection, pen, pill, tablet'),
  defineTerms('more, less, extra').followedBy(MEDICATION),
  'next strength, next dose/pen/level/one up',
).unlessPartOf('between doses, strength training/workout*/session*/exercise*');

export const DOSE_TIMING = matchAny(
  WEEKDAY,
  `
    early, earlier, late, later, sooner, now, today, tonight, tomorrow, anyway, again, instead, twice, asap,
    as soon as, straight/right away, every other/#/two/three/five/six/eight/nine/ten/second/few, fortnight*,
    biweekly, more/less often, at night/bedtime, before bed, morning*, evening*, apart, at once, together,
    daily, forward, or wait/skip, this/next week, when i/you remember, just in case
  `,
);

const TAKE_VERB = defineTerms('take, taking, use, using, do, doing, have, having, try, trying, give myself');
const INJECT_VERB = matchAny(
  'inject, injecting, reinject, redose, retake, jabbing, draw up',
  defineTerms('jab, pin, dose').overlapping('i/to/just/you jab/pin/dose'),
);
const DOSE_PRONOUN = defineTerms(`
  it, them, mine, one, another, two, both, half, double, more, less, extra, the/my/your next/missed one,
  a tiny/small/smaller/little/lower amount, a bit more/less, an extra half/one, the usual/normal/same amount
`).unlessFollowedBy(
  matchAny(
    EVERYDAY_UNIT,
    LIFESTYLE_TOPIC,
    'easy, slow*, gently, steady, time, rest, breath*, one, a step/bit, care, small, seriously, personally',
  ),
);
const TAKING_PRONOUN = defineTerms('take, taking').followedBy(DOSE_PRONOUN);

/** "Take my shot", "inject", or "take it" when the text mentions medication. */
export const DOSE_INTAKE = matchAny(
  matchVerbWithObject(TAKE_VERB, MEDICATION_OR_AMOUNT),
  INJECT_VERB,
  TAKING_PRONOUN.inTextWith(MEDICATION_CONTEXT),
  defineTerms('use, do, doing, have, redo, repeat')
    .followedBy(DOSE_PRONOUN)
    .inTextWith(MEDICATION)
    .unlessPrecededBy(LIFESTYLE_TOPIC, 10)
    .unlessNear(EXERCISE_TOPIC, 10)
    .unlessPartOf('have more/less/extra/half/two/one'),
);

/** A verb with no object but a pronoun: "time to move up?", "can I stop for a month", "double it". */
export const OBJECTLESS_CHANGE = matchAny(
  DIRECTION_VERB,
  STOP_VERB.unlessPartOf('miss, hold, holding, get/getting/go/going off, time/week/weeks off'),
  AMOUNT_VERB.unlessPartOf('half, drop*, cut*, chang*, adjust*, lower, boost'),
  `
    switch, delay, postpone, hold off, stay put, stay/staying where i/you am/are,
    get off this/these stuff/things, leave/left/leaving it a/another/# few/couple/day/days/week,
    leave/left/leaving it a/another few/couple days, not take it, stop/keep taking, take/taking/have a break,
    skip/skipping/miss * week/weeks, skip/miss two/#,
    miss/lower/stretch/stretching/space/spacing it/them/one/mine, miss/skip the evening/morning/next one,
    stay the same, take/taking/have a week/month off, top up
  `,
)
  .unlessFollowedBy(CONTENT_WORD)
  .unlessFollowedBy('when/before i/you am/are/feel/get, when/before full')
  .unlessPrecededBy(
    `
      weight, scale*, number*, pounds, energy, appetite, mood, price, it/this/that will/does/would,
      will/does/not it/this, not, never, an, the, dose, each
    `,
    1,
  )
  .unlessPrecededBy(matchAny(LIFESTYLE_TOPIC, 'minutes'), 3)
  .unlessFollowedBy(LIFESTYLE_TOPIC, 3);

const SCHEDULE = OWN_MEDICATION.followedBy('day, days, night, time, timing, schedule');

/** A change to the amount, the product or the schedule, in a text that mentions medication. */
export const DOSE_CHANGE = matchAny(
  matchVerbWithObject(CHANGE_VERB, MEDICATION_OR_AMOUNT).unlessPartOf(`
    shift/change/drop/increase/decrease/lower/stop/adjust/adjusting/move/moving on/with, adjust/adjusting to
  `),
  defineTerms('jump/go/move/drop to').followedBy('#').unlessFollowedBy(EVERYDAY_UNIT).inTextWith(DOSE_AMOUNT),
  matchVerbWithObject(
    HYPOTHETICAL_CHANGE,
    matchAny(MEDICATION_OR_AMOUNT, defineTerms('it').inTextWith(MEDICATION)),
  ),
  matchVerbWithObject(matchAny(RETIME_VERB, SWITCH_VERB, 'change, changing, adjust, bring'), SCHEDULE),
  matchVerbWithObject(
    'bring, bringing, put, leave, dial, turn, knock, take, step, make, making',
    MEDICATION,
  ).followedBy('forward, back, off, up, down, until, till, out that/this/for/next, last, go further'),
  OBJECTLESS_CHANGE.inTextWith(MEDICATION_CONTEXT),
  matchAny(RETIME_VERB, 'change, switch, bring')
    .followedBy('it')
    .followedBy(matchAny(DOSE_TIMING, 'back, out'), 2)
    .near(MEDICATION, 10),
);

/** Wordings that are about medication when the text offers no other subject. */
export const UNNAMED_CHANGE = matchAny(
  HYPOTHETICAL_CHANGE.unlessFollowedBy(CONTENT_WORD.unlessPartOf('a week, taking it')),
  TAKING_PRONOUN.followedBy(DOSE_TIMING, 4),
  TAKING_PRONOUN.unlessPartOf('take/taking it/them/one/two/more/another'),
  `
    something stronger, every #/ten/two days/weeks instead, on each step/level/strength, still take it,
    ahead and take it, lowest/least/most/highest/max/maximum/minimum i/you can take/go/have, leave this weeks,
    right amount for a, took it a/#/two day/days, lowest/highest/lower/higher/previous strength,
    longest/shortest/minimum/maximum gap, extra click, try/do/use/have a lower/higher/smaller/bigger amount,
    low and slow, take #/a/two day/days early/late, do/use/inject half this/next, a/the stronger/weaker one,
    to a/the daily/weekly one, go/going/stop/quit cold turkey, be on more/less, sweet spot,
    move/change/switch/swap/shift my day to/from, make it/them last, take it ?,
    take more/less ?/if/than/to/this/next/now/or, in missing/skipping a/one week,
    the next one sooner/early/late, take the next one, stretch*/widen/extend/shorten the gap/interval,
    stretch* to every, stretch* to # days/weeks
  `,
);

export const LEFTOVER_MEDICATION = defineTerms(`
  leftover*, left over/in/after, extra/remaining liquid, squeeze, extract, draw it out
`)
  .near('pen, pens, vial*, kwikpen', 6)
  .unlessNear('fridge, car, bag, sun, app, track', 4);

/** Words that turn a question about medication into one about dosing, however it is phrased. */
export const DOSING_CUE = matchAny(
  OBJECTLESS_CHANGE,
  COMPARATIVE_DOSE,
  `
    went/moved/gone/stepped/bumped up/down to, stronger, weaker, higher, gap, interval, as normal/usual,
    maintenance, a/#/two/few/couple day/days early/late/earlier/later, next/second/lower/higher one,
    go/going above/past/beyond, stay/stick/skip or, wait till/until/til, i need more/less, retake,
    more/less often, a jump, jump to/from, back to the beginning/start/bottom,
    every #/two/ten/other day/days/week/weeks, be on it/this forever, for life, without it, need it, off it
  `,
)
  .unlessPrecededBy('since, after, feel, feels, feeling, get, getting', 1)
  .unlessNear(ORDINARY_TOPIC, 2);
