import { sortBy } from '@/shared/utils/arrays';

import { CellError, truncateText } from './cells';
import { readMoodCheckins } from './checkins';
import { readDoseLogs } from './doses';
import { readMealEntries, removeRedundantTotals } from './meals';
import { assertRowIsAligned, isRowDeleted, isRowUnfilled } from './rowChecks';
import { readRowTime } from './rowTime';
import { readWeightEntries, selectEarliestWeights } from './weights';
import { MAX_RECORDS_PER_DAY, MAX_TEXT_LENGTHS } from '../../constants/limits';

const READER_BY_STORE_NAME = {
  weightEntries: readWeightEntries,
  mealEntries: readMealEntries,
  doseLogs: readDoseLogs,
  moodCheckins: readMoodCheckins,
};

/** Runs `read`, and adds the message of a CellError to `reasons`. */
function catchCellError(reasons, read) {
  try {
    read();
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    reasons.add(error.message);
  }
}

function incrementCount(counts, key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts.get(key);
}

/** Converts rows to records, and accounts for every row that gives none. */
export class RecordCollector {
  #options;
  #records = { weightEntries: [], mealEntries: [], doseLogs: [], moodCheckins: [] };
  #rejectedRows = [];
  #countById = new Map();
  #countByDay = new Map();
  #recordCount = 0;
  #emptyRowCount = 0;
  #truncatedTextCount = 0;

  /** `options` holds `weightUnit`, `dateOrder`, `decimalSeparators` and `now`. */
  constructor(options) {
    this.#options = options;
  }

  addRow(row) {
    const previousRecordCount = this.#recordCount;
    const reasons = new Set();
    catchCellError(reasons, () => this.#readRow(row, reasons));

    const hasRecords = this.#recordCount > previousRecordCount;
    if (reasons.size > 0) {
      if (hasRecords) reasons.add('The rest of this line is fine.');
      this.#rejectedRows.push({ lineNumber: row.lineNumber, reason: [...reasons].join(' ') });
    } else if (!hasRecords) {
      this.#emptyRowCount += 1;
    }
  }

  getResult() {
    const { weightEntries, mealEntries, doseLogs, moodCheckins } = this.#records;
    const earliestWeights = selectEarliestWeights(weightEntries);
    const meals = removeRedundantTotals(mealEntries);
    return {
      weightEntries: sortBy(earliestWeights, (entry) => entry.at),
      mealEntries: sortBy(meals, (entry) => entry.at),
      doseLogs: sortBy(doseLogs, (log) => log.takenAt),
      moodCheckins: sortBy(moodCheckins, (checkin) => checkin.at),
      rejectedRows: this.#rejectedRows,
      omissions: {
        emptyRowCount: this.#emptyRowCount,
        laterWeightCount: weightEntries.length - earliestWeights.length,
        redundantTotalCount: mealEntries.length - meals.length,
        truncatedTextCount: this.#truncatedTextCount,
      },
    };
  }

  /** Each kind is read on its own, so that a mistyped weight does not discard the dose beside it. */
  #readRow(row, reasons) {
    assertRowIsAligned(row);
    if (isRowUnfilled(row) || isRowDeleted(row)) return;

    const context = { ...this.#options, ...readRowTime(row, this.#options.dateOrder) };
    for (const [storeName, readRecords] of Object.entries(READER_BY_STORE_NAME)) {
      catchCellError(reasons, () =>
        readRecords(row, context).forEach((record) => this.#addRecord(storeName, context.date, record)),
      );
    }
  }

  #addRecord(storeName, date, record) {
    // Weights have no text, and getResult reduces them to one a day.
    const isWeight = storeName === 'weightEntries';
    this.#records[storeName].push(isWeight ? record : this.#prepareForStorage(storeName, date, record));
    this.#recordCount += 1;
  }

  /** Applies the limits, and numbers the id so that identical rows stay separate records. */
  #prepareForStorage(storeName, date, record) {
    if (incrementCount(this.#countByDay, `${storeName}:${date}`) > MAX_RECORDS_PER_DAY) {
      throw new CellError(`This day already has ${MAX_RECORDS_PER_DAY} entries, the most we can import.`);
    }
    const copyNumber = incrementCount(this.#countById, `${storeName}:${record.id}`);
    const preparedRecord = { ...record, id: `${record.id}:${copyNumber}` };
    for (const [field, maxLength] of Object.entries(MAX_TEXT_LENGTHS[storeName])) {
      if (record[field]?.length > maxLength) {
        preparedRecord[field] = truncateText(record[field], maxLength);
        this.#truncatedTextCount += 1;
      }
    }
    return preparedRecord;
  }
}
