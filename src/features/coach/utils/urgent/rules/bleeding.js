import { defineTerms, matchAny } from '../matching/pattern';
import { STOOL, URINATION } from '../vocabulary/body';
import { MINOR_BLEEDING_SOURCE } from '../vocabulary/context';
import { matchAffirmed, NO_RELIEF } from '../vocabulary/grammar';
import { BLOOD, VOMITING } from '../vocabulary/symptoms';

const COLOURED_FOOD = defineTerms(
  'red/black/brown/dark wine/meat/bull/pepper*/coffee/tea/bean*/lentil*/rice/bread/pudding/chocolate',
);
const BLOODY_VOMIT_LOOK = matchAffirmed(`
  red, reddish, crimson, pink, black, blackish, dark, brown, rust*, grainy, gritty, soil
`).unlessPartOf(COLOURED_FOOD);
const BLOODY_STOOL_LOOK = matchAffirmed(`
  black, blackish, tar, tarry, tarlike, coal, treacle, molasses, marmite, blackcurrant, redcurrant, ink,
  very/really dark, maroon, burgundy, crimson, red
`).unlessPartOf(matchAny(COLOURED_FOOD, 'red face'));
const COFFEE_GROUNDS = defineTerms(`
  coffee ground*/grind*/granule*/grain*, ground coffee, look*/stuff/bits like coffee, used/old coffee,
  colour/color of coffee, coffee colour*/color*
`);

export const BLEEDING_EMERGENCY = matchAny(
  BLOOD.near(matchAny(VOMITING, STOOL, URINATION, 'cough*, spit*, spat'), 12).unlessNear(
    MINOR_BLEEDING_SOURCE,
    4,
  ),
  BLOOD.near(matchAny(VOMITING, STOOL), 3),
  BLOOD.near(matchAny(NO_RELIEF, 'heavily, pouring, soaking, soaked'), 4),
  VOMITING.near(BLOODY_VOMIT_LOOK, 8).unlessNear(URINATION, 8),
  COFFEE_GROUNDS.inTextWith(matchAny(VOMITING, STOOL, 'sick')),
  STOOL.near(BLOODY_STOOL_LOOK, 8),
);
