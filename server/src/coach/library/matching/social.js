import { PERSON, TREAT_FOOD } from './wordClasses.js';

const SMALL_MEAL = `not eating, not eat much, undereating, not manage, not finish, few mouthfuls, few bites,
  small portions, tiny portions, leave food, leaving half, plate`;

export const SOCIAL_MATCHING = {
  eating_in_company: {
    rank: 'occasion',
    keywords: [
      `${SMALL_MEAL} + ask, comments, obvious, awkward, rude, offend, questions, attention, suspicious`,
      `${SMALL_MEAL} + notice, explain, watching + ${PERSON}`,
      'seconds, second helpings + personally, offended, insists, hurt, rude, refuse',
    ],
    examples: ['people ask why I am not eating', 'is it rude if I cannot finish what the host serves'],
  },
  talking_to_children: {
    rank: 'occasion',
    keywords: [
      'child + notice, ask, copying, example, explain, complex + eat, undereating, diet, injection, weight',
      'child + picking up, seeing, bad example, role model + eat, undereating, diet',
    ],
    examples: ['what do I say when my children notice I eat less'],
  },
  unnoticed_progress: {
    rank: 'occasion',
    keywords: ['nobody noticed, nobody word, nobody commented, nobody mentioned, timeline people notice'],
    examples: ['nobody has noticed my weight loss'],
  },
  food_around: {
    rank: 'concern',
    keywords: [
      `${TREAT_FOOD}, doughnuts, treats + office, house, staff room, break room, brings, buying, cupboards`,
      `${PERSON}, child + brings, buying, leaves + ${TREAT_FOOD}, doughnuts, treats, snacks`,
      'working home + kitchen, fridge, snacking, grazing, track',
    ],
    relatedWords: 'kitchen',
    examples: ['there is always cake in the office', 'I work from home next to the kitchen'],
  },
  rewards: {
    keywords: ['reward', 'reward, celebrate + not food, non food, milestone, ideas, hit, reach'],
    examples: ['how should I reward myself', 'ideas for rewards that are not food'],
  },
};
