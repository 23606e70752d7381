export const PROTEIN_TOPICS = [
  {
    id: 'protein_and_water',
    title: 'protein and water',
    opening: 'Both take a little planning when your appetite and thirst are quieter.',
    figures: ['proteinG', 'waterMl'],
    steps: [
      {
        target: 'proteinG',
        text: 'For protein, eat it first at each meal, while you have room. Greek yoghurt, eggs, tuna, tofu and lentil soup all go down easily.',
      },
      {
        target: 'waterMl',
        text: "For water, keep a bottle where you can see it and sip between meals, so drinks don't crowd out food. Cold, or with lemon or mint, is often easier.",
      },
      "Log a couple of ordinary days to see where you stand. It's useful to show your clinician too.",
      "A dietitian can fit both to your health and tastes. If you're given figures, enter them as your targets in Settings.",
    ],
    actions: ['log_meal', 'add_water'],
  },
  {
    id: 'protein_ideas',
    title: 'getting enough protein',
    target: 'proteinG',
    opening:
      'Protein is harder to fit in when you fill up quickly, and it matters because it helps you keep muscle.',
    figures: ['proteinG'],
    steps: [
      'Give each meal a protein food and eat that part first. Eggs, fish, chicken, tofu and lentils give you a lot for the room they take.',
      "Keep some that need no cooking: Greek yoghurt, cottage cheese, skyr, tinned tuna or edamame. They're all good, so go by taste.",
      'Tuck it into what you already eat: milk in porridge, beans in soup, grated cheese over vegetables.',
      'Spread it through the day. Several small servings are easier on your stomach than catching up at dinner.',
    ],
    question: {
      text: 'Which meal is hardest: breakfast, lunch or dinner?',
      responses: {
        statement:
          'Start with just one meal, then. Find a protein food you like there, and repeat it until it takes no thought.',
      },
    },
    actions: ['log_meal'],
  },
  {
    id: 'protein_amount',
    title: 'your protein target',
    target: 'proteinG',
    opening:
      'Protein helps you keep muscle, and the right amount depends on your body and health. Your target on Today is a starting point.',
    figures: ['proteinG'],
    steps: [
      'Treat it as something to work towards, spread across your meals. Getting closer on most days matters more than hitting it exactly.',
      'If your clinician or a dietitian gives you a figure, theirs comes first, especially with a kidney condition. You can enter it in Settings.',
      "Log two typical days and look for the meal with the least. That's usually the easiest place to add some.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'plant_protein',
    title: 'vegetarian and vegan protein',
    target: 'proteinG',
    opening:
      'You can do this well without meat. Plant foods are filling, so it helps to choose the ones richest in protein.',
    figures: ['proteinG'],
    steps: [
      'Tempeh, seitan, edamame, soya mince and tofu give the most for their size. Build a meal around one and eat it first.',
      'Mycoprotein, lentils, chickpeas and beans are good sources and bring fibre too. Build up slowly, or blend them into soup or dal if they bloat you.',
      'Choose soya milk and soya yoghurt over oat or almond, which have far less protein.',
      'If you eat eggs, dairy or fish, lean on them for days when your appetite is smallest.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'protein_shakes',
    title: 'shakes, smoothies and bars',
    target: 'proteinG',
    opening:
      'Protein products can be handy when a meal feels like too much, and they work best alongside ordinary food.',
    figures: ['proteinG'],
    steps: [
      'Try blending milk or soya milk with Greek yoghurt and frozen berries. Have it cold and slowly, as a rushed shake can sit heavily.',
      "I don't recommend particular powders or bars. If you buy them, compare the labels for protein and sugar, and note that sweeteners such as maltitol can cause wind.",
      'If you hate the sweet or chalky taste, go savoury instead: blended lentil soup, kefir, cheese or roasted edamame.',
      'If liquids are all you can manage on most days, let your clinician know.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'dietary_needs',
    title: 'eating with dietary needs',
    opening:
      "There's no special diet for this medication, so you can build meals from the foods that already suit you.",
    steps: [
      'List a few meals you know work for you and keep their ingredients in. A dietitian can help if the list feels too short.',
      {
        target: 'proteinG',
        text: 'For dairy-free or lactose-free protein, try soya yoghurt, soya milk, fish, chicken or scrambled tofu.',
      },
      {
        target: 'proteinG',
        text: 'Halal or kosher chicken, fish, dal and chickpea salad all make good protein, and they pack well for lunch.',
      },
      'Rice, potatoes, quinoa and corn tortillas are gentle bases with no gluten. Check the labels on soups and sauces.',
      'If eggs or nuts are out, beans on toast, porridge and hummus with pitta are easy swaps. With an allergy, always check the label.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'food_aversion',
    title: 'going off certain foods',
    opening:
      "Many people find that food tastes different now, and old staples can lose their appeal. You don't have to force them.",
    steps: [
      {
        target: 'proteinG',
        text: 'Swap to milder protein for now: yoghurt, cottage cheese, white fish, prawns, tofu or lentil soup.',
      },
      'Cold or room-temperature food has less smell, which often makes it easier. Open a window while cooking.',
      'If things taste metallic, weird or flat, try lemon, herbs or a splash of vinegar, and rinse your mouth before eating.',
      'Try one new food each week, and come back to the old ones later. Tastes can shift again.',
    ],
    actions: ['log_meal'],
  },
];
