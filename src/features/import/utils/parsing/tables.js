import { cleanCell } from './cells';
import { listSymptomColumns } from './checkins';
import { parseCsv } from './csv';
import { parseHeader } from './layout';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16 * 1024;
const LEADING_DIGIT_PATTERN = /^\s*\d/;

/**
 * @typedef {import('./csv').CsvRow & { layout: import('./layout').Layout }} Row
 * @typedef {{ layout: import('./layout').Layout, rows: Row[] }} Table
 */

/** Returns the delimiter that gives a header. Counting delimiters would fail on titles and decimal commas. */
export function findDelimiter(text) {
  return DELIMITERS.find((delimiter) =>
    [...parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)].some(({ rows }) =>
      rows.some((row) => parseHeader(row.cells)),
    ),
  );
}

function hasFullRows({ layout, rows }) {
  const earlierRows = rows.slice(0, -1);
  return earlierRows.length > 1 && earlierRows.every((row) => row.cells.length >= layout.columns.length);
}

/**
 * Yields its progress from 0 to 1. Each header starts a table, because exports that were pasted together
 * can differ in their columns and units. Blank rows and rows above the first header are dropped.
 *
 * @returns {Generator<number, Table[]>}
 */
export function* parseTables(text, delimiter) {
  // In a tab-separated file, trailing tabs are the last row's blank cells.
  const trimmedText = delimiter === '\t' ? text : text.trimEnd();
  const tables = [];
  for (const { rows, progress } of parseCsv(trimmedText, delimiter)) {
    for (const row of rows.filter(({ cells }) => cells.some((cell) => cleanCell(cell)))) {
      const table = tables.at(-1);
      const isDataRow = table && row.cells.some((cell) => LEADING_DIGIT_PATTERN.test(cell));
      const layout = isDataRow ? null : parseHeader(row.cells);
      if (layout) tables.push({ layout, rows: [] });
      else table?.rows.push({ ...row, layout: table.layout });
    }
    yield progress;
  }
  for (const table of tables) {
    table.layout.symptomColumns = listSymptomColumns(table);
    table.layout.hasFullRows = hasFullRows(table);
  }
  return tables;
}
