export const ROUTINE_TOPICS = [
  {
    id: 'missed_day',
    title: 'missed days',
    opening: "It happens, and one day doesn't undo your work.",
    steps: [
      'Decide on your smallest version of a day, such as one check-in, for times when life takes over.',
      'Tie the habit to something that always happens, like the kettle or brushing your teeth, and let a reminder back it up.',
      'If the same day keeps slipping, the plan may not fit that day. Make it lighter there.',
    ],
    question: {
      text: 'What got in the way?',
      expectedWords: 'forgot work life busy kids family late away distracted meetings',
      responses: {
        statement:
          "That's understandable, and it says nothing about your commitment. It helps to have a plan for the next day like it.",
      },
    },
    actions: ['check_in', 'add_reminder'],
  },
  {
    id: 'weekly_review',
    title: 'looking back on your week',
    opening: 'A few minutes of reflection is enough to learn something from a week.',
    steps: [
      'Look for your best day of the week and ask what made it easier. That is usually the thing to repeat.',
      'Glance at the week ahead, find its busiest day, and decide now what you will let go of then.',
      'The daily chart in Progress shows the days of this week side by side, which makes patterns easier to spot.',
    ],
  },
  {
    id: 'restart',
    title: 'getting back on track',
    opening:
      "Everyone drifts at times, and you aren't starting from nothing. What you learned is still there.",
    figures: ['logging'],
    steps: [
      "Restart with the next ordinary thing: one meal logged or one short walk. There's no need to fill in the gap or make up for it.",
      'Keep the first three days deliberately easy. Bring back one habit, then add another once it feels normal.',
      'A streak is only a counter. What you do on most days matters much more than an unbroken run.',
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
        statement: 'Shrink that habit until it would fit your worst day, and keep it that small for a week.',
      },
    },
    actions: ['add_reminder', 'check_in'],
  },
  {
    id: 'busy_days',
    title: 'busy days',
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
    opening: "Sleep affects appetite, mood and energy, so it's well worth some attention.",
    figures: ['energy'],
    steps: [
      'Get up at about the same time each day and find some daylight early. In the evening, leave a few hours between dinner and lying down.',
      'Keep the room dark, cool and quiet. Blackout curtains or an eye mask help, and so does leaving your phone out of reach.',
      'If you wake and lie there for long, get up and do something dull in dim light until you feel drowsy.',
      'Caffeine after lunch and alcohol in the evening both disturb rest. Try a week without one of them.',
    ],
    careNote: 'If poor sleep lasts for weeks, or you snore loudly or wake gasping, talk to your clinician.',
    actions: ['check_in', 'add_reminder'],
  },
  {
    id: 'tracking_fatigue',
    title: 'making logging easier',
    opening: "Logging is there to serve you, and you don't have to count every calorie for it to be useful.",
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
