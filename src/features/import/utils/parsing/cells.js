const MISSING_VALUE_PATTERN = /^([-–—]*|#?n\/?a|nan|null|none)$/i;
/** The CSV parser leaves the quotes on a cell that has a space before its opening quote. */
const PADDED_QUOTES_PATTERN = /^ +"([^"]*)" *$/;
const TRUE_PATTERN = /^(yes|y|true|1(\.0)?|x|✓|taken|done)$/i;
const FALSE_PATTERN = /^(no|n|false|0(\.0)?|skip|skipped|missed)$/i;
const IGNORED_IN_NAMES_PATTERN = /[^\p{L}\d%]/gu;
const QUOTED_TEXT_MAX_LENGTH = 40;

/** A value that cannot be imported. The preview shows its message. */
export class CellError extends Error {}

/** Trims `text`, and returns '' for a placeholder such as "n/a" or "--". */
export function cleanCell(text = '') {
  const trimmedText = text.replace(PADDED_QUOTES_PATTERN, '$1').trim();
  return MISSING_VALUE_PATTERN.test(trimmedText) ? '' : trimmedText;
}

/** Returns '' when the row's table has no column for `field`. */
export function getRawCell(row, field) {
  return row.cells[row.layout.indexByField[field]] ?? '';
}

export function getCell(row, field) {
  return cleanCell(getRawCell(row, field));
}

/** Returns null when `text` means neither yes nor no. */
export function parseBoolean(text) {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
}

export function normalizeName(text) {
  return text.normalize('NFKC').toLowerCase().replace(IGNORED_IN_NAMES_PATTERN, '');
}

/** Returns a function from a name to its value. Each of `options` also matches its own value and label. */
export function createNameLookup({ aliases = {}, options = [] }) {
  const namesByValue = [
    ...Object.entries(aliases),
    ...options.map(({ value, label }) => [value, [value, label]]),
  ];
  const valueByName = new Map(
    namesByValue.flatMap(([value, names]) => names.map((name) => [normalizeName(name), value])),
  );
  return (name) => valueByName.get(normalizeName(name));
}

export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  // Dropping the last code point, not the last code unit, leaves no half of a surrogate pair.
  return `${[...text.slice(0, maxLength)].slice(0, -1).join('')}…`;
}

export function quoteCell(text) {
  return `“${truncateText(text, QUOTED_TEXT_MAX_LENGTH).replace(/\s+/g, ' ')}”`;
}
