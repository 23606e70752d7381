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
    examples: [
      'how many calories do I have left today',
      'how much water have I had',
      'did I hit my protein yesterday',
    ],
  },
  weight_figures: {
    rank: 'concern',
    keywords: [
      `weight trend, total loss, total weight loss, starting weight, current weight, last weigh,
        latest weight, far goal`,
      'logged totals + lost, weigh, weight, kg, dropped, gained',
    ],
    examples: ['how much weight have I lost', 'what was my starting weight', 'how far am I from my goal'],
  },
  time_to_goal: {
    rank: 'concern',
    keywords: [
      'timeline, timescale, timeframe + goal, target, lose, kg, weight, reach, size, bmi',
      'predict, estimate, date, soon + reach goal, hit goal, reach target, goal weight, target weight',
      'kg + realistic, doable, achievable, possible, chance + lose, drop, off, lighter',
      'lose kg, drop kg, kg off, kg lighter + christmas, summer, wedding, holiday, birthday',
    ],
    examples: [
      'when will I reach my goal',
      'how long will it take to lose three stone',
      'can I be thirty pounds lighter by the summer, is that doable',
    ],
  },
  belly_fat: {
    rank: 'concern',
    keywords: [
      `arm fat, back fat, face fat, leg fat, belly fat, love handles, spot reduce, muffin top,
        flat stomach, visceral, double chin, spare tyre`,
      'stomach, thighs, middle, midsection, hips + fat, flatten, rid, slim, shrink, shift, budge, lose',
    ],
    examples: ['how do I get rid of belly fat', 'it is coming off everywhere except my middle'],
  },
  next_focus: {
    keywords: [
      'focus, priority, prioritise, prioritize, biggest difference, small goal, goal week, challenge week',
      'focus, improve, concentrate, priority + week, first, next, today, month, main',
    ],
    examples: [
      'what should I focus on first',
      'what could I be doing better',
      'give me a goal for this week',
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
    examples: [
      'it is my second week and I feel no different',
      'when does it kick in',
      'I have no side effects, is it working',
    ],
  },
  non_scale_victory: {
    isGoodNews: true,
    rank: 'concern',
    keywords: [
      'nsv, non scale victory, extender, crossed legs, dress size, down size, dropped size, size smaller',
      `${CLOTHES}, seatbelt, seat, towel, ring, belt, booth + fit, zipped, fastened, buttoned, wrapped,
        notch, hole, smaller size, normal shop, fell off, looser, loose, not worn`,
      'tie, reach, see, touch, paint + shoes, laces, shoelaces, toes, toenails, collarbones',
      `${CLOTHES} + first time, years + enormous, huge, wore`,
    ],
    relatedWords: 'wardrobe years finally size smaller cry',
    examples: [
      'I fit into jeans I have not worn for years',
      'I have dropped a dress size',
      'the seatbelt fastened with room to spare',
    ],
  },
  changing_sizes: {
    rank: 'concern',
    keywords: [
      'between sizes, new wardrobe, new clothes',
      `${CLOTHES} + too big, baggy, falling, hanging, buy, replace, not fit`,
      `${CLOTHES} + too big, baggy, falling, hanging, size, fit + buy, afford, replace, wait, money`,
    ],
    examples: ['my clothes are too big', 'should I buy new clothes now or wait'],
  },
};
