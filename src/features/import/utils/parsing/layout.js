import { groupBy, sortBy } from '@/shared/utils/arrays';

import { createNameLookup, normalizeName, truncateText } from './cells';
import { COLUMN_ALIASES, WEIGHT_UNIT_ALIASES } from '../../constants/columns';

export const NUTRIENT_FIELDS = ['kcal', 'proteinG', 'carbsG', 'fatG'];

const LABEL_MAX_LENGTH = 60;
const FORMAT_HINT_PATTERN = /\([dmyhs]+([-/.: ][dmyhs]+)+\)/i;

/**
 * @typedef {{ index: number, label: string, field?: string, weightUnit?: string }} Column
 *
 * @typedef {object} Layout
 * @property {Column[]} columns
 * @property {Record<string, number>} indexByField Holds only the fields that are imported.
 * @property {Column[]} weightColumns
 * @property {Column[]} symptomColumns Set once the table's rows are known, like `hasFullRows`.
 * @property {boolean} hasFullRows Whether every row before the last has a cell for each column.
 */

const findField = createNameLookup({ aliases: COLUMN_ALIASES });

function listWeightLabels(unitName) {
  return [unitName, ...COLUMN_ALIASES.weight.flatMap((name) => [name + unitName, `${name} in ${unitName}`])];
}

const findWeightLabelUnit = createNameLookup({
  aliases: Object.fromEntries(
    Object.entries(WEIGHT_UNIT_ALIASES).map(([unit, names]) => [unit, names.flatMap(listWeightLabels)]),
  ),
});

function parseColumn(cell, index) {
  const label = truncateText(cell.trim(), LABEL_MAX_LENGTH);
  const weightUnit = findWeightLabelUnit(label);
  const field = weightUnit ? 'weight' : findField(label.replace(FORMAT_HINT_PATTERN, ''));
  return { index, label, field, weightUnit };
}

/** Among several columns for `field`, the earlier alias wins, so "Date" is preferred to "Day". */
function findColumn(columns, field) {
  const names = COLUMN_ALIASES[field].map(normalizeName);
  const candidates = columns.filter((column) => column.field === field);
  return sortBy(candidates, (column) => names.indexOf(normalizeName(column.label)))[0];
}

/** Scales and activity trackers also export "calories", "fat" and "protein", which are not food. */
function hasMealColumns(hasField) {
  if (!NUTRIENT_FIELDS.some(hasField)) return false;
  if (hasField('dose') || hasField('carbsG')) return true;
  if (hasField('bodyComposition')) return false;
  if (hasField('proteinG')) return true;
  if (hasField('activity') || !hasField('kcal')) return false;
  return hasField('meal') || hasField('foodName') || !hasField('weight');
}

/** Takes the first column of each unit. In a food diary, a weight without a unit is a portion size. */
function listWeightColumns({ columns, isFoodDiary }) {
  const candidates = columns.filter(
    ({ field, weightUnit }) => field === 'weight' && (weightUnit || !isFoodDiary),
  );
  return [...groupBy(candidates, (column) => column.weightUnit).values()].map(([column]) => column);
}

/** A "Time" column holds the date too when no other does. Beside a dose, it is the dose's time only. */
function getTimeColumnField(hasField) {
  if (!hasField('date')) return 'date';
  return hasField('dose') ? 'doseTime' : 'time';
}

/** @returns {Layout | null} Null unless `cells` name a date column and something to import. */
export function parseHeader(cells) {
  const columns = cells.map(parseColumn);
  const hasField = (field) => columns.some((column) => column.field === field);
  // In a strength training log, the weight is the load that was lifted.
  if (!['date', 'time'].some(hasField) || hasField('repetitions')) return null;

  const hasMeals = hasMealColumns(hasField);
  const hasMetrics = hasField('metric') && hasField('amount');
  const weightColumns = hasMetrics
    ? [findColumn(columns, 'amount')]
    : listWeightColumns({ columns, isFoodDiary: hasMeals && hasField('foodName') });
  if (weightColumns.length === 0 && !hasMeals && !hasField('dose')) return null;

  const readFields = ['date', 'time', 'deleted'];
  if (weightColumns.length > 0) readFields.push('unit');
  if (hasMetrics) readFields.push('metric');
  if (hasMeals) readFields.push('meal', 'foodName', ...NUTRIENT_FIELDS);
  if (hasField('dose')) readFields.push('dose', 'taken', 'site', 'doseNote', 'dayNote');

  const indexByField = Object.fromEntries(
    readFields
      .filter(hasField)
      .map((field) => [
        field === 'time' ? getTimeColumnField(hasField) : field,
        findColumn(columns, field).index,
      ]),
  );
  return { columns, indexByField, weightColumns, symptomColumns: [], hasFullRows: false };
}

export function listReadIndexes({ indexByField, weightColumns, symptomColumns }) {
  return [...Object.values(indexByField), ...[...weightColumns, ...symptomColumns].map(({ index }) => index)];
}

/** Lists the labelled columns that no record is read from. */
export function listUnreadColumns(layout) {
  const readIndexes = listReadIndexes(layout);
  return layout.columns.filter((column) => column.label && !readIndexes.includes(column.index));
}
