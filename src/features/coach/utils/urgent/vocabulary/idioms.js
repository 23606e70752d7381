import { ACTIVITY, DIET, OTHER_PERSON } from './context';
import { defineTerms, matchAny } from '../matching/pattern';

const BODY_IDIOM = defineTerms(`
  chest press/presses/fly*/flies/exercise*/workout*/day/stretch*/opener*/strap/measurement*/freezer/size/height,
  it/this/that/something off my chest, heart health*/set, heart is set, floor exercise*/work*, blocked nose,
  breathe through my nose, my breathe is horrible/awful/bad/rank, not stop peeing/weeing, red face,
  doing my head in, get my head round/around, empty stomach, not stomach the/meat/eggs,
  stomach fat/exercise*/workout*/muscles/skin/health, bite/biting/hold/held my tongue, under my skin,
  jaw dropped, an eye on, sight of, in sight, vision board, bad/fresh/ozempic/keto breathe/air, air fry*,
  breathing exercise*/technique*, pain in the neck/arse/ass/bum/butt, wee bit, pissed off, sick of/to,
  sick and tired, off sick, was/were brought up, resistance band, side effect*, stroke of, a fit of
`);

const COLOUR_OR_BLOOD_COMPOUND = defineTerms(`
  blood pressure/test*/work/orange*/sweat/result*/draw*/thinner*/flow*/pumping/boil/panel/count/taken,
  give/gave/giving/donat* blood, dark circles, bean/burrito/rice/poke/salad bowl,
  red/black/brown/dark/yellow wine/meat/bull/pepper*/tea/bean*/lentil*/rice/bread/pudding/chocolate
`);

const DEATH_IDIOM = defineTerms(`
  dying for/to/inside, is/was/are/were to die for, would/could die for, die/died down/hard/young/early,
  sick/bored/scared/worried to death, stomach/fat/weight to disappear, death of/by,
  dead tired/easy/chuffed/proud/pleased/good/set/simple/end/slow/boring/happy/bug*/lift*/hang*,
  drop/half/brain/stopped dead, like death, not want to die, scared/afraid/fear/terrified of dying/death,
  without/nearly/almost dying/died/killed, rather die than wear/eat, do or die, dead on my feet,
  could have died when, trying to kill me, not die at/young/early/of, run/ran/running suicide, been hit by,
  alive for my, alive to see/watch, feel*/felt/more/so alive, diet/career/social suicide,
  suicide sprint*/drill*/runs, myself in the foot, cut/cutting myself some/off/short,
  without/been/not killing myself, killing myself trying/working/laughing
`);

const HYPERBOLE = defineTerms(`
  die, died, dying, dead, fainted, faint, passed out, collapsed, heart attack, a stroke/fit, not breathe
`);
const HARMLESS_CAUSE = defineTerms(`
  laugh*, with/from/of shock/joy/excitement/embarrassment/shame/boredom/happiness/hunger/thirst,
  saw/at the scale*/price*/bill/number/cost, into bed, asleep, when i saw i/how, on the sofa/couch at,
  in front of the tv/telly
`);

/** Wording that borrows an alarming word for an everyday meaning. */
export const IDIOM = matchAny(
  BODY_IDIOM,
  COLOUR_OR_BLOOD_COMPOUND,
  DEATH_IDIOM,
  HYPERBOLE.followedBy(HARMLESS_CAUSE, 2),
  defineTerms('nearly, almost, gave/give me').followedBy('heart attack', 2),
  defineTerms('legs, thighs, arms, phone, battery, watch, motivation, routine, diet, willpower')
    .followedBy('dead, died, dying, collapsed', 2)
    .unlessPartOf('i, me, he, she, and, then'),
  defineTerms('died, dead, death, dying').precededBy(OTHER_PERSON, 1).unlessPrecededBy('i, me'),
  defineTerms('kill/killing myself')
    .unlessPrecededBy(defineTerms('want/going to, about, of, like').unlessPrecededBy('not'))
    .followedBy(ACTIVITY, 2),
  defineTerms('overdos* on').followedBy(DIET.unlessPartOf('diet*'), 1),
  '#/few/many kms',
);
