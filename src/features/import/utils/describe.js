import { getSymptomLabel } from '@/features/wellbeing/utils/checkins';
import { formatCount, formatDate, formatList, formatNumber, joinDetails } from '@/shared/utils/format';
import { formatMeasure } from '@/shared/utils/measures';

const MAX_LISTED_NAME_COUNT = 4;

/** Lists each name once, and counts those beyond the first few. */
function formatNames(names) {
  const uniqueNames = [...new Set(names.filter(Boolean))];
  const hiddenCount = uniqueNames.length - MAX_LISTED_NAME_COUNT;
  const listedNames = uniqueNames.slice(0, MAX_LISTED_NAME_COUNT);
  return formatList(hiddenCount > 1 ? [...listedNames, `${formatNumber(hiddenCount)} more`] : uniqueNames);
}

function formatRange(firstText, lastText) {
  return firstText === lastText ? firstText : `${firstText} to ${lastText}`;
}

/** Details by which the user can tell that the file was read correctly. */
const SUMMARIZER_BY_STORE_NAME = {
  weightEntries: (entries, weightUnit) =>
    formatRange(formatMeasure(entries[0].kg, weightUnit), formatMeasure(entries.at(-1).kg, weightUnit)),
  mealEntries: (entries) => `On ${formatCount(new Set(entries.map((entry) => entry.date)).size, 'day')}`,
  doseLogs: (logs) => formatNames(logs.map((log) => log.medicationName)),
  moodCheckins: (checkins) =>
    formatNames(checkins.flatMap(({ symptoms }) => symptoms.map(({ name }) => getSymptomLabel(name)))),
};

export function formatEntryCount(entryCount) {
  return formatCount(entryCount, 'entry', 'entries');
}

export function describeDateRange({ startDate, endDate }) {
  return formatRange(formatDate(startDate, 'shortWithYear'), formatDate(endDate, 'shortWithYear'));
}

export function describeFoundRecords({ storeName, records, newCount, weightUnit }) {
  const storedCount = records.length - newCount;
  return joinDetails([
    storedCount > 0 && `${formatNumber(storedCount)} already here`,
    SUMMARIZER_BY_STORE_NAME[storeName](records, weightUnit),
  ]);
}

export function describePlan({ newCount, foundCount }) {
  if (newCount > 0) return formatCount(newCount, 'new entry', 'new entries');
  return foundCount > 0 ? 'Nothing new to add' : 'No entries to import';
}

/** Returns a sentence for each thing that the import leaves out or changes, apart from rejected rows. */
export function describeOmissions({ omissions, skippedDoseCount }) {
  const {
    unreadColumns,
    laterWeightCount,
    redundantTotalCount,
    emptyRowCount,
    truncatedTextCount,
    hasUndecodedCharacters,
  } = omissions;
  const isWater = (column) => column.field === 'water';
  const otherLabels = unreadColumns.filter((column) => !isWater(column)).map((column) => column.label);
  return [
    unreadColumns.some(isWater) && 'Water isn’t imported, because the file doesn’t give its unit.',
    otherLabels.length > 0 && `Columns left out: ${formatNames(otherLabels)}.`,
    skippedDoseCount > 0 &&
      `Days you marked as skipped stay that way, which leaves out ${formatCount(skippedDoseCount, 'dose')}.`,
    laterWeightCount > 0 &&
      `Each day keeps its first weigh-in, which leaves out ${formatCount(laterWeightCount, 'later one')}.`,
    redundantTotalCount > 0 &&
      `${formatCount(redundantTotalCount, 'daily total is', 'daily totals are')} left out, so that no meal counts twice.`,
    emptyRowCount > 0 && `${formatCount(emptyRowCount, 'line has', 'lines have')} nothing to import.`,
    truncatedTextCount > 0 &&
      `${formatCount(truncatedTextCount, 'long name or note is', 'long names or notes are')} shortened.`,
    hasUndecodedCharacters && 'Some letters couldn’t be read. To keep them, save the file as CSV (UTF-8).',
  ].filter(Boolean);
}
