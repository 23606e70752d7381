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
  {
    id: 'editing_entries',
    title: 'changing an entry',
    opening: "That's easily put right in the Log tab.",
    steps: [
      'Choose the day, then tap a meal, drink, weigh-in, movement or dose to edit or delete it. Undo appears straight afterwards.',
      'To add something you forgot, choose that earlier day first and log it as usual. A gap is fine too, as empty days are left out of your averages.',
    ],
  },
  {
    id: 'estimating_food',
    title: 'logging food that is hard to measure',
    opening: 'A rough guess is good enough. Logging in the same way each time matters more than being exact.',
    steps: [
      'For a homemade or shared dish, total the main ingredients, oil included, and log the fraction that was on your plate. Favourites make a repeat meal quick to log.',
      "At a restaurant or buffet, borrow the figures of a similar ready meal. You needn't weigh things, and small tastes, sauces and plain vegetables can be left out.",
    ],
    actions: ['log_meal'],
  },
  {
    id: 'app_settings',
    title: "the app's settings",
    opening: 'Settings opens from the top of Today.',
    steps: [
      'There you can show weight in kilograms, pounds or stones, and drinks in ounces. Profile has your height and goal, and a blank field under Daily targets means no target.',
      "Text size and sounds follow your phone's own settings. Evenpace always has a dark look and has no widget, and all your tracking works offline.",
      'The rings on Today fill as you log towards each target, and any entry keeps your streak going.',
    ],
  },
  {
    id: 'app_problem',
    title: 'a problem with the app',
    opening: "I'm sorry the app isn't behaving. I can't see your screen, but a few things are worth trying.",
    steps: [
      "Close Evenpace fully, open it again and check for an update. Then look at that day in the Log tab, and add or delete anything that's wrong.",
      'Before reinstalling, choose Export data in Settings, as your logs exist only on this phone.',
    ],
  },
  {
    id: 'account',
    title: 'your account',
    opening:
      'An account is for the coach and Pro. Your logs stay on this phone, and they belong to one person.',
    steps: [
      'If you\'ve forgotten your password, choose "Forgot password?" on the sign-in screen and we\'ll email you a link and a code.',
      'Sign in, Sign out and Delete account are all in Settings. A second person needs Evenpace on their own phone.',
    ],
  },
  {
    id: 'medication_records',
    title: 'recording your medication in the app',
    opening: 'The dose card on Today keeps that record for you.',
    steps: [
      'The name, strength and day are under Medication in Settings, and should match what your clinician prescribed. Earlier entries are unaffected by an edit.',
      'The Taken button records an injection and its site, or a tablet. Your history is in the Log tab, where you can correct any entry.',
    ],
  },
  {
    id: 'coach_feedback',
    title: 'a reply that missed the mark',
    opening:
      "I'm sorry, that wasn't what you needed. I choose from written guidance, so I sometimes miss the point.",
    steps: [
      'Try the main thing in a few words, such as "quick lunch ideas" or "sore after exercise".',
      'For anything particular to your own health, your clinician or pharmacist will do better than I can.',
    ],
  },
];
