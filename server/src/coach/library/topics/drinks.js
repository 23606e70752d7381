export const DRINK_TOPICS = [
  {
    id: 'hydration',
    title: 'drinking enough',
    target: 'waterMl',
    opening: 'Thirst often changes along with appetite, so drinking takes a bit more intention.',
    figures: ['waterMl'],
    steps: [
      'Keep a bottle where you can see it, and tie a drink to things you already do, like waking up or sitting down to work.',
      "For how much, go by your target on Today, or your clinician's figure if you have one. Sips of water between meals add up through the day.",
      "Pale urine is a good everyday sign. If it's dark, or the weather is hot, sip more often to avoid getting dehydrated.",
      "Do most of your drinking before the evening, so it doesn't wake you at night.",
    ],
    question: {
      text: 'Would a reminder or two help?',
      responses: {
        yes: 'Open Reminders and add one for water at the times you tend to forget. Mid-morning and mid-afternoon are a good start.',
        no: 'Fair enough. A bottle in plain sight does much the same job.',
      },
    },
    actions: ['add_water', 'add_reminder'],
  },
  {
    id: 'water_alternatives',
    title: 'alternatives to plain water',
    target: 'waterMl',
    opening: "It doesn't have to be plain water. Tea, coffee, milk, diluted squash and soup all count.",
    figures: ['waterMl'],
    steps: [
      'Change the temperature or the taste: ice cold, warm, or with lemon, cucumber, mint or a splash of juice.',
      'Melon, oranges, jelly and ice lollies help on days when drinking is hard.',
      'Ordinary food and drink usually cover your salts. Ask your clinician or pharmacist about electrolyte or sports drinks.',
    ],
    actions: ['add_water'],
  },
  {
    id: 'fizzy_drinks',
    title: 'fizzy and diet drinks',
    opening:
      "Fizzy drinks aren't off limits and they count towards what you drink, though the bubbles can add to burping, bloating and heartburn.",
    steps: [
      'If you have one, take it slowly, away from meals, and see how it sits. Letting it go a little flat helps.',
      'Sweeteners upset some stomachs, and cola has caffeine, so keep it for earlier in the day.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'caffeine',
    title: 'coffee and caffeine',
    opening:
      'Many people carry on enjoying coffee and tea, though some find that caffeine hits harder or the taste has changed.',
    steps: [
      'Have it with or after food. On an empty stomach it can stir up queasiness or heartburn, and it easily takes the place of breakfast.',
      'Keep caffeine, energy drinks included, to the first half of your day, for the sake of your sleep.',
      'If you want less of it, ease off gradually or mix in decaf to avoid headaches.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'alcohol',
    title: 'alcohol',
    opening:
      "Alcohol can feel stronger when you're eating less, and it can worsen nausea and heartburn. Some people simply go off it.",
    steps: [
      'If you choose to drink, eat first, go slowly and expect to want less than you used to.',
      'Decide on an alcohol-free order before you arrive. Nobody needs a reason from you.',
      'With a hangover, keep the day gentle: plain food, rest and no hard exercise.',
    ],
    careNote:
      "Ask your clinician what's right for you, especially with diabetes or any history of liver or pancreas trouble.",
  },
  {
    id: 'warm_drinks',
    title: 'warm drinks',
    target: 'waterMl',
    opening: "A warm drink can be soothing, and it's often easier than food.",
    steps: [
      'Try rooibos, ginger or fruit tea, or a mug of broth or miso for something savoury.',
      'At bedtime, warm milk, a light cocoa or chamomile are all gentle choices.',
    ],
  },
  {
    id: 'frequent_urination',
    title: 'needing the toilet more often',
    opening:
      'Going more often is usual when your drinking has gone up, and it tends to settle a little in a couple of weeks.',
    steps: [
      'Spread what you drink evenly instead of gulping it, ease off two hours before bed, and go lightly on caffeine.',
      'Before a journey or a meeting, move your drinks earlier or later.',
    ],
    careNote: "Tell your clinician if it stings, you're unusually thirsty or it carries on.",
  },
];
