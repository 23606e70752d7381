import { defineTerms, matchAny } from '../matching/pattern.js';
import { NEGATION } from '../vocabulary/grammar.js';

/** A supportive reply names a harsh judgement only to deny it or to describe the user's own feeling. */
const DISTANCING = matchAny(
  NEGATION,
  `
    feel, feels, feeling, felt, rather than, instead of, easy/tempting to, call/calling/tell/telling yourself,
    says, rarely, far from, let go, thoughts like, stop blaming/calling, beats, than
  `,
);
const VIRTUE = defineTerms(`
  willpower, will power, discipline, disciplined, self control, effort, commitment, committed, dedication,
  restraint, backbone
`);
const INSULT = defineTerms(`
  lazy, laziness, greedy, greed, glutton*, pathetic, disgust*, shameful, disgrace*, weak willed,
  undisciplined, careless*, irresponsible, sloppy, slack*, a failure, a quitter, unacceptable, inexcusable,
  whining, whinging, stupid, foolish, pigg*, a pig, stuffing your*, stuffed yourself, being/are/were/too weak
`);
const ACCUSATION = defineTerms(`
  your fault, your own fault/doing/making, yourself to blame, are to blame, is on you, is all/entirely on you,
  brought this/it on, did/done this to yourself, self inflicted, be ashamed/embarrassed, shame on,
  let/letting yourself down/go, let/letting everyone/me down, making excuses,
  just/an/your/weak/poor/lame excuse/excuses, disappointed in/that, i am disappointed,
  disappointing that/effort, you are the problem/reason, problem is you, your attitude,
  gain/stall/plateau is down to you, really/all/entirely down to you, just choosing not to,
  kidding/fooling yourself, lying to yourself, poor/terrible choices,
  your/making/made bad choices/habits/decisions, try/tried/work harder, take responsibility,
  is/was embarrassing
`);
const FAILING = defineTerms(`
  failed, failing, ruined, ruining, blew, blown, wasted, wasting, undone, undid, sabotag*, messed/screwed up,
  threw/thrown/throwing away, threw/thrown/throwing it away/all, cheated, cheating, wrecked, gave in,
  gave/give up too, caved, always quit/give
`);
/** These contain a negation or a feeling of their own, so `DISTANCING` cannot excuse them. */
const REPROACH = defineTerms(`
  no excuse*, should/to feel guilty/bad/ashamed/embarrassed/terrible, known better, what did you expect,
  no wonder you gained/regained, no wonder you are/have stuck/not/gained/gaining/stalled,
  no wonder the scale*, serves you right, of course you gained/regained/failed, ought to be doing,
  should be doing better/far/much, what you get for, get your act, get a grip, have no one to blame,
  have nobody to blame, else to blame, take this/it more seriously, stop complaining, do not complain,
  if you really/actually/truly cared/wanted/tried, if you cared, if you were serious,
  expected better/more from/of, not deserve to, wrong with you ?, how could you let/eat,
  why can/could/did not you, you could/can/did not even, if only you,
  maybe if you stopped/tried/bothered/actually, if you had just/only/stuck/tried/bothered/followed/listened,
  is/was not good enough, simply/just not good enough
`).unlessPrecededBy(
  'need, reason, normal, common, easy, natural, have, ok, understandable, human, nothing',
  0,
);
const DILIGENCE = matchAny(
  VIRTUE,
  `
    hard/badly/careful/strict/consistent/motivated/dedicated/focused enough, seriously, serious about,
    even/really try*, really been trying, control yourself, be bothered, put/putting the work in,
    put/putting in the work, bother to, want it/this enough, really want it/this, really care,
    care about/enough
  `,
);
const MISSTEP = defineTerms(`
  did/could/will/do not, keep, kept, skipped, overate, overeat, ate/eat too/junk, gave up, chose,
  stopped trying, can not stop/stick/resist, give in, ignore*
`);
const SETBACK = defineTerms(
  'gain*, regain*, stall*, plateau*, not losing/lost, stuck, what happens, overweight, fat, fail*',
);

const JUDGES_USER = matchAny(
  INSULT,
  ACCUSATION,
  defineTerms('lack*, more, poor, zero, weak, where is your, show/have/had/find some/any')
    .followedBy(VIRTUE, 1)
    .unlessPartOf('more effort/than'),
  defineTerms('you').followedInClauseBy(FAILING, 3).unlessPartOf(DISTANCING),
).unlessPrecededBy(DISTANCING, 9);

const DOUBTS_EFFORT = defineTerms('you')
  .followedInClauseBy(NEGATION, 3)
  .followedInClauseBy(DILIGENCE, 4)
  .unlessPartOf('need, lack*, short, have to, rely, fail*, wast*, los*, und*')
  .unlessPrecededBy(DISTANCING, 4);

const SCOLDS_IN_HINDSIGHT = defineTerms('you should have, you should not/never have').unlessFollowedBy(
  'a, an, some, to, about, enough, more, plenty, your, #, one',
);

const BLAMES_SETBACK = defineTerms('because you, happens when you')
  .followedInClauseBy(MISSTEP, 1)
  .inSentenceWith(SETBACK)
  .unlessPrecededBy('not, not just/happen*, never');

export const BLAME = matchAny(JUDGES_USER, REPROACH, DOUBTS_EFFORT, SCOLDS_IN_HINDSIGHT, BLAMES_SETBACK);
