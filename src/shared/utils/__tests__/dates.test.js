import { setTimeZone } from '@test/timeZone';

import { countDaysBetween, getNextDateOnWeekday, getWeekStart, isCalendarDate } from '../dates';
import { parseDateTimeInput } from '../entryTime';
import { formatDate, formatRelativeDate } from '../format';

it.each(['2027-02-29', '2027-04-31', '2027-13-01', '27-01-01'])('rejects %s as a calendar date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

it('accepts a leap day as a calendar date', () => {
  expect(isCalendarDate('2028-02-29')).toBe(true);
});

it('puts Sunday in the week that started on the Monday before', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

it('counts whole days across a daylight saving transition', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('returns the date itself when it falls on the requested weekday', () => {
  expect(getNextDateOnWeekday('2027-01-11', 1)).toBe('2027-01-11');
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])('formats a date as the same day in %s', (timeZone) => {
  setTimeZone(timeZone);

  expect(formatDate('2027-01-11')).toBe('Jan 11');
});

it('adds the year to a date in another year', () => {
  expect(formatRelativeDate('2026-12-01', '2027-01-11')).toBe('Dec 1, 2026');
});

it('keeps the original offset when an unchanged time is saved in another zone', () => {
  setTimeZone('Europe/Berlin');

  const { at } = parseDateTimeInput({ date: '2027-01-11', time: '21:00' }, '2027-01-11T21:00:30-05:00');

  expect(at).toBe('2027-01-11T21:00:30-05:00');
});
