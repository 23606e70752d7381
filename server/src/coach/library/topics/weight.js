export const WEIGHT_TOPICS = [
  {
    id: 'slow_progress',
    title: 'slow progress',
    opening: 'Flat weeks are a normal part of this, and they can still be frustrating.',
    figures: ['weight'],
    steps: [
      {
        target: 'proteinG',
        text: 'One small step: add yoghurt or eggs to breakfast. It helps look after your muscle, whatever the scale is doing.',
      },
      "Pick one thing that's in your hands this week, such as a short walk after dinner, and judge the week by that.",
      {
        target: 'kcal',
        text: 'Look at your trend across a month or more. Water, salt and digestion can hide a gradual change, so a plateau of a few weeks is common.',
      },
      'Check the quiet basics: sleep, stress and regular meals. When one of them slips, everything else feels harder.',
      'If things stay flat for a month or two, bring it to your clinician. The report in Progress gives you both the full picture.',
    ],
    question: {
      text: 'What has felt easier lately, apart from the scale?',
      expectedWords:
        'walking stairs sleep clothes jeans energy cravings noise snacking knees moving breathing mood portions workouts easier better looser less shoes laces socks bending standing playing kids grandkids climbing lifting dressing chores confidence stronger choices cooking',
      responses: {
        statement:
          "That's real progress, and the scale can't show it. Put it in a check-in note, so it's there to read on the next flat week.",
        no: "That's an honest answer, and a discouraging place to be. Carrying on when you can't see a change takes real effort.",
      },
    },
    actions: ['view_trend', 'log_meal'],
  },
  {
    id: 'weight_fluctuation',
    title: 'ups and downs on the scale',
    target: 'kcal',
    opening:
      'A jump on the scale is unsettling, but from one day to the next it mostly reflects water, salt and digestion.',
    figures: ['weight'],
    steps: [
      "Go by the trend line in Progress, which smooths out single readings, and keep today's meals ordinary. There's nothing to correct.",
      'A salty meal, a hard workout, constipation or a period can each lift the number for a few days.',
      'Weigh in the same conditions each time: same scale, same spot, after the toilet and before breakfast.',
    ],
    careNote:
      'A quick gain with swollen ankles is one to raise with your clinician promptly, and breathlessness needs urgent care.',
    actions: ['view_trend'],
  },
  {
    id: 'regain',
    title: 'weight coming back',
    target: 'kcal',
    opening:
      "Worry about weight coming back is very common. Bodies push back after a loss, and that's biology, not a flaw in you.",
    figures: ['weight'],
    steps: [
      'Choose two habits you could keep in a busy month, such as a regular breakfast and a strength session, and protect those first.',
      'Appetite and some weight often return when treatment eventually ends, so plan for that time with your clinician.',
      'Watch the trend over a month, and agree with your clinician what size of change would be worth a conversation.',
      'If the trend has turned, look with curiosity at what else changed: sleep, stress, appetite or routine. Start with the easiest one.',
    ],
    question: {
      text: 'Which of your habits feels most solid right now?',
      expectedWords: 'walking breakfast logging workouts water protein cooking sleep gym',
      responses: {
        statement:
          "That's a good anchor. On weeks when everything else wobbles, keeping just that one going is enough.",
      },
    },
    actions: ['view_trend'],
  },
  {
    id: 'maintenance',
    title: 'maintaining your weight',
    target: 'kcal',
    opening: "Holding steady is a skill of its own, and it's wise to think about it early.",
    figures: ['weight'],
    steps: [
      'Think of a comfortable range instead of one number, and keep the routines that got you here: regular meals, strength work and an occasional weigh-in.',
      'Book a conversation with your clinician about the long term. Anything to do with your medication is for the two of you to plan.',
      "Without a falling number to cheer you on, a new aim helps: a longer walk, a heavier lift, a trip you've put off.",
    ],
    actions: ['view_trend'],
  },
  {
    id: 'loss_pace',
    title: 'the pace of weight change',
    target: 'kcal',
    opening:
      "Pace varies a great deal between people and from month to month, so I can't predict yours. Gradual and uneven is the usual pattern.",
    figures: ['weight'],
    steps: [
      "Compare month with month on your trend line. Faster isn't better here: a quick loss tends to take more muscle and energy with it.",
      'Set goals around what you do, such as two strength sessions a week, instead of a number by a date.',
      'The first weeks often move quickest, as some of that change is water. A slower stretch afterwards is common.',
    ],
    careNote:
      'If your weight is falling quickly for several weeks, or you feel weak or struggle to eat, tell your clinician.',
    actions: ['view_trend'],
  },
  {
    id: 'weighing',
    title: 'weighing habits',
    target: 'kcal',
    opening:
      'Daily and weekly weigh-ins both work. The right rhythm is the one that informs you without setting your mood for the day.',
    steps: [
      'Pick one time, ideally in the morning after the toilet, and read the trend line instead of the single number.',
      'If checking has started to feel obsessive or anxious, put the scale in a cupboard. A weekly or monthly weigh-in is plenty.',
      'Body fat readings on smart scales swing with hydration, so treat them as a rough guide at most.',
    ],
    question: {
      text: 'Does the number tend to affect your mood?',
      responses: {
        yes: "That's very common, and a good reason to weigh less often. If it starts to affect how you eat, tell your clinician.",
        no: 'Good. Then weigh as often as suits you, and let the trend do the interpreting.',
      },
    },
    actions: ['view_trend'],
  },
  {
    id: 'other_measures',
    title: 'progress beyond the scale',
    opening: "The scale tells only a small part of the story, so it's a good idea to watch other things too.",
    figures: ['strength'],
    steps: [
      'Choose two everyday markers, such as how the stairs feel and how you sleep, and note them in a check-in once a week.',
      "Your workouts are a record too. More reps, or the same reps with less effort, is strength you've built.",
      {
        target: 'kcal',
        text: 'Once a month, measure your waist or take a photo in the same clothes and light. Inches and weight often change at different times.',
      },
    ],
    actions: ['check_in'],
  },
  {
    id: 'weight_goal',
    title: 'weight goals',
    target: 'kcal',
    opening:
      'A weight that suits you depends on your health and history, so a goal is best agreed with your clinician. The habits are where I can help.',
    figures: ['weight'],
    steps: [
      'Keep to plain basics: regular meals, a walk on most days, strength work twice a week and a steady bedtime. Start with whichever is easiest.',
      "BMI is a rough screening number that can't see muscle or how you feel. A near milestone is often more useful than a distant ideal.",
    ],
    actions: ['view_trend', 'start_workout'],
  },
  {
    id: 'metabolism',
    title: 'metabolism',
    target: 'kcal',
    opening:
      "A smaller body uses a little less energy, but metabolism doesn't break or lock into a starvation mode, and no food boosts it by much.",
    steps: [
      'What you can influence is muscle and daily movement: strength work twice a week, regular walks and regular meals.',
      'If you feel unusually cold, tired or weak, mention it to your clinician.',
    ],
    actions: ['start_workout'],
  },
];
