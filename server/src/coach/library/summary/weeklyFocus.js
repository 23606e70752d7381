import { getTargetRatio } from './targets.js';

const DAYS_PER_WEEK = 7;
const STRENGTH_SESSIONS_PER_WEEK = 2;
const MIN_LOGGED_DAY_RATIO = 0.4;
const ON_TRACK_RATIO = 0.9;

const FOCUSES = {
  logging: { text: 'a quick check-in at the same time each day', actions: ['check_in', 'add_reminder'] },
  proteinG: {
    text: 'some protein at breakfast, such as eggs or yoghurt',
    actions: ['log_meal', 'add_reminder'],
  },
  waterMl: {
    text: 'keeping a drink within reach through the morning',
    actions: ['add_water', 'add_reminder'],
  },
  moveMin: { text: 'a short walk after one meal each day', actions: ['log_movement', 'add_reminder'] },
  strength: {
    text: 'putting two short strength sessions in your diary',
    actions: ['start_workout', 'add_reminder'],
  },
  consistency: { text: 'repeating what you already do, with nothing added', actions: ['check_in'] },
};

/** Returns the focus for the habit that is furthest below its target. A removed target is never selected. */
export function selectWeeklyFocus(summary) {
  if (!summary || summary.loggedDayCount / summary.periodDays < MIN_LOGGED_DAY_RATIO) {
    return FOCUSES.logging;
  }
  const expectedSessionCount = (STRENGTH_SESSIONS_PER_WEEK * summary.periodDays) / DAYS_PER_WEEK;
  const [lowest] = [
    ...['proteinG', 'waterMl', 'moveMin'].map((habit) => ({ habit, ratio: getTargetRatio(summary, habit) })),
    { habit: 'strength', ratio: summary.strengthSessionCount / expectedSessionCount },
  ]
    .filter(({ ratio }) => ratio !== null && ratio < ON_TRACK_RATIO)
    .sort((first, second) => first.ratio - second.ratio);
  return FOCUSES[lowest?.habit ?? 'consistency'];
}
