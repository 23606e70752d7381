/**
 * One choice of a control, and one allowed value of a stored field.
 *
 * @typedef {object} Option
 * @property {string | number | boolean} value
 * @property {string} label
 * @property {string} [description]
 * @property {import('react').ComponentType} [icon]
 */

/** @returns {Option | undefined} */
export function findOption(options, value) {
  return options.find((option) => option.value === value);
}
