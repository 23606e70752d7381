export const DIGESTION_TOPICS = [
  {
    id: 'nausea',
    title: 'nausea',
    opening: "Feeling queasy is miserable, and it's one of the most common side effects.",
    steps: [
      'Eat little and often, and take it slowly. Toast, crackers, rice and yoghurt are gentler than anything fried or spicy.',
      'A long gap without food can make it worse, especially in the morning or at work, so keep something dry to nibble nearby.',
      {
        target: 'waterMl',
        text: 'Drink in small, cold sips between meals. Some people find ginger or mint tea soothing.',
      },
      'Fresh air, loose clothes and staying upright can all help. Keep away from strong cooking smells.',
      'Note it in your check-ins. If it follows a pattern, you can plan lighter days around it.',
    ],
    careNote:
      "Tell your clinician if it persists or stops you eating. If you can't keep fluids down or have severe pain, get urgent care.",
    question: {
      text: 'Does it tend to come at a particular time?',
      expectedWords: 'morning evening night dinner lunch breakfast meals injection after',
      responses: {
        yes: 'A pattern is useful. Plan your plainest food and lightest tasks for then, and mention it to your clinician.',
        statement:
          "That's a useful clue. Keep food plain and plans light around then, and share the pattern with your clinician.",
      },
    },
    actions: ['check_in'],
  },
  {
    id: 'vomiting',
    title: 'recovering after being sick',
    opening: "I'm sorry, being sick is draining. Put your targets aside for today and rest.",
    steps: [
      {
        target: 'waterMl',
        text: 'Let your stomach settle, then try tiny sips of water, often. When those stay down, move on to something plain like toast.',
      },
      'When you feel ready for food, keep it small and plain, and stay upright afterwards.',
      'Rinse your mouth, and wait a while before brushing your teeth. Note it in a check-in for your clinician.',
    ],
    careNote:
      "Contact your clinician today if it keeps happening. If you can't keep fluids down, see blood or have severe pain, get urgent care.",
    actions: ['check_in'],
  },
  {
    id: 'constipation',
    title: 'constipation',
    opening: 'Digestion slows down on this medication, so constipation is common, and uncomfortable.',
    steps: [
      'Add fibre gradually with foods like oats, kiwi, pears or prunes, and try a short walk after a meal.',
      {
        target: 'waterMl',
        text: 'Fibre needs fluid to work, so sip through the day. A warm drink in the morning can get things moving.',
      },
      'Give yourself unhurried time after breakfast, with your feet on a low stool, and go when you feel the urge.',
      "If food and movement aren't enough, a pharmacist can talk you through the options.",
    ],
    careNote:
      'Contact your clinician if it lasts more than a few days. Severe pain, vomiting, blood or being unable to pass wind needs urgent care.',
    actions: ['add_water', 'log_movement'],
  },
  {
    id: 'diarrhoea',
    title: 'diarrhoea',
    opening: 'Diarrhoea is a common side effect, and a tiring one.',
    steps: [
      'Keep to plain food for now, such as rice, toast, bananas and potatoes. Greasy meals, coffee and alcohol tend to make it worse.',
      {
        target: 'waterMl',
        text: 'You lose fluid quickly this way, so sip often. Broth replaces some salt too.',
      },
      'Check sugar-free sweets and bars for sorbitol or maltitol, which can loosen things further.',
    ],
    careNote:
      'Contact your clinician if it lasts over two days or you feel dried out. Blood, black stool or severe pain needs urgent care.',
    actions: ['add_water', 'check_in'],
  },
  {
    id: 'heartburn',
    title: 'heartburn',
    opening: 'Food stays in your stomach for longer now, which makes heartburn more likely.',
    steps: [
      'Have your evening meal earlier if you can, and stay upright for two or three hours after eating.',
      'Fried or spicy food, tomato, coffee, chocolate, mint and alcohol are the usual triggers. Test one at a time.',
      'Raising the head of your bed or lying on your left side can make sleep more comfortable.',
    ],
    careNote:
      "If it's frequent or swallowing is hard, speak to your clinician. Chest pain or pressure always needs urgent care.",
    actions: ['check_in'],
  },
  {
    id: 'burping',
    title: 'burping',
    opening: 'Burps, even the eggy kind, are a well-known side effect and nothing to be embarrassed about.',
    steps: [
      'Eat slowly, and have a break from fizzy drinks, straws and chewing gum, which all add air.',
      "Rich, fatty meals are a common trigger. For some people it's onions, garlic or cabbage, so note what came before.",
      'A gentle stroll after eating often helps more than sitting still.',
    ],
    careNote:
      'If it keeps up, or comes with vomiting or pain, check with your clinician. Severe stomach pain or any chest pain needs urgent care.',
    actions: ['check_in'],
  },
  {
    id: 'bloating',
    title: 'bloating',
    opening: 'Wind and that tight, overfull feeling are common when digestion slows down.',
    steps: [
      'An easy ten-minute walk often helps. At your next meal, eat slowly and chew well.',
      'Fizzy drinks, sweeteners and a sudden rise in fibre can all cause wind. Change one at a time to find yours.',
      'Loose clothes, sitting upright, mint tea or something warm on your stomach can ease it while it passes.',
    ],
    careNote:
      "Tell your clinician if it doesn't settle. A hard, swollen belly with pain or vomiting needs urgent care.",
    actions: ['log_movement', 'check_in'],
  },
  {
    id: 'stomach_discomfort',
    title: 'stomach discomfort',
    opening:
      "I'm sorry your stomach is troubling you. Mild discomfort is common, though I can't tell what's behind yours.",
    steps: [
      "While it's mild, keep meals slow and plain, and stay upright afterwards.",
      "Note when it comes, where you feel it and what you ate. That's just what your clinician will ask.",
      'Leave hard exercise for another day, and wear something loose at the waist.',
    ],
    careNote:
      "Pain that is severe, won't go away, spreads to your back or comes with fever needs urgent care. If mild pain keeps returning, tell your clinician.",
    actions: ['check_in'],
  },
];
