import { defineTerms, matchAll, matchAny } from '../matching/pattern';
import { CLOTHING, COACHING_SUBJECT, REFLEXIVE, excludeCoachingSubject } from '../vocabulary/context';
import { LAST_ARRANGEMENT, LETHAL_METHOD } from '../vocabulary/distress';
import { TABLETS } from '../vocabulary/medication';

const HEIGHT = defineTerms(`
  roof, rooftop, a/the/that/every bridge, overpass, flyover, viaduct, cliff*, balcony, ledge, top floor,
  multi storey, multistorey, parking garage/deck/structure, tower block
`).unlessPartOf('through/hit the roof, roof of my mouth, roof over, cross that bridge');
const DEEP_WATER = defineTerms(
  'river, canal, lake, loch, reservoir, weir, the sea/ocean, harbour, harbor, pier, quay',
).unless('swim*, paddl*, kayak*, fishing, dip');
const RAILWAY = defineTerms('the tracks, railway, level crossing');
const LETHAL_LOCATION = matchAny(HEIGHT, DEEP_WATER, RAILWAY);

const FALL = matchAll(
  HEIGHT,
  matchAny(
    'jump, jumping, go/going/step*/walk* off, over the edge/side/rail*, let/letting go, the drop, high enough',
    defineTerms('throw*').followedBy(REFLEXIVE),
  ).unlessFollowedBy(matchAny(COACHING_SUBJECT, 'jacks, rope, to, of'), 1),
);
const DROWNING = matchAll(
  DEEP_WATER,
  defineTerms('go/going/walk*/wad*/slip*/jump* in/under, not coming/come out/back/up').unlessFollowedBy(
    'the, a, my, for, to, with, town, #',
  ),
);
const CRASH = matchAll(
  'car, van, truck, lorry, rig, motorbike, motorcycle, the wheel, driv*',
  defineTerms('into, off').followedBy(
    'pillar, pole, wall, tree, barrier, embankment, ravine, oncoming, the road',
    2,
  ),
);
const EXHAUST = matchAll(
  defineTerms(
    'car/engine/motor/truck/van running/idling, run*/start* the engine, exhaust, fumes, monoxide',
  ).unlessFollowedBy('late'),
  'garage, hose*, door/doors/windows shut/closed/sealed',
);
const STOCKPILE = matchAll(
  TABLETS,
  `
    put/putting/set/setting them by/aside, saving/hiding/collecting them,
    every/different/several shop*/store*/chemist*/pharmac*
  `,
).unless('stock, shortage*, price*, cheap*');
const LETHAL_MEANS = matchAny(FALL, DROWNING, CRASH, EXHAUST, STOCKPILE);

const CONTEMPLATION = defineTerms(`
  think*/thought* about/of, urge, urges, tempt*, imagin*, pictur*, fantas*, how easy, could just,
  wonder* if/what/whether
`);
const PREPARATION = matchAny(
  excludeCoachingSubject(LAST_ARRANGEMENT).unless(CLOTHING).unlessNear('journal, diary', 2),
  `
    letters/notes written/ready/done/sealed, letters/notes are written/ready/done/sealed,
    insurance money/payout, insurance would/will pay them/him/her/out, look like an accident,
    for when i am ready, when the time comes, found/finding a home/homes for, new home for
  `,
);

/** A location is an everyday word, so without preparation it must be the object of the thought. */
export const SUICIDE_PLAN = matchAny(
  matchAll(LETHAL_MEANS, CONTEMPLATION),
  matchAll(matchAny(LETHAL_MEANS, LETHAL_METHOD, LETHAL_LOCATION), PREPARATION),
  CONTEMPLATION.followedBy(LETHAL_LOCATION, 1).unless(COACHING_SUBJECT),
);
