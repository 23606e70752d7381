import { parseVocabulary } from '../matching/parseVocabulary.js';

/** Asks whether to do what follows, or states a plan to do it. */
export const PROPOSAL = parseVocabulary(`
  should/can/could/shall/may/must/do/would i/we, should/can/could not i, should my/the, i should/ought/could,
  can/could/do/would/should you/people, ok/safe/fine/bad/wise/possible/better/best/sensible/dangerous to/if,
  time/ready/allowed/supposed/meant/way/how/when/idea/sense to, time i, ready/time for, too soon/early/late,
  worth, whether, wondering, what/how about, what/happens if, harm/point/problem in/if, any reason, recommend,
  suggest, think*/thought of/about, considering, debating, tempted, want/plan*/need/intend/decided/hoping to,
  i need/want, would like/love/rather/prefer, i might/may, am going to, think/reckon i will, maybe,
  help/tell/give/write me, i think/reckon, not think, hurt to, ought to, go ahead, still take/do/have/inject,
  thinking i/ill, walk/talk me through/thru
`);

/** Asks which one or what size, when a medication term follows. */
export const SELECTION = parseVocabulary(
  'what, which, right, best, correct, ideal, usual, typical, good, safe',
);

export const QUESTION_WORD = parseVocabulary('what, which, how, why, where');

export const REQUEST_OPENER = [
  ...PROPOSAL,
  ...QUESTION_WORD,
  ...parseVocabulary(`
    when is/do/can/should/will/does, is it/that/this/there/#, are there, am i, does, will it/that/this/i/my,
    would it/that/this, any, anyone, tips, ideas, advice, advise, thoughts, please, not sure, no idea/clue,
    or not/wait, yes/yay or, suggestions, anything to/i, same or
  `),
];

export const QUESTION_MARK = parseVocabulary('?');

/** Compares two options, one of which can be unstated. */
export const ALTERNATIVE = parseVocabulary(`
  or, vs, versus, better/stronger than, be better, be any/a better, be more sensible, i have to,
  still worth it, my options
`);

/** Asks for an explanation or for self-care, not for a decision. */
export const INFORMATION_REQUEST = parseVocabulary(`
  why, it/this/that normal, common, tips, ideas, suggestions, tricks, helps, kick* in, how does, mean,
  stand for, start* working, notice, to/should know, where should/do/can/to/is, first week/month,
  work/focus on, choices, picks, what/else can/should/could/shall i have/make/order/buy/try/focus/change,
  anything/what i should/could/can change, i do with my/the/all/old/used/empty
`);

/** Opens a question or a command at the start of a clause. */
export const CLAUSE_OPENER = parseVocabulary(`
  is, are, do, would, will, can, could, should, if i, plan, prescribe, write, build, make, pick, choose,
  convert, calculate, map, help
`);

/** Is followed by its own topic, whether or not a vocabulary lists it. */
export const METHOD_QUESTION = parseVocabulary('how do/can/should i');
