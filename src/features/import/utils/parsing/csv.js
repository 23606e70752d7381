import Papa from 'papaparse';

import { sumBy } from '@/shared/utils/arrays';

const CHUNK_LENGTH = 128 * 1024;

/**
 * @typedef {object} CsvRow
 * @property {string[]} cells
 * @property {number} lineNumber Starts at 1.
 * @property {number} lastLineNumber Greater than `lineNumber` when a quoted cell holds line breaks.
 * @property {boolean} hasQuoteError
 */

function countLineBreaks(cell) {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** Papa Parse calls `chunk` synchronously for a string, both at the start and on each resume. */
function* parseChunks(text, delimiter) {
  const pausedChunks = [];
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk(results, parser) {
      parser.pause();
      pausedChunks.push({ results, parser });
    },
  });
  while (pausedChunks.length > 0) {
    const { results, parser } = pausedChunks.pop();
    yield results;
    parser.resume();
  }
}

/** Yields `{ rows, progress }` for each chunk of `text`, whose line endings must be LF. */
export function* parseCsv(text, delimiter) {
  let lastLineNumber = 0;
  for (const { data, errors, meta } of parseChunks(text, delimiter)) {
    const errorIndexes = new Set(errors.map((error) => error.row));
    const rows = data.map((cells, index) => {
      const lineNumber = lastLineNumber + 1;
      lastLineNumber = lineNumber + sumBy(cells, countLineBreaks);
      return { cells, lineNumber, lastLineNumber, hasQuoteError: errorIndexes.has(index) };
    });
    yield { rows, progress: meta.cursor / text.length };
  }
}
