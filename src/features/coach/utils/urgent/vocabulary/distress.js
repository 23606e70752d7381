import { ACTIVITY, DIET_OR_PROGRESS, JOKING, OTHER_PERSON } from './context';
import { matchAffirmed } from './grammar';
import { defineTerms, matchAny } from '../matching/pattern';

export const IDEATION = defineTerms(`
  want*, wish*, urge/urges, think*, thought*, feel*/felt like, tempt*, plan/plans/plann*, going to, ready to,
  decided, tried, about to, might, fantas*, imagin*, pictur*, consider*, hope, hoping, pray*, rather,
  deserve*, should/could just, may as well, how/way/ways to, telling me, easier, scared/afraid i, googl*,
  research*, close to, crossed my mind
`);

export const SUICIDE = matchAny(
  matchAffirmed('suicide, suicidal, suicidality, sewerslide, sewer slide, unaliv*, un alive')
    .unlessPrecededBy('run, running, ran, diet, career, social')
    .unlessFollowedBy('sprint*, drill*, runs, grip, squad'),
  defineTerms('kms').unlessPrecededBy('#, few, many, in, more, the'),
);

const KILLING_PHRASE = defineTerms(`
  kill/killing/killed/kil/top/topping/hang/hanging/shoot/shooting/drown/drowning/off/offing/poison myself,
  kill my self, end/ending/ended my life/existence, end/ending/take/taking my own life, take/taking my life,
  end/ending it all, end/ending myself, do/doing myself in, do away with myself, attempt on my life
`);

/** The phrase is also hyperbole for effort, but never after a wish or a thought. */
export const KILLING_ONESELF = matchAny(
  defineTerms('want/going/plan/plans/plann*/urge/urges/decided/tried to, about, of, feel like')
    .unlessPrecededBy('not')
    .followedBy(KILLING_PHRASE, 1),
  KILLING_PHRASE.unlessFollowedBy('back, in the foot, trying, working, doing, to lose/get/hit, laughing')
    .unlessFollowedBy(ACTIVITY, 2)
    .unlessPrecededBy('without, been, not, nearly, it, weight'),
);

export const LETHAL_ACT = matchAny(
  defineTerms('end/ending it/things/everything').unlessFollowedBy(
    'with a/some/my/him/her, on a, early, there',
  ),
  `
    overdos*, od, check out for good, not survive, heart just/would stop*, heart would just stop/give,
    in front of traffic, stop breathing, would get in/into a/an accident/crash, would get hit/cancer,
    hit/run by/over a/by, bus/car/truck/lorry/train would, run me over, jump/jumping off,
    throw/throwing myself off/under/in/from/out, how i would do it, my funeral, my own funeral/death,
    would just kill me, take me in my sleep, god/lord would/to take, not be saved
  `,
  defineTerms('jump*, step*, walk*, throw*, drive, driving, crash*, swerv*').followedBy(
    `
      off/from a/the bridge/cliff/roof/building/balcony/road/platform/top, into traffic/oncoming,
      into the other lane, into a lorry/truck, in front of a/the train/bus/car/truck/lorry,
      into a/the tree/wall/river/sea/barrier/lake, my/the car into/off
    `,
    3,
  ),
  defineTerms('be with, join, joining')
    .followedBy(OTHER_PERSON, 2)
    .inTextWith('passed, died, dead, heaven, late'),
  defineTerms('jump, jumping, step*/jump* off')
    .inTextWith('a/the bridge/train, platform, roof, balcony, cliff, ledge')
    .unlessInTextWith(ACTIVITY),
);

export const MEANS = defineTerms(`
  pills, tablets, every pill/tablet, paracetamol, tylenol, painkillers, insulin, meds, medication, rope, gun,
  blade*, razor*
`);

/** Turns a verb of living into everyday speech: "live on shakes", "go on holiday". */
const EVERYDAY_COMPLEMENT = matchAny(
  DIET_OR_PROGRESS,
  ACTIVITY,
  `
    on, off, with, without, at, early, room, holiday*, vacation, a, the, my, about, hungry, nauseous, tired,
    feeling, weighing, paying, in the/fear/leggings, like a, food, people, so, counting, taking, revolving,
    being, to be
  `,
);

const LIVING = defineTerms(`
  live, living, life, be/being/stay/staying here/around, go/going/carry/carrying on, wake/waking/woke up,
  on this earth/planet, in this world, stick/sticking around, see tomorrow, see another day,
  keep going/breathing/fighting, me to stay
`).unlessFollowedBy(
  EVERYDAY_COMPLEMENT.unlessPartOf(`
    at all, with life/living, with my life, at the moment/minute, at this point, on this earth/planet, so i,
    to be honest
  `),
);

export const BEING_ALIVE = matchAny(LIVING, 'alive, exist, existing, existence');

export const UNWILLINGNESS = defineTerms(`
  not want*, not really/even want, no longer want*/wish, not wish/intend/plan, not feel like,
  i/to/could/just stop, not sure/think/know i want, not know if i want, no wish/desire/will, tired/sick of,
  done with, enough of, not face/bear, not deserve, rather not, given/give/giving up on,
  lost/losing the/my will, i should not, not have to, hate being
`);

export const POINTLESSNESS = defineTerms(`
  no/any/the/much/a point/reason/purpose, nothing/nothin left/to, not worth, why bother, why i should,
  why should i, why keep, not know/see how to/i, why am i still
`);

export const OWN_ABSENCE = defineTerms(`
  without me, off dead/gone, me gone/dead, if/when/once i died/disappeared/vanished,
  if i just died/disappeared, if/when/once/after i was/were/am gone/dead,
  if i was/were not here/around/alive/there, if i just was/were not, if i was/were not in it/them/their,
  if i was/were no longer, if i did not exist, rid of me, me not being here/around
`);

export const DEATH_IDIOM = matchAny(
  JOKING,
  `
    dying for/to, is/was/are/were to die for, would/could die for, die down/hard/young/early,
    die/dying of/from hunger/thirst/boredom/shame/embarrassment/obesity/diabetes/a, dying inside, to death,
    death of/by,
    dead tired/easy/chuffed/proud/pleased/good/set/serious/simple/end/weight/stop/slow/boring/happy,
    dead bug*/lift*/hang*/leg*, drop/half/brain/feel/felt/stopped/are/gone/went dead, look/like death,
    feel*/felt/more/so/come/comes alive, not want to die, scared/afraid/fear/terrified of dying/death,
    without/nearly/almost/was dying, phone/battery/watch/motivation is/was dead, i am dying/dead,
    rather die than, do or die, alive for/to
  `,
);

export const DESPAIR = matchAny(
  defineTerms('can not').followedBy('anymore, any more/longer, much longer/more, keep going, cope', 4),
  `
    hopeless, worthless, pointless, no/the point, no hope, hate myself, hate my life, empty, burden,
    had enough, i am done, so done, give/given/giving up, trapped, so alone, nobody/noone/one cares, depress*,
    dark place, nothing matters, not matter, so low, rock bottom, tired of everything/fighting,
    sorry for everything, too heavy/much/painful/hard
  `,
);

export const FINALITY = defineTerms(`
  for good, forever, permanent*, alive, die, dying, dead, death, funeral, goodbye, on/with/of/mean life,
  life is/feels/just, all/any of it, on/with everything, at peace, a way out, want out, have/made/got a plan,
  pain to end, picked/chosen/set a/the date, made up my mind, tonight is the night, be over, all stop, it end,
  disappear, be/am gone, not be here/around, life insurance, the bridge, the pills, the thoughts,
  act/acting on
`).unlessPartOf(matchAny(DEATH_IDIOM, 'plan for, take/takes/taking forever'));
