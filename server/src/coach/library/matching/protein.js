import { FOOD } from './wordClasses.js';

export const PROTEIN_MATCHING = {
  protein_and_water: {
    rank: 'priority',
    keywords: ['protein water, water protein, protein hydration, hydration protein'],
  },
  protein_ideas: {
    keywords: [
      'protein',
      `protein + source, hit, reach, struggle, enough, short, boost, increase, sneak, foods, goal, easy, g,
        grams, not cook, hate cooking`,
      'protein + not hungry, not appetite, not face, full, small, soft, volume',
      'protein + add, up, extra, low, behind, lacking, options, ideas, top',
      'high protein, protein foods, protein source + easy, gentle, list, good, stomach',
    ],
  },
  protein_amount: {
    keywords: [
      'much protein, grams protein, protein per day, protein amount, amount protein, protein intake',
      `protein + matter, important, average, point, big deal, fuss, bang, necessary, minimum, ideal,
        recommended`,
      'protein + signs, absorb, happens, deficiency',
    ],
  },
  plant_protein: {
    rank: 'concern',
    keywords: [
      `vegan, vegetarian, plant based, meat free, meatless, not eat meat, tofu, tempeh, seitan, lentils,
        chickpeas, pescatarian, quorn`,
      'protein + vegan, vegetarian, veggie, plant, beans, pulses, legumes, nuts, not meat, non meat',
      `vegetarian, vegan, veggie + ${FOOD}, recipe`,
      'vegetarian, vegan, veggie, pescatarian + meal ideas, dinner ideas, lunch ideas, hit, g',
    ],
  },
  protein_shakes: {
    keywords: [
      `protein shake, protein bar, protein powder, protein drink, whey, smoothie, meal replacement, huel,
        liquid meal, fairlife, shakes, casein, shaker, isolate`,
      'shake, bar, powder + protein, meal, replace, chalky, breakfast, lunch, drink',
      'protein shake, protein bar, protein powder + hate, taste, gross, sweet',
      `protein shake, protein bar, protein powder, shakes + bloated, sick, alternative, instead, good, bad`,
    ],
  },
  dietary_needs: {
    rank: 'concern',
    keywords: [
      'dairy free, not dairy, not eat dairy, lactose, gluten, coeliac, celiac, halal, kosher, intolerant',
      'allergy, allergic + nut, peanut, egg, dairy, milk, fish, shellfish, soy, food',
      `dairy, lactose, gluten, coeliac, celiac, halal, kosher + ${FOOD}`,
    ],
  },
  food_aversion: {
    rank: 'concern',
    keywords: [
      'aversion, metallic, taste buds, texture',
      `meat, chicken, eggs, fish, beef, steak + off, hate, gag, gross, disgusting, repulsive, revolting,
        heave, retch, not face, not stomach, ick, anymore, thought, turns stomach, another, sick`,
      'food + gross, disgusting, repulsive, revolting, gag, smell, same',
      `taste + different, weird, changed, funny, metal, odd, strange, off, wrong, bland, horrible, same,
        anymore`,
      'smell + cooking, meat, frying',
      'taste + too sweet, too salty, everything',
      'meat, chicken, eggs, fish, beef + heave, retch, gag, sick, queasy + swap, instead',
      'smells + horrible, awful, disgusting, sick + meat, meaty, fried, cooks, food',
      'fish, mince, meat, chicken + smell',
    ],
  },
};
