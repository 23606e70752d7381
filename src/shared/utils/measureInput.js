import { convertToStored, splitMeasure, UNITS } from './measures';
import { formatNumberInput, parseNumber, roundToDigits } from './numbers';

const STORED_FRACTION_DIGITS = 3;

/**
 * The value of a weight, height or volume field.
 *
 * @typedef {object} MeasureInput
 * @property {keyof UNITS} unit
 * @property {string} majorText Stones or feet. Blank for a simple unit.
 * @property {string} text
 * @property {number | null} storedValue The exact value until the user types, so that saving an
 *   unchanged field never applies the display rounding.
 */

/** @returns {MeasureInput} */
export function createMeasureInput(storedValue, unit) {
  if (!Number.isFinite(storedValue)) return { unit, majorText: '', text: '', storedValue: null };

  const { majorAmount, amount } = splitMeasure(storedValue, unit);
  return { unit, majorText: formatNumberInput(majorAmount), text: formatNumberInput(amount), storedValue };
}

/** Returns kg, cm or ml: null when the input is blank, and NaN when it is not a number. */
export function parseMeasureInput({ unit, majorText, text, storedValue }) {
  if (storedValue !== null) return storedValue;

  const { major, fractionDigits } = UNITS[unit];
  const majorAmount = parseNumber(majorText);
  const amount = parseNumber(text, { isInteger: fractionDigits === 0 });
  if (majorAmount === null && amount === null) return null;

  // "5.10" in the feet field may mean 5 ft 10 in or 5.1 ft, so a major part must be whole.
  const isMajorAmountAmbiguous = majorAmount !== null && !Number.isInteger(majorAmount);
  const isAmountOverflowing = majorAmount !== null && amount >= major.size;
  if (isMajorAmountAmbiguous || isAmountOverflowing || amount < 0) return NaN;

  const totalAmount = (majorAmount === null ? 0 : majorAmount * major.size) + (amount ?? 0);
  return roundToDigits(convertToStored(totalAmount, unit), STORED_FRACTION_DIGITS);
}

/** @returns {MeasureInput} */
export function convertMeasureInput(input, unit) {
  return input.unit === unit ? input : createMeasureInput(parseMeasureInput(input), unit);
}
