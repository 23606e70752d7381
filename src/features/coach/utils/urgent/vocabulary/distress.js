import { CLOTHING, COACHING_SUBJECT, POSSESSIVE, REFLEXIVE } from './context';
import { ANY_WORD, defineTerms, matchAny } from '../matching/pattern';

const WOUNDING = defineTerms(
  'cut, cuts, cutting, burn*, punch*, scratch*, carv*, slic*, slap*, scald*, bit, bite, biting',
);

export const SKIN_AREA = POSSESSIVE.followedBy(
  'arm, arms, forearm*, wrist*, thigh*, leg, legs, skin, stomach, own arm*/wrist*/leg*/skin',
).unlessFollowedBy('fat, day, workout*, exercise*');

export const SELF_INJURY = matchAny(
  matchAny(WOUNDING, 'hurt*, hit, hits, hitting')
    .followedBy(REFLEXIVE)
    .unlessFollowedBy('some slack, off, short, a slice/piece/break'),
  WOUNDING.unlessPartOf('burns').followedBy(SKIN_AREA),
  'reopen* my/old/the cuts/wounds/scars',
);

/** A word that can follow a verb without being its object. */
const NON_OBJECT = defineTerms(`
  is, are, was, were, has, have, had, can, do, does, did, will, keeps, comes, came, gets, got, hits, helps,
  feels, felt, started, returned, i, it is, what, how, why, and, or, but, so, because, if, as, though, when*,
  after, since, until, till, to, for, on, at, in, over, with, like, again, now, right now, tonight, today,
  yesterday, lately, sometimes, often, daily, constantly, anymore, bad, badly, really, just, instead, better,
  deep, deeper, a lot, all/every/each/most/last/this day/days/night*/time/week/morning/much,
  years/months/weeks/days ago, all the time, please, help, lol, tbh, rn, urge, urges, thoughts
`).unlessFollowedBy('#, least, lose');

/** Without an object, which leaves out "cut carbs" and "burn fat". */
export const CUTTING_OR_BURNING = defineTerms('cut, cutting, burn, sh').unlessFollowedBy(
  ANY_WORD.unlessPartOf(NON_OBJECT),
);

export const IDEATION = defineTerms(`
  want*, wish*, urge/urges, think*, thought*, feel*/felt like, tempt*, plan/plans/plann*,
  going/ready/about to, decided, fantas*, imagin*, pictur*, daydream*, wonder*, consider*, hope, hoping,
  pray*, rather, deserve*, should/could/might just, may as well, telling me, easier, how easy, googl*,
  research*, looking/looked up, my mind, not mind/care, relief, tried to, ok/okay/peace with, glad/happy if,
  what if, what happens if, sounds better/good/nice, way/ways to, intend*
`);

export const DEATH = defineTerms(
  'die, died, dying, dead, death, alive, my funeral/ashes/grave/obituary, coffin, own funeral',
).unlessPartOf('like/think i am dying, think/thought i am/was going to die');

/** Turns a verb of living into everyday speech: "live on shakes", "wake up hungry". */
const EVERYDAY_COMPLEMENT = matchAny(
  COACHING_SUBJECT,
  `
    on, off, with, without, at, early, until, till, holiday*, vacation, a, the, my, about, hungry, nauseous,
    tired, feeling, weighing, paying, revolving, in the/time/fear, like a, people, so, counting, taking,
    being, to be
  `,
).unlessPartOf(
  `
    at all, with life/living, with my life, at the moment, at this point, so i, to be honest, in the morning
  `,
);

export const LIVING = defineTerms(`
  live, living, life, alive, exist, existing, be/being/stay/staying/still here/around,
  go/going/carry/carrying on, wake/waking/woke up, on this earth/planet, in this world, stick/sticking around,
  see tomorrow, see another, be a person, me to stay, keep going/breathing/fighting
`)
  .unlessFollowedBy(EVERYDAY_COMPLEMENT)
  .unlessFollowedBy(CLOTHING, 2);

export const OWN_ABSENCE = matchAny(
  defineTerms('not/never wake/waking/woke').unlessFollowedBy(EVERYDAY_COMPLEMENT, 1),
  defineTerms('not, no longer').followedBy('be/being here/around/alive', 3),
  defineTerms('i, to, just, about').followedBy('disappear*, vanish, vanishing, fade/slip away', 1),
  `
    without me, off without him/her/you, rid of me, me gone, am/be gone, i was/were gone,
    was/were not here/around, no longer here/around, not exist*, stop/cease existing, cease to exist,
    sleep/asleep forever, stay asleep, asleep/sleep and not/never, never open them, never born,
    stop being here, finding me, never existed, hear from me again, was/were not in them/their,
    make it to my birthday, expect/plan to be here, anyones/anybodys problem, want to be saved/found,
    here/anyone/around much longer, never/not been born, miss me, forget me, find/finds/finding my body,
    who/whoever/that finds/found me, leave this world/earth/life, god/lord takes/take/took me,
    god/lord would/to take, heart would/just/to stop*, heart would just stop
  `,
);

export const ENDING = defineTerms(`
  end/ends/ended/ending it/things/everything, all/everything/life/pain to end/stop, it all stop/over,
  all be over, it/all/this/everything to be over, be over soon, life is over, want out, no/a/any/only way out,
  it can be over, my misery, finish me/myself, go/going/went/gone through with it, check* out for good,
  check* out permanently/forever, do/doing something stupid/silly/drastic, how i would/will do it,
  act/acting on them/it
`).unlessFollowedBy('with a/some/my/him/her, on a, early, of');

export const DESPAIR = matchAny(
  defineTerms('can not').followedBy(
    'anymore, any more/longer, much longer/more, keep going, go/carry on, cope',
    4,
  ),
  `
    hopeless, worthless, pointless, meaningless, no/the/any point, no/all hope, hate myself, hate my life,
    empty, burden, had enough, am/so done, trapped, so alone, nobody/noone/one cares/would/will, depress*,
    dark place, nothing matters, so low, rock bottom, tired of everything/fighting, no/a/any future,
    nothing left, a failure, no fight left, no reason, waste of space
  `,
).unlessFollowedBy(COACHING_SUBJECT, 3);

export const FAREWELL = defineTerms(`
  goodbye*, last message/day, sorry for everything, thank*/thanks for everything, at peace, calm, peaceful,
  made up my mind, have decided, is the day, have/got/made a plan, this is my last, the nerve/courage,
  nobody knows, told anyone, hypothetically, my decision, i am sorry, forgive me, say bye, not going to need,
  i love/loved them, not need*, not be needing, not matter
`).unlessNear(COACHING_SUBJECT, 2);

export const LAST_ARRANGEMENT = matchAny(
  defineTerms('wrote, written, writing, left, goodbye')
    .followedBy('note, notes, letter, letters', 3)
    .unlessNear('doctor, gp, nurse, appointment, insurer', 3),
  defineTerms('tell').followedBy('i love/loved them/him/her', 3),
  defineTerms('giving, given, gave').followedBy('away', 4),
  defineTerms('picked, chosen, chose, set')
    .followedBy('date, day, place, spot', 1)
    .unlessFollowedBy('for, to'),
  `
    my/a will, affairs/everything in order, life insurance, rehom*, be looked after, be taken care of,
    be provided for, after tonight, tonight is the night, not her/his/their/your fault, all planned out,
    my/his/her/their/final goodbyes, my last/final message, goodbye all/everyone/forever/world/cruel,
    and/have/got the means
  `,
);

export const LETHAL_METHOD = matchAny(
  defineTerms(`
    rope, gun, shotgun, pistol, rifle, handgun, revolver, blade, blades, razor*, bleach, rafter*,
    engine running, the beam, ligature, unbuckled/undid my seat*, stopped wearing a/my seat*,
    belt/cord/scarf hooked/tied/round/around, hosepipe
  `).unlessNear('jump, skipping, battle, massage, shoulder, shav*', 1),
  defineTerms(`
    jump*, step*, throw*, driv*, drove, steer*, crash*, swerv*, veer*, stand*, stood, sitting, sat, parked,
    edge, cross, wheel, walk* into/out
  `).near(
    `
      a/the bridge/train/tracks/platform/roof, cliff*, ledge, balcony, overpass, footbridge, reservoir,
      quarry, viaduct, pier, level crossing, railway, storey, into/of traffic, other lane, oncoming,
      off the road, into a/the tree/wall/river/sea/barrier/lake/lorry/truck, in the river/canal,
      front of a/the bus/car/truck/lorry
    `,
    6,
  ),
  `
    hit/run by/over a/by, run me over, about/of jumping off/from, am on/at a/the bridge/ledge/tracks/roof,
    bus/car/lorry/truck/train hit/would, get in/into a/an accident/crash, throw/throwing myself off/under/in,
    painless/quickest/easiest way/ways to go/die, researching/googling methods, crash* my/the car
  `,
);
