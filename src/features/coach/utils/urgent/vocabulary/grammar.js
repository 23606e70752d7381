import { defineTerms, matchAny } from '../matching/pattern';

const NEGATION = defineTerms('no, not, never, without, nor, zero, nothing')
  .unlessPrecededBy('can, could, why')
  .unlessPartOf(defineTerms('without').near('not, barely, hardly, unable', 6));
const AUXILIARY = defineTerms(`
  had, have, having, got, get, getting, any, a, been, feel, feeling, felt, actually, really, quite, exactly,
  ever, in, more, longer, noticed, seen, see, sign of, signs of, want to, going to, like i
`);

/** "No", "not had any", and the rest of a denied list: "no fever or". */
const DENIAL = matchAny(
  NEGATION,
  NEGATION.followedBy(AUXILIARY),
  NEGATION.followedBy(AUXILIARY).followedBy(AUXILIARY),
  defineTerms('no, not had/have any').followedBy('or', 3),
).unlessFollowedBy('like this/it, this/so bad/much, before, until', 4);

const DISTANT_PAST = defineTerms(`
  years/year/months/decades ago/back, last year, as a child/kid/teen/teenager, in my teens/twenties, used to,
  when i was #/young*/little/pregnant, history of, recovered/recovering/recovery from, in 19*/201*/202*
`).unlessFollowedBy('now, again, today, tonight', 3);

const HYPOTHETICAL = defineTerms('avoid, prevent, risk of, in case, so i do not');

/** Matches the terms unless the user denies them, dates them long ago or asks how to avoid them. */
export function matchAffirmed(...parts) {
  return matchAny(...parts)
    .unlessPrecededBy(DENIAL)
    .unlessPrecededBy(HYPOTHETICAL, 2)
    .unlessNear(
      DISTANT_PAST.unlessInTextWith('again, is/are back, come/came/coming back, right now, the same'),
      3,
    );
}

export const INABILITY = defineTerms(`
  can/could not, unable to, not able to, not been able to, barely, hardly, struggl*, fighting to/for, trouble,
  difficult*, hard/harder/impossible to, hard time, problem/problems, not managed/managing to
`);

export const ABSENCE = matchAny(INABILITY, 'not, no, stopped, nothing, nowt, zero, without');

export const SUDDEN_ONSET = defineTerms(
  'sudden*, out of nowhere, in seconds, all at once, just now, woke up',
);

export const LONG_DURATION = defineTerms(`
  hours, hrs, # h/hr/hour, all day/night/weekend/afternoon/evening/morning,
  for/in/#/two/three/four/five/several/of days, second/third/fourth day, # nd/rd/th day,
  day #/two/three of this/it, over a day,
  since yesterday/last/monday/tuesday/wednesday/thursday/friday/saturday/sunday/#, since this morning
`).unlessPartOf('hours/hrs/hour/days after/before');

export const NO_RELIEF = defineTerms(`
  will/does/is/has not stop/stopped/stopping/ease/eased/easing/settle/settling/shift/shifting/quit/subside,
  not go/going/gone away, not let/letting up, not easing/stopping/improving, not getting better, constant*,
  getting/got/gotten/gets worse, worsening, nonstop, non stop, relentless*, persistent, continuous*,
  nothing helps/touches/eases, nothing is helping/touching, not touching it, worse and worse,
  not slow*/calm*/come/coming down
`);
