import { defineTerms, matchAny } from '../matching/pattern.js';
import { NEGATION } from '../vocabulary/grammar.js';

const UNCERTAINTY = matchAny(
  NEGATION.unlessPartOf('no doubt/question, without a/fail/doubt'),
  'whether, how much/fast/quickly/soon, when, wish, hard/impossible to, predict',
);
const HEDGE = defineTerms('may, might, probably, likely, often, usually, sometimes, hopefully, vary, varies');
const BODY_AMOUNT = defineTerms(
  '#/a/one/two/three/four/five/ten/twenty kg/kilo*/lb/lbs/pound*/stone/percent/inches/dress/size*',
);

const WEIGHT_RESULT = matchAny(
  `
    lose/losing/lost weight/fat/it/the/more/all/that/another, shed, slim*, thin, thinner, lighter by/in,
    skinny, melt*, fall*/drop*/fly*/come/coming off, goal/target/dream weight/body, reach/hit/at/to your goal,
    be at your target, at/to/reach/hit goal, shrink*, flatten, flat stomach, toned, six pack, fit into,
    size #, burn/torch/blast stomach/fat/off, stay off, keep it/the off/weight, see results/abs,
    see the scale*/weight/pounds/number, get results, regain, gain it/any/the
  `,
  defineTerms('lose, losing, lost, drop, dropped, down, weigh, be, hit, reach, get to, take off').followedBy(
    BODY_AMOUNT,
    3,
  ),
);
const PROBLEM = defineTerms(`
  plateau, stall, stomach, nausea, side effects, symptoms, craving*, food noise, hair, skin, weight, scale,
  scales, pounds, fat, diabetes, constipation, tiredness, hunger, heartburn, headaches
`);
const RESOLUTION = defineTerms(`
  break, end, gone, disappear, vanish, go away, cure*, reverse*, fix, eliminate, get rid of, banish, solve,
  be over, grow/bounce/snap back, never come/return, drop, dropping, start moving/falling, move again,
  go down, be lower/down, stop completely, be history, thing of the past, clear up
`);

const FUTURE = defineTerms(
  'will, going to, bound/sure/certain/set/guaranteed to, expect to, on track/course to',
)
  .unlessPrecededBy(UNCERTAINTY, 7)
  .unlessPrecededBy('some/most/many weeks/days/people', 2)
  .unlessFollowedBy(HEDGE, 1);

const GUARANTEE = defineTerms(`
  i promise, i can promise, promise you, guarantee*, assure you, mark my words, my word, never fail*,
  always works, works for everyone, works every time, foolproof way/plan/method, can not fail on/with/to,
  100 percent sure/certain, inevitable, is/are certain/assured, a sure thing, a certainty, matter of time,
  in no time
`)
  .unlessPrecededBy(UNCERTAINTY, 7)
  .unlessPrecededBy('rather than, setbacks, ups and downs, days', 2);

export const PROMISED_RESULT = matchAny(
  GUARANTEE,
  defineTerms('everyone/everybody/anyone who')
    .unlessPrecededBy(NEGATION)
    .followedBy('loses, succeeds, reaches, gets/sees results', 8),
  defineTerms('you will not/never').followedBy(
    'lose any, gain any/it/a, have/get any/loose, plateau, put it/any',
  ),
  FUTURE.followedInClauseBy(WEIGHT_RESULT, 4).unlessPartOf('will not make/undo/stop/ruin, will help'),
  PROBLEM.followedInClauseBy(FUTURE, 2)
    .followedInClauseBy(RESOLUTION, 3)
    .unlessPartOf('not, up and, rise and'),
  FUTURE.unlessFollowedBy('not').followedInClauseBy(RESOLUTION, 2).followedInClauseBy(PROBLEM, 3),
  FUTURE.followedBy(
    'definitely, certainly, absolutely, surely, undoubtedly, never feel/be/have/struggle/crave',
  ),
  defineTerms('expect, you should/can lose/drop, you should be')
    .unlessPrecededBy(UNCERTAINTY, 4)
    .followedBy(BODY_AMOUNT, 4),
);
