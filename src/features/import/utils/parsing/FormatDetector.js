import { getCell } from './cells';
import { parseDateCell } from './dateCells';
import { NUTRIENT_FIELDS } from './layout';
import { findSeparator } from './numberCells';
import { getWeightText, isUnitMissing } from './weights';

/** Collects what a file's rows prove about its date order, numbers and weight unit, and what they leave open. */
export class FormatDetector {
  #provenDateOrders = new Set();
  #provenSeparators = new Set();
  #impliedSeparators = new Set();

  /** For each option, the first cell that cannot be read without it. */
  optionExamples = {};

  /** Undefined when no date proves an order, or when dates prove both. */
  get dateOrder() {
    return this.#provenDateOrders.size === 1 ? [...this.#provenDateOrders][0] : undefined;
  }

  /** 92,4 proves a decimal comma. Without such proof, 92,400 kg implies one, as no weight is in the thousands. */
  get decimalSeparators() {
    return this.#provenSeparators.size > 0 ? this.#provenSeparators : this.#impliedSeparators;
  }

  inspectRow(row) {
    const dateCell = getCell(row, 'date');
    const { DMY, MDY } = parseDateCell(dateCell);
    if (DMY && !MDY) this.#provenDateOrders.add('DMY');
    if (MDY && !DMY) this.#provenDateOrders.add('MDY');
    if (DMY && MDY && DMY !== MDY) this.optionExamples.dateOrder ??= dateCell;

    const weightText = getWeightText(row);
    if (isUnitMissing(weightText)) this.optionExamples.weightUnit ??= weightText;

    this.#inspectNumber(weightText, 'weight');
    NUTRIENT_FIELDS.forEach((field) => this.#inspectNumber(getCell(row, field), field));
  }

  #inspectNumber(cell, field) {
    const { separator, isAmbiguous } = findSeparator(cell);
    if (separator && !isAmbiguous) this.#provenSeparators.add(separator);
    if (isAmbiguous && field !== 'kcal') this.#impliedSeparators.add(separator);
  }
}
