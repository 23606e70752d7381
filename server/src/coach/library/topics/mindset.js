export const MINDSET_TOPICS = [
  {
    id: 'motivation',
    title: 'motivation',
    opening:
      'Motivation comes and goes for everyone. A low patch means this is hard, and says nothing about your ability.',
    figures: ['logging'],
    steps: [
      "Make today's goal almost too easy: one check-in or five minutes outside. Doing comes first, and the feeling often follows.",
      "Think back to your first week and name one thing that's easier now.",
      "Tell one person you're finding it hard. It's lighter when someone else knows.",
      "If you're worn out by it all, have a week of basics only. If the flatness spreads to the rest of life, tell your clinician.",
    ],
    question: {
      text: 'What made you want to start in the first place?',
      expectedWords:
        'health kids family energy diabetes knees wedding confidence clothes travel active feel want healthier longer live grandkids doctor blood pain photo myself',
      responses: {
        statement:
          "Thanks for telling me. Write your reason somewhere you'll see it, for the days when it feels far away.",
      },
    },
    actions: ['check_in', 'start_lighter_workout'],
  },
  {
    id: 'low_mood',
    title: 'low mood',
    opening: "I'm sorry you're feeling this way. How you feel matters more than any number here.",
    figures: ['mood'],
    steps: [
      'Keep today small: something to eat, a few minutes of daylight, and a message to someone you trust.',
      "If food used to be a comfort, it's natural to miss it. Plan one small pleasure each day that has nothing to do with goals.",
      'A quick mood check-in each day shows whether this is a dip or something longer.',
    ],
    careNote:
      'Tell your clinician about mood changes that are new, worsening or lasting. If you feel unsafe or think of harming yourself, get urgent care now: call your emergency number or a crisis line (988 in the US).',
    actions: ['check_in'],
  },
  {
    id: 'stress',
    title: 'stress',
    opening:
      "That's a lot to carry. Stress affects sleep, appetite and energy, so it makes sense if things feel harder.",
    steps: [
      'Try one minute of slow breathing, with each breath out longer than the breath in. Then pick just one thing for today and let the rest wait.',
      'A short walk without your phone can take the edge off.',
      'Write your worries down before bed, with one next step beside any you can act on.',
    ],
    careNote:
      "If anxiety is new, or it's affecting your daily life, please talk to your clinician. Chest pain or trouble breathing needs urgent care, and a crisis line can help if you can't cope.",
    actions: ['check_in', 'log_movement'],
  },
  {
    id: 'body_image',
    title: 'body image',
    opening:
      'The picture in your head can be out of step with your body, and mixed feelings about that are very common.',
    steps: [
      'Shift some attention to what your body does. Note one thing each day that felt easier or more comfortable.',
      'Wear something that fits you today, and mute any accounts that leave you feeling worse.',
    ],
    careNote:
      'If these thoughts take up much of your day or affect your eating, your clinician or a counsellor can help.',
    actions: ['check_in'],
  },
  {
    id: 'comparison',
    title: 'comparing yourself with others',
    opening:
      "It's hard not to compare. But bodies respond very differently, and the stories people share are mostly the dramatic ones.",
    steps: [
      'Measure against your own starting point: energy, strength, sleep and what you can do now.',
      'Try a week away from the feeds or conversations that leave you deflated, and see how you feel.',
      "If you have doubts about how you're responding, your clinician can put it in context.",
    ],
    actions: ['check_in'],
  },
  {
    id: 'stigma',
    title: "other people's opinions",
    opening:
      "Other people's opinions can weigh a lot. Treating a health condition is a legitimate choice, and the daily effort is still yours.",
    steps: [
      'You decide who knows. A short line is enough: "I\'m working on my health with my doctor, and I\'d rather talk about something else."',
      'With someone close, say how the remarks land and what would help instead.',
      "Spend your energy on the people who are on your side. You don't have to win everyone over.",
    ],
    question: {
      text: 'Is there someone you can talk to openly about it?',
      responses: {
        yes: "I'm glad. Let them know when a remark has stung, so you aren't carrying it alone.",
        statement: "I'm glad you have someone in mind. One ally makes a real difference.",
        no: 'That can be lonely. Your clinician may know of a group where nobody needs it explained.',
      },
    },
  },
  {
    id: 'support',
    title: 'getting support from others',
    opening:
      "This is harder without people behind you, and even those who care don't always know how to help.",
    steps: [
      'Ask one person for one specific thing, such as a weekly walk or simply listening.',
      {
        target: 'kcal',
        text: 'When someone pushes food, be warm and brief: "It looks lovely, I\'m full for now." No further explanation is needed.',
      },
      'A moderated group of people on similar treatment can be a relief. Your clinic may know of one.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'success',
    title: 'some good news',
    opening: "Well done, that's lovely to hear. Take a moment to enjoy it.",
    figures: ['logging'],
    steps: [
      'Put it in a check-in note. It will be good to read on a harder day.',
      "Mark it with something you'll enjoy, or tell someone who'll be pleased for you.",
      "There's no need to raise the bar straight away. Repeating a good week is progress.",
    ],
    question: {
      text: 'What do you think helped most?',
      expectedWords: 'walking sleep planning prep logging workouts routine reminders breakfast',
      responses: {
        statement:
          "That's worth knowing about yourself. It's something to come back to when a week gets harder.",
      },
    },
    actions: ['check_in'],
  },
  {
    id: 'weight_milestone',
    title: 'a change you have noticed',
    target: 'kcal',
    opening:
      "Well done, and thanks for sharing it. Change of any size takes steady effort, and it's worth celebrating.",
    figures: ['weight'],
    steps: [
      "Keep doing what feels sustainable. Some weeks will move and some won't, and both are part of it.",
      'Mark the milestone with something that lasts, such as a photo, a book or a day out.',
    ],
    question: {
      text: 'How are you feeling about it?',
      expectedWords: 'good great happy proud excited amazing pleased relieved',
      responses: {
        statement:
          'Thanks for telling me. Add it to a check-in, so you have the feeling on record as well as the number.',
        difficulty:
          "It's fine to have mixed feelings. Progress rarely feels as quick or as simple as we hoped.",
      },
    },
    actions: ['view_trend', 'check_in'],
  },
  {
    id: 'self_kindness',
    title: 'being kinder to yourself',
    opening:
      'A harsh inner voice is common after years of dieting, and it makes change harder instead of easier.',
    steps: [
      "When you catch it, ask what you'd say to a friend in the same spot, and say that instead.",
      'Each evening, write one thing you did well in a journal or a check-in note. A line is enough.',
    ],
    actions: ['check_in'],
  },
];
