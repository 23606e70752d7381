import { formatNumber, formatSignedNumber, preventLineBreaks } from './format';
import { roundToDigits } from './numbers';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;
const ML_PER_US_FLUID_OUNCE = 29.5735295625;

/**
 * Values are stored in kg, cm and ml. `size` is the stored amount in one `symbol`. A compound unit
 * also has a `major` part, whose `size` counts `symbol`s: 14 lb make 1 st.
 */
export const UNITS = {
  kg: { symbol: 'kg', size: 1, fractionDigits: 1 },
  lb: { symbol: 'lb', size: KG_PER_POUND, fractionDigits: 1 },
  st: { symbol: 'lb', size: KG_PER_POUND, fractionDigits: 1, major: { symbol: 'st', size: 14 } },
  cm: { symbol: 'cm', size: 1, fractionDigits: 1 },
  ft: { symbol: 'in', size: CM_PER_INCH, fractionDigits: 0, major: { symbol: 'ft', size: 12 } },
  ml: { symbol: 'ml', size: 1, fractionDigits: 0 },
  fl_oz: { symbol: 'fl oz', size: ML_PER_US_FLUID_OUNCE, fractionDigits: 1 },
};

/** A compound unit converts to its smaller part: pounds for `st`, inches for `ft`. */
export function convertFromStored(storedValue, unit) {
  return storedValue / UNITS[unit].size;
}

export function convertToStored(amount, unit) {
  return amount * UNITS[unit].size;
}

/** Rounds before splitting, so that 139.97 lb is 10 st 0 lb and never 9 st 14 lb. */
export function splitMeasure(storedValue, unit) {
  const { major, fractionDigits } = UNITS[unit];
  const amount = roundToDigits(convertFromStored(storedValue, unit), fractionDigits);
  if (!major) return { majorAmount: null, amount };
  return {
    majorAmount: Math.floor(amount / major.size),
    amount: roundToDigits(amount % major.size, fractionDigits),
  };
}

/** Returns text such as "82.4 kg", "12 st 13.7 lb" or "250 ml". */
export function formatMeasure(storedValue, unit) {
  const { symbol, major, fractionDigits } = UNITS[unit];
  const { majorAmount, amount } = splitMeasure(storedValue, unit);
  const amountText = `${formatNumber(amount, fractionDigits)} ${symbol}`;
  return major ? `${majorAmount} ${major.symbol} ${amountText}` : amountText;
}

/** Formats a signed difference. A compound unit uses its smaller part alone. */
export function formatMeasureChange(storedChange, unit) {
  const { symbol, fractionDigits } = UNITS[unit];
  return `${formatSignedNumber(convertFromStored(storedChange, unit), fractionDigits)} ${symbol}`;
}

/** Formats a whole number of `unit`, for totals and targets, where a fraction is only rounding error. */
export function formatWholeMeasure(storedValue, unit) {
  return `${formatNumber(convertFromStored(storedValue, unit))} ${UNITS[unit].symbol}`;
}

/** Rounds inwards, so that either displayed limit is accepted. */
export function formatMeasureLimits({ min, max }, unit) {
  const step = UNITS[unit].size / 10 ** UNITS[unit].fractionDigits;
  const formatLimit = (stepCount) => preventLineBreaks(formatMeasure(stepCount * step, unit));
  return `${formatLimit(Math.ceil(min / step))} and ${formatLimit(Math.floor(max / step))}`;
}
