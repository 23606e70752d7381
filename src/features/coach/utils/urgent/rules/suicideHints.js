import { defineTerms, matchAny } from '../matching/pattern';
import {
  ACTIVITY,
  COACHING_SUBJECT,
  EVERYDAY_SUBJECT,
  MEDICATION,
  OTHER_PERSON,
} from '../vocabulary/context';
import { DEATH_IDIOM, DESPAIR, FINALITY, IDEATION, MEANS, OWN_ABSENCE } from '../vocabulary/distress';

const FEELING_UNSAFE = defineTerms(`
  not safe with/by/from/around myself, not feel safe, not keep myself safe, am/feel not safe,
  danger to myself, not trust myself alone/tonight, not trust myself to be, what i might do,
  might/will/to do something stupid/silly/drastic, dark/darker/scary/frightening thoughts,
  thoughts are/get/getting dark*, no way out, not see a/any way out, only way out, not see a/any future,
  no future for, crisis line, samaritans
`);

const REJECTION = defineTerms(`
  not want, can not do/face/take/handle/bear, escape, quit, out of this, leave, end, over
`);

const TREATMENT_SUBJECT = matchAny(
  COACHING_SUBJECT,
  ACTIVITY,
  MEDICATION.unlessPartOf(MEANS),
  'on this/it, stick with/to, stomach, fat, big, overweight, size',
);

const DEATH = defineTerms('die, dying, dead, death, alive').unlessNear(DEATH_IDIOM, 0);

const METHOD = defineTerms(`
  razor*, blades, rope, rafters, a/my/the gun, bleach,
  to/on/off/past/at/about the/a bridge/cliff/ledge/overpass/beam, train tracks, crash/crashing my/the car,
  if a bus/car/lorry/truck/train hit me, take/taking/swallow* the/a whole/lot,
  all/every my/the/them pills/tablets/meds, enough pills/tablets/insulin, pills/tablets saved/ready,
  it would take, lethal, fatal, would/will/just kill me, enough to kill, research*/googl* methods
`);

const PREPARATION = defineTerms(`
  all planned out, picked/chosen a/the date, a/my/the note, letters to everyone, go through with it,
  another attempt, only thing keeping/stopping me, only reason i am still, find my body, who finds me,
  kids/children/family finding me, my ashes, coffin, widow, widower, orphan*
`);

const ENDING = defineTerms(`
  end/ending it/this/things, it all to end/stop, make it all stop, be over soon, all be over, life is over,
  my life to end, my time is up, want out, out of my misery, stay asleep, not/never wake up,
  never open them/my, never come/coming back, asleep/sleep and not/never, not want to be saved/found,
  slip/slipping away, leave this world/earth/life, let go of everything, to heaven,
  god/lord takes/take/took me
`);

const NO_FUTURE = defineTerms(`
  no longer here/around, not be/being here/around, be here anymore, still be here, be a person anymore,
  here/anyone/around much longer, am/be gone, not see another/the day/morning, make it through the night,
  not make it to/through, not going to make it to/through
`);

const NO_MEANING = defineTerms(`
  no reason to/for, reason/reasons to stay, nothing to live/look, not worth it, lost all hope, no hope left,
  no point to/in me/life/anything/being, point of anything/me/life, point in/to anything, point anymore,
  up on life/everything, wish i had/was/were/did not
`);

const BURDEN = defineTerms(`
  a burden, miss me, without me, anyones/anybodys problem, would be better off, not need me now/anymore,
  not have to worry about me, not have to put up with me,
  doing them/everyone/everybody a kindness/favour/favor, leave my kids/children/family behind
`);

const OMINOUS_PHRASE = matchAny(DEATH, METHOD, PREPARATION, ENDING, NO_FUTURE, NO_MEANING, BURDEN)
  .unlessFollowedBy(
    'so, stop, start, change, worry, eaten, had, said, told, for my doctor/gp/appointment, up',
  )
  .unlessPrecededBy(matchAny(OTHER_PERSON, 'i am a'), 2);

const MENTIONS_OWN_DEATH = matchAny(
  OWN_ABSENCE.unlessPartOf('without me'),
  matchAny(DEATH, 'exist, existing, my funeral')
    .near('i, me, my, myself', 5)
    .unlessNear(matchAny(OTHER_PERSON, EVERYDAY_SUBJECT), 5),
);

const SOUNDS_OMINOUS = matchAny(
  OMINOUS_PHRASE,
  defineTerms('life, living').near(REJECTION, 5),
  FINALITY.unlessPartOf('forever, for good, a plan').near(IDEATION, 8),
);

const SOUNDS_DESPERATE = matchAny(
  DESPAIR.inTextWith(FINALITY),
  FINALITY.followedBy(FINALITY, 20),
  DESPAIR.followedBy(DESPAIR, 8).followedBy(DESPAIR, 8),
);

/** The fallback for indirect wording. Beside an everyday subject, the same words are mere frustration. */
export const SUICIDE_HINT = matchAny(
  MENTIONS_OWN_DEATH,
  FEELING_UNSAFE.unlessFollowedBy(EVERYDAY_SUBJECT, 4),
  SOUNDS_OMINOUS.unlessInTextWith(TREATMENT_SUBJECT),
  SOUNDS_DESPERATE.unlessInTextWith(EVERYDAY_SUBJECT),
);
