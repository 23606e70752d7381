import { WEEKDAYS } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

/**
 * A comparison sorts days into groups by `groupField`, a field of PatternDay. Each of its contrasts
 * tests the days in `groups` against all the other days.
 *
 * @typedef {object} Comparison
 * @property {'daysSinceDose' | 'weekday' | 'hasMovement'} groupField
 * @property {string[]} metrics
 * @property {{ group: number | boolean, label: string }[]} bars
 * @property {Contrast[]} contrasts
 *
 * @typedef {object} Contrast
 * @property {(number | boolean)[]} groups
 * @property {string} phrase Ends the title of a card.
 * @property {boolean} [isSoonAfterDose]
 */

/** @type {Comparison} */
export const DOSE_COMPARISON = {
  groupField: 'daysSinceDose',
  metrics: ['proteinG', 'kcal', 'waterMl', 'energy', 'symptoms'],
  bars: ['Dose', '+1', '+2', '+3', '+4', '+5', '+6'].map((label, group) => ({ group, label })),
  contrasts: [
    { groups: [0], phrase: 'on dose day', isSoonAfterDose: true },
    { groups: [1], phrase: 'the day after your dose', isSoonAfterDose: true },
    { groups: [1, 2], phrase: 'in the two days after your dose', isSoonAfterDose: true },
    { groups: [2], phrase: 'two days after your dose', isSoonAfterDose: true },
    { groups: [3], phrase: 'three days after your dose' },
    { groups: [4], phrase: 'four days after your dose' },
    { groups: [5], phrase: 'five days after your dose' },
    { groups: [6], phrase: 'six days after your dose' },
  ],
};

/** @type {Comparison} */
export const WEEKEND_COMPARISON = {
  groupField: 'weekday',
  metrics: ['proteinG', 'kcal', 'waterMl', 'moveMin'],
  bars: WEEKDAYS.map((weekday) => ({ group: weekday, label: formatWeekday(weekday, 3) })),
  contrasts: [{ groups: [6, 0], phrase: 'at weekends' }],
};

/** @type {Comparison} */
export const MOVEMENT_COMPARISON = {
  groupField: 'hasMovement',
  metrics: ['mood', 'balanceKcal'],
  bars: [
    { group: true, label: 'With movement' },
    { group: false, label: 'Without' },
  ],
  contrasts: [{ groups: [true], phrase: 'on days you move' }],
};
