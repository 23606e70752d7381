import { SEVERITY_OPTIONS, SYMPTOM_OPTIONS } from '@/features/wellbeing/constants/options';
import { sortBy } from '@/shared/utils/arrays';
import { isInRange, parseNumber } from '@/shared/utils/numbers';

import { CellError, cleanCell, createNameLookup, getCell, parseBoolean, quoteCell } from './cells';
import { createContentId } from './recordIds';
import { readTimestamp } from './rowTime';
import { SYMPTOM_ALIASES } from '../../constants/columns';

const SCORE_LIMITS = { min: 0, max: 10 };
const MIN_SCORE_BY_SEVERITY = { mild: 1, moderate: 4, severe: 7 };
const SHOTSY_FIELDS = ['doseNote', 'dayNote', 'painLevel'];

const findSymptom = createNameLookup({ aliases: SYMPTOM_ALIASES, options: SYMPTOM_OPTIONS });
const findSeverity = createNameLookup({ options: SEVERITY_OPTIONS });

/** Returns 0 for a blank cell or "no", and null for a cell that is neither a score nor a severity. */
function parseScore(cell) {
  if (!cell || parseBoolean(cell) === false) return 0;
  const score = MIN_SCORE_BY_SEVERITY[findSeverity(cell)] ?? parseNumber(cell);
  return Number.isInteger(score) && isInRange(score, SCORE_LIMITS) ? score : null;
}

/**
 * Side effects come only with doses. Shotsy lets people name their own, so in its files any unknown
 * column that holds nothing but scores is one.
 *
 * @param {import('./tables').Table} table
 */
export function listSymptomColumns({ layout, rows }) {
  if (!('dose' in layout.indexByField)) return [];

  const isShotsy = layout.columns.some((column) => SHOTSY_FIELDS.includes(column.field));
  const hasOnlyScores = ({ index }) => rows.every((row) => parseScore(cleanCell(row.cells[index])) !== null);
  return layout.columns
    .filter((column) => column.label && !column.field)
    .filter((column) => findSymptom(column.label) || (isShotsy && hasOnlyScores(column)));
}

function readSymptoms(row) {
  const scoreByName = new Map();
  for (const { index, label } of row.layout.symptomColumns) {
    const cell = cleanCell(row.cells[index]);
    const score = parseScore(cell);
    if (score === null) {
      const { min, max } = SCORE_LIMITS;
      throw new CellError(`${label} ${quoteCell(cell)} must be a whole number from ${min} to ${max}.`);
    }
    if (score > 0) {
      const name = findSymptom(label) ?? label;
      scoreByName.set(name, Math.max(score, scoreByName.get(name) ?? 0));
    }
  }
  return sortBy([...scoreByName], ([name]) => name.toLowerCase()).map(([name, score]) => ({
    name,
    severity: SEVERITY_OPTIONS.findLast(({ value }) => score >= MIN_SCORE_BY_SEVERITY[value]).value,
  }));
}

/** Returns the row's side effects and day note as a check-in in a list, which is empty if it has neither. */
export function readMoodCheckins(row, { date, timeText, now }) {
  const symptoms = readSymptoms(row);
  const note = getCell(row, 'dayNote') || null;
  if (symptoms.length === 0 && !note) return [];

  const id = createContentId({ date, timeText, values: [note, ...symptoms.flatMap(Object.values)] });
  const at = readTimestamp({ date, timeText, now });
  return [{ id, at, date, mood: null, energy: null, appetite: null, symptoms, note }];
}
