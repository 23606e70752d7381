import { defineTerms, matchAny } from '../matching/pattern';
import { EYESIGHT, LIMB, ONE_SIDE } from '../vocabulary/body';
import { EXERCISE, JOKING, SLEEP } from '../vocabulary/context';
import { INABILITY, matchAffirmed, SUDDEN_ONSET } from '../vocabulary/grammar';
import { DIZZINESS, FEVER, SWEATING_OR_SHAKING, VOMITING } from '../vocabulary/symptoms';

const FLOOR = defineTerms('floor, ground, tiles, pavement, sidewalk, carpet, lino, bottom of the stairs');

const FAINTING = matchAny(
  matchAffirmed(`
    fainted, fainting, faints, unconscious, unresponsive, lost/losing/lose/of consciousness, keeled over, out cold,
    syncope, about/going to faint/collapse, might/will/could faint/collapse, blackouts, had a blackout
  `).unlessNear(JOKING, 3),
  matchAffirmed('pass/passed/passing/passes/past/black/blacked/blacking/blacks out, collapsed, collapsing')
    .unlessFollowedBy(matchAny(SLEEP, JOKING), 1)
    .unlessFollowedBy('curtain*, blind*, candy, sweets, cake*, donuts, cookies, snacks, flyers', 1)
    .unlessPrecededBy(
      'routine*, plan*, diet, motivation, habit*, willpower, week, schedule, chair, arches',
      3,
    ),
  defineTerms('woke/woken up, came to/round/around, found me/myself/him/her, next thing, ended up')
    .followedBy(FLOOR, 6)
    .unlessNear('exercises, stretches', 3),
  defineTerms('everything/all/room/world/things').followedBy(
    'went/going/goes/gone/turned black/dark/white',
    2,
  ),
  defineTerms('fell, fall, falling, went down, dropped, hit the floor/deck/ground, how i got').near(
    'not remember, no memory, came round, was out',
    6,
  ),
  defineTerms('hit/banged/cracked/smacked/bashed/split my/his/her head'),
  'not wake/rouse him/her/them/my, he/she will/is not wake/waking/respond*, not waking up properly, barely conscious/responsive/responding',
);

const SEIZURE = matchAny(
  matchAffirmed(
    'seizure, convuls*, seizing, started/is/was fitting, foaming at, eyes rolled back, siezure*',
  ).unlessFollowedBy('up, in, into, better'),
  defineTerms('had/having a/another fit, kind/sort of fit').unlessFollowedBy(
    'of, when, about, because, over, bit, body',
  ),
  defineTerms('jerking, twitching, shaking').near(
    'uncontrollabl*, went stiff/rigid, whole body, bit my/his/her tongue',
    5,
  ),
);

const STROKE = matchAny(
  matchAffirmed(
    'having/had/is/like/be/it/this/of/its a stroke, mini stroke, stroke symptoms/signs, a tia',
  ).unlessFollowedBy('of'),
  defineTerms('face, mouth, smile, eyelid, lip')
    .near(
      matchAffirmed('droop*, lopsided, wonky, crooked, numb, paralys*, paralyz*, has/is dropped, uneven'),
      5,
    )
    .unlessNear('skin, older, ozempic face, weight', 4),
  ONE_SIDE.near(
    matchAffirmed(
      'numb, numbness, limp, dead, paralys*, paralyz*, gone/went weak, weakness, not feel/move/work/working, dropped',
    ),
    5,
  ).unlessInTextWith(EXERCISE),
  ONE_SIDE.near('weak, not lift/raise/grip', 4).unlessInTextWith(EXERCISE),
  LIMB.near('numb, weak, limp, not lift/move/feel', 4).near(SUDDEN_ONSET, 5),
  matchAffirmed('slur, slurs, slurred, slurring, slurry, gibberish'),
  defineTerms('speech, words, talking').near(
    'garbled, jumbled, muddled, nonsense, out wrong/funny, not come/coming out, gone funny/weird',
    4,
  ),
  INABILITY.followedBy('speak/talk properly/right/clearly, get my/the/his/her words out, get words out', 1),
  defineTerms('headache, head')
    .near('worst, thunderclap, explod*, explosive, unbearable, excruciating, sudden severe/blinding', 3)
    .unlessPartOf('in my head'),
);

/** "Confused" mostly means puzzled, so it counts only with a physical sign or a sudden onset. */
const CONFUSION = matchAny(
  matchAffirmed('disorient*, delirious, incoherent, hallucinat*, seeing things'),
  matchAffirmed(
    'confused, confusion, muddled, not think straight, not making sense, not making any sense, making no sense, out of it',
  )
    .unlessFollowedBy('about, by, as to, over, with, on, why, how, what, whether, because')
    .near(
      matchAny(
        DIZZINESS,
        SWEATING_OR_SHAKING,
        VOMITING,
        FEVER,
        SUDDEN_ONSET,
        'drowsy, sleepy, weak, diarrhoea, dehydrated, insulin, acting, seem, seems, says i, blurr*, strange, unsteady',
      ),
      12,
    ),
  defineTerms('not know/remember/tell/sure, not work/figure out, forgot, forgetting, no idea')
    .followedBy('where i/he/she am/was/is, what year, my/his/her own name, who i/he/she is', 1)
    .unlessFollowedBy('going, at, with, supposed, meant, up, in, on'),
  INABILITY.followedBy('stay*/keep* awake/conscious, keep him/her awake', 1).unlessFollowedBy(
    'at, in, after, past, during, through',
  ),
  defineTerms('too/so weak/dizzy')
    .followedBy('to/not/barely stand/get', 2)
    .unlessFollowedBy('through, to, my, a'),
  INABILITY.followedBy('stand, stand up, get up, get off the floor')
    .inTextWith(matchAny(VOMITING, 'diarrhoea, dehydrated, fell, fallen, falling'))
    .unlessFollowedBy('the, it, this, that, being, eating, how, early'),
);

const VISION_LOSS = matchAny(
  EYESIGHT.near(
    matchAffirmed(
      'lost, loss, losing, gone, went, black, curtain, shadow, blind, flash*, floaters, double',
    ).unlessPartOf('weight loss, losing/lost weight/#, gone yellow/dry'),
    3,
  ),
  EYESIGHT.near('blur*, dark, dim, fuzzy, worse, chang*, curtain, shadow, patch', 6).inTextWith(
    matchAny(SUDDEN_ONSET, 'one/left/right eye'),
  ),
  INABILITY.followedBy('see', 1).followedBy(
    'out of, properly, at all, straight, from/in/with one, from/in/with my left/right',
  ),
  defineTerms('not see').near(SUDDEN_ONSET, 3).unlessFollowedBy('my, the, any, a'),
  'gone/went/going blind, blind in, blind spot in',
);

export const NEUROLOGICAL_EMERGENCY = matchAny(FAINTING, SEIZURE, STROKE, CONFUSION, VISION_LOSS);
