import { CLOTHES, TREATMENT } from './wordClasses.js';

const EARLY_WEEKS = `first week, second week, third week, first injection, second injection, first dose,
  week two, week three, early days, started last, starter dose, lowest dose, first month, days ago`;

export const PROGRESS_MATCHING = {
  daily_figures: {
    rank: 'concern',
    keywords: [
      'calories left, protein left, todays totals, daily totals',
      'logged totals + protein, calories, water, drink, eat, steps, minutes, workouts',
      'protein, calories, water + left today, remaining, far today, left day',
    ],
  },
  weight_figures: {
    rank: 'concern',
    keywords: [
      `weight trend, total loss, total weight loss, starting weight, current weight, last weigh,
        latest weight, far goal`,
      'logged totals + lost, weigh, weight, kg, dropped, gained',
    ],
  },
  time_to_goal: {
    rank: 'concern',
    keywords: [
      'timeline, timescale, timeframe + goal, target, lose, kg, weight, reach, size, bmi',
      'predict, estimate, date, soon + reach goal, hit goal, reach target, goal weight, target weight',
      'kg + realistic, doable, achievable, possible, chance + lose, drop, off, lighter',
      'lose kg, drop kg, kg off, kg lighter + christmas, summer, wedding, holiday, birthday',
    ],
  },
  belly_fat: {
    rank: 'concern',
    keywords: [
      `arm fat, back fat, face fat, leg fat, belly fat, love handles, spot reduce, muffin top,
        flat stomach, visceral, double chin, spare tyre`,
      'stomach, thighs, middle, midsection, hips + fat, flatten, rid, slim, shrink, shift, budge, lose',
    ],
  },
  next_focus: {
    keywords: [
      `focus, priority, prioritise, prioritize, biggest difference, small goal, goal week, challenge week`,
      'focus, improve, concentrate, priority + week, first, next, today, month, main',
      'matters, weakest, differently + week, area, next',
    ],
  },
  no_effect_yet: {
    rank: 'concern',
    keywords: [
      'not effect, start working, kick',
      `${TREATMENT}, suppression, timeline + kick, start working`,
      `not effect, not feel different, not difference, not working, hungry, food noise + ${EARLY_WEEKS}`,
      'not effect + hungry, appetite, food noise, week, working',
      'timeline + food noise, appetite, hungry, suppression',
    ],
  },
  non_scale_victory: {
    isGoodNews: true,
    rank: 'concern',
    keywords: [
      `nsv, non scale victory, extender, crossed legs, dress size, down size, dropped size, size smaller,
        jawline, stopped snoring, snoring less, smaller size, smaller belt, room spare, zip up`,
      `${CLOTHES}, seatbelt, seat, towel, ring, belt, booth + fit, zipped, fastened, buttoned, wrapped,
        notch, hole, smaller size, normal shop, fell off, looser, loose, not worn`,
      'tie, reach, see, touch, paint + shoes, laces, shoelaces, toes, toenails, collarbones',
      `${CLOTHES} + first time, years + enormous, huge, wore`,
      'knees, joints, back, hips, feet + painless',
      'stairs + not out breath, not stopping, not winded, easier',
      'fit + rollercoaster, ride, airplane',
      'towel, hugged + round',
      'played, playing, ran + child, grandkids, grandson, granddaughter + floor, not tired, first time',
    ],
  },
  changing_sizes: {
    rank: 'concern',
    keywords: [
      'between sizes, new wardrobe, new clothes',
      `${CLOTHES} + too big, baggy, falling, hanging, buy, replace, not fit`,
      `${CLOTHES} + too big, baggy, falling, hanging, size, fit + buy, afford, replace, wait, money`,
    ],
  },
};
