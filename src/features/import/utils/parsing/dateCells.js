import { isCalendarDate } from '@/shared/utils/dates';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const DATE_CELL_MAX_LENGTH = 60;
const HOURS_PER_HALF_DAY = 12;

const TIME_SUFFIX_PATTERN = /(?:t|,? (?:at )?)(\d{1,2}(?::\d{2}.*| ?[ap]\.?m\.?))$/;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th)(?: of)?\b/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
/** 26-03-06 is as likely to start with its year as to end with it. */
const SHORT_HYPHENATED_DATE_PATTERN = /^\d{2}-\d{1,2}-\d{2}$/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.]([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?)?\s?(?:([ap])\.?m\.?)?\s?(z|utc|[+-][\d:]+)?$/;
const UTC_OFFSET_PATTERN = /^([+-](?:0\d|1[0-4]))(?::?([0-5]\d))?$/;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function createDate(year, month, day) {
  const date = `${year.length === 2 ? `20${year}` : year}-${padNumber(month)}-${padNumber(day)}`;
  return isCalendarDate(date) ? date : null;
}

/** Returns 1 to 12, or 0 when `text` is not a month's name or abbreviation. */
function findMonthNumber(text) {
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

function parseDateText(text) {
  const parts = text
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[-/., ]+/)
    .filter(Boolean);
  const assignToBothOrders = (date) => ({ DMY: date, MDY: date });
  if (parts.length !== 3 || SHORT_HYPHENATED_DATE_PATTERN.test(text)) return assignToBothOrders(null);

  const [first, second, third] = parts;
  if (findMonthNumber(first)) return assignToBothOrders(createDate(third, findMonthNumber(first), second));
  if (first.length === 4)
    return assignToBothOrders(createDate(first, findMonthNumber(second) || second, third));
  if (findMonthNumber(second)) return assignToBothOrders(createDate(third, findMonthNumber(second), first));
  return { DMY: createDate(third, second, first), MDY: createDate(third, first, second) };
}

/**
 * Returns the date that `cell` means in each date order, or null for an order in which it is no date,
 * and the text of any time after it.
 *
 * @returns {{ DMY: string | null, MDY: string | null, timeText: string }}
 */
export function parseDateCell(cell) {
  const text = cell.slice(0, DATE_CELL_MAX_LENGTH).toLowerCase().replace(/\s+/g, ' ');
  const [dateText, timeText = ''] = text.split(TIME_SUFFIX_PATTERN);
  return { ...parseDateText(dateText), timeText };
}

function parseUtcOffset(text) {
  if (text === 'z' || text === 'utc') return '+00:00';
  const [, hours, minutes = '00'] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return hours ? `${hours}:${minutes}` : null;
}

/** @returns {{ time: string, utcOffset: string | null } | null} `time` is `HH:mm:ss`. */
export function parseTimeCell(cell) {
  const [, hourText, minutes, seconds = '00', meridiem, zone] = TIME_PATTERN.exec(cell.toLowerCase()) ?? [];
  if (!minutes && !meridiem) return null;

  const writtenHour = Number(hourText);
  const utcOffset = zone ? parseUtcOffset(zone) : null;
  const maxHour = meridiem ? HOURS_PER_HALF_DAY : 2 * HOURS_PER_HALF_DAY - 1;
  if (writtenHour > maxHour || (zone && !utcOffset)) return null;

  const afternoonHours = meridiem === 'p' ? HOURS_PER_HALF_DAY : 0;
  const hour = meridiem ? (writtenHour % HOURS_PER_HALF_DAY) + afternoonHours : writtenHour;
  return { time: `${padNumber(hour)}:${minutes ?? '00'}:${seconds}`, utcOffset };
}
