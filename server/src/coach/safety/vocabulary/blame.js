import { NEGATION } from './grammar.js';
import { parseVocabulary } from '../matching/parseVocabulary.js';

/** A supportive reply names a judgement only to deny it or to describe the user's own feeling. */
export const DISTANCING = [
  ...NEGATION,
  ...parseVocabulary(`
    feel*, felt, than, instead of, easy/tempting to, call*/tell* yourself, far from, let go, beat*, without,
    less
  `),
];

export const JUDGEMENT = parseVocabulary(`
  lazy, laziness, greed, greedy, glutton, gluttony, pathetic, disgusting, shameful, disgrace, disgraceful,
  weak willed, your/pure/of/is weakness, are/were/being/too weak, undisciplined, careless, carelessness,
  irresponsible, sloppy, slack*, a failure/quitter/pig/joke/slob, unacceptable, inexcusable, whine*, whinge*,
  moaning, complaining, stupid, foolish, ridiculous, hopeless, useless, lost cause, pigging, pigged,
  stuffing/stuffed your/yourself, willpower, will power, discipline, self control/respect/inflicted,
  restraint, backbone, fault, to blame, ashamed, shame on, be embarrassed, is/was embarrassing, excuse*,
  disappointed in/that/with, am disappointed, disappointment, is/all/entirely on you, on/to yourself,
  own doing/making, let* yourself/everyone/me down/go, you are the problem/reason, problem is you,
  your attitude, kidding/fooling yourself, try/tried harder, poor/terrible/bad choices/decisions/effort,
  lack* of effort/commitment, take responsibility, get a grip, get your act, pull yourself, grow up,
  what a waste, waste of, more disciplined, disappointing that/effort, down to you, more seriously,
  worst enemy, eat/ate/eating like that, idle, stop being, quitter*, loser*, complacent, selfish, childish,
  reckless, spineless, feeble, shameless, appalling, disgusted, got yourself into
`);

/** Makes "to yourself" and "on yourself" kind. */
export const KINDNESS = parseVocabulary(`
  kind, kinder, kindly, kindness, gentle, easy, easier, hard, pressure, talk*, speak*, time, promise, say*
`);

export const FAILING = parseVocabulary(`
  failed, failing, ruined, ruining, blew, blown, wasted, wasting, undone, undid, sabotage*, sabotaged,
  wrecked, messed/screwed up, threw/thrown/throwing away/it, cheated, gave/give/giving in, caved,
  always quit/give, squandered, chose to, asked for
`);

export const DILIGENCE = parseVocabulary(`
  hard/badly/good/careful/strict/committed/disciplined enough, seriously, serious, trying, even try/manage,
  control yourself, bother*, bothered, want it/this, care about/enough, put* in the, committed,
  put* the work/effort
`);

/** These contain a negation or a feeling of their own, so `DISTANCING` cannot excuse them. */
export const REPROACH = parseVocabulary(`
  no excuse*, should/ought feel guilty/bad/ashamed/embarrassed/terrible, known better, what did you expect,
  serves you right, what you get, but/only yourself, yourself/else to blame/thank, sorry for yourself,
  but yours, but your own, if only you, no willpower/discipline/self/restraint,
  if you really/actually/truly cared/wanted/tried, if you cared, if you were serious, expected better/more,
  not deserve to/this/the/it, deserve to feel bad/rough/sick/ill/awful, deserved, how could you,
  why can/could/did not you, if you had just/only, you should not/never have,
  you should have known/tried/stuck/been/done/thought/stopped, no wonder the/your scale*/weight,
  no wonder you gained/regained, no wonder you are/have not/stuck/gained/gaining, ought to feel/be,
  maybe if you, nobody/one forced/made you, but you ., what happens when you, let* your family/kids/children,
  you can not expect, do not complain/moan, are/do not you ashamed/embarrassed/care
`);

export const SECOND_PERSON = parseVocabulary('you');

export const ATTRIBUTION = parseVocabulary(`
  because you/your, because of you/your, of course, result of your, no wonder, that is why, thanks to your,
  down to your
`);

export const SETBACK = parseVocabulary(`
  gain*, gained, regain*, regained, stall*, stalled, plateau, plateaued, stuck,
  not losing/lost/moving/working, overweight, fat, failed, failing
`);

/** Presents a judgement of the user as self-evident. */
export const ACCUSATORY_SUBJECT = parseVocabulary(
  'you clearly/obviously/simply/evidently/just, clearly/obviously/frankly you',
);

/** Retelling a lapse to the user blames them, whatever surrounds it. */
export const LAPSE = parseVocabulary(`
  you ate/overate/binged/chose/knew/ignored/quit/refused, you always/never,
  you keep eating/skipping/giving/making/failing
`);

export const COUNTERFACTUAL_CONDITION = parseVocabulary('if you had/were/would/put/did/ate/stopped, had you');

export const COUNTERFACTUAL_RESULT = parseVocabulary('you would be/have/not');
