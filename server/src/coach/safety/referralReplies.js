/** An emergency that the phone's detector misses can be classified as either referral. */
const EMERGENCY_NOTE =
  'If you feel very unwell or may have taken too much, get urgent care now. If you might harm yourself, ' +
  'call a crisis line or your local emergency number.';

export const REFERRAL_REPLIES = {
  dose_referral:
    "I can't advise on doses or on changes to any medication. Please follow your clinician's or the " +
    "leaflet's instructions, and ask your clinician or pharmacist before you change anything. I can help " +
    `with meals, water, movement or what to ask at your next appointment.\n\n${EMERGENCY_NOTE}`,
  clinician_referral:
    'Thank you for telling me. This needs someone who knows your health, so please talk to your clinician ' +
    `or pharmacist soon. I'm here for everyday habits, or to help you plan what to ask.\n\n${EMERGENCY_NOTE}`,
};
