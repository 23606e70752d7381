import { PAIN } from './wordClasses.js';

export const DIGESTION_MATCHING = {
  nausea: {
    rank: 'priority',
    keywords: [
      `nausea, nauseous, nauseated, nausious, queasy, sickly, sick, icky, ginger, bland, seasick, carsick,
        want throw up, feel throwing up, hurl, green gills, stomach flips, sicky, nauscious`,
      'stomach + upset, settle, unsettled, churning, gentle, easy, sensitive, dodgy, funny',
    ],
    relatedWords: 'waves churning ill stomach crackers peppermint',
    examples: [
      'I feel sick most of the day',
      'what helps with nausea',
      'queasy for a day or two after my injection',
      'what can I eat when I feel nauseous',
      'waves of sickness after meals',
      'I wake up feeling like I might throw up',
      'my stomach is churning',
      'it is like constant morning sickness',
      'gentle foods for an unsettled tummy',
    ],
  },
  vomiting: {
    rank: 'priority',
    keywords: ['vomit, throw up, puke, retching, barf, heaving, chucked up, spewed'],
    relatedWords: 'bucket brought',
    examples: [
      'I threw up last night',
      'I was sick after dinner',
      'what should I eat after vomiting',
      'how do I stop myself puking again',
      'my lunch came back up',
    ],
  },
  constipation: {
    rank: 'priority',
    keywords: [
      `constipated, poo, poop, blocked up, bunged up, bowel, stool, bm, stay regular, number two, clogged,
        prunes, laxative, not moving down, sluggish digestion, plugged up, pellets, not regular, not toilet,
        not able toilet`,
      'toilet + struggle, straining, days, trouble, hard, difficult',
    ],
    relatedWords: 'toilet blocked strain regular movement hard pass',
    examples: [
      'I have not had a poo for days',
      'I am so constipated',
      'I have only been to the loo twice this week',
      'going to the toilet is a struggle',
      'how do I get things moving',
      'my stools are hard and painful',
      'I am not as regular as I used to be',
      'my bowels have ground to a halt',
      'I hardly go to the bathroom any more',
    ],
  },
  diarrhoea: {
    rank: 'priority',
    keywords: [
      'diarrhoea, trots, squits, shits',
      'stool, bowels, poo, poop, stomach + loose, runny, watery, liquid, explosive, urgent',
      'toilet + running, rushing, dash, constantly, living, off, near',
    ],
    relatedWords: 'toilet loose runny watery urgent accident bowels',
    examples: [
      'I have diarrhoea',
      'I keep dashing to the toilet',
      'food goes straight through me',
      'what should I eat with loose stools',
      'upset tummy and diarrhoea after a meal',
      'I am afraid to be far from a bathroom',
    ],
  },
  heartburn: {
    rank: 'priority',
    keywords: [
      'heartburn, heart burn, reflux, acid, indigestion, gerd, sour taste, food coming up, repeating food',
      'burning + throat, after eating, after meals, lie down',
    ],
    relatedWords: 'burning throat sour bile lying',
    examples: [
      'I get heartburn every night',
      'acid comes up when I lie down',
      'reflux is wrecking my sleep',
      'a burning feeling after meals',
      'what helps indigestion',
    ],
  },
  burping: {
    rank: 'priority',
    keywords: ['burp, belch, sulphur, sulfur, eggy, rotten egg, hiccups'],
    relatedWords: 'eggs smell',
    examples: [
      'my burps smell of rotten eggs',
      'I cannot stop belching',
      'what causes sulphur burps',
      'I get hiccups after eating',
    ],
  },
  bloating: {
    rank: 'priority',
    keywords: [
      `bloated, gassy, fart, flatulence, distended, food baby, too full, uncomfortably full, overly full,
        food sits, feel stuffed, puffed up, puffy, swollen stomach, blown up, feel windy, much wind,
        much gas, windy`,
      `gas, wind, windy + stomach, trapped, much, bad, terrible, embarrassing, passing, smelly, awful,
        painful, loads, constant`,
      'stomach + balloon, swollen, tight, heavy, brick, puffy, rock',
    ],
    relatedWords: 'gas wind swollen tight drum balloon pressure stomach',
    examples: [
      'I am so bloated',
      'my stomach is tight as a drum after a small meal',
      'I have terrible trapped wind',
      'my belly swells up by the evening',
      'I am gassy and it is embarrassing',
      'food sits like a brick for hours',
      'I feel uncomfortably full',
    ],
  },
  stomach_discomfort: {
    rank: 'priority',
    keywords: [
      'stomachache, bellyache, crampy, gurgling',
      `stomach + ${PAIN}, cramps, discomfort, uncomfortable, twinge, noises`,
    ],
    examples: [
      'I have a mild stomach ache',
      'my tummy is a bit sore after meals',
      'slight cramps in my belly',
      'my stomach gurgles and grumbles',
    ],
  },
};
