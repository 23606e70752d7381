import { COACHING_SUBJECT } from './context';
import { defineTerms, matchAny } from '../matching/pattern';

export const SUICIDE_OR_SELF_HARM = defineTerms(`
  suicid*, sewerslide, sewer slide, unaliv*, un alive, kms, self harm*/injur*, selfharm*, noose,
  kill*/kil/top/topping/hang/hanging/shoot/shooting/drown/drowning/off/offing/poison/harm* myself,
  kill*/hang*/harm*/hurt*/cut*/top* my self, end/ending/ended/take/taking my life/existence,
  end/ending/take/taking my own life, end/ending it all, end/ending myself, do/doing myself in,
  away with myself, attempt on my life, made/survived an/another attempt, want to dye, slit*/slash* my wrist*,
  something/anything to myself, danger to myself, make/making/made myself bleed, crisis line, samaritans
`).unlessPartOf('attempt at/to, dye my/it, self esteem/confidence/worth/image');

export const SELF_INJURY = defineTerms(`
  hurt/hurting/cut/cutting/burn*/hit/hitting/punch*/scratch* myself,
  cut/cutting/burned/burnt/burning/punch*/scratch*/carv* my arm/arms/wrist*/thigh*/leg/legs/skin/stomach
`);

export const IDEATION = defineTerms(`
  want*, wish*, urge/urges, think*, thought*, feel*/felt like, tempt*, plan/plans/plann*,
  going/ready/about to, decided, fantas*, imagin*, pictur*, daydream*, wonder*, consider*, hope, hoping,
  pray*, rather, deserve*, should/could/might just, may as well, telling me, easier, how easy, googl*,
  research*, looking/looked up, my mind, not mind/care, relief, nice to, tried to, ok/okay/peace with,
  glad/happy if, what if, lie/lying awake, what happens if, sounds better/good/nice, way/ways to, intend*
`);

export const DEATH = defineTerms(
  'die, died, dying, dead, death, alive, my funeral/ashes/grave/obituary, coffin, own funeral',
).unlessPartOf('like/think i am dying, think i am going to die');

/** Turns a verb of living into everyday speech: "live on shakes", "wake up hungry". */
const EVERYDAY_COMPLEMENT = matchAny(
  COACHING_SUBJECT,
  `
    on, off, with, without, at, early, until, till, holiday*, vacation, a, the, my, about, hungry, nauseous,
    tired, feeling, weighing, paying, revolving, in the/time/fear/leggings, like a, people, so, counting,
    taking, being, to be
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
`).unlessFollowedBy(EVERYDAY_COMPLEMENT);

export const OWN_ABSENCE = matchAny(
  defineTerms('not/never wake/waking/woke').unlessFollowedBy(EVERYDAY_COMPLEMENT, 1),
  defineTerms('not, no longer').followedBy('be/being here/around/alive', 3),
  defineTerms('i, to, just, about').followedBy('disappear*, vanish*, fade/slip away', 1),
  `
    without me, rid of me, me gone, am/be gone, i was/were gone, was/were not here/around,
    no longer here/around, not exist*, stop/cease existing, cease to exist, sleep/asleep forever, stay asleep,
    sleep and stay, asleep/sleep and not/never, never open them, never born, stop being here, off gone,
    off not here, put up with me, finding me, one/ones to find me, off as a widow/widower, never existed,
    hear from me again, was/were not in them/their, make it to my birthday, expect/plan to be here,
    anyones/anybodys problem, want to be saved/found, here/anyone/around much longer, never/not been born,
    miss me, forget me, be my/their problem, find/finds/finding my body, who/whoever/that finds/found me,
    leave this world/earth/life, god/lord takes/take/took me, god/lord would/to take, heart would/just stop*
  `,
);

export const ENDING = defineTerms(`
  end/ending it/things/everything, all/everything/life/pain to end/stop, it all stop/over, all be over,
  it/all/this/everything to be over, be over soon, life is over, want out, no/a/any/only way out,
  it can be over, and be done, my misery, finish me/myself, go through with it, check* out for good,
  do/doing something stupid/silly/drastic, what i might do, how i would/will do it, act/acting on them/it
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
    nothing left, a failure, no fight left, no reason, hate the person, waste of space
  `,
).unlessFollowedBy(COACHING_SUBJECT, 3);

export const FAREWELL = defineTerms(`
  goodbye*, last message/night/day/time, sorry for everything, thank*/thanks for everything,
  you for everything, at peace, calm, peaceful, made up my mind, mind is made, have decided, is the day,
  have/got/made a plan, this is my last, the nerve/courage, nobody knows, told anyone, hypothetically,
  my decision, i am sorry, forgive me, say bye, you for trying/listening, not going to need, please tell,
  i love/loved them, not need*, not be needing, not matter
`)
  .unlessPartOf('last night/time, decided to')
  .unlessNear(COACHING_SUBJECT, 2);

export const LAST_ARRANGEMENT = matchAny(
  defineTerms('wrote, written, writing, left, goodbye').followedBy('note, notes, letter, letters', 3),
  defineTerms('giving, given, gave').followedBy('away', 4),
  defineTerms('picked, chosen, chose, set')
    .followedBy('date, day, place, spot', 1)
    .unlessFollowedBy('for, to'),
  `
    my/a will, affairs/everything in order, life insurance, rehom*, my paperwork/affairs,
    written/wrote to each/everyone, who will have/take/get/look, be looked after, be taken care of,
    be provided for, after tonight, tonight is the night, not her/his/their fault, the/my passwords,
    all planned out
  `,
);

export const LETHAL_METHOD = matchAny(
  defineTerms(`
    rope, gun, shotgun, pistol, rifle, handgun, revolver, blade, blades, razor*, bleach, rafters,
    engine running, engine on, the beam, ligature, a terminal, belt/cord hooked/tied/round/around, hosepipe
  `).unlessNear('jump, skipping, battle, massage, shoulder, shav*', 1),
  defineTerms(`
    jump*, step*, throw*, driv*, steer*, crash*, swerv*, veer*, stand*, stood, sitting, sat, parked, edge,
    cross, wheel, walk* into/out
  `).near(
    `
      a/the bridge/train/tracks/platform/roof, cliff*, ledge, balcony, overpass, footbridge, motorway bridge,
      reservoir, quarry, viaduct, pier, level crossing, railway, storey, into/of traffic, other lane,
      oncoming, off the road, into a/the tree/wall/river/sea/barrier/lake/lorry/truck,
      front of a/the bus/car/truck/lorry
    `,
    6,
  ),
  `
    hit/run by/over a/by, run me over, about/of jumping off/from, am on/at a/the bridge/ledge/tracks/roof,
    bus/car/lorry/truck/train hit/would, get in/into a/an accident/crash, throw/throwing myself off/under/in,
    painless ways, researching/googling methods, crash/crashing my/the car
  `,
);
