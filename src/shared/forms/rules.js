import * as yup from 'yup';

import { formatNumber } from '../utils/format';
import { parseMeasureInput } from '../utils/measureInput';
import { formatMeasureLimits } from '../utils/measures';
import { parseNumber } from '../utils/numbers';

function createRangeRule({ parseInput, limits, isOptional, message }) {
  // yup's own cast refuses "1,5" and accepts "1e3", so the rule parses the original input.
  const rule = yup
    .number()
    .transform((_castValue, input) =>
      typeof input === 'number' || input === null ? input : parseInput(input),
    )
    .typeError(message)
    .min(limits.min, message)
    .max(limits.max, message);
  return isOptional ? rule.nullable() : rule.required(message);
}

/** Validates a NumberField, and converts its text to a number, or to null if it is optional and blank. */
export function createNumberRule({ noun, limits, unit, isInteger = false, isOptional = false, message }) {
  const maxText = [formatNumber(limits.max), unit].filter(Boolean).join(' ');
  const rule = createRangeRule({
    parseInput: (text) => parseNumber(text, { isInteger }),
    limits,
    isOptional,
    message: message ?? `Enter ${noun} between ${formatNumber(limits.min)} and ${maxText}.`,
  });
  return isInteger ? rule.integer(message ?? `Enter ${noun} as a whole number.`) : rule;
}

/** Validates a MeasureField, and converts it to kg, cm or ml. The message uses the field's unit. */
export function createMeasureRule({ noun, limits, isOptional = false }) {
  return createRangeRule({
    parseInput: parseMeasureInput,
    limits,
    isOptional,
    message: ({ originalValue }) =>
      `Enter ${noun} between ${formatMeasureLimits(limits, originalValue.unit)}.`,
  });
}

/** Validates optional text, and converts blank text to null. Chain `.required(message)` to require it. */
export function createTextRule({ maxLength }) {
  return yup
    .string()
    .transform((text) => text?.trim() || null)
    .nullable()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer.`);
}
