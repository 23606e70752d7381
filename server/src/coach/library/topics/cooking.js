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
];
