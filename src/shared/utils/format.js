import { getCalendars, getLocales } from 'expo-localization';

import { countDaysBetween, getTimestampTime, getYear } from './dates';
import { roundToDigits } from './numbers';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  month: { month: 'short' },
  monthWithYear: { year: 'numeric', month: 'long' },
};

const RELATIVE_DAY_NAMES = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

/** Shown in place of a figure that has no data. */
export const MISSING_FIGURE = '–';

// Constructing an Intl formatter is slow on Hermes, so each is built once, on first use.
const formatters = new Map();

function getFormatter(key, createFormatter) {
  if (!formatters.has(key)) formatters.set(key, createFormatter(getLocales()[0].languageTag));
  return formatters.get(key);
}

export function preventLineBreaks(text) {
  return text.replace(/\s/g, NO_BREAK_SPACE);
}

/** @param {keyof DATE_STYLES} style */
export function formatDate(date, style = 'short') {
  const formatter = getFormatter(
    style,
    (locale) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  return formatter.format(new Date(`${date}T00:00:00Z`));
}

/** Returns "Yesterday", "Today" or "Tomorrow", or else the date, with its year if that is not `today`'s. */
export function formatRelativeDate(date, today, style = 'shortWithWeekday') {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  return relativeName ?? formatDate(date, getYear(date) === getYear(today) ? style : 'shortWithYear');
}

/** Returns "yesterday", "today", "tomorrow" or text such as "on Jan 4". */
export function formatDateInSentence(date, today) {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  return relativeName?.toLowerCase() ?? `on ${formatRelativeDate(date, today, 'short')}`;
}

/** Follows the device's 12 or 24 hour setting. */
export function formatTime(time) {
  const formatter = getFormatter('time', (locale) => {
    const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
    return new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle,
      timeZone: 'UTC',
    });
  });
  return preventLineBreaks(formatter.format(new Date(`2000-01-01T${time}:00Z`)));
}

export function formatTimestampTime(timestamp) {
  return formatTime(getTimestampTime(timestamp));
}

/** With `letterCount`, abbreviates the name: 2 gives "Mo". */
export function formatWeekday(weekday, letterCount) {
  return WEEKDAY_NAMES[weekday].slice(0, letterCount);
}

/** Rounds to at most `fractionDigits` (up to 3) and groups thousands. */
export function formatNumber(value, fractionDigits = 0) {
  const roundedValue = roundToDigits(value, fractionDigits);
  const formatter = getFormatter('number', (locale) => new Intl.NumberFormat(locale));
  return `${roundedValue < 0 ? MINUS_SIGN : ''}${formatter.format(Math.abs(roundedValue))}`;
}

export function formatSignedNumber(value, fractionDigits = 0) {
  return `${roundToDigits(value, fractionDigits) > 0 ? '+' : ''}${formatNumber(value, fractionDigits)}`;
}

export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Joins the parts that are present: "7:40 AM · 20 g protein". Returns null when none is. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ') || null;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
