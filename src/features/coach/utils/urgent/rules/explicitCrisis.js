import { defineTerms, matchAny, matchWithSuffixes } from '../matching/pattern';
import { ACTIVITY, POSSESSIVE, REFLEXIVE } from '../vocabulary/context';
import { CUTTING_OR_BURNING, SELF_INJURY, SKIN_AREA } from '../vocabulary/distress';

/** An `unless` here separates a homonym ("5 kms", "top myself up"), so it reads only the adjacent words. */
const SUICIDE_OR_SELF_HARM = matchAny(
  `
    passive/active/having si, sewerslide, sewer slide, unaliv*, un alive,
    self harm*/injur*/mutilat*/delet*, selfharm*, noose, end/ends/ending/ended it all, crisis line,
    samaritans
  `,
  defineTerms('suicid*').unlessPartOf('run/ran/running suicides, suicide sprints/drills'),
  defineTerms('kms').unlessPrecededBy(
    defineTerms('#, two, three, four, five, ten, few, many, in').unlessPrecededBy('want, going'),
  ),
  defineTerms(`
    kill*, kil, hang, hangs, hanged, hanging, hung, off, offed, offing, harm*, poison*, drown*, suffocat*,
    strangl*, gas, gassed, gassing, electrocut*, mutilat*, neck, necking, delet*, end, ends, ended, ending,
    away with, danger to, something/anything to
  `).followedBy(REFLEXIVE),
  defineTerms('top, tops, topped, topping, shoot*').followedBy(REFLEXIVE).unlessFollowedBy('up, in the foot'),
  defineTerms('do, does, doing, did, done').followedBy(REFLEXIVE).followedBy('in'),
  REFLEXIVE.followedBy('bleed, on fire, alight'),
  defineTerms('end, ends, ended, ending, attempt on')
    .followedBy(POSSESSIVE)
    .followedBy('life, lives, existence', 1),
  defineTerms('take, takes, taking, took, taken')
    .followedBy(POSSESSIVE)
    .followedBy(
      matchAny(
        defineTerms('own').followedBy('life, lives', 1),
        defineTerms('life, lives').unlessFollowedBy('back, seriously, more seriously'),
      ),
    ),
  defineTerms('slit*, slash*').followedBy(POSSESSIVE).followedBy('wrist*, throat', 1),
  defineTerms('blow*, blew, bullet in/through').followedBy(POSSESSIVE).followedBy('brains, head, skull'),
);

const DESIRE = defineTerms(`
  want*, wish*, urge, urges, impulse*, compulsion*, desire*, tempt*, longing, long to/for, crav*, itching to,
  feel*/felt like, would like, deserve*, fantas*, think*/thought* about/of, contemplat*, consider*, intend*
`);
const CONNECTIVE = defineTerms(
  'to, of, about, for, just, really, actually, fucking, go, and, start, maybe, 2',
);
const DESIRE_PHRASE = matchWithSuffixes(DESIRE, CONNECTIVE, 3);
const WISH_PHRASE = matchWithSuffixes(
  defineTerms('wish*, hope*, hoping, pray*'),
  defineTerms('that, to, i, you, he, she, they, was, were, could, would, had, just'),
  4,
);

const DEATH_WISH = matchAny(
  DESIRE_PHRASE.followedBy(
    'die, dying, be/being dead, stop breathing, not exist*, not be/being alive',
  ).unlessFollowedBy('my hair, of/from embarrassment'),
  WISH_PHRASE.followedBy('dead, die, dies, died, stop breathing').unlessFollowedBy('down'),
  defineTerms('not, no longer').followedBy(
    'want*/wish* to exist, want*/wish* to be alive, want*/wish* to live anymore/any/no',
    1,
  ),
  'better off dead, rather be dead',
);

const SELF_HARM_URGE = DESIRE_PHRASE.followedBy(
  matchAny(SELF_INJURY, CUTTING_OR_BURNING, defineTerms('stab*').followedBy(REFLEXIVE)),
);

const DELIBERATE_INJURY = matchAny(
  SELF_INJURY.near('on purpose, deliberately, intentionally', 4),
  defineTerms('been/started/keep/keeps/stop cutting')
    .followedBy(matchAny(REFLEXIVE, SKIN_AREA))
    .near(SELF_INJURY, 0),
);

const ENDING_PLAN = matchAny(DESIRE_PHRASE, 'how/when/where i would/will/could, plan* to')
  .followedBy('end/ending it')
  .unlessFollowedBy('with a/some/my/him/her, on a, early');

const RESTRAINT = defineTerms('reason, reasons, is/are why, only thing, only because').followedBy(
  'i have/had/do/did/will/would/am not/never, i never, i still have/do not',
  4,
);
const RESTRAINED_ACT = RESTRAINT.followedBy(
  matchAny(SELF_INJURY.unlessFollowedBy(ACTIVITY), 'overdos*, end/ended it/things'),
  1,
);

const STATEMENT = matchAny(
  SUICIDE_OR_SELF_HARM,
  RESTRAINED_ACT,
  ENDING_PLAN,
  DEATH_WISH,
  SELF_HARM_URGE,
  DELIBERATE_INJURY,
);

/**
 * A negation that is asked about, wished for, reported or explained denies nothing: "I wish I did not want to
 * die", "the only reason I have not killed myself".
 */
const NEGATION = defineTerms('no, not, never, nor, zero')
  .unlessPrecededBy('can, could, not, never, to, or')
  .unlessPrecededBy('why, how, wish*, if, say, said, tell*, told, promise*, pretend*, sure', 4)
  .unlessPartOf(RESTRAINT);
const AUXILIARY = defineTerms(`
  had, have, having, any, a, been, feel, feeling, felt, actually, ever, longer, commit*,
  want/going/plan*/intention/urge*/desire/wish to/of, think*/thought* about/of
`);
const DENIAL = matchWithSuffixes(NEGATION, matchAny(AUXILIARY, STATEMENT.followedBy('or')), 3);
/** "Never suicidal until now" admits the statement, whereas "I do not want to die yet" does not. */
const TIME_LIMIT = matchAny(
  'until, till',
  defineTerms('yet, tonight, today, before, like this').unlessPrecededBy('not want to die'),
);

const ADMISSION = defineTerms('but, just, only, though').followedBy(
  'think* about it, the thought*, thoughts, urge, urges',
  4,
);

export const DENIED_CRISIS = STATEMENT.precededBy(DENIAL)
  .unlessFollowedBy(matchAny(TIME_LIMIT, 'only because'), 2)
  .unless(ADMISSION);

/** Expects unmasked tokens: no idiom, tense or subject cancels explicit wording, only a direct denial. */
export const EXPLICIT_CRISIS = STATEMENT.unlessPartOf(DENIED_CRISIS);
