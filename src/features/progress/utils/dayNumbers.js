const MS_PER_DAY = 86_400_000;

/** Returns the days since 1970-01-01. Loops over years of records use it, because dayjs is far slower. */
export function getDayNumber(date) {
  return Date.parse(date) / MS_PER_DAY;
}
