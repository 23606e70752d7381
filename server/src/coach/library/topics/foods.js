export const FOOD_TOPICS = [
  {
    id: 'everyday_foods',
    title: 'whether a food is all right',
    opening:
      "If you enjoy it, it sits well and your clinician hasn't ruled it out, it can have a regular place.",
    steps: [
      'Eggs, dairy, nuts, fish and fruit all give you a lot of nourishment for their size. Go gently with richer ones, such as cheese, bacon or peanut butter, and see how you feel.',
      "Eating the same thing most days is fine too. Rotate the fruit and vegetables beside it, and you'll cover more nutrients.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'gentle_foods',
    title: 'soft, gentle foods',
    opening: 'Soft, moist and plain food asks the least of your stomach.',
    steps: [
      'Try scrambled egg, porridge, yoghurt, blended soup, mashed potato with white fish, or banana on toast.',
      'Have a little at a time, warm or cold, and add stock or a thin sauce to anything dry.',
    ],
    careNote:
      "If ordinary food stays hard to manage, tell your clinician. If you can't swallow, get urgent care.",
    actions: ['log_meal'],
  },
  {
    id: 'food_on_the_go',
    title: 'eating on the go',
    opening: 'Days away from a kitchen are easier with a few things that keep.',
    steps: [
      'With no fridge, pack tuna pouches, roasted chickpeas, nuts, jerky, oatcakes and fruit. A cool bag adds yoghurt, cheese and boiled eggs.',
      'At a service station or coffee shop, look for an egg pot or egg bites, a chicken wrap, porridge or a plain latte.',
    ],
    actions: ['log_meal', 'add_reminder'],
  },
  {
    id: 'plate_order',
    title: 'making small meals count',
    target: 'proteinG',
    opening: 'When there is only room for a few bites, the order matters.',
    figures: ['proteinG'],
    steps: [
      'Eat the protein first, such as fish, eggs, chicken or tofu, then the vegetables, then the starch. Serve a little and save the rest for a couple of hours later.',
      'Leave drinks and bulky salad until after the meal, as they fill you without feeding you much.',
    ],
    careNote: 'If a few bites is all you manage for days on end, let your clinician know.',
    actions: ['log_meal'],
  },
  {
    id: 'comparing_foods',
    title: 'choosing between foods',
    opening:
      'Either can fit. The gap between two foods is usually smaller than it seems, so go by what you enjoy and what sits well.',
    steps: [
      'As a rule, grilled or baked sits better than fried or creamy, poultry and fish are leaner than red meat, and wholegrains and beans bring more fibre. The labels will settle a close call.',
      'Frozen, tinned and canned foods are about as nourishing as fresh, and often cheaper.',
      {
        target: 'proteinG',
        text: 'Among milks, dairy and soya have far more protein than oat or almond.',
      },
    ],
    actions: ['log_meal'],
  },
  {
    id: 'traditional_dishes',
    title: 'fitting in a favourite dish',
    opening:
      'The dishes you love can stay. No food is ruled out, and most just need a little adjusting for a slower stomach.',
    steps: [
      'Have a little, slowly, beginning with any meat, fish, beans or vegetables in it, and see how it sits.',
      "Go gently with the fried, creamy or very spicy parts, and keep what you can't finish for tomorrow.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'protein_sources',
    title: 'whether a food is good for protein',
    target: 'proteinG',
    opening:
      'Meat, fish, seafood, eggs, dairy and soya are rich in protein. Beans and lentils give a fair amount, while nuts, grains, broth and vegetables give less than people expect.',
    figures: ['proteinG'],
    steps: [
      'A mixed dish is as good as the amount of those in it. Cheese, sausages and cured meats do count, though they bring more fat and salt.',
      'For anything in a packet, compare the protein on the label with your target on Today.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'serving_sizes',
    title: 'how much makes a serving',
    opening: 'Your hand is a handy guide to a serving, and your appetite may well ask for less.',
    steps: [
      'Think of a palm for meat or fish, a fist for rice, pasta or a mixed dish, a cupped hand for oats or nuts, and a thumb for oil, cheese or nut butter.',
      'The packet gives a serving size too. Weigh it once to see how it looks in your own bowl, then go by eye.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'fruit',
    title: 'fruit',
    opening:
      'Fruit is a good choice at any time of day. Its sugar comes with fibre and vitamins, so there is no need to avoid it.',
    steps: [
      'A few handfuls across the day suits most people, whether fresh, frozen or tinned. Berries, kiwi and pears are especially good for fibre.',
      "Dried fruit and juice are more concentrated, so go more lightly with those. With diabetes or kidney disease, follow your clinician's advice.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'vegetables',
    title: 'eating more vegetables',
    opening:
      "Vegetables are harder to fit in when you fill up quickly or aren't keen on them. Every kind counts, frozen and tinned included.",
    steps: [
      'Blend or grate them into things you already like: spinach in eggs, carrot in mince, or a smooth soup.',
      'Roasting makes them sweeter, and cooked ones are gentler and less bulky than raw. Repeat the few you like and skip the rest.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'sugar',
    title: 'sugar and sweeteners',
    opening:
      'Some sugar is fine. Honey, syrup and brown sugar are much the same to your body, and very sweet things can sit badly now.',
    steps: [
      {
        target: 'kcal',
        text: "If you'd like less, change one regular thing, such as the sugar in your tea or a sweet drink, a little each week. Taste tends to adjust.",
      },
      'Sweeteners such as stevia are a reasonable swap. Sugar-free sweets with sorbitol or maltitol can upset the stomach.',
    ],
  },
  {
    id: 'salt',
    title: 'salt',
    opening:
      'Salty food now and then is fine for most people, though it can leave you puffy and lift the scale for a day or two.',
    steps: [
      'Most salt comes from cured meat, sauces, stock and ready-made food. Lemon, garlic, herbs and spices add flavour without it, and taste adjusts over a few weeks.',
      "With high blood pressure, or a heart or kidney condition, go by your clinician's limit.",
    ],
  },
  {
    id: 'nutrients',
    title: 'foods for iron, calcium and other nutrients',
    opening: 'With smaller meals, it makes sense to choose foods that bring plenty with them.',
    steps: [
      'For iron, try red meat, lentils, eggs and fortified cereal. For calcium, try dairy, fortified soya and tinned sardines. Nuts, seeds, beans and leafy greens bring magnesium and potassium.',
      'Oily fish and eggs cover several vitamins at once, and a mix of colours covers many of the rest.',
    ],
    careNote: "If you think you're short of something, ask your clinician, who can check.",
    actions: ['log_meal'],
  },
  {
    id: 'fads',
    title: 'tricks and trends',
    opening:
      "It's wise to be sceptical. No drink, food or gadget burns fat in any way that matters, and sweat is only water.",
    steps: [
      'An ordinary food or drink that you enjoy is fine. Be wary of anything costly or extreme, or that claims to flush toxins out.',
      'Regular meals, movement and sleep are duller, and far better supported. Run any product past your pharmacist first.',
    ],
  },
];
