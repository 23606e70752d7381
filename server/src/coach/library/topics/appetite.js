export const APPETITE_TOPICS = [
  {
    id: 'low_appetite',
    title: 'eating with a small appetite',
    opening: 'A quiet appetite is expected on this medication, but your body still needs regular fuel.',
    figures: ['kcal'],
    steps: [
      'Eat by the clock instead of waiting for hunger: something small every three or four hours. A reminder helps.',
      {
        target: 'proteinG',
        text: 'Make the first bites count with soft, nourishing food such as cottage cheese, scrambled eggs or lentil soup.',
      },
      'When chewing feels like work, try a smoothie or soup. Nut butter, avocado and olive oil add energy without bulk.',
      "Put food on a side plate so it looks manageable, and save what you can't finish for later.",
    ],
    careNote:
      'If you manage very little for more than a couple of days, or feel weak, contact your clinician. Fainting or being unable to drink needs urgent care.',
    actions: ['log_meal', 'add_reminder'],
  },
  {
    id: 'food_noise',
    title: 'hunger and food noise',
    opening:
      "Hunger and food noise, that background chatter about eating, can come and go on this medication. It's biology, and no reflection on you.",
    steps: [
      "Check that you're eating enough earlier in the day, and have a satisfying snack planned for when it tends to get loud.",
      {
        target: 'proteinG',
        text: 'Meals with protein and fibre keep you full for longer: eggs on wholegrain toast, or yoghurt with berries.',
      },
      'Short sleep and stress both turn up the volume, so an early night can do more than effort.',
      'Record your appetite in check-ins. If it has clearly changed for a few weeks, show your clinician.',
    ],
    question: {
      text: 'When do you notice it most?',
      expectedWords: 'evening night afternoon morning weekend injection before end work',
      responses: {
        statement:
          "That's useful, because a pattern can be planned for. Put a proper meal or snack just ahead of that time.",
      },
    },
    actions: ['check_in', 'log_meal'],
  },
  {
    id: 'cravings',
    title: 'cravings',
    opening: 'Wanting something sweet or salty is ordinary, and no food has to be off limits.',
    steps: [
      'If you want it, put it on a plate, sit down and enjoy it. Planned treats tend to have less pull than forbidden ones.',
      'Cravings are strongest after a long gap, so regular meals are your best support.',
      {
        target: 'kcal',
        text: 'To cut back on sugar, change one regular thing first, such as a sweet drink, or try fruit with yoghurt after dinner.',
      },
      {
        target: 'kcal',
        text: 'An urge often peaks and fades within minutes. Step outside or do something with your hands, then decide.',
      },
    ],
    question: {
      text: "Is there a time of day when it's strongest?",
      expectedWords: 'evening night afternoon meal dinner lunch bed work',
      responses: {
        statement: 'Good to know. Have something you enjoy ready for then, so the choice is already made.',
      },
    },
    actions: ['check_in'],
  },
  {
    id: 'emotional_eating',
    title: 'comfort and evening eating',
    opening: "Food is a comfort and a habit as well as fuel, and that doesn't vanish when appetite changes.",
    steps: [
      {
        target: 'kcal',
        text: "Pause and ask what you need: food, rest, company or a change of scene. If it's hunger, eat. If not, try the other thing first.",
      },
      'Give your evening a different ritual, such as a bath, a call or something to do with your hands in front of the TV.',
      'A very light day often leads to grazing later. A proper lunch can make the night easier.',
      "If eating often feels out of control, tell your clinician. It's common, and there's good support for it.",
    ],
    question: {
      text: 'What are you usually feeling just before?',
      expectedWords: 'bored stressed lonely anxious angry restless hungry',
      responses: {
        statement:
          'Noticing that is the hard part. Think of one other thing that eases that feeling, and keep it within reach.',
        difficulty:
          'That feeling deserves some care of its own. Think of one other thing that eases it, even slightly.',
      },
    },
    actions: ['check_in'],
  },
  {
    id: 'overeating',
    title: 'moving on after a big meal',
    opening:
      "One meal or one weekend doesn't define how you're doing. Eating more than you planned is part of being a person.",
    steps: [
      "Make your next meal an ordinary one, at the usual time. There's nothing to earn back or work off.",
      "Say to yourself what you'd say to a friend. People get back to their routine sooner with kindness.",
      'If it happens often or feels out of your control, tell your clinician. Support helps.',
    ],
    question: {
      text: 'Looking back with curiosity, what led up to it?',
      expectedWords: 'party birthday friends stress bored hungry wine work',
      responses: {
        statement:
          "That makes sense, and it would affect most people. Now you know one situation that's worth a little planning.",
      },
    },
    actions: ['check_in'],
  },
  {
    id: 'portions',
    title: 'portions and eating slowly',
    target: 'kcal',
    opening:
      'Fullness can arrive suddenly now, and it takes a while for your eyes to catch up with your stomach.',
    steps: [
      'Start with a smaller plate, knowing you can go back for more. Aim for comfortably full.',
      'To slow down, rest your fork between bites and pause halfway through the meal.',
      "If wasting food bothers you, box up the rest straight away. It's tomorrow's lunch.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'calories',
    title: 'calories',
    target: 'kcal',
    opening:
      'Your calorie target, shown on Today, is an estimate and a rough guide. On this medication, eating too little is as real a concern as eating too much.',
    figures: ['kcal'],
    steps: [
      "Look at your week instead of any one day. Being somewhat over or under is normal, and lower isn't better.",
      "If you're often well below it, or feel weak or tired, add a snack and let your clinician know.",
      'A clinician or dietitian can give you a figure of your own, which you can enter in Settings.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'meal_timing',
    title: 'when to eat',
    opening:
      "There's no perfect timetable, but with a small appetite, long gaps make it hard to get what you need.",
    steps: [
      'Smaller meals every three or four hours suit many people, and they tend to be kinder to the stomach.',
      'Fasting can add to queasiness, dizziness and tiredness, so talk to your clinician before considering it.',
      'Skipping breakfast or lunch now and then is no disaster, but it leaves fewer chances to get what you need. Even a snack helps.',
      'Eating late is no problem in itself, but finishing a few hours before bed helps with heartburn and sleep.',
    ],
    actions: ['add_reminder'],
  },
  {
    id: 'hunger_cues',
    title: 'recognising hunger and fullness',
    opening: 'Hunger and fullness can feel different now, and it takes a while to learn the new signals.',
    steps: [
      "Physical hunger builds slowly, and may show as tiredness, queasiness or a short temper. A sudden wish for one food is more often habit or mood. If it's been four hours, have something.",
      'Fullness can arrive as a sigh, a hiccup or losing interest in the plate. Pause halfway through a meal to check.',
    ],
    actions: ['check_in'],
  },
];
