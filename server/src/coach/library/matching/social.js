import { FOOD, PERSON, TREAT_FOOD } from './wordClasses.js';

const SMALL_MEAL = `not eating, not eat much, undereating, not manage, not finish, few mouthfuls, few bites,
  small portions, tiny portions, leave food, leaving half, plate`;

export const SOCIAL_MATCHING = {
  eating_in_company: {
    rank: 'occasion',
    keywords: [
      `${SMALL_MEAL} + ask, comments, obvious, awkward, rude, offend, questions, attention, suspicious`,
      `${SMALL_MEAL} + notice, explain, watching + ${PERSON}`,
    ],
  },
  talking_to_children: {
    rank: 'occasion',
    keywords: [
      `child + notice, ask, copying, example, explain, complex + eat, undereating, diet, injection, weight`,
      'child + picking up, seeing, bad example, role model + eat, undereating, diet',
    ],
  },
  unnoticed_progress: {
    rank: 'occasion',
    keywords: ['nobody noticed, nobody word, nobody commented, nobody mentioned, timeline people notice'],
  },
  food_around: {
    rank: 'concern',
    keywords: [
      `${TREAT_FOOD}, doughnuts, treats + office, house, staff room, break room, brings, buying, cupboards`,
      `${PERSON}, child + brings, buying, leaves + ${TREAT_FOOD}, doughnuts, treats, snacks`,
      'working home + kitchen, fridge, snacking, grazing, track',
      `partner, colleague, roommate + ${TREAT_FOOD}, snacks + eats, buying, brings, front`,
      'break room, staff room',
      'child + leftovers',
    ],
  },
  rewards: {
    keywords: [
      'reward',
      'reward, celebrate + not food, non food, milestone, ideas, hit, reach',
      'gift, treat, celebrate + kg, milestone, goal, not cake',
    ],
  },
  declining_food: {
    rank: 'occasion',
    keywords: [
      'food pushers, second helpings',
      `refuse, decline, turn down, politely, polite, offending, insulting, insists + ${FOOD},
        ${TREAT_FOOD}, seconds, host, full`,
      'push, piling, forcing, pressure + food, plate, seconds, eat',
    ],
  },
  compliments: {
    rank: 'concern',
    keywords: [
      'compliment, unwanted attention, treat differently, people nicer',
      `${PERSON}, stranger + not recognise, not recognize, nicer, look great, look good, look amazing`,
    ],
  },
  helping_someone: {
    keywords: ['encourage, not nagging, not policing + partner, relative'],
  },
};
