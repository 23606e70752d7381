import { DISH, FOOD, FRUIT, NAMED_FOOD } from './wordClasses.js';

export const FOOD_MATCHING = {
  everyday_foods: {
    rank: 'broad',
    keywords: [
      `${NAMED_FOOD}, dairy, mayo, eat same, same lunch, same breakfast, same food`,
      `${NAMED_FOOD} + suitable, healthy, fattening, alright, allowed, lean`,
      'eat same + day, daily',
    ],
  },
  gentle_foods: {
    keywords: [
      'soft foods, soft meals, gentle foods, plain foods, easy digest, easiest digest, easy chew',
      'easy stomach, gentle stomach + dinner, lunch, meal, food',
      'stomach + easiest, delicate, gentlest',
    ],
  },
  food_on_the_go: {
    rank: 'concern',
    keywords: [
      `gas station, service station, petrol station, motorway services, starbucks, costa, coffee shop,
        convenience store, vending machine, truck stop, meal deal, shelf stable`,
      `${FOOD} + lorry, truck, van, cab, car, driver, driving, not fridge`,
    ],
  },
  plate_order: {
    rank: 'concern',
    keywords: [
      'protein first, plate first, order eat, bite count',
      `few bites, few mouthfuls, full, small amount + eat first, plate first, prioritise, prioritize, count`,
      'eat, plate + prioritise, prioritize',
    ],
  },
  comparing_foods: {
    keywords: [
      `${NAMED_FOOD} + versus, better, healthier`,
      'frozen, tinned, canned + fresh',
      `or, versus + ${NAMED_FOOD}, ${FRUIT} + ${NAMED_FOOD}, ${FRUIT}`,
      `${NAMED_FOOD} + leaner, worse, difference`,
    ],
  },
  traditional_dishes: {
    keywords: [
      `${DISH} + good, bad, decent, choice, fine, alright, healthy, allowed, eat, fit`,
      'traditional, cultural, cuisine, soul food, desi',
      `${DISH} + suitable`,
    ],
  },
  protein_sources: {
    rank: 'concern',
    keywords: [
      `${NAMED_FOOD}, broth + good protein, source protein, decent protein, count protein, complete protein`,
      `${NAMED_FOOD}, broth + plenty protein`,
    ],
  },
  serving_sizes: {
    rank: 'concern',
    keywords: [
      'serving size',
      `${NAMED_FOOD} + portion, serving, handful`,
      'portions + hand, measure, eyeball',
    ],
  },
  fruit: {
    keywords: [FRUIT, `${FRUIT} + sugar, sugary, too much, too many, fattening, sweet, bad`],
  },
  vegetables: {
    keywords: [
      'vegetables, five day',
      'vegetables, kale, broccoli + hate, enough, sneak, hide, add, count, eat, not touch',
    ],
  },
  sugar: {
    keywords: [
      'sugar, honey, syrup, sweetener, stevia, aspartame, sucralose, agave, jaggery, splenda',
      'sugar + cut, reduce, less, quit, tea, coffee, honey, added, substitute',
    ],
  },
  salt: {
    keywords: ['salt, sodium, too salty'],
  },
  nutrients: {
    rank: 'priority',
    keywords: [
      `iron, calcium, magnesium, potassium, vitamin, omega, nutrients + foods, rich, source, dinners, meals`,
      'calcium, potassium',
    ],
  },
  fads: {
    rank: 'concern',
    keywords: [
      `detox, cleanse, fad, gimmick, scam, sauna, cider vinegar, waist trainer, vibration plate,
        vibrating plate, oatzempic, cold plunge, ice bath, fat burning foods`,
      'burn fat, melt fat + true, tea, water, juice, smoothie, foods, lemon, myth',
    ],
  },
};
