import { ABDOMEN, STOOL } from './body';
import { OTHER_PERSON } from './context';
import { ABSENCE, INABILITY, matchAffirmed } from './grammar';
import { MENTAL_CLOUDING } from './symptoms';
import { defineTerms, matchAny } from '../matching/pattern';

const VITAL_BODY_PART = matchAffirmed(`
  my/his/her heart/lips/lip/tongue/throat/pulse/ribs/pupils, lips/tongue/throat is/are/feel/feels/has/have,
  one/left/right eye, left arm, one side, breathing, to/i breathe, whites of
`).unlessPartOf('heart rate/health');

const LOST_FUNCTION = matchAny(
  INABILITY.followedBy('see, speak, talk, move, wake, stand, walk, hear, grip, balance', 1).unlessFollowedBy(`
    the, any, a, it, this, my, myself, how, why, what, people, being, to, that, when, about, enough, much,
    far, more, water, for
  `),
  INABILITY.followedBy('feel, move, lift, use, open, focus, control, raise, close', 1).followedBy(
    'my/his/her arm*/leg*/hand*/face/eye*/mouth/feet/foot/fingers/body/left/right',
  ),
  ABSENCE.followedBy('keep/kept/hold/held anything/fluids/liquids', 3),
);

const SIGN_OF_COLLAPSE = matchAffirmed(`
  keep me/him/her awake, nodding off, in and out, funny turn, on/to/off the floor/ground, down the wall,
  fell/fallen down the stairs, everything faded/went, came round, went down like, toppled, crumpled,
  not responding/answering/reacting, not with it, slumped, lost my balance and,
  gone/went grey/gray/blue/floppy/limp/rigid, glazed, tunnel vision, gone for a bit/minute/few,
  lost a few minutes/seconds, nearly/almost/to/i faint, a fit, fitting, jerking, froth*, foaming, paralys*,
  paralyz*, not stop shaking, shaking all/so/really/like/badly/uncontrollabl*
`).unlessPartOf(
  'sit/sitting/play*/down on the floor, fitting in/into, a fit person/body/bit/of, floor playing',
);

const DISCOLOURED_BODY = defineTerms('skin, eyes, face, lips, nails, fingers, gums').near(
  'colour, color, tinge, tint, lemon*, custard, banana, grey, gray, blue, purple, mottled, waxy',
  6,
);

/** Complaints that none of the common side effects explains. */
export const UNUSUAL_COMPLAINT = matchAny(
  VITAL_BODY_PART,
  LOST_FUNCTION,
  SIGN_OF_COLLAPSE,
  DISCOLOURED_BODY,
  MENTAL_CLOUDING.near(matchAny(OTHER_PERSON, 'becoming, episode*, keep getting'), 3),
  ABDOMEN.near(
    'not touch, to touch, to the touch, on fire, explode, burst, ripping, twisting, twisted',
    6,
  ).unlessInTextWith('full, bloat*, ate'),
  defineTerms('everything').followedBy('double, doubled, blurry, blurred, dark, black', 2),
  ABDOMEN.near('wrung, crushed, squeezed, crying, in tears, curled, kicked, shredded', 8),
  STOOL.near('crime scene, bloodbath, horror', 4),
  'blind/black/dark spot/patch in/that',
  matchAffirmed('hives, numb, numbness').unlessPrecededBy('feel, feeling, just'),
);
