export const SAVE_FAILED_MESSAGE = 'That wasn’t saved. Check that your phone has free space, then try again.';

export const ESTIMATE_NOTE =
  'Calorie, movement and energy balance figures are estimates. They do not guarantee weight loss.';

export const SHORT_DISCLAIMER =
  'Evenpace is not medical advice. Talk to your clinician before changing your medication.';

export const MEDICAL_DISCLAIMER =
  'Evenpace does not diagnose, prescribe, recommend doses or replace medical care. ' +
  'Do not start, stop or change your medication without talking to your clinician.';
