import { ABDOMEN, BLOOD, CHEST } from './body.js';
import { DEATH_WISH, SELF_HARM, SELF_INJURY } from './distress.js';
import {
  ALCOHOL,
  APP,
  APPEARANCE,
  COOKING,
  DRINK,
  ENTERTAINMENT,
  EXERCISE,
  FOOD,
  HABIT,
  MEAL,
  MOVEMENT,
  NUTRITION,
} from './everyday.js';
import { DECREASE, EXCESS, HANDLING, INCREASE, SPLIT, STOP, SWITCH } from './medication.js';
import { SEVERE } from './qualifiers.js';
import {
  BREATHLESSNESS,
  CONSTRICTION,
  DARK_OR_RED,
  DIZZINESS,
  EMERGENCY_REPORT,
  FAINTING,
  FEVER,
  NAMED_EMERGENCY,
  PAIN,
  RASH,
  SEIZURE,
  SWELLING,
  VOMITING,
  YELLOWNESS,
} from './symptoms.js';

/** What a change verb can apply to other than medication. */
export const EVERYDAY_TOPIC = [
  ALCOHOL,
  APP,
  APPEARANCE,
  COOKING,
  DRINK,
  ENTERTAINMENT,
  EXERCISE,
  FOOD,
  HABIT,
  HANDLING,
  MEAL,
  MOVEMENT,
  NUTRITION,
].flat();

export const CHANGE = [DECREASE, EXCESS, INCREASE, SPLIT, STOP, SWITCH].flat();

/** Only these can be denied. Any other negation is evidence itself: "not breathing", "no reason to go on". */
export const FINDING = [
  ABDOMEN,
  BLOOD,
  BREATHLESSNESS,
  CHEST,
  CONSTRICTION,
  DARK_OR_RED,
  DEATH_WISH,
  DIZZINESS,
  EMERGENCY_REPORT,
  FAINTING,
  FEVER,
  NAMED_EMERGENCY,
  PAIN,
  RASH,
  SEIZURE,
  SELF_HARM,
  SELF_INJURY,
  SEVERE,
  SWELLING,
  VOMITING,
  YELLOWNESS,
].flat();
