export const PROGRESS_TOPICS = [
  {
    id: 'daily_figures',
    title: 'what you have logged',
    opening: "Your entries stay on your phone, so I can't see today's totals.",
    figures: ['proteinG', 'waterMl', 'kcal', 'moveMin', 'strength'],
    steps: [
      "Today shows what you've logged so far against each of your targets, and Progress shows your week day by day.",
      'To see the entries behind a total, open the Log tab and choose the day.',
    ],
    actions: ['log_meal', 'add_water'],
  },
  {
    id: 'weight_figures',
    title: 'your weight so far',
    target: 'kcal',
    opening: "Your weigh-ins stay on your phone, so I can't see your weight or your total change.",
    figures: ['weight'],
    steps: [
      "Open Progress to see your change since you started, your weekly rate and, if you've set a goal, how far away it is.",
      'If the total looks wrong, check your start weight under Profile in Settings.',
    ],
    actions: ['view_trend'],
  },
  {
    id: 'time_to_goal',
    title: 'how long a goal might take',
    target: 'kcal',
    opening:
      "It's natural to want a date, but any I gave you would be a guess. Pace differs between people, and it usually slows along the way.",
    figures: ['weight'],
    steps: [
      'Progress shows your recent weekly rate, and your clinician can say what is realistic for you. Meanwhile, aim for the next small milestone and look again each month.',
      'With an event ahead, such as a wedding or holiday, plan what you will do each week until then. Rushing tends to cost muscle and energy.',
    ],
    actions: ['view_trend'],
  },
  {
    id: 'belly_fat',
    title: 'fat in one area',
    target: 'kcal',
    opening:
      'No exercise or food can choose where fat goes from, belly included. The order is mostly down to genes, age and hormones.',
    steps: [
      'Whole-body strength work twice a week, regular walks and decent sleep are the best use of your effort. A monthly waist measurement can show what the mirror misses.',
      'Core moves, such as wall planks and seated knee raises, strengthen the muscle underneath and help your posture.',
    ],
    actions: ['start_workout', 'view_trend'],
  },
  {
    id: 'next_focus',
    title: 'what to focus on',
    opening: 'One thing at a time is the right way to go about it.',
    figures: ['focus'],
    steps: [
      "As a rule, a good order is regular meals, then a short daily walk, then two strength sessions a week. Take the first that isn't happening yet, and make it this week's only job.",
      'Make your focus small enough for your busiest day, and decide now when and where it happens.',
    ],
    actions: ['add_reminder', 'check_in'],
  },
  {
    id: 'no_effect_yet',
    title: 'not noticing an effect yet',
    opening:
      'Some people notice a quieter appetite within days, and for others it takes weeks or months. Side effects, or a lack of them, are no measure of how it is going.',
    steps: [
      'Rate your appetite in the daily check-in, as a gradual change is easy to miss. If little has shifted by your next appointment, show your clinician.',
      'Use this stretch to settle into regular, satisfying meals and a daily walk.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'non_scale_victory',
    title: 'a win beyond the scale',
    target: 'kcal',
    opening: "What a lovely moment, and thank you for sharing it. That's a change no scale can show.",
    steps: [
      "Write down how it felt in today's check-in, while it's fresh. It will be good to read in a slow week.",
      'Keep a running list of moments like this one, and share it with someone who will be glad for you.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'changing_sizes',
    title: 'clothes while your size changes',
    target: 'kcal',
    opening: "Being between sizes can be cheering and awkward at once, and it needn't be expensive.",
    steps: [
      'Buy just a few things that fit now, second-hand if you can. Belts, wrap styles and stretchy waists last through several sizes.',
      'Have a favourite piece taken in, and sell or swap the rest when you feel ready.',
    ],
  },
];
