const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** @typedef {{ markup: string }} HtmlFragment */

function convertToMarkup(value) {
  if (Array.isArray(value)) return value.map(convertToMarkup).join('');
  if (value === null || value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character]);
}

/**
 * A template tag that escapes every value except another fragment. As in JSX, arrays are joined, and
 * null and false render nothing.
 *
 * @returns {HtmlFragment}
 */
export function html(strings, ...values) {
  return { markup: String.raw({ raw: strings }, ...values.map(convertToMarkup)) };
}
