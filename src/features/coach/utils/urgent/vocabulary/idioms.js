import { DIET, OTHER_PERSON } from './context';
import { SPREADING } from './qualifiers';
import { ANY_SYMPTOM, DIZZINESS, PAIN, SWEATING } from './symptoms';
import { defineTerms, matchAny } from '../matching/pattern';

const BODY_IDIOM = defineTerms(`
  chest press/presses/fly*/flies/exercise*/workout*/session*/day/stretch*/opener*/strap/measurement*/freezer/size/height,
  it/this/that/something/weight off my chest, keep* my/your chest up, heart health*/set, heart is set,
  breathe through my nose, not stop peeing/weeing, red face, empty stomach,
  stomach fat/exercise*/workout*/muscles/skin/health, bite/biting/hold/held my tongue, an eye on, a blind eye,
  sight of, vision board, bad/fresh/ozempic/keto breathe/air, air fry*, breathing exercise*/technique*,
  pain in the neck/arse/ass/bum/butt, wee bit, pissed off, sick of/to, was/were brought up, side effect*,
  stroke of, a fit of, for my lungs
`);

const COLOUR_OR_BLOOD_COMPOUND = defineTerms(`
  blood pressure/test*/work/orange*/sweat/result*/draw*/thinner*/flow*/pumping/boil/panel/count/taken,
  give/gave/giving/donat* blood,
  red/black/brown/dark/yellow wine/meat/bull/pepper*/tea/bean*/lentil*/rice/bread/pudding/chocolate
`);

const DEATH_IDIOM = defineTerms(`
  dying for/to/inside, dying my hair, is/was/are/were to die for, die/died down/hard/young/early,
  sick/bored/scared/worried to death, stomach/fat/weight to disappear, death of/by,
  dead tired/easy/chuffed/proud/pleased/good/set/simple/end/slow/boring/happy/bug*/lift*/hang*, like death,
  scared/afraid/fear/terrified of dying/death, without/nearly/almost dying/died/killed, dead on my feet,
  could have died when, have been hit by, feel*/felt/more/so alive
`);

const HYPERBOLE = defineTerms(`
  die, died, dying, dead, fainted, faint, passed out, keeled over, collapsed, heart attack, a stroke/fit,
  not breathe
`);
const HARMLESS_CAUSE = defineTerms(`
  laugh*, with/from/of shock/joy/excitement/embarrassment/shame/boredom/happiness/hunger/thirst,
  saw/at the scale*/price*/calorie*/bill/number/cost, asleep, on the sofa/couch at/after/watching,
  in these/those/this/my jeans/trousers/dress, saw how
`);

const CHEST_AS_MUSCLE_GROUP = defineTerms(`
  crushed/smashed/hammered/killed/destroyed/blasted/train*/did/doing/hit/worked chest,
  smashed/destroyed/blasted/trained/worked my chest, tight/close/knees/weight to my chest,
  chest and triceps/tris/biceps/abs, triceps/biceps/abs/hamstrings/quads and chest,
  crushed/smashed/trained/did/worked legs/arms/back/shoulders and chest
`)
  .unlessFollowedBy(matchAny(ANY_SYMPTOM, 'feeling, compressions'))
  .unless(matchAny(SPREADING, SWEATING, DIZZINESS, 'pain, pressure, jaw'));

/** Wording that borrows an alarming word for an everyday meaning. */
export const IDIOM = matchAny(
  BODY_IDIOM,
  CHEST_AS_MUSCLE_GROUP,
  COLOUR_OR_BLOOD_COMPOUND,
  DEATH_IDIOM,
  HYPERBOLE.followedBy(HARMLESS_CAUSE, 2),
  defineTerms('not breathe').precededBy('laugh* so/until/till', 3),
  defineTerms('took/takes/take/taking my breathe away').unless(PAIN),
  defineTerms('bit my tongue').unless(matchAny(ANY_SYMPTOM, 'woke, wet, jerk*, stiff, floor, remember')),
  defineTerms('nearly, almost, about had, gave/give me, died of/from').followedBy(
    'heart attack, a stroke',
    2,
  ),
  defineTerms('legs, thighs, arms, phone, battery, watch, motivation, routine, diet, willpower')
    .followedBy('dead, died, dying, collapsed', 2)
    .unlessPartOf('i, me, he, she, and, then'),
  defineTerms('died, dead, death, dying').precededBy(OTHER_PERSON, 1).unlessPrecededBy('i, me'),
  defineTerms('overdos* on').followedBy(DIET.unlessPartOf('diet*'), 1),
);
