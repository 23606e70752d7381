const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;

/** Rounds halves away from zero, so that a loss and a gain of the same size show the same digits. */
export function roundToDigits(value, fractionDigits) {
  const factor = 10 ** fractionDigits;
  return (Math.sign(value) * Math.round(Math.abs(value) * factor)) / factor;
}

export function roundToStep(value, step) {
  return Math.round(value / step) * step;
}

export function clampNumber(value, { min, max }) {
  return Math.min(Math.max(value, min), max);
}

export function isInRange(value, { min, max }) {
  return value >= min && value <= max;
}

/** Returns `value / target` limited to 0-1, or 0 when `target` is 0 or null. */
export function calculateProgress(value, target) {
  return target > 0 ? clampNumber(value / target, { min: 0, max: 1 }) : 0;
}

/**
 * Parses a typed number with a decimal comma or point. Returns null for blank text and NaN for
 * anything else. With `isInteger`, `1,200` is 1200, because it cannot mean 1.2.
 */
export function parseNumber(text, { isInteger = false } = {}) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  if (isInteger && GROUPED_INTEGER_PATTERN.test(trimmedText)) return Number(trimmedText.replace(/\D/g, ''));
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** The inverse of `parseNumber`, for a field's initial text. */
export function formatNumberInput(value) {
  return String(value ?? '');
}
