export const MEAL_TOPICS = [
  {
    id: 'balanced_meals',
    title: 'what to eat',
    opening:
      "There's no special diet to follow. With less room, the aim is simply to make what you eat nourishing and enjoyable.",
    steps: [
      {
        target: 'proteinG',
        text: 'Build meals from a protein food, a vegetable or fruit, and something starchy: salmon with peas and potatoes, or dal with spinach and rice.',
      },
      "Vary the colours across the week. It's the easiest way to cover your nutrients without counting them.",
      'Find three meals that sit well and save them as favourites. Repeating them is fine.',
    ],
    question: {
      text: 'Would you like ideas for breakfast, lunch, dinner or snacks?',
      responses: {
        yes: "Name the meal and I'll give you a few. In the meantime, here's a thought for all of them.",
      },
    },
    actions: ['log_meal'],
  },
  {
    id: 'breakfast',
    title: 'breakfast',
    opening: 'Breakfast can be small and still set you up well.',
    steps: [
      {
        target: 'proteinG',
        text: 'Try Greek yoghurt with berries, scrambled egg on toast, or cottage cheese on a crumpet.',
      },
      'For something quick to grab or eat in the car, make overnight oats in a jar, or keep bananas and oatcakes by the door.',
      "If you can't face food first thing, start with plain toast or a smoothie and have the rest mid-morning.",
      "It needn't be breakfast food. Leftovers or soup are just as good.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'lunch',
    title: 'lunch',
    opening: "Lunch is easy to forget when you aren't hungry, so it helps to have it ready.",
    steps: [
      {
        target: 'proteinG',
        text: 'A chicken or falafel wrap, tuna and bean salad, or lentil soup in a flask all travel well.',
      },
      'A box of bits can be easier than a whole dish: crackers, hummus, tomatoes and fruit. It needs no microwave.',
      "Box up some of tonight's dinner before you sit down, and tomorrow is sorted.",
    ],
    actions: ['log_meal', 'add_reminder'],
  },
  {
    id: 'dinner',
    title: 'dinner ideas',
    opening: 'Light, moist dishes tend to sit best in the evening, and they can be quick.',
    steps: [
      'Try fish baked with vegetables, a chicken or tofu stir-fry, or an omelette with salad. Each takes about twenty minutes.',
      'For an easy soup, simmer red lentils with carrot, tinned tomatoes and stock until soft. It works in a slow cooker too.',
      'Brown ground turkey, beef or soya mince with onion, then add tomatoes and beans for a mild chilli that freezes well.',
      "When you can't face the kitchen, beans on toast or a ready meal with frozen vegetables is a real dinner.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'snacks',
    title: 'snacks',
    opening: 'When meals are small, snacks do real work. Think of them as mini meals.',
    steps: [
      {
        target: 'proteinG',
        text: 'Good ones for protein are skyr, cheese with apple, boiled eggs, edamame or sliced turkey.',
      },
      'For your bag, car or desk, choose things that need no fridge: nuts, roasted chickpeas, oatcakes or fruit.',
      'For a savoury crunch in place of crisps or chips, try popcorn, roasted beans or carrots with hummus.',
      'For something sweet, try berries with yoghurt or dates with peanut butter.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'meal_planning',
    title: 'planning and shopping for meals',
    opening: "A little planning means there's something easy to hand when you don't feel like deciding.",
    steps: [
      'Plan just three dinners for the week and freeze the leftovers in small tubs. Your tastes may change too quickly for a big batch.',
      'Handy staples for a shopping list: eggs, yoghurt, tinned fish, beans, frozen vegetables, fruit, oats and rice pouches.',
      'If you live alone or food goes to waste, buy frozen and tinned, and freeze half of each fresh pack on the day you buy it.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'budget_meals',
    title: 'eating well on a budget',
    opening: "Eating well needn't cost much, and you don't need any special products.",
    steps: [
      {
        target: 'proteinG',
        text: 'Eggs, tinned fish, dried lentils, oats, own-brand yoghurt and frozen vegetables are all good value, and they keep.',
      },
      'Cook one pot of dal, chilli or soup and freeze it in small tubs. With a smaller appetite, waste is often the biggest cost.',
      'Products with health claims on the front usually cost more than the plain food beside them. Compare the labels.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'family_meals',
    title: 'family meals',
    opening: "It's tricky when your appetite has changed and everyone else's hasn't.",
    steps: [
      'Cook one meal that people put together themselves, such as fajitas, baked potatoes or rice bowls. You choose what suits you.',
      'Sit down with everyone even when you want very little, and save your plate for later if you need to.',
      'Ask for something specific, like another cook on your queasy days, or snacks kept in one cupboard.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'fibre',
    title: 'fibre',
    opening:
      'Fibre often drops when meals shrink, and your digestion notices. A little at every meal is a good aim.',
    steps: [
      'Add one source at a time, such as oats, berries, chia seeds or beans. A sudden jump can bring wind.',
      'Cooked vegetables are gentler and less bulky than raw. Stir frozen spinach or peas into what you already make.',
      'Fruit is a good choice, sugar and all. Kiwi, pears and raspberries are especially useful.',
      { target: 'waterMl', text: 'Keep sipping as you add more, since fibre works best with fluid.' },
    ],
    actions: ['log_meal', 'add_water'],
  },
  {
    id: 'carbohydrates',
    title: 'carbs and fats',
    opening: 'Carbs and fats both belong in your meals. They give you energy, and nothing has to be banned.',
    steps: [
      'Bread, pasta, rice and potatoes are all fine. Wholegrain versions add fibre, and plain ones are gentler on queasy days.',
      'Most vegetables are low in carbs, apart from starchy ones. Strict plans like keto can add to tiredness and constipation, so ask your clinician first.',
      'For fat, olive oil, nuts, avocado and oily fish usually sit better than fried or creamy food.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'trigger_foods',
    title: 'foods that may not sit well',
    opening: 'No food is forbidden, but some are harder going while your stomach empties slowly.',
    steps: [
      'Fried, creamy, very sweet or spicy food, fizzy drinks and alcohol are the usual culprits. Grilled, baked or steamed tends to be easier.',
      'Everyone differs. Try a favourite slowly, at home, on a day you feel well, and note how it sits.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'food_facts',
    title: 'what a food contains',
    opening: "I don't have a food database, so I can't give you figures for a particular food.",
    steps: [
      'The label is your best source, and most restaurant chains list theirs online. Check whether the figures are for a serving or the whole pack.',
      "Once you've looked a meal up, save it as a favourite so you only do it once. A rough guess is fine too.",
    ],
    actions: ['log_meal'],
  },
];
