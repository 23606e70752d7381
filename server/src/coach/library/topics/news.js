export const NEWS_TOPICS = [
  {
    id: 'feeling_better',
    title: 'feeling better',
    opening: "I'm glad that has eased. It must be a relief.",
    steps: [
      'Note in a check-in what seemed to help, in case you need it again.',
      'Go back to your usual meals and movement gradually, and let your clinician know if it returns.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'injection_done',
    title: 'getting used to the routine',
    opening: "Well done, that's another one behind you, and the routine tends to get easier with practice.",
    steps: [
      "Tap Taken on Today if you haven't yet, so your record stays complete.",
      'A quick check-in over the next few days will show you your own pattern.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'hard_news',
    title: 'a hard time in your life',
    opening:
      "I'm so sorry. That is a lot to go through, and it makes sense if food and routines have slipped down the list.",
    steps: [
      'Let targets and logging wait. Something simple to eat, a little fresh air and time with someone who cares about you are enough for now.',
      'When you feel ready, bring back one small routine, with company if you can. There is no timetable.',
    ],
    careNote:
      'If it gets hard to eat, sleep or cope, tell your clinician. If you ever feel unsafe, get urgent care or call a crisis line (988 in the US).',
    actions: ['check_in'],
  },
];
