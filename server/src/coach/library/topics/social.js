export const SOCIAL_TOPICS = [
  {
    id: 'eating_in_company',
    title: 'eating in company',
    target: 'kcal',
    opening: 'It can feel awkward when others notice your plate, but you owe nobody an explanation.',
    steps: [
      'Choose a starter or shared dishes, or serve yourself, and eat slowly while you talk. If anyone asks, try: "It\'s lovely, I just fill up quickly these days."',
      'With a host who shows love through food, have a quiet word beforehand, praise the cooking and ask to take some home.',
    ],
  },
  {
    id: 'talking_to_children',
    title: 'talking to children about eating',
    opening: "Children do notice, and it's thoughtful of you to consider what they take from it.",
    steps: [
      'Keep it short, and about health instead of size: "My doctor is helping me look after my body, and I feel full sooner. You\'re growing, so you need plenty."',
      'Keep sitting down together, let them see you enjoy food, and avoid calling any food or body good or bad.',
    ],
  },
  {
    id: 'unnoticed_progress',
    title: 'progress that nobody has noticed',
    target: 'kcal',
    opening:
      "That's deflating when you've worked hard. Gradual change is hardest to see for you and those who see you daily, and many people think it rude to comment.",
    steps: [
      'Collect evidence of your own: a monthly photo in the same clothes, a waist measurement, and notes on how stairs and workouts feel.',
      'Tell one person you trust what you have been working on. They may have been waiting for permission to say something.',
    ],
    actions: ['view_trend', 'check_in'],
  },
  {
    id: 'food_around',
    title: 'tempting food at home or work',
    target: 'kcal',
    opening: 'Food within sight and reach is hard for anyone to ignore, so change the setting first.',
    steps: [
      'Move treats to one closed cupboard, have something you like ready instead, and keep to set times for meals and snacks.',
      'If a partner or colleague brings treats in, ask at a calm moment for one thing: "Could we keep those out of sight? It would really help me."',
      'Working from home, sit away from the kitchen if you can, and take breaks outside instead of at the fridge.',
    ],
    actions: ['add_reminder'],
  },
  {
    id: 'rewards',
    title: 'rewarding yourself',
    opening: 'Marking your effort is a good habit, and it helps to choose the reward ahead of time.',
    steps: [
      'Ideas that last: a massage, new trainers, flowers, a book, a class or a day out with someone you like.',
      'Reward what you do as well as where you get to, such as a coin in a jar for every walk.',
    ],
  },
  {
    id: 'declining_food',
    title: 'saying no to food politely',
    target: 'kcal',
    opening: "It's hard to say no when food is how someone shows they care.",
    steps: [
      'Lead with warmth and keep it short: "That looks wonderful. I\'m full just now, but could I take some home?" If they press, smile and say the same again.',
      'With family, have a quiet word beforehand, serve yourself, and praise the cooking or ask for the recipe.',
    ],
  },
  {
    id: 'compliments',
    title: 'compliments and attention',
    opening:
      'Being noticed can feel lovely, awkward or even annoying, sometimes all at once. Any of those is fine.',
    steps: [
      '"Thank you, I\'m feeling well" is a complete answer, and you can change the subject straight afterwards.',
      'If the attention stirs up mixed feelings, talk them over with someone you trust. You were worth just as much before.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'helping_someone',
    title: 'supporting someone else',
    opening: "It's kind of you to look out for them, and it can be hard to know how much to say.",
    steps: [
      'Ask what would help, then offer instead of reminding: a small plate of something they like, or your company on a walk. Leave comments on amounts out of it.',
      "Look after yourself as well. You're allowed your own meals and your own rest.",
    ],
    careNote: "If they're eating or drinking very little, or seem unwell, contact their clinician.",
  },
];
