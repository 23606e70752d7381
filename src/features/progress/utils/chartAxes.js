import { addDays, countDaysBetween, getYear } from '@/shared/utils/dates';
import { formatDate, formatNumber } from '@/shared/utils/format';
import { convertFromStored, convertToStored, splitMeasure, UNITS } from '@/shared/utils/measures';

const MAX_WEIGHT_INTERVAL_COUNT = 4;
/** Keeps points off the edges, and stops a change of 0.1 kg from filling the chart. */
const WEIGHT_PADDING_KG = 0.3;
const DECIMAL_STEPS = [1, 2, 3, 5, 10, 15, 20, 30, 50, 100, 200];
const STEPS_BY_UNIT = { kg: DECIMAL_STEPS, lb: DECIMAL_STEPS, st: [1, 2, 4, 7, 14, 28, 56, 112, 224] };

const MAX_DATE_TICK_COUNT = 5;
const MAX_DAY_TICK_COUNT = 4;
const MAX_DAY_TICK_SPAN_DAYS = 62;
const MONTHS_PER_YEAR = 12;
const MONTH_STEPS = [1, 2, 3, 6];

function formatWeightTick(kg, unit) {
  const { majorAmount, amount } = splitMeasure(kg, unit);
  if (majorAmount === null) return formatNumber(amount);
  return [majorAmount, UNITS[unit].major.symbol, ...(amount > 0 ? [amount] : [])].join(' ');
}

/** @returns {{ kg: number, label: string }[]} Round values of `unit` that enclose `kgs`, lowest first. */
export function listWeightTicks(kgs, unit) {
  const minAmount = convertFromStored(Math.min(...kgs) - WEIGHT_PADDING_KG, unit);
  const maxAmount = convertFromStored(Math.max(...kgs) + WEIGHT_PADDING_KG, unit);
  const countIntervals = (step) => Math.ceil(maxAmount / step) - Math.floor(minAmount / step);
  const step = STEPS_BY_UNIT[unit].find(
    (candidate) => countIntervals(candidate) <= MAX_WEIGHT_INTERVAL_COUNT,
  );

  return Array.from({ length: countIntervals(step) + 1 }, (_, index) => {
    const kg = convertToStored((Math.floor(minAmount / step) + index) * step, unit);
    return { kg, label: formatWeightTick(kg, unit) };
  });
}

function listDayTicks(startDate, spanDays) {
  const stepDays = Math.ceil((spanDays + 1) / MAX_DAY_TICK_COUNT);
  const firstOffset = Math.floor((spanDays % stepDays) / 2);
  return Array.from({ length: Math.floor(spanDays / stepDays) + 1 }, (_, index) => {
    const date = addDays(startDate, firstOffset + index * stepDays);
    return { date, label: formatDate(date) };
  });
}

/** Counts months from January of year 0. */
function getMonthNumber(date) {
  return getYear(date) * MONTHS_PER_YEAR + new Date(date).getUTCMonth();
}

function createMonthTick(monthNumber, shouldShowYear) {
  const year = Math.floor(monthNumber / MONTHS_PER_YEAR);
  const month = (monthNumber % MONTHS_PER_YEAR) + 1;
  const date = `${year}-${String(month).padStart(2, '0')}-01`;
  return { date, label: shouldShowYear && month === 1 ? String(year) : formatDate(date, 'month') };
}

function listMonthTicks(startDate, endDate) {
  const firstMonthNumber = getMonthNumber(addDays(startDate, -1)) + 1;
  const monthCount = getMonthNumber(endDate) - firstMonthNumber + 1;
  const minStep = monthCount / MAX_DATE_TICK_COUNT;
  const step =
    MONTH_STEPS.find((candidate) => candidate >= minStep) ??
    Math.ceil(minStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;

  return Array.from({ length: monthCount }, (_, index) => firstMonthNumber + index)
    .filter((monthNumber) => monthNumber % step === 0)
    .map((monthNumber) => createMonthTick(monthNumber, step > 1));
}

/** @returns {{ date: string, label: string }[]} Days, months or years, to suit the length of the range. */
export function listDateTicks(startDate, endDate) {
  const spanDays = countDaysBetween(startDate, endDate);
  return spanDays <= MAX_DAY_TICK_SPAN_DAYS
    ? listDayTicks(startDate, spanDays)
    : listMonthTicks(startDate, endDate);
}
