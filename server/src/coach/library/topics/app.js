export const APP_TOPICS = [
  {
    id: 'estimates',
    title: "the app's estimates",
    opening:
      'Energy balance is the food you logged, minus an estimate of what your body used at rest, in daily life and in logged movement.',
    steps: [
      "It comes from a standard formula using your age, sex, height and weight, so it can be well off for any one person. Use it for patterns: it can't predict your weight.",
      'Calories burned in movement are estimated from the activity, the minutes and your weight. A watch may differ, and food never has to be earned.',
      'A negative balance means you logged less than the estimate of what you used. A missing meal makes that gap look bigger than it was.',
    ],
  },
  {
    id: 'targets',
    title: 'your targets',
    opening:
      "Your starting targets come from the details you gave at setup, such as height, weight, age and goal. They're estimates to adapt.",
    steps: [
      'Open Settings from the top of Today and choose Daily targets to change any of them. Units is there too, and your goal weight is under Profile. Past days keep the targets they had.',
      'If your clinician has given you a figure, enter that. It comes before ours.',
    ],
  },
  {
    id: 'trend_line',
    title: 'the trend line',
    opening: 'In the chart, the dots are your weigh-ins and the line is a smoothed trend through them.',
    figures: ['weight'],
    steps: [
      "The line evens out daily swings from water and digestion, so it can differ from this morning's reading.",
      'Touch the chart to read a value, or choose a longer range for the bigger picture. It shows the past and makes no forecast.',
    ],
    actions: ['view_trend'],
  },
  {
    id: 'logging',
    title: 'logging in the app',
    opening: 'The Log tab has a short form for each of meals, water, weight, movement, mood and doses.',
    steps: [
      "For food, type a name and the figures from the label, or a rough guess, as there's no barcode scanner. Save it as a favourite to add it in a tap next time.",
      'To edit a wrong entry, tap it in the list, or swipe it to delete it. To add one for yesterday, choose that day first.',
      'Finished workouts are recorded for you. Add a walk or anything else under Movement.',
      'Side effects and appetite go in the daily check-in, and the Taken button on Today records an injection or tablet.',
    ],
    actions: ['log_meal', 'check_in'],
  },
  {
    id: 'reminders',
    title: 'reminders',
    opening: 'Reminders can do the remembering for medication, water, meals, movement and check-ins.',
    steps: [
      'Tap the bell on Today, choose Add reminder, then set the kind, times and days. You can edit one or turn it off whenever you like.',
      'Start with one or two, at moments when you can act on them. Too many become easy to ignore.',
      "If they aren't showing up, check that notifications are allowed for Evenpace in your phone's settings.",
    ],
    actions: ['add_reminder'],
  },
  {
    id: 'privacy',
    title: 'privacy',
    opening:
      "Your health logs stay on your phone. I receive your message, our recent conversation, your time zone and, only if you've approved it, a short summary.",
    steps: [
      "Our server uses those to reply and doesn't store the conversation. You can review or withdraw the summary at any time.",
      'In Settings you can lock the app, export your logs or delete everything.',
    ],
  },
  {
    id: 'data_transfer',
    title: 'exporting, importing or deleting data',
    opening:
      "Your logs live on this phone only, and they don't sync with an account, a watch or another app.",
    steps: [
      'In Settings, choose Export data and keep the backup file somewhere safe. You can restore it on a new phone.',
      'To bring history from another tracker, save it as a CSV file and choose Import from another app in Settings.',
      'Settings also lets you delete all data or delete your account. Neither can be undone.',
    ],
  },
  {
    id: 'subscription',
    title: 'Evenpace Pro',
    opening:
      'Tracking, reminders, your starter workout and ten coach messages a day are free with an account.',
    steps: [
      'Pro adds new tailored workouts, weekly patterns, four-week plans, more coach messages and a guided weekly review.',
      "To manage or cancel a subscription, choose Manage subscription in Settings. Nothing you've made is deleted when Pro ends.",
    ],
  },
  {
    id: 'about_coach',
    title: 'what I can do',
    opening:
      "I'm Evenpace's automated coach. I offer general guidance on meals, common side effects, workouts, sleep and habits, and I'm no substitute for your clinician.",
    steps: [
      'Ask about one thing at a time, in your own words, and say "tell me more" for further ideas.',
      'If you choose to share your summary, I can use your own figures in my replies.',
    ],
  },
];
