import { CellError, cleanCell, getCell, parseBoolean, quoteCell } from './cells';
import { listReadIndexes, NUTRIENT_FIELDS } from './layout';

const SPLIT_NUMBER_PATTERN = /^\d{1,3},\d+(\.\d+)?$/;

/** An unquoted comma in 92,4 makes two cells, and moves every later cell one column to the right. */
function hasShiftedCells({ cells, layout }) {
  const extraCells = cells.slice(layout.columns.length);
  if (extraCells.length === 0) return false;

  const numberIndexes = [
    ...layout.weightColumns.map((column) => column.index),
    ...NUTRIENT_FIELDS.map((field) => layout.indexByField[field]),
  ];
  return (
    extraCells.some((cell) => cleanCell(cell)) ||
    numberIndexes.some((index) => SPLIT_NUMBER_PATTERN.test(`${cleanCell(cells[index])},${cells[index + 1]}`))
  );
}

/** An incomplete download can end within a number, so that 910 kcal reads as 91. */
function isTruncated({ cells, layout }) {
  return layout.hasFullRows && NUTRIENT_FIELDS.some((field) => layout.indexByField[field] >= cells.length);
}

/** Throws unless each cell of `row` is certain to belong to the column above it. */
export function assertRowIsAligned(row) {
  if (row.hasQuoteError) {
    const consequence =
      row.lastLineNumber > row.lineNumber
        ? `, so nothing from here to line ${row.lastLineNumber} can be read`
        : '';
    throw new CellError(`A quotation mark is missing or misplaced${consequence}.`);
  }
  if (isTruncated(row)) throw new CellError('This line stops early, so the file may be incomplete.');
  if (hasShiftedCells(row)) {
    throw new CellError('There are more values than headings. Look for an extra comma in a number or note.');
  }
}

export function isRowUnfilled({ cells, layout }) {
  return !listReadIndexes(layout).some((index) => cleanCell(cells[index]));
}

export function isRowDeleted(row) {
  const cell = getCell(row, 'deleted');
  const isDeleted = cell ? parseBoolean(cell) : false;
  if (isDeleted === null) throw new CellError(`Deleted ${quoteCell(cell)} must be yes or no.`);
  return isDeleted;
}
