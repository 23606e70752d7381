import { FOOD } from './wordClasses.js';

export const MEAL_MATCHING = {
  balanced_meals: {
    rank: 'broad',
    keywords: [
      `eat, food, meal, diet, nutrition, nutrients, nutritious, balanced, macros, mediterranean,
        plate look, healthy eating, eat healthier, eat well, eat better`,
    ],
    relatedWords: 'healthy nourishing prioritise wholesome',
    examples: [
      'what should I be eating',
      'is there a special diet to follow',
      'how do I make a balanced plate',
      'which foods are best on this medication',
      'how do I get enough nutrients from small meals',
      'I want to eat more healthily',
    ],
  },
  breakfast: {
    keywords: [
      'breakfast, brekkie, porridge, oatmeal, oats, cereal',
      'morning + eat, meal, protein, food',
      'breakfast, brekkie + protein, eggs, ideas, quick, good, healthy, light, not fancy, not face, not want',
    ],
    relatedWords: 'grab car morning toast granola',
    examples: [
      'quick breakfast ideas',
      'a high protein breakfast that is not eggs',
      'I cannot face food in the morning',
      'something to eat first thing on the way to work',
      'what is a light breakfast',
    ],
  },
  lunch: {
    keywords: [
      'lunch, lunchbox, sandwich, salad, midday meal, canteen',
      'food, eat, meal, pack + work, office',
      'lunchtime + eat, food, ideas',
      'lunch + protein, ideas, quick, good, healthy, pack',
      'canteen + pick, choose, bring, options',
      'lunches + bored, different',
    ],
    relatedWords: 'midday noon wrap packed office',
    examples: [
      'what can I take to work for lunch',
      'packed lunch ideas with no fridge or microwave',
      'I am bored of sandwiches',
      'something light for the middle of the day',
      'what should I pick in a meal deal',
    ],
  },
  dinner: {
    keywords: [
      `dinner, supper, evening meal, cook, recipe, soup recipe, soup ideas, eat tonight, tea tonight,
        air fryer, slow cooker, crockpot, mince, ground turkey, ground beef, salmon, weeknight, stew,
        casserole`,
      `chicken, fish, beef, pork, prawns, shrimp, turkey + vegetables, broccoli, rice, fridge, tonight,
        dish, ideas, thighs, breast, leftover`,
      'meal, dish + ideas, easy, quick, simple, light',
      'soup + good, protein, easy, healthy',
      'dinner, supper, tea + protein, ideas, quick, light, healthy, easy, cook',
      'dinner ideas, easy dinners, simple dinners + not bothered, fed up, shattered',
    ],
    relatedWords: 'tonight oven bake dish',
    examples: [
      'what should I make for dinner',
      'simple evening meals',
      'I have chicken and vegetables, what can I cook',
      'easy recipes for when I get home late',
      'a light supper idea',
      'any good soups',
      'what shall I have for tea',
    ],
  },
  snacks: {
    keywords: [
      'snack, nibble, munch, peckish, bedtime snack, evening snack',
      'between meals + eat, ideas, good, healthy',
      'snack + protein, ideas, good, healthy, portable',
      'snack + evening, night, bed + light, good, ideas, not too heavy',
      'instead, swap, alternative + crisps, chips, biscuits, cookies',
    ],
    relatedWords: 'bag car drawer desk popcorn nuts savoury crunch sweet',
    examples: [
      'healthy snack ideas',
      'high protein snacks for my bag',
      'something small for the afternoon',
      'what can I nibble between meals',
      'things to grab on the go',
    ],
  },
  meal_planning: {
    keywords: [
      `meal prep, food prep, plan meals, batch, shopping list, grocery, food shop, weekly shop, big shop,
        supermarket, trolley, freezer, pantry, staples, essentials, leftovers, costco, tesco, stock up,
        not cook, prep`,
      'buy, stock + food, fridge, cupboard, kitchen',
      'food, shopping + throwing, waste, bin, spoils',
      'meal prep, batch + appetite, week, easy, simple',
      'live alone, waste, throwing away + shop, cook, buy, pack',
    ],
    relatedWords: 'plan shopping list ahead sunday organised containers',
    examples: [
      'help me plan meals for the week',
      'what should go on my shopping list',
      'what can I batch cook and freeze',
      'I end up throwing food away',
      'cooking for one feels pointless',
    ],
  },
  budget_meals: {
    keywords: [
      'skint, aldi, lidl, tight budget, money tight, food stamps, food bank',
      `budget, cheap, cheaper, cheapest, cheaply, inexpensive, afford, affordable, expensive, money, spend,
        cost, broke, fortune, bank, pricey + ${FOOD}, groceries, meat, shop, meal prep, recipe`,
      'protein + cheap, cheapest, budget, fortune, afford, expensive',
      'student, broke, skint, pension + buy, shop',
      'student, pension, benefits, quid + food, cook, eat + week, month',
    ],
    relatedWords: 'cheap budget afford money student pension payday value',
    examples: [
      'how do I eat well on a budget',
      'cheap sources of protein',
      'groceries are so expensive',
      'I do not have much money for fancy food',
      'low cost meals for a student',
    ],
  },
  family_meals: {
    keywords: [
      'separate meals, fussy, picky, cook twice, two dinners',
      'family, child, partner, household + cook, feed, meals, dinner, eats, snacks, junk, mealtimes',
    ],
    relatedWords: 'family child partner household table everyone cook',
    examples: [
      'I still have to cook for my family',
      'my kids are fussy and I do not want to make two dinners',
      'my partner wants big meals',
      'meals the whole household will enjoy',
    ],
  },
  fibre: {
    keywords: [
      'fibre, roughage, vegetables, fruit, wholegrain, whole grain, chia, flaxseed, gut health, five day',
    ],
    relatedWords: 'bran wholemeal seeds psyllium',
    examples: [
      'how do I get more fibre',
      'which foods have fibre in them',
      'am I eating enough vegetables',
      'is fruit all right',
      'I am too full for salad and veg',
    ],
  },
  carbohydrates: {
    keywords: [
      `carb, carbohydrate, keto, atkins, paleo, carnivore, bread, pasta, rice, potatoes, healthy fats,
        low fat, full fat, much fat, butter, avocado, olive oil`,
    ],
    examples: [
      'are carbs bad',
      'should I go keto or low carb',
      'can I still eat bread and pasta',
      'do I have to give up potatoes and rice',
      'is low fat or full fat better',
    ],
  },
  trigger_foods: {
    rank: 'concern',
    keywords: [
      'greasy, fried, fatty, spicy, off limits, rich food, foods not eat, fry up, steer clear, stay away',
      `food, eat + avoid, shouldnt, trigger, stay away, steer clear, worse, worst, banned, forbidden,
        allowed, not agree, digest, tolerate`,
      `creamy, cream, sauce, cheese, onions, garlic, red meat, sugar, certain foods + upset, not agree,
        disagree, rough, tolerate, trigger, bother`,
      'foods + side effects, nausea, symptoms + worse, cause, trigger',
    ],
    relatedWords: 'avoid creamy rich trigger tolerate agree',
    examples: [
      'which foods should I avoid',
      'is there anything I should not eat',
      'greasy food makes me feel dreadful',
      'what makes side effects worse',
      'can I have spicy food',
    ],
  },
  food_facts: {
    keywords: [
      'nutrition facts, nutritional value, nutrition label, food label, read label',
      `macros, nutrition facts + chicken, egg, banana, slice, cup, rice, yoghurt, tuna, apple, milk,
        cheese, bowl`,
    ],
    examples: [
      'how much protein is in an egg',
      'how many calories are in a banana',
      'what are the macros for a chicken breast',
    ],
  },
};
