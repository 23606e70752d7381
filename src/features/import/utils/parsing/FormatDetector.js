import { getCell } from './cells';
import { parseDateCell } from './dateCells';
import { NUTRIENT_FIELDS } from './layout';
import { findDecimalSeparator } from './numberCells';
import { getWeightText, isUnitMissing } from './weights';

/** Collects what a file's rows prove about its date order, numbers and weight unit, and what they leave open. */
export class FormatDetector {
  #provenDateOrders = new Set();

  decimalSeparators = new Set();

  /** For each option, the first cell that cannot be read without it. */
  optionExamples = {};

  /** Undefined when no date proves an order, or when dates prove both. */
  get dateOrder() {
    return this.#provenDateOrders.size === 1 ? [...this.#provenDateOrders][0] : undefined;
  }

  inspectRow(row) {
    const dateCell = getCell(row, 'date');
    const { DMY, MDY } = parseDateCell(dateCell);
    if (DMY && !MDY) this.#provenDateOrders.add('DMY');
    if (MDY && !DMY) this.#provenDateOrders.add('MDY');
    if (DMY && MDY && DMY !== MDY) this.optionExamples.dateOrder ??= dateCell;

    const weightText = getWeightText(row);
    if (isUnitMissing(weightText)) this.optionExamples.weightUnit ??= weightText;

    for (const cell of [weightText, ...NUTRIENT_FIELDS.map((field) => getCell(row, field))]) {
      const separator = findDecimalSeparator(cell);
      if (separator) this.decimalSeparators.add(separator);
    }
  }
}
