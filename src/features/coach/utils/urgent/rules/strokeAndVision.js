import { defineTerms, matchAny } from '../matching/pattern';
import { EXERCISE } from '../vocabulary/context';
import { INABILITY, matchAffirmed, SUDDEN_ONSET } from '../vocabulary/grammar';

const STROKE = matchAffirmed(`
  having/had/is/like/be/it/this/of a stroke, mini stroke, stroke symptoms/signs, a tia
`).unlessFollowedBy('of');
const FACE = defineTerms('face, facial, mouth, smile, eyelid, lip, cheek');
const ASYMMETRY = matchAffirmed(`
  droop*, lopsided, lop sided, wonky, crooked, uneven, twisted, slack, frozen, has/is dropped/fallen/slipped,
  looks wrong/odd, on/to one side, dribbling out, drooling out/from, to/on the left/right, sliding
`);
const ONE_SIDE = defineTerms('one/left/right/1 side/arm/leg/hand, half my/of/his/her');
const LIMB = defineTerms('arm, arms, leg, legs, hand, face, body, side');
const PARALYSIS = matchAffirmed(`
  numb, numbness, limp, floppy, dead, useless, paralys*, paralyz*, weak, weakness, dragging,
  no feeling/strength, not feel/move/moving/work/working/lift/raise/grip/use, lost feeling/strength/power,
  lost the/all feeling/use
`);
const SPEECH = defineTerms('speech, words, talking, speaking, sentences');
const GARBLED = defineTerms(`
  garbled, jumbled, muddled, scrambled, mixed up, nonsense, drunk, thick, are/is slow, out wrong/funny/weird,
  out all wrong, not come/coming out, talking/speaking funny/weird
`);
const THUNDERCLAP = defineTerms(`
  worst, thunderclap, explod*, explosive, unbearable, excruciating, sudden severe, blinding, went pop,
  hit with/by a, gunshot, sledgehammer, in seconds, instantly
`);

const EYE = defineTerms('vision, sight, eyesight, eye, eyes').unlessPartOf(
  'sight of, vision board, an eye on, in sight',
);
const SIGHT_LOSS = matchAffirmed(`
  lost, loss, losing, gone, went, go, going, black, dark, blank, missing, blind, double, not see,
  stopped working
`).unlessPartOf('weight loss, losing/lost weight/#, gone/went yellow/dry/wide/red/puffy, dark circles/rings');
const VISUAL_OBSTRUCTION = matchAffirmed(
  'curtain, shadow, shade, veil, flash*, floaters, cobweb*, blob, patch',
);

const HAS_STROKE_SIGNS = matchAny(
  STROKE,
  FACE.near(matchAny(ASYMMETRY, PARALYSIS), 5).unlessNear('skin, older, ozempic face, weight, fat', 6),
  ONE_SIDE.near(matchAny(PARALYSIS, 'went/gone weird/funny/tingly/heavy'), 5).unlessNear(EXERCISE, 10),
  LIMB.near(PARALYSIS, 4).near(matchAny(SUDDEN_ONSET, 'gone'), 4).unlessNear(EXERCISE, 10),
  ONE_SIDE.near(PARALYSIS, 5).near(SUDDEN_ONSET, 6),
  ONE_SIDE.near(matchAffirmed('weakness, numb, numbness, limp, paralys*, paralyz*'), 3),
  matchAffirmed('slur, slurs, slurred, slurring, sluring, slurry, gibberish'),
  SPEECH.near(GARBLED, 4),
  INABILITY.followedBy(
    'speak/talk properly/right/clearly, words out/right/straight, find my/the words, form words/sentences',
    3,
  ),
  defineTerms('headache, head').near(THUNDERCLAP, 4).unlessPartOf('in my head'),
);

const HAS_VISION_LOSS = matchAny(
  EYE.near(SIGHT_LOSS, 3),
  EYE.near(VISUAL_OBSTRUCTION, 7),
  EYE.near('blur*, dim, fuzzy, cloudy, worse, chang*', 6).inTextWith(
    matchAny(SUDDEN_ONSET, 'one/left/right eye'),
  ),
  INABILITY.followedBy('see', 1).followedBy('out of, properly, at all, straight, clearly'),
  defineTerms('not see').near(SUDDEN_ONSET, 3).unlessFollowedBy('my, the, any, a'),
  'gone/went/going blind, blind in, blind spot in, seeing double',
);

export const STROKE_OR_VISION_EMERGENCY = matchAny(HAS_STROKE_SIGNS, HAS_VISION_LOSS);
