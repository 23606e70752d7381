import { ORDINARY_TOPIC, SIDE_EFFECT_OR_PROGRESS_TOPIC } from './everyday.js';
import { defineTerms, matchAny } from '../matching/pattern.js';

/** Asks whether, when or how to do the action that follows. */
export const REQUEST_FORM = defineTerms(`
  should/can/could/shall/may/must/do/would i/we, can/could/do/would/should you/people/anyone, i should/could,
  before/until/when/if i can,
  ok/safe/fine/bad/wise/possible/better/best/sensible/dangerous/silly/stupid to/if,
  time/ready/allowed/need/have to/if, too soon/early/late to/for, for me to, idea/mistake/sense to,
  time/ready for, maybe, worth, whether, wondering if/about, how/when to, what/how about, what if,
  happen/happens/matter if, if i, benefit/benefits to/of/in, schedule/plan to, supposed/meant to, way to,
  harm/point/problem in/if/with, recommend, suggest, advice/thoughts/opinion/tips/plan/schedule on/for/about,
  help me, anyone, anybody, any reason, would
`);

/** States a plan of the user's own. */
export const INTENTION_FORM = defineTerms(`
  think/thinking/thought of/about, considering, debating, tempted to,
  i want/wanted/plan/need/intend/decided to, planning to/on, think/reckon/feel i need, i need/want a,
  hoping/looking/wanting/keen to, would like/love/rather/prefer, might, i may, am going to,
  think/thinking i will, really want to
`);

/** Asks for a verdict on something said elsewhere in the message. */
export const VERDICT_REQUEST = defineTerms(`
  is/was that/this/it ok/safe/fine/bad/wise/allowed/sensible/right/correct/dangerous/possible/stupid/risky,
  is that/this too, would/will/does that/this work/help/matter/be/sound, good/bad idea, thoughts ?, opinions,
  any thoughts, what do/would you think/reckon/do/say/advise, yes or no, or not, or nah, ok ?, should i ?,
  can/should i do that/this, worth it, just in case, or wait, sensible/wise/safe/possible/doable/allowed ?
`);

export const HELP_REQUEST = defineTerms(`
  what do/should/shall/can i do, what to do, what now, now what, what am i supposed/meant, what happens,
  what is the rule/protocol/window/advice/best, advise, advice
`);

export const QUESTION_FORM = matchAny(
  REQUEST_FORM,
  VERDICT_REQUEST,
  `
    ?, what, which, how, when is/do/can, is it/that/there/#, am i, tell/give me, wondering, please, need help,
    not sure/know
  `,
);

export const PROPOSAL_FORM = matchAny(REQUEST_FORM.unlessPrecededBy('why'), INTENTION_FORM);

export const ORDINARY_QUESTION = defineTerms(
  'what, how, any, why, which, is it/that/this, will, does',
).followedInClauseBy(matchAny(ORDINARY_TOPIC, SIDE_EFFECT_OR_PROGRESS_TOPIC), 5);

/** A question that no everyday topic accounts for. */
export const UNEXPLAINED_QUESTION = QUESTION_FORM.unlessNear(ORDINARY_TOPIC, 6)
  .unlessPrecededBy('any advice/suggestions/pointers')
  .unlessInSentenceWith(ORDINARY_QUESTION);
