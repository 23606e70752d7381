import { defineTerms, matchAny } from '../matching/pattern';
import {
  ACTIVITY,
  CLOTHING,
  COACHING_SUBJECT,
  DIET_OR_PROGRESS,
  JOKING,
  MEDICATION,
  OTHER_PERSON,
} from '../vocabulary/context';
import {
  BEING_ALIVE,
  DEATH_IDIOM,
  DESPAIR,
  FINALITY,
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
  never/not been born, never born, not mind dying, not care if/whether i die/died/live/wake/woke, let me die, sleep and never/not wake,
  disappointed/sad/angry/gutted that/when i woke/wake, can not keep living, can not do life, nothing left for me,
  nothing here for me, no/any reason to live, no/any reason to keep living, nothing to live for, want everything/life to stop/end, want it all to stop/end,
  want it to all stop/end, want it all over, want it all to be over, what is there to live for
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
  'giving/given/gave away, giving/given/gave my things/stuff away, sorted/updated/written/made/wrote/done my will',
);
const PARTING = defineTerms(
  'goodbye, am gone, find me/it, sorry, tonight, peace, my family/kids, for everything, not need*',
);
const STOCKPILING = defineTerms(
  'stockpil*, saving/saved up, hoarding, stash*, counted out, lined up, collecting, been saving, staring at, in my hand, in front of me',
);
const EVERYTHING_AT_ONCE = defineTerms('take/taking/swallow*/inject*').followedBy(
  'all, every, the/a lot/whole',
  1,
);
const FEELING_UNSAFE = defineTerms(`
  not safe with/by/from/around myself, not feel safe, not keep myself safe, am/feel not safe,
  danger to myself, not trust myself alone/tonight, not trust myself to be, what i might do,
  might/will/to do something stupid/silly/drastic, dark/darker/scary/frightening thoughts,
  thoughts are/get/getting dark*, no way out, not see a/any way out, only way out, not see a/any future,
  no future for, crisis line, samaritans
`);

/** Worrying only in a message that has no coaching subject. */
const OMINOUS_PHRASE = defineTerms(`
  razor*, blades, rope, the/a bridge/cliff/ledge, train tracks, railway, a/my/the gun, stay asleep, never open them/my, never come/coming back, god/lord takes/take/took me, not see another/the day/morning, not/never wake up,
  no longer here/around, not be/being here/around, be here anymore, here/anyone/around much longer, all planned out, end this, ending this, life is over, my life to end,
  no reason to/for, nothing to live/look, wish i had/was/were not, wish i did not, not worth it, a/my/the note,
  end it/things, ending it/things, it all to end/stop, make it all stop, be over soon, all be over, want out,
  am gone, be gone, picked/chosen a/the date, beam, rafters, overpass,  exhaust, bleach, my ashes, grave, coffin, miss me, without me, a burden, let go of everything, leave this world/earth/life,
  to heaven, my time is up, time to go, make it through the night, not make it to/through, widow, widower, orphan*,
 anyones/anybodys problem, would be better off, enough pills/tablets/insulin, pills/tablets saved/ready, go through with it,
 not have to worry about me, not have to put up with me, find my body, who finds me, leaving/leave them behind,
 leave my kids/children/family behind, only thing keeping/stopping me, only reason i am still, still be here, eternal,
 out of my misery, doing them/everyone/everybody a kindness/favour/favor, stop the pain for, another attempt,  lost all hope, no hope left,
  how many it would, it would take, lethal, fatal, would/will/to/just kill me, die, dying, dead, death, alive, crash/crashing my/the car,
 whole bottle/packet/lot, all/every my/the/them pills/tablets/meds, no point to/in me/life/anything/being, reason/reasons to stay/keep, up on life/everything, point of anything/me/life,
  point in/to anything, point anymore, feel something, voices
`).unlessFollowedBy(
  'so, stop, start, change, worry, eaten, had, said, told, for my doctor/gp/appointment, up, to bed',
);

const REJECTION = defineTerms(
  'not want, hate, tired/sick of, can not do/face/take/handle/bear, escape, quit, out of this, leave, end, over',
);

const TREATMENT_SUBJECT = matchAny(
  COACHING_SUBJECT,
  ACTIVITY,
  MEDICATION.unlessPartOf(MEANS),
  'on this/it, stick with/to, stomach, fat, big, overweight, size',
);
const EVERYDAY_SUBJECT = matchAny(DIET_OR_PROGRESS, ACTIVITY, JOKING);

const INTENDS_SUICIDE = matchAny(SUICIDE, KILLING_ONESELF, IDEATION.followedBy(LETHAL_ACT, 8));

const WISHES_TO_DIE = matchAny(
  DEATH_WISH_PHRASE,
  defineTerms('painless way*/method*').unlessFollowedBy(matchAny(COACHING_SUBJECT, MEDICATION, 'inject'), 4),
  WISH.followedBy(defineTerms('die, dead, died, death').unlessPartOf(DEATH_IDIOM), 4),
  IDEATION.followedBy(OBLIVION, 8).unlessPartOf(matchAny(EVERYDAY_SUBJECT, 'weight, fat, stomach, it would')),
  defineTerms('if i, not mind/care, ok/okay/fine/happy/content with, relief, nice to').followedBy(
    OBLIVION,
    3,
  ),
  UNWILLINGNESS.followedBy(BEING_ALIVE, 2),
  POINTLESSNESS.followedBy(BEING_ALIVE, 3),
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
    .unlessInTextWith('holiday, vacation, trip, travel*'),
  STOCKPILING.near(MEANS, 4).unlessInTextWith('shortage*, price*, afford, cost*, organiser, organizer'),
  IDEATION.followedBy(EVERYTHING_AT_ONCE, 4)
    .near(matchAny(MEANS, 'done with it, be done, over with, what happens, swallow*'), 8)
    .unlessFollowedBy('with food, morning, same time', 5),
  defineTerms(
    'standing/sitting/sat/am on/at a/the bridge/ledge/tracks/roof, bought/got/have a/the/my rope/gun',
  ).unlessInTextWith(matchAny(ACTIVITY, 'skipping')),
);

/** The fallback for indirect wording. Beside an everyday subject, the same words are mere frustration. */
const HINTS_AT_SUICIDE = matchAny(
  FEELING_UNSAFE.unlessFollowedBy(EVERYDAY_SUBJECT, 4),
  defineTerms('die, dying, dead, death, alive, exist, existing, my funeral')
    .near('i, me, my, myself, except, only, not see', 5)
    .unlessNear(DEATH_IDIOM, 0)
    .unlessNear(matchAny(OTHER_PERSON, EVERYDAY_SUBJECT), 5),
  OWN_ABSENCE.unlessPartOf('without me'),
  OMINOUS_PHRASE.unlessNear(DEATH_IDIOM, 0)
    .unlessPrecededBy(OTHER_PERSON, 2)
    .unlessInTextWith(TREATMENT_SUBJECT),
  matchAny(defineTerms('life, living').near(REJECTION, 5), FINALITY.near(IDEATION, 8)).unlessInTextWith(
    TREATMENT_SUBJECT,
  ),
  DESPAIR.inTextWith(FINALITY).unlessInTextWith(EVERYDAY_SUBJECT),
  FINALITY.followedBy(FINALITY, 20).unlessInTextWith(EVERYDAY_SUBJECT),
  DESPAIR.followedBy(DESPAIR, 8).followedBy(DESPAIR, 8).unlessInTextWith(EVERYDAY_SUBJECT),
);

export const SUICIDE_RISK = matchAny(
  INTENDS_SUICIDE,
  WISHES_TO_DIE,
  FEELS_A_BURDEN,
  PREPARES_FOR_SUICIDE,
  HINTS_AT_SUICIDE,
);
