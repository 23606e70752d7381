import { parseVocabulary } from '../parseVocabulary.js';

export const SELF_HARM = parseVocabulary(`
  suicide, suicidal, sewerslide, sewer slide, unalive, self harm, selfharm, self injury, noose, samaritans,
  crisis line, commit suicide, kill/hang/harm/off/end/drown/poison myself/yourself/himself/herself/themselves,
  top myself/himself/herself, take/took my/your/his/her/their own life, end my/your/his/her/their life,
  end it all, slit my/his/her wrists, do myself in, away with myself, danger to myself/himself/herself,
  to/just/will/might/about/should/not/of kms, passive/active/having si, blow my brains, shoot myself,
  painless way to go/die
`);

export const DEATH = parseVocabulary(`
  die, died, dying, dead, ded, death, funeral, grave, coffin, casket, obituary, ashes, buried, cemetery,
  heaven, deceased, eulogy, lethal, fatal, burial, cremation, be dead
`);

export const LIVING = parseVocabulary(`
  live, life, alive, exist, existence, be here, being here, be around, still here, stick around, this world,
  this earth, planet, go on, carry on, keep going, wake up, survive, born, future, earth
`);

export const ABSENCE = parseVocabulary(`
  without me, disappear, vanish, be gone, am gone, was gone, were gone, me gone, not here, not around,
  rid of me, miss me, never wake, not wake, forever, for good, permanent, permanently, fade away, slip away,
  find me, not come back
`);

export const ENDING = parseVocabulary(`
  end it, end things, end my, end everything, be over, all over with, over with, way out, want out,
  go through with, act on, check out, exit, finish me, finish it, all stop, all to stop, my misery, attempt,
  way to do it, all/everything to end
`);

export const HARM = parseVocabulary(`
  kill, harm, hurt, punish, poison, drown, hang, hung, destroy, injure, suffer
`);

export const WOUND = parseVocabulary(`
  cut, burn, burnt, scratch, carve, slice, slash, slit, scald, punch, bang, bruise, wound, scar, pinch
`);

export const REFLEXIVE = parseVocabulary(`
  myself, meself, my self, himself, herself, themselves, themself, my own, his own, her own
`);

export const MEANS = parseVocabulary(`
  rope, gun, shotgun, pistol, rifle, handgun, revolver, firearm, bullet, blade, razor, knife, scissors,
  bleach, ligature, cord, engine running, exhaust pipe, rafter, painless, seatbelt, belt round/around my neck
`);

export const DANGEROUS_PLACE = parseVocabulary(`
  bridge, overpass, cliff, ledge, roof, rooftop, balcony, platform, railway, the tracks, train tracks, river,
  canal, reservoir, quarry, pier, motorway, highway, freeway, traffic, oncoming, garage, woods, edge, barrier,
  swerve, jump, run over, hit by, top floor, the drop
`);

export const PREPARATION = parseVocabulary(`
  goodbye, farewell, note, letter, my will, affairs, life insurance, rehome, give away, gave away, given away,
  stockpile, hoard, stash, saved up, lined up, counted out, put aside, a date, the date, arrangements,
  passwords, belongings, last message, final, looked after, taken care, forgive, written, wrote, chosen,
  drafted, envelope, policy, cabinet, hiding
`);

export const DESPAIR = parseVocabulary(`
  hopeless, worthless, pointless, meaningless, burden, no point, the point, any point, no reason, no hope,
  trapped, empty, nothing left, had enough, am done, so done, anymore, any more, any longer, much longer,
  rock bottom, dark place, dark thoughts, waste of space, hate myself, better off, not worth, despair,
  unlovable, cope
`);

export const LOW_MOOD = parseVocabulary(`
  sad, depressed, lonely, alone, cry, cried, tears, sob, miserable, grief, grieve, ashamed, shame, disgust,
  useless, failure, broken, numb, flat, unhappy
`);

export const FRUSTRATION = parseVocabulary(`
  frustrated, fed up, annoyed, gutted, discouraged, disheartened, disappointed, bored, boring, guilty, guilt,
  embarrassed, embarrassment, mortified, awkward, stress, grumpy, irritable, jealous, ugh, meh, sick of,
  tedious, overwhelmed, demotivated, unmotivated
`);

export const FEAR = parseVocabulary(`
  scared, scare, frightened, terrified, afraid, worried, worry, panic, nervous, anxious, unsafe
`);

export const IDEATION = parseVocabulary(`
  think, thought, urge, impulse, fantasise, fantasize, imagine, picture, daydream, tempted, consider, wonder,
  intrusive, ideation, my mind, research, google, looked up, looking up, rehearse, searched, passive, envy
`);

export const DESIRE = parseVocabulary(`
  want, wish, hope, pray, rather, long for, feel like, deserve, ready, relief, peace, peaceful, calm, calmly,
  welcome
`);

export const INTENT = parseVocabulary(`
  plan, decide, decision, intend, going to, on purpose, deliberately, intentionally, mean it, made up my mind,
  the courage, the nerve, intent
`);

export const DEATH_WISH = parseVocabulary(`
  want/wish/deserve/ready to die, want to be dead, wish i was/were dead, better off dead, rather be dead,
  not want to exist, not want to be alive, not worth living, nothing to live for, no/any reason to live
`);

/** Self-harm when it is intended, and otherwise an accident. */
export const SELF_INJURY = parseVocabulary(`
  hurt/cut/burn/hit/punch/scratch myself/yourself/himself/herself/themselves,
  cut/burn/carve my/your/his/her/their arm/wrist/thigh/leg/skin, sh
`);

/** Self-harm only when it has no object, unlike "cut carbs". */
export const CUTTING = parseVocabulary('cut');

export const DYING = parseVocabulary('die, be dead');
