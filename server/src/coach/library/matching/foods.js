import { FOOD } from './wordClasses.js';

export const FOOD_MATCHING = {
  everyday_foods: {
    rank: 'broad',
    keywords: [
      `eggs, cheese, nuts, peanut butter, banana, milk, bacon, sausages, red meat, honey, popcorn, hummus,
        dairy, mayo, ham, baked beans, eat same, same lunch, same breakfast, same food`,
    ],
    examples: [
      'are eggs all right every day',
      'can I have peanut butter',
      'is cheese bad',
      'is it fine to eat the same thing daily',
    ],
  },
  gentle_foods: {
    keywords: [
      'soft foods, soft meals, gentle foods, plain foods, easy digest, easiest digest, easy chew',
      'easy stomach, gentle stomach + dinner, lunch, meal, food',
    ],
    examples: ['which soft foods can I eat', 'what is easy to digest'],
  },
  food_on_the_go: {
    rank: 'concern',
    keywords: [
      'gas station, service station, petrol station, motorway services, starbucks, costa, coffee shop',
      `${FOOD} + lorry, truck, van, cab, car, driver, driving, not fridge`,
    ],
    relatedWords: 'road',
    examples: ['I drive all day, what food can I keep in the van', 'what should I pick at a coffee shop'],
  },
  plate_order: {
    rank: 'concern',
    keywords: [
      'protein first, plate first, order eat, bite count',
      'few bites, few mouthfuls, full, small amount + eat first, plate first, prioritise, prioritize, count',
      'eat, plate + prioritise, prioritize',
    ],
    examples: ['should I eat my protein first', 'how do I make every bite count'],
  },
};
