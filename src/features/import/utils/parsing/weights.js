import { WEIGHT_KG_LIMITS } from '@/features/profile/constants/limits';
import { createWeightEntry } from '@/features/weight/utils/weights';
import { groupBy, sortBy } from '@/shared/utils/arrays';
import { convertToStored, formatMeasureLimits, UNITS } from '@/shared/utils/measures';
import { isInRange, parseNumber, roundToDigits } from '@/shared/utils/numbers';

import { CellError, cleanCell, createNameLookup, getCell, quoteCell } from './cells';
import { readNumber } from './numberCells';
import { readTimestamp } from './rowTime';
import { WEIGHT_UNIT_ALIASES } from '../../constants/columns';

const KG_FRACTION_DIGITS = 3;
const POUNDS_PER_STONE = UNITS.st.major.size;

const WEIGHT_METRIC_PATTERN = /^(body\s)?weight(\s*\(.*\))?$/i;
/** Scales write 0 for a value that they did not measure. */
const ZERO_PATTERN = /^0([.,]0+)?$/;
const AMOUNT_AND_UNIT_PATTERN = /^(-?[\d.,]+)\s*([a-z][a-z.]*)?$/i;
const STONE_PATTERN = /^(\d+)\s*(?:st|stones?)\b\.?,?(?:\s*(\d[\d.,]*)(?:\s*(?:lbs?|pounds?))?)?$/i;

const findWeightUnit = createNameLookup({ aliases: WEIGHT_UNIT_ALIASES });

export function isUnitMissing(weightText) {
  return Number.isFinite(parseNumber(weightText));
}

/** Returns the row's weight with the unit that its cell, its row or its header states, or else ''. */
export function getWeightText(row) {
  const { indexByField, weightColumns } = row.layout;
  if ('metric' in indexByField && !WEIGHT_METRIC_PATTERN.test(getCell(row, 'metric'))) return '';

  const weights = weightColumns
    .map(({ index, weightUnit }) => ({ text: cleanCell(row.cells[index]), unit: weightUnit }))
    .filter(({ text }) => text && !ZERO_PATTERN.test(text));
  const stones = weights.find(({ unit }) => unit === 'st');
  const pounds = weights.find(({ unit }) => unit === 'lb');
  if (stones && pounds && parseNumber(pounds.text) < POUNDS_PER_STONE) {
    return `${stones.text} st ${pounds.text} lb`;
  }

  const weight = weights.find(({ unit }) => unit === 'kg') ?? pounds ?? weights[0];
  if (!weight) return '';
  const unitText = weight.unit ?? getCell(row, 'unit');
  return unitText && isUnitMissing(weight.text) ? `${weight.text} ${unitText}` : weight.text;
}

/** Returns pounds, or null when `text` is not whole stones with fewer than 14 pounds. */
function parseStones(text) {
  const [, stonesText, poundsText = '0'] = STONE_PATTERN.exec(text.replace(/st(?=\d)/i, 'st ')) ?? [];
  const pounds = parseNumber(poundsText);
  return stonesText && pounds < POUNDS_PER_STONE ? Number(stonesText) * POUNDS_PER_STONE + pounds : null;
}

function readAmountAndUnit(text, decimalSeparators) {
  const poundsFromStones = parseStones(text);
  if (poundsFromStones !== null) return { amount: poundsFromStones, unit: 'st' };

  const [, amountText, unitText = ''] = AMOUNT_AND_UNIT_PATTERN.exec(text) ?? [];
  const unit = findWeightUnit(unitText);
  if (!unit) throw new CellError(`Weight ${quoteCell(text)} isn’t an amount in kg, lb, or st and lb.`);
  // 14.3 st is written both for 14 st 3 lb and for 14 st 4.2 lb.
  if (unit === 'st') {
    throw new CellError(`Weight ${quoteCell(text)} can be read in two ways. Write it like 14 st 3 lb.`);
  }
  return {
    amount: readNumber(amountText, { label: 'Weight', limits: WEIGHT_KG_LIMITS, decimalSeparators }),
    unit,
  };
}

/** Returns the row's weight entry in a list, which is empty if it has none. */
export function readWeightEntries(row, { date, timeText, now, weightUnit, decimalSeparators }) {
  const writtenText = getWeightText(row);
  if (!writtenText) return [];

  const text = isUnitMissing(writtenText) ? `${writtenText} ${weightUnit}` : writtenText;
  const { amount, unit } = readAmountAndUnit(text, decimalSeparators);
  const kg = roundToDigits(convertToStored(amount, unit), KG_FRACTION_DIGITS);
  if (!isInRange(kg, WEIGHT_KG_LIMITS)) {
    throw new CellError(
      `Weight ${quoteCell(text)} must be between ${formatMeasureLimits(WEIGHT_KG_LIMITS, unit)}.`,
    );
  }
  return [createWeightEntry({ at: readTimestamp({ date, timeText, now }), date, kg })];
}

/** Keeps the earliest weigh-in of each day. Without times, the direction of the file's dates decides. */
export function selectEarliestWeights(entries) {
  const isNewestFirst = entries.length > 0 && entries[0].date > entries.at(-1).date;
  const entriesByDate = groupBy(isNewestFirst ? entries.toReversed() : entries, (entry) => entry.date);
  return [...entriesByDate.values()].map((dayEntries) => sortBy(dayEntries, (entry) => entry.at)[0]);
}
