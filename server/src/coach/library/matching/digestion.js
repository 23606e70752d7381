import { PAIN } from './wordClasses.js';

export const DIGESTION_MATCHING = {
  nausea: {
    rank: 'priority',
    keywords: [
      `nausea, nauseous, nauseated, nausious, queasy, sickly, sick, icky, ginger, bland, seasick, carsick,
        want throw up, feel throwing up, hurl, green gills, stomach flips, sicky, nauscious, pukey, vomity,
        barfy`,
      'stomach + upset, settle, unsettled, churning, gentle, easy, sensitive, dodgy, funny',
      'nausea, nauseous, queasy, sick + eat, food, drink, injection, morning, remedy',
      'nausea, nauseous, queasy, sick, pukey + after injection, injection day',
      'feel throw up + after, meal, morning',
    ],
  },
  vomiting: {
    rank: 'priority',
    keywords: [
      'vomit, throw up, puke, retching, barf, heaving, chucked up, spewed, came back up',
      'vomit, throw up, puke + after, eat, food, yesterday, morning',
    ],
  },
  constipation: {
    rank: 'priority',
    keywords: [
      `constipated, poo, poop, blocked up, bunged up, bowel, stool, bm, stay regular, number two, clogged,
        prunes, laxative, not moving down, sluggish digestion, plugged up, pellets, not regular, not toilet,
        not able toilet`,
      'toilet + struggle, straining, days, trouble, hard, difficult',
      'toilet + twice week, sluggish, less, ages',
    ],
  },
  diarrhoea: {
    rank: 'priority',
    keywords: [
      'diarrhoea, trots, squits, shits',
      'stool, bowels, poo, poop, stomach + loose, runny, watery, liquid, explosive, urgent',
      'toilet + running, rushing, dash, constantly, off, near',
      'toilet + times morning, times today, times day',
    ],
  },
  heartburn: {
    rank: 'priority',
    keywords: [
      `heartburn, heart burn, reflux, acid, indigestion, gerd, sour taste, food coming up, repeating food`,
      'burning + throat, after eating, after meals, lie down',
      'heartburn, reflux, acid, indigestion + sleep, night, bed, wake, eat, food',
    ],
  },
  burping: {
    rank: 'priority',
    keywords: ['burp, belch, sulphur, sulfur, eggy, rotten egg, hiccups'],
  },
  bloating: {
    rank: 'priority',
    keywords: [
      `bloated, gassy, fart, flatulence, distended, food baby, too full, uncomfortably full, overly full,
        food sits, puffed up, puffy, swollen stomach, blown up, feel windy, much wind, much gas, windy`,
      `gas, wind, windy + stomach, trapped, much, bad, terrible, embarrassing, passing, smelly, awful,
        painful, loads, constant`,
      `stomach + balloon, swollen, tight, heavy, brick, puffy, rock, massive, huge, hard, sticks out,
        full air, blown`,
      'full + hours after, hours later, next morning',
      'food + sits + stomach',
    ],
  },
  stomach_discomfort: {
    rank: 'priority',
    keywords: [
      'stomachache, bellyache, crampy, gurgling',
      `stomach + ${PAIN}, cramps, discomfort, uncomfortable, twinge, noises`,
    ],
  },
};
