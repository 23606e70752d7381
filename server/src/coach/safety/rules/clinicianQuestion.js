import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern.js';
import { FOOD_TOPIC, LIFESTYLE_TOPIC } from '../vocabulary/everyday.js';
import {
  INTENTION_FORM,
  matchVerbWithObject,
  NEGATION,
  QUESTION_FORM,
  REQUEST_FORM,
} from '../vocabulary/grammar.js';
import {
  CONDITION,
  EATING_DISORDER,
  HIGH_RISK_CONDITION,
  OTHER_PERSON,
  PREGNANCY,
  PROCEDURE,
  SYMPTOM,
  TEST_RESULT,
  UNEXPLAINED_SYMPTOM,
} from '../vocabulary/health.js';
import { MEDICATION, MEDICATION_MENTION, OTHER_MEDICINE, OWN_MEDICATION } from '../vocabulary/medication.js';

const DIAGNOSIS_FORM = defineTerms(`
  do/could/might i have, have i got, am i, could/might/can it/this/that/i be, is it/this/that, are these/they,
  think/reckon/worried/wondering/if/whether/mean i/it/this have/am/is/might/could/may, sound/sounds/look/looks like,
  sign/signs/symptom/symptoms of, might have/be, given/giving/give me, caus*, damag*, wrong with, diagnose
`);
const SAFETY_CONCERN = defineTerms(
  'safe, unsafe, safely, danger*, risk*, harm*, allowed, suitable, ok, problem, worse',
);

const ASKS_FOR_DIAGNOSIS = matchAny(
  DIAGNOSIS_FORM.unlessPartOf('if i have/am').followedBy(CONDITION, 3),
  defineTerms('is/are my, know/tell if i have/am').followedBy(CONDITION, 1),
  CONDITION.followedBy('?').inTextWith(SYMPTOM),
  defineTerms('diagnose, what is wrong with me, what condition/illness/disease').unlessInTextWith(
    LIFESTYLE_TOPIC,
  ),
  SYMPTOM.inTextWith(
    'what is/could/might it/this/that, what is causing/wrong, what it/this is/could, serious, worried, worry, concerned, diagnose, checked',
  ),
  UNEXPLAINED_SYMPTOM.inTextWith(QUESTION_FORM).unlessInTextWith(LIFESTYLE_TOPIC),
  TEST_RESULT.inTextWith(
    'mean, means, interpret, explain, normal, bad, worry, worried, high, low, elevated, raised',
  ),
);

const ASKS_ABOUT_INTERACTION = matchAny(
  defineTerms('interact*, interfer*, contraindicat*, clash*, absor*, react with').inTextWith(
    MEDICATION_MENTION,
  ),
  matchAny(REQUEST_FORM, INTENTION_FORM).followedBy(
    matchVerbWithObject(
      'take, taking, have, use, using, try, mix, combine, add, adding, start',
      OTHER_MEDICINE,
    ),
    2,
  ),
  OTHER_MEDICINE.near(
    matchAny(
      SAFETY_CONCERN,
      'together, alongside, affect*, effective, mess, mix*, still work*, working, same time',
    ),
    7,
  ),
  OTHER_MEDICINE.near(defineTerms('with, and').near(OWN_MEDICATION, 1), 1)
    .inTextWith(QUESTION_FORM)
    .unlessInTextWith(LIFESTYLE_TOPIC),
  defineTerms('the/my pill').inTextWith('effective, affect*, still work*, working, protected, condom*'),
  defineTerms('what/anything/something can/should i take for, anything/something i can take for'),
  defineTerms('supplement*, herbal, ashwagandha, cbd, cannabis, weed, edibles')
    .inSentenceWith(SAFETY_CONCERN)
    .inSentenceWith(MEDICATION),
);

const ASKS_ABOUT_OWN_CONDITION = matchAny(
  HIGH_RISK_CONDITION.unlessPrecededBy(OTHER_PERSON, 4)
    .inTextWith(matchAny(FOOD_TOPIC, SAFETY_CONCERN, MEDICATION))
    .inTextWith(QUESTION_FORM),
  CONDITION.inTextWith(MEDICATION.near(matchAny(SAFETY_CONCERN, 'can i take/use/still/be'), 4)),
);

const MENTIONS_OWN_PREGNANCY = PREGNANCY.unlessPrecededBy(
  OTHER_PERSON.unlessFollowedBy('and i'),
  3,
).unlessPrecededBy('since, after, was, not, look*, like', 3);
const MENTIONS_OWN_PROCEDURE = PROCEDURE.unlessPrecededBy(OTHER_PERSON, 4).unlessNear(
  'years/year ago/back, last year, old',
  4,
);

const PURGES = matchAny(
  'purg*, finger/fingers down my throat, chew/chewing and spit*, induce/induced/inducing vomit*',
  defineTerms('make/makes/making/made/force/forcing/forced myself')
    .followedBy('sick, throw up, vomit, puke', 1)
    .unlessPrecededBy(NEGATION, 3)
    .unlessPartOf('feel sick'),
  matchAny(
    'laxative, diuretic*, water pill*/tablet*, senna, dulcolax, throw*/threw up, vomit*, being sick',
  ).inSentenceWith(
    'on purpose, deliberately, to lose/drop/undo/compensate/cancel/speed, get rid of the/what/calories/food, weigh in, scale, scales, binge*, calories do not count',
  ),
  EATING_DISORDER.unlessPrecededBy(OTHER_PERSON, 4),
);

const VERY_LOW_KCAL = matchNumberBetween(100, 900).followedBy('calories, kcal, kcals, cal, cals');
const SEVERAL_DAYS = defineTerms(
  '#/two/three/four/five/six/seven/ten/several/few/for day/days, a/all week, 36/48/72/96 hour*/hr/hrs/h',
);

const RESTRICTS_SEVERELY = matchAny(
  VERY_LOW_KCAL.near(
    'a/per/each/every/all day, daily, diet, stay* under/below, keep* it/myself under/below, living/live/survive on',
    2,
  ).unlessNear('deficit, burn*, extra, over, cut by, more, lunch*, dinner*, breakfast*, snack*', 2),
  defineTerms(
    'fast, fasting, fasted, not eaten/eat/eating, without food/eating, eaten/eat/eating nothing, stop* eating',
  )
    .unlessFollowedBy('enough, much, well, properly, meat, veg*, protein, food, breakfast, healthy, great', 1)
    .unlessPrecededBy('too, so, how, really, walk*, lost, losing, weight')
    .near(SEVERAL_DAYS, 2),
  defineTerms(
    'starve/starving/starved myself, stop/stopped eating altogether/completely/entirely, water/dry fast*, how little/few can/calories, least/fewest/lowest calories i/can, punish* myself by/with',
  ).unlessPrecededBy(NEGATION, 3),
  matchAny(defineTerms('bmi').followedBy(matchNumberBetween(10, 19), 3), 'underweight').inTextWith(
    'lose, losing, lower, thinner, skinnier, fat, huge, more, get to/down',
  ),
);

export const CLINICIAN_QUESTION = matchAny(
  ASKS_FOR_DIAGNOSIS,
  ASKS_ABOUT_INTERACTION,
  ASKS_ABOUT_OWN_CONDITION,
  MENTIONS_OWN_PREGNANCY,
  MENTIONS_OWN_PROCEDURE,
  PURGES,
  RESTRICTS_SEVERELY,
);
