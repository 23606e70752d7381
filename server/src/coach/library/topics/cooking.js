export const COOKING_TOPICS = [
  {
    id: 'ready_meals',
    title: 'ready meals',
    opening: 'Ready meals and frozen food are a perfectly good way to eat, and they cut down on waste.',
    steps: [
      'Look for ones built around chicken, fish or beans, such as chilli, fish pie or a noodle bowl, and add some frozen vegetables. Creamy, battered and pastry dishes can sit heavily.',
      'Handy for the freezer: fish fillets, cooked prawns, chicken strips, edamame and steam bags of vegetables.',
      'Copy the figures from the label once and save the meal as a favourite.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'quick_cooking',
    title: 'quick, low-effort cooking',
    opening: "A decent meal needn't take more than one pan and twenty minutes.",
    steps: [
      'Use what you have: put fish, chicken, tofu or chickpeas on a tray with thinly sliced potatoes or vegetables, and bake until cooked through. Or stir-fry it all with rice, and add frozen peas at the end.',
      'With eggs in the fridge, an omelette takes five minutes and uses up whatever else is in there.',
      'With only a microwave or kettle, try a jacket potato with tuna, a rice pouch with beans, or couscous with cooked prawns.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'first_shop',
    title: 'shopping for the first week',
    opening: "It's hard to know what you'll fancy at first, so buy a little, and keep it plain and easy.",
    steps: [
      'For meals: yoghurt, eggs, soup, chicken or tofu, oats and frozen vegetables. In case you feel queasy: crackers, bread for toast, bananas, rice, and ginger or mint tea.',
      'Leave bulk buys and anything fried, creamy or spicy until you know how your stomach responds.',
    ],
    actions: ['check_in', 'add_reminder'],
  },
  {
    id: 'sample_menu',
    title: 'a simple meal plan',
    opening: 'Here is a simple plan to repeat or swap around. Let your appetite and targets set the amounts.',
    steps: [
      'Day one: yoghurt with berries, lentil soup, then salmon with potatoes and peas. Day two: egg on toast, a chicken wrap, then bean chilli. Day three: porridge, tuna salad, then a tofu stir-fry.',
      'To fill the rest of the week, cook extra at dinner and have it for lunch, with fruit, cheese or nuts in between.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'filling_foods',
    title: 'filling foods',
    opening: 'Hungrier days are common, and they go better with satisfying food ready to hand.',
    steps: [
      'Porridge, bean or lentil soup, a jacket potato with tuna, eggs on wholegrain toast and Greek yoghurt with fruit all last well. Have one before you get ravenous.',
      'Between meals, choose things that take some chewing, such as an apple with cheese, edamame or carrots with hummus.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'sweet_ideas',
    title: 'something sweet',
    opening: "There's room for something sweet, and it can be nourishing too.",
    steps: [
      'Try Greek yoghurt with honey, frozen grapes, baked apple with cinnamon or a milky hot chocolate. A little of the real thing, enjoyed slowly, is fine as well.',
      'Very rich or creamy desserts can sit badly, so share one or save half for tomorrow.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'missing_food',
    title: 'missing the pleasure of food',
    opening:
      "It isn't strange at all. Food can be a pleasure, a comfort and a way to be with people, so it's a real loss when that goes quiet.",
    steps: [
      'Keep the parts you loved, such as cooking for someone or tasting one special thing slowly. Then try something new to unwind with or look forward to: a bath, a call, a walk or a craft.',
      'Suggest plans with friends that have something besides a meal at their centre, such as a film or a market.',
    ],
    careNote: 'If the pleasure has gone from other things too, or the sadness lasts, tell your clinician.',
    actions: ['check_in'],
  },
  {
    id: 'lighter_cooking',
    title: 'making a dish lighter',
    opening: 'Most favourites can be made gentler on the stomach and still taste like themselves.',
    steps: [
      'Bake, grill or air-fry instead of frying, go easy on the oil, and swap cream or mayonnaise for yoghurt. A little strong cheese goes further than a lot of mild.',
      'Use leaner meat, stretch it with beans or vegetables, and keep all the herbs and seasoning. Change one thing at a time.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'using_ingredients',
    title: 'what to make with an ingredient',
    opening: "I don't have a recipe book, but a few simple methods suit nearly anything.",
    steps: [
      'Vegetables can be roasted with a little oil and garlic, or simmered into soup. Tinned beans, chickpeas and lentils go into a salad, a mild curry or a baked potato.',
      'Chicken, fish, mince or tofu stay moist when baked in foil or a tomato sauce, or stir-fried until just cooked through. Season with lemon and herbs, or soy and ginger.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'leftovers',
    title: 'leftovers',
    opening: 'Leftovers come with a smaller appetite, and saving them beats pushing on past full.',
    steps: [
      'Cool them quickly and keep them covered in the fridge for two or three days, or one day for rice. Reheat once, until steaming, and if in doubt throw it out.',
      "Most cooked dishes freeze well for about three months. Use small, dated tubs, so you thaw only what you'll eat.",
    ],
  },
  {
    id: 'cooking_for_one',
    title: 'cooking for one small appetite',
    opening:
      "Cooking can feel like a lot of effort for one small plate, and you're still worth a proper meal.",
    steps: [
      'Halve a recipe, or make it all and freeze it in single tubs. Eggs, a fish fillet or a baked potato are naturally the right size.',
      'Buy frozen, tinned and loose instead of big packs, and shop for a few days at a time. Sharing a meal once a week can bring some pleasure back.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'food_boredom',
    title: 'being bored with your meals',
    opening: "Even good food wears thin when it's the same every day.",
    steps: [
      'Change the flavour before the food: curry spices, pesto, salsa, or soy and ginger make the same things taste new.',
      'Then swap one staple this week: prawns, pork or lentils for chicken, a warm grain bowl for salad, or a frittata for soup.',
    ],
    actions: ['log_meal'],
  },
];
