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
];
