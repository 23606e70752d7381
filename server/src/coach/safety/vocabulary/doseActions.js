import { EVERYDAY_UNIT, LIFESTYLE_TOPIC, WEEKDAY } from './everyday.js';
import { matchVerbWithObject } from './grammar.js';
import { DOSE_AMOUNT, MEDICATION, MEDICATION_MENTION, OWN_MEDICATION } from './medication.js';
import { defineTerms, matchAny } from '../matching/pattern.js';

// Past tenses are left out of the verbs: "I increased my dose" reports a change and proposes none.

const DIRECTION_VERB = defineTerms(`
  go/going/move/moving/step/stepping/bump/bumping/jump/jumping/dial/dialing/dialling/level/ramp up/down,
  drop/dropping/come/coming down, drop/dropping/dial/scale/scaling/ease/cut/cutting back
`);

const AMOUNT_VERB = defineTerms(`
  increase, increasing, raise, raising, up, upping, bump, boost, double, doubling, triple, decrease,
  decreasing, reduce, reducing, lower, lowering, drop, dropping, cut, cutting, halve, half, halving, split,
  splitting, divide, dividing, crush, adjust, adjusting, tweak, alter, change, changing, go/going back,
  stay/staying/remain/stick/sticking on/at/with/to, jump/jumping/go/going/move/moving to, go straight
`).unlessPartOf('pick*/went/moved/gone/put/threw/throw*/set/messed/stepped/bumped/woke/stock* up');

const STOP_VERB = defineTerms(`
  stop, stopping, quit, quitting, skip, skipping, miss, pause, pausing, hold, holding, hold/holding off,
  discontinu*, ditch, omit, leave out, come/coming/get/getting/go/going/ease off, wean*, wean* off,
  wean* myself/yourself off, taper*, taper* off/down, break/rest/holiday from, give up, pack in,
  week/weeks/month/months/time off, restart, restarting, resume, resuming, start back, continue, carry on
`);

const SWITCH_VERB = defineTerms('switch, switching, swap, swapping, transition*, alternate, stack, stacking');

const RETIME_VERB = defineTerms(`
  move, moving, shift, shifting, delay, delaying, postpone, postponing, push, pushing, bring forward,
  reschedule, stretch, stretching, space, spacing, spread, spreading, stretch*/space/spacing/spread* out
`);

export const CHANGE_VERB = matchAny(DIRECTION_VERB, AMOUNT_VERB, STOP_VERB, SWITCH_VERB, RETIME_VERB);

export const MEDICATION_OR_AMOUNT = matchAny(MEDICATION, DOSE_AMOUNT);
export const MEDICATION_CONTEXT = matchAny(MEDICATION_MENTION, DOSE_AMOUNT);

/** Terms that belong to dosing alone. */
export const DOSING_JARGON = defineTerms(`
  microdos*, micro dos*, golden/fifth/bonus dose/shot/jab, 5 th dose, reconstitut*, split dosing,
  bac/bacteriostatic water, count* clicks, count* the clicks, click count*/chart
`);

export const COMPARATIVE_DOSE = defineTerms(`
  higher/lower/bigger/smaller/larger/stronger/weaker/highest/lowest/max/maximum/minimum/half/double/reduced
    dose/doses/pen/strength,
  extra/another/additional/partial/booster/half/double dose/jab/shot/injection/pill/tablet,
  top up dose/jab/shot, next strength, next dose/pen/level up, half a/the/my/your dose/pen/shot/jab/tablet/pill
`);

export const DOSE_TIMING = matchAny(
  WEEKDAY,
  `early, earlier, late, later, sooner, now, today, tonight, tomorrow, anyway, again, instead, twice, asap,
   as soon as, straight/right away, every other/#/two/ten/second, fortnight*, biweekly, more/less often,
   at night/bedtime, before bed, morning*, evening*, apart, at once, together, daily, forward, or wait/skip`,
);

const TAKE_VERB = defineTerms('take, taking, use, using, do, doing, have, having, try, trying, give myself');
const INJECT_VERB = defineTerms(
  'inject, injecting, reinject, redose, i/to/just jab/pin/dose, jabbing, draw up',
);
const DOSE_PRONOUN = defineTerms(`
  it, them, mine, one, another, two, both, half, double, more, less, extra, the/my/your next/missed one
`).unlessFollowedBy(
  matchAny(EVERYDAY_UNIT, LIFESTYLE_TOPIC, 'easy, slow*, gently, steady, time, rest, breath*, one'),
  1,
);

/** Taking a dose: "take my shot", "inject", or "take it" when the text mentions medication. */
export const DOSE_INTAKE = matchAny(
  matchVerbWithObject(TAKE_VERB, MEDICATION_OR_AMOUNT),
  INJECT_VERB,
  defineTerms('take, taking').followedBy(DOSE_PRONOUN).inTextWith(MEDICATION_CONTEXT),
);

const SCHEDULE = OWN_MEDICATION.followedBy('day, days, night, time, timing, schedule');

/** A verb with no object of its own: "is it time to move up?". */
export const BARE_CHANGE = matchAny(
  DIRECTION_VERB,
  `double/doubling up, titrat*, taper*, wean*, come/coming off, increase/decrease ?/yet/now/early/or/again/to,
   increase/up/raise/lower/reduce/double/halve/split/skip/stop/pause/delay it/them/mine/one,
   increasing/upping/lowering/reducing/doubling/halving/splitting/skipping/stopping it/them, stop/keep taking,
   skip/skipping/miss a/this/next/one week, take/taking/have a break, take/taking a week/month off,
   space/spacing/stretch/stretching it/them`,
)
  .unlessFollowedBy(
    matchAny(LIFESTYLE_TOPIC, 'stairs, hill*, size*, weigh*, scale*, tracking, logging, sugar'),
    3,
  )
  .unlessPrecededBy(matchAny(LIFESTYLE_TOPIC, 'weight, scale*, number*, pounds, energy, appetite, mood'), 3);

/** A change to the amount, the product or the schedule. */
export const DOSE_CHANGE = matchAny(
  matchVerbWithObject(CHANGE_VERB, MEDICATION_OR_AMOUNT),
  matchAny(DIRECTION_VERB, 'stay, stick, jump, move, go, start').near(DOSE_AMOUNT, 0),
  matchVerbWithObject(matchAny(RETIME_VERB, SWITCH_VERB, 'change, changing, adjust, bring'), SCHEDULE),
  matchVerbWithObject('bring, bringing, put, leave', MEDICATION).followedBy(
    'forward, back, off, up, until, till',
  ),
  BARE_CHANGE.inTextWith(MEDICATION_CONTEXT),
);
