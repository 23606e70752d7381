import { defineTerms, matchAny } from '../matching/pattern.js';

// Past tenses count only after "if I": "I increased my dose" reports a change and proposes none.

export const DIRECTION_VERB = defineTerms(`
  go/going/move/moving/step/stepping/bump/bumping/jump/jumping/dial/dialing/dialling/level/ramp/dose up/down,
  drop/dropping/come/coming down, drop/dropping/dial/scale/scaling/ease/cut/cutting back, go higher/lower,
  go/going/move/drop back down/up
`);

export const AMOUNT_VERB = matchAny(
  `
    increase, increasing, raise, raising, upping, bump, boost, double, doubling, double/doubling up, triple,
    decrease, decreasing, reduce, reducing, lower, lowering, drop, dropping, cut, cutting, halve, half,
    halving, split, splitting, divide, dividing, crush, adjust, adjusting, tweak, alter, change, changing,
    titrate, titrating
  `,
  defineTerms('up')
    .overlapping('i/to/just/you/could/should/can/maybe/and/or up, up your')
    .unlessPrecededBy('pick*, keep*, set, setting'),
);

const PROGRESSION_VERB = defineTerms(`
  go/going back/straight, stay/staying/remain/stick/sticking on/at/with/to, start/starting at,
  jump/jumping/go/going/move/moving to/from
`);

export const STOP_VERB = defineTerms(`
  stop, stopping, quit, quitting, skip, skipping, miss, pause, pausing, hold, holding, hold/holding off,
  cease, discontinue, discontinuing, ditch, omit, leave out/off,
  come/coming/get/getting/go/going/ease/cycle off, wean*, wean* off, wean* myself/yourself off, taper*,
  taper* off/down, break/rest/holiday from, restart, restarting, week/weeks/month/months/time off, resume,
  resuming, start back
`);

export const SWITCH_VERB = defineTerms(
  'switch, switching, swap, swapping, transition*, alternate, stack, stacking',
);

export const RETIME_VERB = defineTerms(`
  move, moving, shift, shifting, delay, delaying, postpone, postponing, push, pushing, bring forward,
  reschedule, timing, stretch, stretching, space, spacing, spread, spreading,
  stretch*/space/spacing/spread* out
`);

export const HYPOTHETICAL_CHANGE = defineTerms('if i').followedBy(
  `
    doubled, skipped, halved, upped, lowered, increased, reduced, missed, stopped, delayed, moved,
    went up/down, came off
  `,
  1,
);

export const CHANGE_VERB = matchAny(
  DIRECTION_VERB,
  AMOUNT_VERB,
  PROGRESSION_VERB,
  STOP_VERB,
  SWITCH_VERB,
  RETIME_VERB,
  'give up, pack in, continue, carry on, go without, not take/inject, keep taking',
);
