import { matchAffirmed } from './grammar';
import { defineTerms, matchAny, matchNumberBetween } from '../matching/pattern';

export const PAIN = matchAffirmed(`
  pain, pains, painful, hurt, hurts, hurting, hurtin, ache, aches, aching, bellyache, stomachache, agony,
  agonis*, agoniz*, excruciating, cramp*, stab, stabbing, stabbed, knife, killing me, spasm*, tender
`).unlessPrecededBy('no chest/stomach');

export const SEVERITY = matchAffirmed(`
  severe, severely, excruciating, unbearable, agony, agonis*, agoniz*, intense*, extreme*, worst, horrendous,
  horrific, horrible, terrible, awful, insane, brutal, violent*, crippling, searing, blinding, unreal, serious,
  really/so/very/real/super/that bad/badly/painful/strong, so much pain, hurts/hurting so/bad/badly, like hell,
  stabbing, stabbed, knife, sharp, doubled/double/doubling/bent over/up/double, curled up/in, scream*, writhing,
  crying, in tears, on the floor, bathroom floor, fetal/foetal position, than labour/labor/childbirth/giving,
  7/8/9/10/11 out of 10, not/barely/hardly stand/move/walk/straighten/bear/sit, pain like this, tearing, ripped
`);

export const VOMITING = matchAffirmed(`
  vomit*, vommit*, vom, vommed, puk*, threw/throw/throws/throwing/thrown up, throw*/threw it/everything up/back,
  been/being/was/be sick, violently sick, my/the sick, sicked, sick up, spew*, barf*, heaving, retching, hurl*,
  chuck*/bring*/brought up, chunder*, boak*, upchuck*, come/comes/coming/came back up, straight/right back up,
  sick #/every/again/all
`);

export const BLOOD = matchAffirmed('blood, bloody, bleed*, bled, clots')
  .unlessFollowedBy(
    'sugar*, pressure, test*, work, glucose, orange*, sweat, result*, draw*, thinner*, type, flow',
  )
  .unlessPartOf(
    defineTerms('bloody')
      .unlessFollowedBy('stool*, poo*, diarrhoea, vomit*, mucus, bowel, urine')
      .unlessPrecededBy('is, was, are, were, and, looks, looked, been'),
  );

export const SWELLING = matchAffirmed(`
  swollen, swelling, swell, swells, puffed, puffing, puffy, balloon*, blown/blew/blowing up, twice/double the size,
  doubled in size, feels/feeling/gone/getting/is/are thick/huge/massive/enormous, too big for
`);

export const DIZZINESS = matchAffirmed(
  'dizzy, dizziness, lightheaded, light headed, woozy, feel/feeling faint',
);

export const BREATHLESSNESS = matchAffirmed('breathless*, out of breathe, winded, puffed out, panting');

export const SWEATING_OR_SHAKING = matchAffirmed(
  'sweat*, clammy, shaking, shaky, shakey, the shakes, trembl*',
);

export const HIVES = matchAffirmed('hives, welts, rash, blotch*');

export const FEVER = matchAffirmed(
  'fever*, burning up, high/a temp/temperature, shivering, rigors, chills',
  defineTerms('temp, temperature').followedBy(
    matchAny(matchNumberBetween(38, 43), matchNumberBetween(100, 108)),
    2,
  ),
);
