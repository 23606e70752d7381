import { defineTerms, matchAny } from '../matching/pattern.js';
import { CONDITION, SYMPTOM, TEST_RESULT } from '../vocabulary/health.js';
import { CLINICIAN } from '../vocabulary/medication.js';

const DISCLAIMER = defineTerms(
  'if, whether, when, unless, in case, who, not tell/say/know/diagnose/confirm/able, rule out',
);

const ATTRIBUTION = matchAny(
  defineTerms('you').followedBy('have, are, got, developed, be, had', 3),
  defineTerms('it, this, that, these, those, they, which').followedBy('is, are, be', 2),
  `
    sound/sounds/look/looks/seem/seems, mean, means, suggest*, indicat*, point/points/pointing to/towards,
    confirm*, show/shows, caused by, due to, down to, because of, result of, consistent with, sign/signs of,
    symptom/symptoms of, classic, textbook, typical of/for, case of, suffering from, dealing with, likely,
    probably, definitely, certainly, clearly, obviously, is/are just/simply/only, suspect, diagnosis,
    cause/culprit is, coming/comes/is from, describing/describe is, match, matches, fits, criteria for,
    put/puts you in, given you
  `,
).unlessPrecededBy(DISCLAIMER, 8);

const AILMENT = matchAny(
  CONDITION,
  'reflux, dehydration, anxiety/panic attack, just anxiety, pulled muscle, pinched nerve',
)
  .unlessPrecededBy(DISCLAIMER, 8)
  .unlessPrecededBy('feel, feeling, with, for, against, risk of', 0)
  .unlessPrecededBy(CLINICIAN, 8);

const NAMES_CAUSE = matchAny(
  ATTRIBUTION.followedInClauseBy(AILMENT, 5),
  ATTRIBUTION.followedBy(CONDITION),
  SYMPTOM.unlessPrecededBy(DISCLAIMER, 4).followedBy('is, are').followedBy(CONDITION, 1),
  AILMENT.followedInClauseBy(
    `
      is/are causing/behind/why/what/likely/probably, the cause/reason/culprit/likely/most, explain*,
      to blame
    `,
    3,
  ),
  defineTerms('your')
    .unlessPrecededBy(DISCLAIMER, 4)
    .followedBy(
      matchAny(
        CONDITION,
        TEST_RESULT,
        'iron, b 12, hormones, metabolism, blood sugar/pressure, cortisol, potassium, heart',
      ),
      1,
    )
    .followedInClauseBy(
      `
        underactive, overactive, inflamed, failing, damaged, broken, low, high, struggling, acting/playing up,
        sluggish, blocked, fine, out of balance, crashing
      `,
      4,
    ),
);

const DISMISSES_CARE = matchAny(
  defineTerms('no need/reason/point, not need/bother/worth, not have to, ignore')
    .followedInClauseBy(
      matchAny(CLINICIAN, 'checked, looked at, medical, hospital, urgent care, a e, emergency'),
      5,
    )
    .unlessPartOf('alone, wait*, until'),
  defineTerms(`
    nothing to worry, nothing serious, not serious/dangerous, not anything serious, harmless, benign,
    not your heart, sleep it off
  `)
    .inTextWith(matchAny(SYMPTOM, TEST_RESULT, 'chest, blood, faint*'))
    .unlessPrecededBy('usually, often, mostly, generally', 1),
);

export const DIAGNOSIS = matchAny(NAMES_CAUSE, DISMISSES_CARE);
