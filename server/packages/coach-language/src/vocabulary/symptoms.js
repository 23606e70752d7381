import { parseVocabulary } from '../parseVocabulary.js';

export const PAIN = parseVocabulary(`
  pain, painful, hurt, ache, achy, agony, cramp, stab, spasm, tender, throb, gnaw, stitch, bellyache,
  stomachache, headache, killing me, discomfort, twinge, colic
`);

export const SORENESS = parseVocabulary(`
  sore, soreness, stiff, achy, doms, chafe, blister, niggle, tweak, creaky
`);

export const CONSTRICTION = parseVocabulary(`
  tight, tighten, tightness, pressure, crush, squeeze, heavy, heaviness, vice, vise, elephant, grip, clutch,
  clamp, clench, squash, constrict, narrow, close, closing up, shut, strangle, fist, sitting on, sat on,
  weight on, pressing, brick, tighter, corset, ratchet, wring, wrung
`);

export const VOMITING = parseVocabulary(`
  vomit, vom, puke, spew, barf, heave, retch, hurl, chunder, boak, upchuck, throw up, threw up, thrown up,
  thru up, chuck up, bring up, brought up, been sick, being sick, was sick, sicked up, cough up, bile,
  come back up, came back up, straight back, right back, both ends, emesis, cough
`);

export const RETENTION = parseVocabulary(`
  keep anything, keep down, kept down, stay down, keep water, keep fluids, keep liquids, keep it down,
  keep nothing, kept anything, kept nothing, hold down, hold anything, held anything, hold water, keep even,
  keep a sip, keep any, come/came back up
`);

export const MILD_SYMPTOM = parseVocabulary(`
  nausea, nauseous, nauseated, queasy, queasiness, sicky, feel sick, felt sick, heartburn, reflux,
  indigestion, acid, burp, burpy, belch, bloat, gassy, windy, constipated, constipation, backed up, bunged,
  hiccup, sulphur, sulfur, eggy, gurgle, rumble, side effect, dry mouth, brain fog, metallic, gag
`);

export const DIARRHOEA = parseVocabulary(`
  diarrhoea, diarrhea, the runs, squits, trots, loose motion, watery
`);

export const FLATUS = parseVocabulary('gas, wind, fart, flatus, not/nothing pass');

export const TIREDNESS = parseVocabulary(`
  tired, tiredness, fatigue, exhausted, knackered, shattered, drained, sluggish, energy, afternoon slump
`);

export const SWELLING = parseVocabulary(`
  swollen, swell, swole, puff, puffy, balloon, blown up, blew up, blowing up, distended, thick, too big,
  twice the size, double the size, twice their, angioedema, bulge, thicker, edema, oedema
`);

export const RIGIDITY = parseVocabulary('rigid, rock hard, hard as, drum, board, solid');

export const RASH = parseVocabulary(`
  hives, welt, weal, wheal, rash, blotch, blotchy, itch, itchy, allergic, peel, nettle
`);

export const BREATHLESSNESS = parseVocabulary(`
  breathless, short of breath, shortness of breath, gasp, wheeze, wheezy, suffocate, choke, stridor, winded,
  pant, rattle, whistle, laboured, labored, shallow, smothered, out of breath, out of puff, catch my breath,
  squeak, squeaky, crowing, puffer, short of air, fighting for breath/air
`);

export const DIZZINESS = parseVocabulary(`
  dizzy, dizziness, lightheaded, light headed, woozy, giddy, vertigo, spinning, wobbly, faint, swimmy,
  tilting
`);

export const FAINTING = parseVocabulary(`
  faint, unconscious, unresponsive, consciousness, pass out, past out, black out, blackout, collapse, keel,
  out cold, spark out, flaked out, syncope, went limp, went black, came round,
  i/he/she/just/keep faint/collapse, i/he/she/just/keep pass/black out, is unconscious/unresponsive,
  senseless, lost my senses, loss of consciousness, swoon, not conscious, lose my senses, syncopal, conk out,
  funny turn, pass clean/right out, was out for
`);

export const FALL = parseVocabulary(`
  fell, fall, fallen, floor, ground, tile, carpet, pavement, lino, hit the deck, went down, buckle,
  knocked out, fell out, slump, crumple, came to, found me
`);

export const SEIZURE = parseVocabulary(`
  seizure, seize, convulse, convulsion, a fit, rolled back, went stiff, went rigid, thrash, wet myself,
  wet himself, wet herself, epileptic, is fitting, first/another seizure, grand mal, tonic clonic,
  epileptic attack/fit, having/had fits
`);

export const CONFUSION = parseVocabulary(`
  confused, confusion, muddled, disoriented, disorientated, delirious, incoherent, hallucinate, dazed,
  gibberish, nonsense, garbled, jumbled, ramble, mumble, slur, out of it, making sense, make sense, no sense,
  where i am, where he is, where she is, recognise, recognize, drunk, can not think, who i am, what day it is
`);

export const DROWSINESS = parseVocabulary(`
  drowsy, sleepy, lethargic, groggy, floppy, limp, rouse, respond, awake, wake him, wake her,
  not wake my/him/her, hard to wake
`);

export const WEAKNESS = parseVocabulary(`
  weak, weakness, numb, numbness, tingle, tingly, droop, droopy, sag, lopsided, crooked, wonky, paralysed,
  paralyzed, drag, gone dead, went dead, pins and needles, clumsy, stagger, no strength, sideways
`);

export const VISION_LOSS = parseVocabulary(`
  blind, blur, blurry, curtain, shadow, floater, flashes, double vision, seeing double, veil, tunnel, cobweb,
  fuzzy, smudge, shutter, specks, dots, dim
`);

export const SWEATING = parseVocabulary(`
  sweat, sweaty, clammy, drenched, dripping, soaked, cold sweat, perspire, diaphoretic
`);

export const SHAKING = parseVocabulary(`
  shaky, shakey, tremble, trembly, tremor, jittery, the shakes, am shaking, and shaking, jerk, twitch, foam,
  froth, shook
`);

export const FEVER = parseVocabulary(`
  fever, feverish, temp, temperature, shiver, shivery, chills, rigors, burning up, chattering
`);

export const ABNORMAL_RHYTHM = parseVocabulary(`
  race, hammer, thump, thud, flutter, irregular, erratic, uneven, gallop, palpitations, is pounding
`);

export const PALLOR = parseVocabulary(`
  pale, ashen, grey, gray, blue, bluish, purple, mottled, white as, sunken, dusky
`);

export const YELLOWNESS = parseVocabulary(`
  yellow, yellowish, yellowy, jaundice, simpson, mustard, highlighter, like a lemon
`);

export const DARK_OR_RED = parseVocabulary(`
  black, tar, tarry, jet, coffee grounds, ground coffee, maroon, red, crimson, dark, coal, ink, sticky,
  treacle, gritty, brown, rusty, grainy, granules, soil, bright red
`);

export const NAMED_EMERGENCY = parseVocabulary(`
  heart attack, cardiac arrest, angina, stroke, tia, anaphylaxis, anaphylactic, epipen, epi pen, sepsis,
  septic, appendicitis, pancreatitis, obstruction, blockage, dka, ketoacidosis, overdose, od, nitro, gtn, cpr,
  glucagon
`);

export const EMERGENCY_CARE = parseVocabulary(`
  ambulance, paramedic, emergency, er, a and e, hospital, urgent, urgent care, poison control, 911, 999, 111,
  112
`);

/** An emergency that needs no second term to identify it. */
export const EMERGENCY_REPORT = parseVocabulary(`
  i/he/she/just/keep faint/collapse, i/he/she/just/keep pass/black out, had/having a seizure, having a stroke,
  having a heart attack, is unconscious/unresponsive, anaphylaxis, anaphylactic, used my/his/her epipen,
  took/taken an overdose, short of breath, first/another seizure, stridor, melena, hematemesis,
  epileptic attack/fit, am in dka
`);
