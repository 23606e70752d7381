import { FOOD } from './wordClasses.js';

export const PROTEIN_MATCHING = {
  protein_and_water: {
    rank: 'priority',
    keywords: ['protein water, water protein, protein hydration, hydration protein'],
    examples: [
      'protein and water ideas',
      'I struggle with both protein and fluids',
      'help me hit my water and protein targets',
    ],
  },
  protein_ideas: {
    keywords: [
      'protein, cottage cheese, yoghurt, tuna, jerky',
      `protein + source, hit, reach, struggle, enough, short, boost, increase, sneak, foods, goal, easy, g,
        grams, not cook, hate cooking`,
    ],
    relatedWords: 'grams g hit reach short top source chicken fish cheese eggs meat lean',
    examples: [
      'how do I get more protein in when I fill up so fast',
      'I never reach my protein goal',
      'easy high protein foods',
      'I only manage half my protein by the end of the day',
      'protein that needs no cooking',
      'what has lots of protein in a small amount',
      'always short on protein',
      'soft protein foods that go down easily',
      'how can I sneak extra protein into meals',
      'is cheese or yoghurt a good source of protein',
      'I struggle to get past fifty grams of protein',
    ],
  },
  protein_amount: {
    keywords: [
      'much protein, grams protein, protein per day, protein amount, amount protein, protein intake',
      `protein + matter, important, average, point, big deal, fuss, bang, necessary, minimum, ideal,
        recommended`,
    ],
    relatedWords: `protein grams minimum maximum ideal amount recommended requirement daily important
      benefit`,
    examples: [
      'how much protein do I need',
      'how many grams of protein should I aim for',
      'why is protein so important',
      'why does everyone go on about protein',
      'does it matter if I miss my protein target',
      'is sixty grams enough',
    ],
  },
  plant_protein: {
    rank: 'concern',
    keywords: [
      `vegan, vegetarian, plant based, meat free, meatless, not eat meat, tofu, tempeh, seitan, lentils,
        chickpeas, pescatarian, quorn`,
      'protein + vegan, vegetarian, veggie, plant, beans, pulses, legumes, nuts, not meat, non meat',
    ],
    relatedWords: 'veggie plant soy soya beans pulses nuts seeds',
    examples: [
      'I am vegetarian and need more protein',
      'vegan protein that is not tofu',
      'I do not eat meat or fish',
      'are beans and lentils enough',
      'plant based meal ideas',
      'we have gone veggie at home',
      'meatless options with decent protein',
    ],
  },
  protein_shakes: {
    keywords: [
      `protein shake, protein bar, protein powder, protein drink, whey, smoothie, meal replacement, huel,
        liquid meal, fairlife, shakes`,
      'shake, bar, powder + protein, meal, replace, chalky, breakfast, lunch, drink',
      'protein shake, protein bar, protein powder + hate, taste, gross, sweet',
      'protein shake, protein bar, protein powder, shakes + bloated, sick, alternative, instead, good, bad',
    ],
    relatedWords: 'powder scoop bar blender blend isolate flavour brand',
    examples: [
      'are protein shakes fine every day',
      'can a shake replace a meal',
      'which protein powder should I buy',
      'protein bars taste like cardboard',
      'smoothie ideas for when I cannot chew',
      'shakes are too sweet and thick',
      'is clear whey any good',
    ],
  },
  dietary_needs: {
    rank: 'concern',
    keywords: [
      'dairy free, not dairy, not eat dairy, lactose, gluten, coeliac, celiac, halal, kosher, intolerant',
      'allergy, allergic + nut, peanut, egg, dairy, milk, fish, shellfish, soy, food',
      `dairy, lactose, gluten, halal, kosher + ${FOOD}`,
    ],
    examples: [
      'I am lactose intolerant, what can I have',
      'dairy free protein ideas',
      'gluten free meals',
      'halal options for lunch',
      'I am allergic to eggs and nuts',
      'milk and cheese do not agree with me',
    ],
  },
  food_aversion: {
    rank: 'concern',
    keywords: [
      'aversion, metallic, taste buds, not enjoy food, not enjoy eating, texture, miss enjoying',
      `meat, chicken, eggs, fish, beef, steak + off, hate, bored, gag, gross, disgusting, repulsive,
        revolting, not face, not stomach, ick, anymore, turns stomach, another, sick`,
      'food + bored, gross, disgusting, repulsive, revolting, gag, smell, same',
      `taste + different, weird, changed, funny, metal, odd, strange, off, wrong, bland, horrible, same,
        anymore`,
      'smell + cooking, meat, frying',
    ],
    relatedWords: `taste smell gag gross yuck disgusting repulsed unappealing bland meat chicken eggs
      favourite anymore`,
    examples: [
      'I have gone right off meat',
      'chicken makes me gag now',
      'foods I used to love taste wrong',
      'the smell of cooking puts me off',
      'I cannot look at another egg',
      'there is a metal taste in my mouth',
      'I am bored of eating the same things',
      'nothing tastes nice any more',
      'meat turns my stomach, what can I have instead',
      'I miss enjoying my food',
    ],
  },
};
