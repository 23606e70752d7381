import { combineDateAndTime, createTimestamp, getLocalDate } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/format';

import { CellError, getCell, quoteCell } from './cells';
import { parseDateCell, parseTimeCell } from './dateCells';
import { EARLIEST_YEAR } from '../../constants/limits';

const DEFAULT_TIME = '12:00';

/** @returns {{ date: string, timeText: string }} The date is the one written, in any time zone. */
export function readRowTime(row, dateOrder) {
  const cell = getCell(row, 'date');
  if (!cell) throw new CellError('The date is missing.');

  const { timeText, ...dateByOrder } = parseDateCell(cell);
  // Without a date order, the file has no date that differs between the two.
  const date = dateByOrder[dateOrder] ?? dateByOrder.DMY ?? dateByOrder.MDY;
  if (!date) throw new CellError(`${quoteCell(cell)} isn’t a date we can read. Write it like 2026-03-25.`);
  if (date < `${EARLIEST_YEAR}-01-01`) throw new CellError(`${quoteCell(cell)} is before ${EARLIEST_YEAR}.`);
  return { date, timeText: getCell(row, 'time') || timeText };
}

/** Without `timeText`, uses `defaultTime`, or `now` if that is earlier. */
export function readTimestamp({ date, timeText, now, defaultTime = DEFAULT_TIME }) {
  if (now && date > getLocalDate(now)) {
    throw new CellError(`${formatDate(date, 'shortWithYear')} is in the future.`);
  }
  if (!timeText) {
    const instant = combineDateAndTime(date, defaultTime);
    return createTimestamp(now && instant > now ? now : instant);
  }

  const { time, utcOffset } = parseTimeCell(timeText) ?? {};
  if (!time) throw new CellError(`${quoteCell(timeText)} isn’t a time we can read. Write it like 19:45.`);

  const timestamp = utcOffset
    ? `${date}T${time}${utcOffset}`
    : createTimestamp(combineDateAndTime(date, time));
  if (now && new Date(timestamp) > now) throw new CellError(`${quoteCell(timeText)} is in the future.`);
  return timestamp;
}
