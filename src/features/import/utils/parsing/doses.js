import { INJECTION_SITE_OPTIONS } from '@/features/medication/constants/injectionSites';

import {
  CellError,
  cleanCell,
  createNameLookup,
  getCell,
  getRawCell,
  parseBoolean,
  quoteCell,
} from './cells';
import { createContentId } from './recordIds';
import { readTimestamp } from './rowTime';

const DOSE_SEPARATOR_PATTERN = /[\n|]/;
/** U+FFFD is what ® becomes in a file that is not UTF-8. */
const TRADEMARK_PATTERN = /[®™\uFFFD]/g;
const STRENGTH_PATTERN = /([\d.,]{1,8} ?(?:mg|mcg|µg|ml|units?|clicks?)\b.*|^[\d.,]+$)/i;
const NOT_TAKEN_PATTERN = /\b(no|not|skip|skipped|missed|forgot|paused)\b/i;

const findSite = createNameLookup({ options: INJECTION_SITE_OPTIONS });

function splitCell(row, field) {
  return getRawCell(row, field)
    .split(DOSE_SEPARATOR_PATTERN)
    .map((part) => cleanCell(part));
}

/** Returns one value for each dose. A single value applies to all of them. */
function readValuePerDose(row, field, doseCount) {
  const values = splitCell(row, field);
  if (values.length === doseCount) return values;
  if (values.length === 1 || doseCount === 1) return Array(doseCount).fill(getCell(row, field));
  throw new CellError(`${quoteCell(getCell(row, field))} doesn’t match the ${doseCount} doses on this line.`);
}

/** A note can hold line breaks of its own, so one that does not divide evenly stays with the first dose. */
function readNotes(row, doseCount) {
  const notes = splitCell(row, 'doseNote');
  return notes.length === doseCount ? notes : [getCell(row, 'doseNote')];
}

function isDoseTaken({ doseText, takenText, hasTakenColumn }) {
  if (parseBoolean(doseText) === false) return false;
  if (!doseText) return parseBoolean(takenText) === true;
  if (!hasTakenColumn && !NOT_TAKEN_PATTERN.test(doseText)) return true;

  const isTaken = parseBoolean(takenText);
  if (isTaken === null) throw new CellError(`It isn’t clear whether ${quoteCell(doseText)} was taken.`);
  return isTaken;
}

/** The strength stays text, exactly as it was written. */
function parseMedication(doseText) {
  const text = parseBoolean(doseText) ? '' : doseText.replace(TRADEMARK_PATTERN, ' ').replace(/\s+/g, ' ');
  const [name, strength = ''] = text.split(STRENGTH_PATTERN);
  return { medicationName: name.trim() || null, doseStrength: strength.trim() || null };
}

/** Returns a log for each dose that the row records as taken. */
export function readDoseLogs(row, { date, timeText: rowTimeText, now }) {
  if (!('dose' in row.layout.indexByField)) return [];

  const doseTexts = splitCell(row, 'dose');
  const [takenTexts, timeTexts, sites] = ['taken', 'doseTime', 'site'].map((field) =>
    readValuePerDose(row, field, doseTexts.length),
  );
  const notes = readNotes(row, doseTexts.length);
  const hasTakenColumn = 'taken' in row.layout.indexByField;

  return doseTexts.flatMap((doseText, index) => {
    if (!isDoseTaken({ doseText, takenText: takenTexts[index], hasTakenColumn })) return [];

    const timeText = timeTexts[index] || rowTimeText;
    const { medicationName, doseStrength } = parseMedication(doseText);
    return {
      id: createContentId({ date, timeText, values: [medicationName, doseStrength] }),
      scheduleId: null,
      dueDate: date,
      dueAt: null,
      status: 'taken',
      takenAt: readTimestamp({ date, timeText, now }),
      medicationName,
      doseStrength,
      site: findSite(sites[index]) ?? (sites[index] || null),
      note: notes[index] || null,
    };
  });
}
