import { EXERCISE, FOOD, TREATMENT } from './wordClasses.js';

export const ROUTINE_MATCHING = {
  missed_day: {
    rank: 'priority',
    keywords: [
      `missed day, missed yesterday, skipped day, missed week, missed couple, missed few, missed whole day,
        missed two days, missed today, skipped yesterday, not yesterday, off day yesterday`,
      `missed, forgot, skipped, overdue, not take, day late + ${TREATMENT}`,
      'not log, not track, forgot log, forgot track + yesterday',
    ],
  },
  weekly_review: {
    keywords: [
      `progress update, progress report, weekly update, sum up week, review week, weekly review,
        week review, weekly check, recap, stats`,
      `review, summarise, summarize, summary, look back, reflect, analyse, analyze + week, month, progress,
        numbers, logs`,
    ],
  },
  restart: {
    rank: 'concern',
    keywords: [
      `back track, off track, wagon, off rails, restart, start over, fresh start, reset, slipped, derailed,
        lapse, relapse, old habits, bad week, off plan, streak, back swing, back horse, write off,
        backslide, lost plot, square, out routine, out habit, slacking, slide, back basics`,
      'routine, habits, logging, tracking + back, lost, stopped, dropped, abandoned, fell, window',
      'not logged + days, week, weekend, month, ages',
      `reset, back track, restart + ${FOOD}, weeks, holiday, christmas`,
      'streak + broke, broken, lost, ruined',
    ],
  },
  habits: {
    rank: 'broad',
    keywords: [
      `habit, consistent, routine, discipline, accountability, set goals, stay track, small change, fizzle,
        lose interest after, sustainable, lifestyle, perfectionist, perfect, stay consistent, build routine,
        daily routine, morning routine, evening routine, checklist`,
      'stick + plan, not, changes, struggle',
      'timeline + habit, automatic, routine',
      'goals + set, realistic, stick',
    ],
  },
  busy_days: {
    rank: 'broad',
    keywords: [
      `busy, hectic, not time, find time, short time, swamped, long hours, juggling, carer,
        caring relative, newborn, chaotic, manic, full time job, work full time, not hours day,
        run off feet, two jobs, twins, stretched thin`,
      `not time, find time, too busy, fit, squeeze + ${EXERCISE}`,
      'flat out, snowed under, non stop + meals, workout, morning, work',
      'guilty + time + family, child, workout',
    ],
  },
  shift_work: {
    rank: 'concern',
    keywords: [
      `shift work, night shift, work nights, graveyard, rota, irregular hours, irregular schedule,
        shift worker, overnights work, nightshift`,
      'shift + work, hour, rotating, late, early, long, pattern, night, double, hospital',
      `night shift, work nights, hour shift, rotating shifts, shift work + ${FOOD}, sleep, routine`,
      'paramedic, night nurse, firefighter, police, work nights + meals, eating + plan, options, breaks',
    ],
  },
  sleep: {
    rank: 'concern',
    keywords: [
      'sleep, insomnia, awake, bedtime routine, dreams, restless, tossing, sleepless, waking',
      'wake, woke + night, early, middle, hours, times',
      'sleep + better, not, trouble, badly, poor, hours, quality, improve',
      'woke up, wake up + early, night, times',
    ],
  },
  tracking_fatigue: {
    keywords: [
      `log, track, count + tedious, hate, chore, bored, bothered, exhausting, obsessive, obsessed, forget,
        stop, quit, annoying, hassle, faff, single, necessary, break, overwhelming, stress, anxious, easier,
        burnt out, fed up, ages, forever, effort, remember`,
      'count calories, calorie counting, track everything, log everything, tracking',
      'count calories + necessary, instead, eat less, worth',
      'logging, tracking + accurate, exact, precise, rough, estimate',
      'not tracking, not counting + lose, progress',
    ],
  },
};
