import { FormatDetector } from './parsing/FormatDetector';
import { listUnreadColumns } from './parsing/layout';
import { RecordCollector } from './parsing/RecordCollector';
import { findDelimiter, parseTables } from './parsing/tables';
import { forEachInSteps, runSteps, runStepsAsync, scaleProgress } from './steps';

const BINARY_SEARCH_LENGTH = 4096;
/** Workbooks, archives and UTF-16 text all have control characters near their start. */
const BINARY_PATTERN = /^%PDF|[\0-\x08]/;
const REPLACEMENT_CHARACTER = '\uFFFD';
const PROGRESS_RANGES = { splitting: [0, 0.2], detecting: [0.2, 0.4], collecting: [0.4, 1] };

/**
 * @typedef {object} ImportOptions The first two apply only where the file itself leaves them open.
 * @property {'kg' | 'lb'} [weightUnit]
 * @property {'DMY' | 'MDY'} [dateOrder]
 * @property {Date} [now] When given, later rows are rejected.
 *
 * @typedef {object} Omissions What is left out of a readable file, apart from its rejected rows.
 * @property {number} emptyRowCount Rows that are deleted, or hold no weight, meal, dose or side effect.
 * @property {number} laterWeightCount Weigh-ins after the first of their day.
 * @property {number} redundantTotalCount Daily totals on days that also have single meals.
 * @property {number} truncatedTextCount
 * @property {import('./parsing/layout').Column[]} unreadColumns
 * @property {boolean} hasUndecodedCharacters
 *
 * @typedef {object} ParsedFile Records are oldest first.
 * @property {import('@/features/weight/schema').WeightEntry[]} weightEntries
 * @property {import('@/features/nutrition/schema').MealEntry[]} mealEntries
 * @property {import('@/features/medication/schema').DoseLog[]} doseLogs
 * @property {import('@/features/wellbeing/schema').MoodCheckin[]} moodCheckins
 * @property {{ lineNumber: number, reason: string }[]} rejectedRows
 * @property {('weightUnit' | 'dateOrder')[]} missingOptions No row is read until this is empty.
 * @property {Record<string, string>} [optionExamples] A cell that needs each missing option.
 * @property {'not_text' | 'empty' | 'no_header' | 'no_rows'} [fileProblem] Why no row could be read.
 * @property {Omissions} [omissions] Present once the rows have been read.
 */

function createEmptyResult(fields) {
  return {
    weightEntries: [],
    mealEntries: [],
    doseLogs: [],
    moodCheckins: [],
    rejectedRows: [],
    missingOptions: [],
    ...fields,
  };
}

function* parseInSteps(fileText, { now, ...answers }) {
  if (BINARY_PATTERN.test(fileText.slice(0, BINARY_SEARCH_LENGTH))) {
    return createEmptyResult({ fileProblem: 'not_text' });
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') return createEmptyResult({ fileProblem: 'empty' });
  const delimiter = findDelimiter(text);
  if (!delimiter) return createEmptyResult({ fileProblem: 'no_header' });

  const tables = yield* scaleProgress(parseTables(text, delimiter), PROGRESS_RANGES.splitting);
  const rows = tables.flatMap((table) => table.rows);
  if (rows.length === 0) return createEmptyResult({ fileProblem: 'no_rows' });
  const visitRows = (visitRow, range) => scaleProgress(forEachInSteps(rows, visitRow), range);

  const detector = new FormatDetector();
  yield* visitRows((row) => detector.inspectRow(row), PROGRESS_RANGES.detecting);
  const { dateOrder = answers.dateOrder, decimalSeparators, optionExamples } = detector;
  const options = { ...answers, dateOrder, decimalSeparators, now };
  const missingOptions = ['weightUnit', 'dateOrder'].filter((name) => optionExamples[name] && !options[name]);
  if (missingOptions.length > 0) return createEmptyResult({ missingOptions, optionExamples });

  const collector = new RecordCollector(options);
  yield* visitRows((row) => collector.addRow(row), PROGRESS_RANGES.collecting);
  const result = collector.getResult();
  const omissions = {
    ...result.omissions,
    unreadColumns: tables.flatMap((table) => listUnreadColumns(table.layout)),
    hasUndecodedCharacters: text.includes(REPLACEMENT_CHARACTER),
  };
  return { ...result, missingOptions, omissions };
}

/**
 * @param {string} text
 * @param {ImportOptions} [options]
 * @returns {ParsedFile}
 */
export function parseImportFile(text, options = {}) {
  return runSteps(parseInSteps(text, options));
}

/** Like parseImportFile, but lets the screen update meanwhile. `onProgress` receives 0 to 1. */
export function parseImportFileAsync(text, options, onProgress) {
  return runStepsAsync(parseInSteps(text, options), onProgress);
}
