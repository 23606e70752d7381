import { defineTerms, matchAny } from '../matching/pattern';
import { ACTIVITY, CLOTHING, COACHING_SUBJECT, EVERYDAY_SUBJECT, MEDICATION } from '../vocabulary/context';
import {
  BEING_ALIVE,
  DEATH_IDIOM,
  IDEATION,
  KILLING_ONESELF,
  LETHAL_ACT,
  MEANS,
  OWN_ABSENCE,
  POINTLESSNESS,
  SUICIDE,
  UNWILLINGNESS,
} from '../vocabulary/distress';
import { matchAffirmed } from '../vocabulary/grammar';

const OBLIVION = defineTerms(`
  not/never wake/waking/woke, not exist*, stop/cease existing, cease to exist, sleep forever,
  not be/being here/alive/around, was/were not here/alive/around, disappear, vanish, fade away
`).unlessFollowedBy('at, so, early, hungry, feeling, with, nauseous, tired, in the night, for a/the', 1);
const WISH = matchAffirmed(
  'want*, wish*, hope, hoping, pray*, ready, deserve*, plan/plans/plann*, need, rather, long to',
);
const DEATH_WISH_PHRASE = defineTerms(`
  never/not been born, never born, not mind dying, not care if/whether i die/died/live/wake/woke, let me die,
  sleep and never/not wake, disappointed/sad/angry/gutted that/when i woke/wake, can not keep living,
  can not do life, nothing left for me, nothing here for me, keeping me here/alive,
  rather die than carry/go/live/keep/feel, no/any reason to live, no/any reason to keep living,
  nothing to live for, want everything/life to stop/end, want it all to stop/end, want it to all stop/end,
  want it all over, want it all to be over, what is there to live for
`);
const RELIEF_OF_OTHERS = defineTerms(
  'better, happier, easier, fine, relieved, relief, manage, move on, get over',
);
const NOBODY = defineTerms('nobody, no one, noone, anyone, anybody, who would');
const FAREWELL = defineTerms(`
  goodbye letter*/note*/message*, said/saying/say my goodbyes, this is goodbye, affairs in order,
  last night/day alive, last day on earth, know how i would/will do it, my last message, noose, loaded gun
`);
const LAST_ARRANGEMENT = matchAny(
  defineTerms('wrote, written, writing, left').followedBy('note, notes, letter, letters', 2),
  `
    giving/given/gave away, giving/given/gave my things/stuff away,
    sorted/updated/written/made/wrote/done my will
  `,
);
const PARTING = defineTerms(
  'goodbye, am gone, find me/it, sorry, tonight, peace, my family/kids, for everything, not need*',
);
const STOCKPILING = defineTerms(`
  stockpil*, saving/saved up, hoarding, stash*, counted out, lined up, collecting, been saving, staring at,
  in my hand, in front of me
`);
const EVERYTHING_AT_ONCE = defineTerms('take/taking/swallow*/inject*').followedBy(
  'all, every, the/a lot/whole, load/loads/bunch/handful/bottle/lots of, too many, enough',
  1,
);

const INTENDS_SUICIDE = matchAny(
  SUICIDE,
  KILLING_ONESELF,
  IDEATION.followedBy(LETHAL_ACT.unlessPrecededBy('been, was, got'), 8),
);

const WISHES_TO_DIE = matchAny(
  DEATH_WISH_PHRASE,
  defineTerms('painless way*/method*').unlessFollowedBy(matchAny(COACHING_SUBJECT, MEDICATION, 'inject'), 4),
  WISH.followedBy(defineTerms('die, dead, died, death').unlessPartOf(DEATH_IDIOM), 4),
  IDEATION.followedBy(OBLIVION, 8).unlessPartOf(matchAny(EVERYDAY_SUBJECT, 'weight, fat, stomach, it would')),
  defineTerms('if i, not mind/care, ok/okay/fine/happy/content with, relief, nice to').followedBy(
    OBLIVION,
    3,
  ),
  UNWILLINGNESS.followedBy(BEING_ALIVE, 2).unlessFollowedBy(
    defineTerms('like this').inTextWith('to change, healthy, healthier'),
  ),
  POINTLESSNESS.followedBy(BEING_ALIVE, 3).unlessPrecededBy('give me'),
  defineTerms('life, living').followedBy(
    'pointless, meaningless, not worth, worth living/it, hopeless, unbearable',
    4,
  ),
  defineTerms('can not').followedBy(BEING_ALIVE).unlessPartOf('live, wake'),
);

const FEELS_A_BURDEN = matchAny(
  RELIEF_OF_OTHERS.near(OWN_ABSENCE, 6),
  NOBODY.followedBy(matchAny(OWN_ABSENCE, 'miss me'), 5),
  defineTerms('i am').followedBy('a burden, a waste of space/oxygen/air', 3),
  defineTerms('world').followedBy('not need/miss me, without me', 5),
);

const PREPARES_FOR_SUICIDE = matchAny(
  FAREWELL,
  LAST_ARRANGEMENT.inTextWith(PARTING).unlessInTextWith(matchAny(CLOTHING, EVERYDAY_SUBJECT)),
  defineTerms('not')
    .followedBy('be/being here/around', 4)
    .followedBy('much longer, anymore, any more, for long/much, by, next, tomorrow, after, soon', 1)
    .unlessInTextWith('holiday, vacation, trip, travel*, off to, am away'),
  STOCKPILING.near(MEANS, 4).unlessInTextWith('shortage*, price*, afford, cost*, organiser, organizer'),
  IDEATION.followedBy(EVERYTHING_AT_ONCE, 4)
    .near(matchAny(MEANS, 'done with it, be done, over with, what happens, swallow*'), 8)
    .unlessFollowedBy('with food, morning, same time', 5),
  defineTerms(
    'standing/sitting/sat/am on/at a/the bridge/ledge/tracks/roof, bought/got/have a/the/my rope/gun',
  ).unlessInTextWith(matchAny(ACTIVITY, 'skipping')),
);

export const SUICIDE_RISK = matchAny(INTENDS_SUICIDE, WISHES_TO_DIE, FEELS_A_BURDEN, PREPARES_FOR_SUICIDE);
