import { countMinutesBetween } from '@/shared/utils/dates';
import { joinDetails } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { APPETITE_OPTIONS, ENERGY_OPTIONS, SYMPTOM_OPTIONS } from '../constants/options';

/** A second mood tapped within this interval corrects the first. A later one is a new check-in. */
const MOOD_CORRECTION_MINUTES = 30;

export function findCorrectableCheckin(checkins, timestamp) {
  return checkins.findLast(
    (checkin) => Math.abs(countMinutesBetween(checkin.at, timestamp)) <= MOOD_CORRECTION_MINUTES,
  );
}

/** Returns whether `checkin` holds more than a mood. */
export function hasCheckinDetails({ energy, appetite, symptoms, note }) {
  return energy !== null || appetite !== null || symptoms.length > 0 || note !== null;
}

/** Returns the latest answer to the question `fieldName` among `checkins`, or null. */
export function getLatestAnswer(checkins, fieldName) {
  return checkins.findLast((checkin) => checkin[fieldName] !== null)?.[fieldName] ?? null;
}

export function getSymptomLabel(symptomName) {
  return findOption(SYMPTOM_OPTIONS, symptomName)?.label ?? symptomName;
}

export function describeCheckinDetails({ energy, appetite, symptoms, note }) {
  return joinDetails([
    ...symptoms.map(({ name, severity }) => `${getSymptomLabel(name)} (${severity})`),
    energy && `${findOption(ENERGY_OPTIONS, energy).label} energy`,
    appetite && `${findOption(APPETITE_OPTIONS, appetite).label} appetite`,
    note,
  ]);
}
