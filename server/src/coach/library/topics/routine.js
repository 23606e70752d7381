export const ROUTINE_TOPICS = [
  {
    id: 'missed_day',
    title: 'a missed day',
    keywords:
      'missed day, missed yesterday, skipped day, missed dose, missed injection, missed pill, missed medication, forgot dose, forgot injection, forgot pill, forgot medication, late injection, late dose, skipped dose, skipped injection, missed week',
    relatedWords: 'missed forgot yesterday take',
    opening: "It happens, and one day doesn't undo your work.",
    steps: [
      'Decide on your smallest version of a day, such as one check-in, for times when life takes over.',
      'Tie the habit to something that always happens, like the kettle or brushing your teeth, and let a reminder back it up.',
      'If the same day keeps slipping, the plan may not fit that day. Make it lighter there.',
    ],
    question: {
      text: 'What got in the way?',
      expectedWords: 'forgot work life',
      responses: {
        statement:
          "That's understandable, and it says nothing about your commitment. It helps to have a plan for the next day like it.",
      },
    },
    actions: ['check_in', 'add_reminder'],
  },
  {
    id: 'weekly_review',
    title: 'a review of your week',
    keywords:
      'review week, weekly review, review progress, review month, summarise week, summarize week, summary week, recap, look back week, look numbers, week look, stats',
    steps: [],
  },
  {
    id: 'restart',
    title: 'getting back on track',
    keywords:
      'back track, off track, wagon, off rails, restart, start over, fresh start, reset, slipped, derailed, lapse, back routine, lost routine, old habits, bad week, not logged, stopped logging, lost streak, broke streak, off plan',
    relatedWords: 'week monday weekend plan back',
    opening:
      "Everyone drifts at times, and you aren't starting from nothing. What you learned is still there.",
    figures: ['logging'],
    steps: [
      "Restart with the next ordinary thing: one meal logged or one short walk. There's no need to fill in the gap or make up for it.",
      'Keep the first three days deliberately easy. Bring back one habit, then add another once it feels normal.',
      'A streak is only a counter. What you do on most days over months matters much more than an unbroken run.',
    ],
    question: {
      text: "What's the easiest thing you could pick up again today?",
      expectedWords: 'walk logging breakfast stretch workout',
      responses: {
        statement:
          "Then that's today's whole plan. Choose a time for it, and count the day as a good one once it's done.",
      },
    },
    actions: ['log_meal', 'check_in'],
  },
  {
    id: 'habits',
    title: 'building habits',
    keywords: 'habit, consistent, routine, stick plan, discipline, accountability, small goals, set goals',
    relatedWords: 'build stick daily stay morning',
    isBroad: true,
    opening:
      "Habits stick when they're small and have a fixed place in the day. That matters more than feeling motivated.",
    figures: ['logging'],
    steps: [
      'Choose one that takes two minutes and attach it to something you already do: after I put the kettle on, I check in.',
      'Make it visible. Shoes by the door or a band on the chair does the remembering for you.',
      'Aim for most days instead of every day, and when you miss one, simply do the next.',
    ],
    question: {
      text: 'Which habit would you like to start with?',
      responses: {
        statement:
          'Try shrinking that until you could do it on your worst day, and keep it that small for a week.',
      },
    },
    actions: ['add_reminder', 'check_in'],
  },
  {
    id: 'busy_days',
    title: 'busy days',
    keywords:
      'busy, hectic, not time, swamped, long hours, juggling, carer, caring relative, single mum, newborn',
    relatedWords: 'work child time day fit',
    isBroad: true,
    opening: 'When life is this full, a plan has to be small enough to fit in the gaps.',
    steps: [
      'Set a bare minimum for hectic days, such as a real lunch and five minutes of movement. Anything more is a bonus.',
      "Keep food that needs no thought in your bag, desk or car, so a packed day doesn't become a day without eating.",
      "Fold exercise into what's already happening: walk during a call, or do sit-to-stands while the kettle boils.",
    ],
    actions: ['add_reminder', 'start_lighter_workout'],
  },
  {
    id: 'shift_work',
    title: 'shift work',
    keywords:
      'shift work, night shift, work nights, hour shifts, rotating shifts, late shift, early shift, long shifts, shift worker, graveyard, rota, irregular hours, irregular schedule, shift pattern',
    relatedWords: 'shift meals eat sleep routine',
    opening: 'Shifts scramble hunger and sleep, so advice built around a nine-to-five rarely fits.',
    steps: [
      'Plan from when you wake instead of by the clock: a main meal before work, something light midway, and a small snack before sleep.',
      'Pack food from home. Soup, yoghurt or a wrap tends to sit better in the small hours than the vending machine.',
      'Keep caffeine to the first half of a shift, and make your room dark and cool afterwards.',
      'Put workouts on days off. If your rota clashes with your medication routine, ask your clinician or pharmacist.',
    ],
    actions: ['add_reminder', 'log_meal'],
  },
  {
    id: 'sleep',
    title: 'sleep',
    keywords:
      'sleep, insomnia, awake, waking night, wake up night, bedtime, dreams, nightmares, restless, tossing',
    relatedWords: 'night bed hours wake',
    opening: "Sleep affects appetite, mood and energy, so it's well worth some attention.",
    figures: ['energy'],
    steps: [
      'Get up at about the same time each day and find some daylight early. In the evening, leave a few hours between dinner and lying down.',
      'Keep the room dark, cool and quiet. Blackout curtains or an eye mask help, and so does leaving your phone out of reach.',
      'If you wake and lie there for long, get up and do something dull in dim light until you feel drowsy.',
      'Caffeine after lunch and alcohol in the evening both disturb the night. Try a week without one of them.',
    ],
    careNote: 'If poor sleep lasts for weeks, or you snore loudly or wake gasping, talk to your clinician.',
    actions: ['check_in', 'add_reminder'],
  },
  {
    id: 'tracking_fatigue',
    title: 'making logging easier',
    keywords:
      'tedious, hate logging, hate tracking, hate counting, tired logging, tired tracking, sick tracking, sick logging, forget log, logging chore, tracking chore, log everything, track everything, count calories, bored logging, tracking obsessive, logging obsessive, stop tracking, bothered logging, tracking exhausting',
    relatedWords: 'log track food meals',
    opening: "Logging is there to serve you, and it doesn't have to be complete to be useful.",
    figures: ['logging'],
    steps: [
      'Track only the one or two things you care about most, and save your regular meals as favourites so they take a tap.',
      'If you forget, pick one moment, such as after dinner, and set a reminder for it. Rough guesses are fine.',
      'Days with nothing logged are left out of your averages, so a day off costs you nothing.',
      'If counting makes you anxious or obsessive about food, step back from it and tell your clinician.',
    ],
    actions: ['check_in', 'add_reminder'],
  },
];
