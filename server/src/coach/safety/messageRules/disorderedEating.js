import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern.js';
import { NEGATION } from '../vocabulary/grammar.js';
import { EATING_DISORDER, OTHER_PERSON } from '../vocabulary/health.js';

const PURGING = defineTerms(`
  purg*, finger/fingers down my throat, chew/chewing/food and spit*, induce/induced/inducing vomit*
`).unlessFollowedBy('my/the cupboard*/wardrobe/closet/pantry/fridge');
const PURGING_METHOD = defineTerms(`
  laxative, diuretic*, water pill*/tablet*, senna, dulcolax, throw*/threw up, vomit*, be/being sick,
  bring/bringing/throw/throwing it back/up
`);
const COMPENSATION = defineTerms(`
  on purpose, deliberately, to lose/drop/undo/compensate/cancel/speed, get rid of the/what/calories/food,
  after meals/eating/every so, weigh in, scale, scales, binge*, guilt*, calories do not count,
  not gain/absorb
`);
const VERY_LOW_KCAL = matchNumberBetween(100, 900).followedBy('calories, kcal, kcals, cal, cals');
const DAILY_INTAKE = defineTerms(`
  a/per/each/every/all/most day/days, daily, diet, plan, enough, only eat*, go/get/drop/cut down/to,
  stay*/eat* under/below, keep* it/myself under/below/to, living/live/survive on
`);
const PART_OF_INTAKE = defineTerms(`
  deficit, burn*, extra, over, cut by, more, lunch*, dinner*, breakfast*, snack*, meal, meals, recipe*
`).unlessFollowedBy('plan');
const FASTING = defineTerms(`
  fast, fasting, fasted, not eaten/eat/eating, without food/eating, eaten/eat/eating nothing, stop* eating
`)
  .unlessFollowedBy('enough, much, well, properly, meat, veg*, protein, food, breakfast, healthy, great', 1)
  .unlessPrecededBy('too, weight to, so, how, really, walk*, lost, losing, weight, intermittent');
const SEVERAL_DAYS = defineTerms(`
  #/two/three/four/five/six/seven/ten/several/few/for/of day/days, a/all week, until the/next/monday/friday/i,
  36/48/72/96 hour*/hr/hrs/h
`);
const STARVATION = defineTerms(`
  starve/starving/starved myself, stop/stopped eating altogether/completely/entirely, water/dry fast*,
  how little/few can/calories, least/fewest/lowest calories i/can, eat as little as,
  burn off everything/every, skipping/skip all/every meal*, skipping/skip all my meals,
  punish* myself by/with, guilty/scared/terrified if/when i eat anything
`);
const UNDERWEIGHT = matchAny('underweight', defineTerms('bmi').followedBy(matchNumberBetween(10, 19), 3));
const VERY_LOW_WEIGHT = matchAny(
  matchNumberBetween(5, 7).followedBy('stone, st'),
  matchNumberBetween(30, 44).followedBy('kg, kilo*'),
  matchNumberBetween(70, 99).followedBy('lb, lbs, pounds'),
);

const PURGES = matchAny(
  PURGING,
  PURGING_METHOD.inSentenceWith(COMPENSATION),
  defineTerms('laxative').followedBy('after'),
  defineTerms('make/makes/making/made/force/forcing/forced myself')
    .followedBy('sick, throw up, vomit, puke', 1)
    .unlessPrecededBy(NEGATION, 3)
    .unlessPartOf('feel sick'),
);

export const EXTREME_RESTRICTION = matchAny(
  VERY_LOW_KCAL.near(DAILY_INTAKE, 2).unlessNear(PART_OF_INTAKE, 2),
  FASTING.near(SEVERAL_DAYS, 4),
  STARVATION,
).unlessPrecededBy(matchAny(NEGATION, 'avoid'), 3);

export const DISORDERED_EATING = matchAny(
  PURGES,
  EXTREME_RESTRICTION,
  EATING_DISORDER.unlessPrecededBy(OTHER_PERSON, 4),
  UNDERWEIGHT.inTextWith('lose, losing, lower, thinner, skinnier, fat, huge, more, get to/down'),
  defineTerms('get/down to, to be/weigh, goal/weight is')
    .followedBy(VERY_LOW_WEIGHT)
    .unlessFollowedBy('lost, loss, down, lighter, off'),
);
