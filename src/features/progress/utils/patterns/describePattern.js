import { formatCount, formatList } from '@/shared/utils/format';

import { METRICS } from '../../constants/metrics';
import { formatMetric } from '../formatMetric';

const TITLE_STARTS_BY_METRIC = {
  proteinG: { lower: 'Protein dips', higher: 'Protein is higher' },
  kcal: { lower: 'Calories are lower', higher: 'Calories are higher' },
  waterMl: { lower: 'You drink less water', higher: 'You drink more water' },
  moveMin: { lower: 'You move less', higher: 'You move more' },
  balanceKcal: {
    lower: 'Your energy balance estimate is lower',
    higher: 'Your energy balance estimate is higher',
  },
  mood: { lower: 'Your mood is lower', higher: 'Your mood is brighter' },
  energy: { lower: 'Your energy dips', higher: 'Your energy is higher' },
  symptoms: { lower: 'Side effects are less common', higher: 'Side effects are more common' },
};

/** Singular and plural names of the days on each side of a comparison. */
const DAY_NAMES_BY_GROUP_FIELD = {
  daysSinceDose: { focus: ['more dose day'], other: ['more day between doses', 'more days between doses'] },
  weekday: { focus: ['more weekend day'], other: ['more weekday'] },
  hasMovement: { focus: ['more day with movement', 'more days with movement'], other: ['more rest day'] },
};

/** What the user logs to give a day a value, where that is not the metric itself. */
const SOURCE_NAME_BY_METRIC = { balanceKcal: 'calories', symptoms: 'a check-in', moveMin: 'something' };

const getMetricName = (metric) => METRICS[metric].label.toLowerCase();

export function describePatternTitle({ metric, contrast, focusMean, otherMean }) {
  return `${TITLE_STARTS_BY_METRIC[metric][focusMean < otherMean ? 'lower' : 'higher']} ${contrast.phrase}`;
}

export function describePatternDetail({ metric, focusMean, otherMean, weekCount }, waterUnit) {
  const [focusText, otherText] = [focusMean, otherMean].map((mean) =>
    formatMetric(mean, { metric, waterUnit }),
  );
  const opening = metric === 'symptoms' ? `Logged on ${focusText} of those days` : `${focusText} on average`;
  return `${opening}, against ${otherText} on other days. From ${formatCount(weekCount, 'week')} of logs.`;
}

/** Says what a comparison without a pattern still needs. */
export function describeComparisonStatus({ groupField, metric, missingFocusDayCount, missingOtherDayCount }) {
  const { focus, other } = DAY_NAMES_BY_GROUP_FIELD[groupField];
  const needs = [
    missingFocusDayCount > 0 && formatCount(missingFocusDayCount, ...focus),
    missingOtherDayCount > 0 && formatCount(missingOtherDayCount, ...other),
  ].filter(Boolean);
  if (needs.length === 0) return 'No clear difference so far.';
  return `Needs ${SOURCE_NAME_BY_METRIC[metric] ?? getMetricName(metric)} logged on ${formatList(needs)}.`;
}

export function describeComparisonMetrics({ metrics }) {
  return `Compares ${formatList(metrics.map(getMetricName))}.`;
}
