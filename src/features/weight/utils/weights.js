/** @returns {import('../schema').WeightEntry} */
export function createWeightEntry({ at, date, kg }) {
  return { id: date, at, date, kg };
}

/** Returns the latest weight on or before `date`, or else the start weight. `weightEntries` are oldest first. */
export function getWeightKgOn({ weightEntries, profile, date }) {
  return weightEntries.findLast((entry) => entry.date <= date)?.kg ?? profile.startWeightKg;
}
