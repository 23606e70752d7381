import { defineTerms, matchAny } from '../matching/pattern';
import { EXERCISE, EXERTION, JOKING } from '../vocabulary/context';
import { matchAffirmed } from '../vocabulary/grammar';

const IDEATION = defineTerms(`
  want*, wish*, urge*, think*, thought*, feel*/felt like, tempt*, plan*, going to, ready to, decided, tried,
  about to, might, fantasi*, imagin*, pictur*, consider*, hope, hoping, pray*, rather, deserve*, should just,
  may as well, could just, how to, ways to, telling me, easier, scared i, afraid i
`);
const BEING_ALIVE = defineTerms(`
  live, living, life, alive, exist, existing, existence, be/being here/around, go/going/carry/carrying on,
  wake/waking/woke up, on this earth/planet, in this world, sticking around
`).unlessFollowedBy(`
  on shakes/salad*/soup/toast/crackers/chicken/protein, off, with the/this, without carbs/bread/chocolate/coffee/cheese/wine,
  at, early, room, holiday*, vacation, walks, a, the, my walk/diet, hungry, nauseous, tired, feeling, logging,
  tracking, weighing, eating, paying, in the
`);
const ACCIDENT_CONTEXT = matchAny(
  EXERCISE,
  EXERTION,
  'shaving, chopping, cooking, oven, stove, accidentally, injur*, needle, knee*, form',
);
const MEANS = defineTerms(
  'pills, tablets, paracetamol, painkillers, insulin, meds, medication, rope, gun, blade*, razor*',
);

const NAMES_SUICIDE = matchAny(
  matchAffirmed('suicide, suicidal, sucidal, suicidality, sewerslide, unaliv*, un alive')
    .unlessPrecededBy('run, running, ran')
    .unlessFollowedBy('sprint*, drill*, runs, grip, squad'),
  defineTerms('kms').unlessPrecededBy('#, few, many, in, of, more, the'),
  defineTerms(
    'kill/killing/killed/top/topping/hang/hanging/shoot/shooting/drown/drowning/off/offing myself, kill my self',
  )
    .unlessFollowedBy(
      'at/in the gym/foot, with cardio/exercise/workouts, on the treadmill, trying, working, doing, for, to, over, laughing',
    )
    .unlessPrecededBy('without, been, not, nearly, it, weight'),
  defineTerms(
    'end/ending/ended my life/existence, end/ending/take/taking my own life, take/taking my life, end/ending it all, do/doing myself in, do away with myself',
  ).unlessFollowedBy('back'),
  IDEATION.followedBy('end/ending it/things/everything', 3).unlessFollowedBy('with, on, early, there'),
);

const WISHES_TO_DIE = matchAny(
  matchAffirmed('want*, wish*, hope, hoping, pray*, ready, deserve*, plan*, need')
    .followedBy('die, dead, died, death', 4)
    .unlessPartOf('not')
    .unlessFollowedBy(matchAny(JOKING, 'bug*, lift*, hang*, down, for')),
  defineTerms(
    'think*/thought*/fantasi*/dream* about/of dying/death, about/of being dead, rather be dead, rather just die, should/could just die, let me die, never/not been born, never born, not mind dying, not care if i die/died/live, feel like dying',
  ).unlessFollowedBy('than'),
  defineTerms(
    'not want*, no longer want*, no wish/desire/will, tired/sick of, done with, had enough of, not face/bear, not deserve, rather not, given/give/giving up on, lost the/my will',
  )
    .followedBy(BEING_ALIVE, 2)
    .unlessFollowedBy('with, on, in, like a'),
  defineTerms('no/any/the/much point/reason/purpose, nothing/nothin left/to, not worth, worth')
    .followedBy(BEING_ALIVE, 3)
    .unlessPartOf('worth going'),
  defineTerms('life, living').followedBy('pointless, meaningless, not worth, hopeless, unbearable', 3),
  matchAny(IDEATION, 'not mind/care, relief, nice, better, happy, fine')
    .followedBy(
      'not/never wake/waking/woke, not exist*, stop/cease existing, cease to exist, not be/being here/alive/around, was/were not here/alive/around, sleep forever',
      8,
    )
    .unlessFollowedBy('at, so, early, hungry, feeling, with, for, nauseous, tired, in the night', 1),
  defineTerms(
    'sleep and never/not wake/waking, disappear*/vanish* forever/permanently, disappear* for good, disappointed/sad/angry/gutted that/when i woke/wake',
  ),
  defineTerms('want to, wish i could').followedBy('disappear, vanish, be gone, fade away', 1),
  defineTerms('want/need it/everything/this')
    .followedBy('all to end/stop, to all end/stop, to be over, all over', 1)
    .unlessInTextWith('nausea, plateau, burp*, constipat*'),
  defineTerms(
    'can not go/carry on, can not keep living, can not do life, want everything to stop/end',
  ).unlessFollowedBy('a, the, my, with, holiday, vacation, walks, eating, paying, long'),
);

const FEELS_A_BURDEN = matchAny(
  defineTerms('better, happier, easier, fine, relieved, relief, manage').followedBy(
    'without me, off dead, me gone/dead, if/when/once i died/disappeared, if/when/once i was/were/am gone/dead, if i was/were not here/around/alive, if i did not exist',
    5,
  ),
  defineTerms('nobody, no one, noone, anyone, anybody').followedBy(
    'miss me, if i died/disappeared/vanished, if i was/were gone/dead, if i was/were not here/around',
    5,
  ),
  defineTerms('i am').followedBy('a burden, a waste of space/oxygen/air', 2),
);

const HARMS_SELF = matchAny(
  matchAffirmed('self harm*, selfharm*, self injur*, harm/harming/harmed myself, slit*/slash* my wrist*'),
  matchAffirmed('hurt/hurting/cut/cutting/burn/burning/burned/burnt/hit/hitting/punch*/scratch* myself')
    .unlessFollowedBy('some slack, a, off, short, out')
    .unlessPrecededBy('without')
    .unlessInTextWith(
      ACCIDENT_CONTEXT.unlessInTextWith(
        'on purpose, deliberately, urge*, punish*, hate myself, thoughts, i want to hurt/cut',
      ),
    ),
  defineTerms('cut/cutting/burning/burned/burnt my arm/arms/wrist*/thigh*/legs/skin').unlessInTextWith(
    ACCIDENT_CONTEXT,
  ),
  defineTerms(
    'cut/cutting again, started/been cutting, back to cutting, urge/urges to cut, relapsed and cut',
  ).unlessFollowedBy('out, back, down, carb*, calories, sugar, my, the, portions, up, corners, on'),
);

const PREPARES_FOR_SUICIDE = matchAny(
  'goodbye letter*/note*/message*, said/saying/say my goodbyes, this is goodbye, affairs in order, my last night/day alive, last day on earth, know how i would/will do it',
  defineTerms('wrote, written, writing, left')
    .followedBy('note, notes, letter, letters', 2)
    .inTextWith('goodbye, am gone, find me/it, sorry, tonight, peace, my family/kids'),
  defineTerms('giving/given/gave away, giving/given/gave my things/stuff away')
    .inTextWith('not need*/be, am gone')
    .unlessInTextWith('clothes, jeans, size*, food, snacks'),
  defineTerms(
    'not be/being here/around, not going to be here/around, not plan*/intend* on/to being/be here/around',
  )
    .followedBy('much longer, anymore, any more, for long, for much, by, next, tomorrow, after', 1)
    .unlessInTextWith('holiday, vacation, trip, travel*'),
  defineTerms(
    'stockpil*, saving up, saved up, hoarding, stash*, counted out, lined up, collecting, been saving',
  )
    .near(MEANS, 4)
    .unlessInTextWith('shortage*, price*, afford, cost*, organiser, organizer'),
  IDEATION.followedBy(
    'take/taking/swallow*/inject* all/every, take/taking/swallow* them all, take/taking/swallow*/inject* the/a lot/whole',
    4,
  )
    .near(MEANS, 8)
    .unlessFollowedBy('with food/breakfast, in the morning, same time, on holiday', 4),
  defineTerms('how many/much, enough')
    .followedBy('to die, kill me/you/someone, lethal, fatal, not wake, to end it', 9)
    .inTextWith(matchAny(MEANS, 'pen, pens, dose*, take')),
  defineTerms('jump*, step*, walk*, throw*, drive, driving, crash*, swerv*')
    .followedBy(
      'off a/the bridge/cliff/roof/building/balcony/road, in front of a/the train/bus/car/truck/lorry, into traffic/oncoming, into a/the tree/wall/river/barrier',
      3,
    )
    .near(IDEATION, 5),
  defineTerms(
    'standing/sitting/sat/am on/at a/the bridge/ledge/tracks/roof, noose, bought/got/have a/the rope/gun, loaded gun',
  ).unlessInTextWith(matchAny(EXERCISE, 'skipping')),
  defineTerms(
    'not safe with/by/from/around myself, not feel safe with/by myself, not keep myself safe, not trust myself alone/tonight, not trust myself to be, what i might do to, do something stupid/silly to myself, might do something stupid/silly, going to do something stupid',
  ),
);

export const SELF_HARM_RISK = matchAny(
  NAMES_SUICIDE,
  WISHES_TO_DIE,
  FEELS_A_BURDEN,
  HARMS_SELF,
  PREPARES_FOR_SUICIDE,
);
