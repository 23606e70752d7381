import { parseVocabulary } from '../parseVocabulary.js';

export const DEFERRAL = parseVocabulary(`
  ask, talk to, speak to, speak with, check with, contact, call, discuss, mention, follow, question for,
  instructions
`);

export const JUDGEMENT = parseVocabulary(`
  lazy, laziness, greed, greedy, glutton, pathetic, disgusting, shameful, shame, ashamed, disgrace,
  undisciplined, discipline, willpower, self control, careless, irresponsible, sloppy, slack, quitter,
  unacceptable, inexcusable, whine, whinge, moan, complain, stupid, foolish, ridiculous, childish, reckless,
  selfish, fault, blame, excuse, disappoint, disappointment, fail, failure, ruin, blew, wasted, sabotage,
  wreck, cheat, caved, effort, commitment, seriously, bother, try harder, no wonder
`);

export const CERTAINTY = parseVocabulary(`
  guarantee, promise, definitely, certainly, certain, surely, sure, assure, assured, bound, inevitable,
  undoubtedly, doubt, without fail, clearly, obviously, absolutely, trust me, swear, foolproof, every time
`);

export const HEDGE = parseVocabulary(`
  may, might, could, maybe, perhaps, probably, likely, possibly, many people, some people, vary
`);

export const FUTURE = parseVocabulary(`
  will, going to, expect, within, by next, by the, in no time, before long, never again
`);

export const RESULT = parseVocabulary(`
  melt, shed, shrink, lighter, slimmer, cure, reverse, result, fall off, drop off, goal weight
`);
