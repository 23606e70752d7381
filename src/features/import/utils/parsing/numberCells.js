import { parseNumber } from '@/shared/utils/numbers';

import { CellError, quoteCell } from './cells';

/** 1,250 or 92.400: the separator may mark decimals or thousands. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d?([.,])\d{3}$/;
/** 1,250.5, 1.250,5 or 1 250: the first separator can only mark thousands. */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}(,\d{3}\.\d+|\.\d{3},\d+|[\s'’]\d{3}([.,]\d+)?)$/;
const LEADING_NUMBER_PATTERN = /^[\d.,]*/;
const LAST_SEPARATOR_PATTERN = /([.,])\d+$/;

/** Returns the last separator of the number that `cell` starts with, and whether it may mark thousands. */
export function findSeparator(cell) {
  const [numberText] = LEADING_NUMBER_PATTERN.exec(cell);
  return {
    separator: LAST_SEPARATOR_PATTERN.exec(numberText)?.[1],
    isAmbiguous: AMBIGUOUS_NUMBER_PATTERN.test(numberText),
  };
}

function resolveAmbiguousNumber({ text, separator, label, limits, decimalSeparators }) {
  const decimalValue = parseNumber(text);
  const groupedValue = parseNumber(text, { isInteger: true });
  if (!decimalSeparators.has(separator)) return groupedValue;
  if (groupedValue > limits.max) return decimalValue;
  throw new CellError(
    `${label} ${quoteCell(text)} could mean ${groupedValue} or ${decimalValue}. Write it as one of those.`,
  );
}

/**
 * @param {object} options
 * @param {string} options.label Names the value in an error.
 * @param {{ max: number }} options.limits Rules out a reading. The caller checks the range.
 * @param {Set<string>} options.decimalSeparators Those that the file uses.
 */
export function readNumber(text, { label, limits, decimalSeparators }) {
  const separator = AMBIGUOUS_NUMBER_PATTERN.exec(text)?.[1];
  if (separator) return resolveAmbiguousNumber({ text, separator, label, limits, decimalSeparators });

  const value = parseNumber(GROUPED_NUMBER_PATTERN.test(text) ? text.replace(/\D/, '') : text);
  if (!Number.isFinite(value)) throw new CellError(`${label} ${quoteCell(text)} isn’t a number we can read.`);
  return value;
}
