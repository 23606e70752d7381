export const STRENGTH_TOPICS = [
  {
    id: 'short_workout',
    title: 'a short workout',
    opening: 'Ten minutes and a sturdy chair are enough for a real session.',
    figures: ['strength'],
    steps: [
      'March on the spot for a minute. Then do 8 sit-to-stands, 8 wall push-ups and 10 heel raises. Rest and go round once more, leaving out anything that hurts.',
      'Your plan in Workouts is fitted to your time, equipment and joints, and shows each move as you go.',
      "It's fine to split a session in two. A few minutes in the morning and a few later add up just the same.",
      'For variety, try 8 hip hinges, 10 shoulder-blade squeezes and a slow walk around the room carrying shopping bags.',
    ],
    question: {
      text: 'Do you have the energy for that today?',
      responses: {
        yes: 'Lovely. Move slowly, keep breathing, and finish feeling that you could have done a little more.',
        no: 'Then go lighter. One easy round or a gentle stroll counts, and so does resting when you feel unwell.',
        difficulty:
          'Then keep it gentle today. The lighter version of your plan is made for days like this, and rest is fine too.',
      },
    },
    actions: ['start_workout', 'start_lighter_workout'],
  },
  {
    id: 'starting_strength',
    title: 'starting strength training',
    opening:
      "Strength work is the best way to look after your muscle. You don't need to be fit to begin, and it helps at any age.",
    figures: ['strength'],
    steps: [
      'Try your starter plan on two days this week, with a rest day between. It shows every move, and each has an easier version.',
      'Finish each set feeling you could do two or three more reps. The first few weeks are for learning the moves.',
      'If a whole session feels like a lot, start with standing up from a chair and sitting down slowly, five times.',
    ],
    careNote:
      'If you have a heart condition, an injury or trouble with balance, check with your clinician first.',
    actions: ['start_workout', 'start_lighter_workout'],
  },
  {
    id: 'keeping_muscle',
    title: 'keeping muscle',
    opening: 'When weight comes down, some of it is usually muscle, so this is a good thing to think about.',
    figures: ['strength'],
    steps: [
      'Strength work on two or three days a week gives your body a reason to hold on to it. Short, simple sessions count.',
      {
        target: 'proteinG',
        text: 'Pair your training with some protein at each meal, eaten first while you have room.',
      },
      'Regular meals and sleep matter too. Muscle is hard to keep on very little food.',
      "Notice everyday strength, like stairs and shopping bags. If you're getting weaker, tell your clinician.",
    ],
    actions: ['start_workout', 'log_meal'],
  },
  {
    id: 'workout_schedule',
    title: 'when and how often to exercise',
    opening:
      'Two or three strength sessions a week, of ten to thirty minutes with a day off between, suits most beginners. Gentle movement is fine on any day.',
    figures: ['strength'],
    steps: [
      'Choose the days when you usually feel best and set them in the Planner. You can move them whenever the week changes.',
      'Morning or evening makes little difference. Pick the time you can repeat, away from a big meal.',
      'Rest is when muscle rebuilds. An easy walk or a stretch on those days is plenty.',
    ],
    actions: ['start_workout', 'add_reminder'],
  },
  {
    id: 'missed_workout',
    title: 'missed workouts',
    opening:
      'A missed session, or even a week off, costs very little. Fitness fades much more slowly than people fear.',
    figures: ['strength'],
    steps: [
      'Let it go and do the next one as planned. Squeezing in extra to catch up mostly brings soreness.',
      'After a longer gap, come back with the lighter version of your plan or a shorter walk.',
      'If it keeps happening, the slot may be wrong. Try a shorter session at a different time.',
    ],
    actions: ['start_lighter_workout', 'add_reminder'],
  },
  {
    id: 'progression',
    title: 'making workouts harder',
    opening: 'A good working level is one where the last two reps take effort and still look tidy.',
    steps: [
      'Add reps first. When about 12 feel comfortable in two sessions running, move to the next smallest weight and drop back to 8.',
      'With no extra kit, slow each rep down or add a set.',
      'Rest for a minute or so between sets, or until your breathing has settled.',
      'Change one thing at a time. The player shows what you did last time, so small gains are easy to see.',
    ],
    actions: ['start_workout'],
  },
  {
    id: 'exercise_form',
    title: 'exercise technique',
    opening:
      'Slow and comfortable is the rule for any move. Effort is fine, and sharp pain means the exercise is over.',
    steps: [
      'Tap an exercise in your plan for its picture, cues and an easier version. A smaller range or a lighter load still counts.',
      'For a squat or lunge, use a chair for support. Send your hips back, keep your knees in line with your toes and press through your heels.',
      'For push-ups or a plank, start against a wall with your body in one line. Move to a worktop when that feels easy.',
      'To lift or deadlift, hinge at the hips with a long back, hold the load close and breathe out as you stand.',
      'Rows and curls work the arms, sit-to-stands the legs and glutes, and seated knee raises the core and abs.',
    ],
    actions: ['start_workout', 'start_lighter_workout'],
  },
  {
    id: 'home_equipment',
    title: 'exercising at home',
    opening: "You don't need a gym or any kit. A chair, a wall and your own body cover the basics.",
    steps: [
      'Start with sit-to-stands, wall push-ups and carrying a loaded bag. Your plan only uses the equipment you said you have.',
      "If you buy one thing, make it a resistance band. It's cheap and adds pulling moves, such as rows and pull-aparts.",
      'For dumbbells, choose a size you can lift about ten times with the last two taking effort. A light pair and a medium pair cover most moves, and a backpack of books stands in well.',
    ],
    actions: ['start_workout'],
  },
  {
    id: 'soreness',
    title: 'soreness after exercise',
    opening:
      'Stiff, tender muscles for a day or two are common after new exercise, and it tends to ease as you get used to it.',
    steps: [
      'Keep gently moving with a stroll, easy stretches or a warm shower. Give those muscles a day or two before working them again.',
      "Next time, choose the lighter version or do one set fewer. You don't have to be sore for it to count.",
      'Sleep and regular meals do most of the work of recovery.',
    ],
    careNote:
      'Sharp pain, swelling or soreness beyond a week is one for your clinician. Severe muscle pain with dark urine needs urgent care.',
    actions: ['start_lighter_workout'],
  },
  {
    id: 'workout_variety',
    title: 'varying your workouts',
    opening: 'Wanting a change is a good sign: the routine has become familiar.',
    steps: [
      'Try the exercises in a new order, to music or outdoors, or bring in a similar move, such as a supported lunge. Keep a leg move, a push and a pull in each session.',
      'With Pro, you can swap an exercise or build a new plan in Workouts.',
    ],
    actions: ['start_workout'],
  },
  {
    id: 'muscle_groups',
    title: 'exercises for one part of the body',
    opening:
      'You can strengthen and shape any area with a couple of simple moves, though none can choose where fat goes from.',
    steps: [
      'For arms, chest and shoulders, try wall push-ups, curls and an overhead press. For your back and grip, add band rows and carrying heavy bags. Two sets of 8 to 12, twice a week, is plenty.',
      'For legs, thighs and glutes or bum, try sit-to-stands, bridges and step-ups. For your core and abs, try wall planks and seated knee raises.',
    ],
    actions: ['start_workout'],
  },
  {
    id: 'rest_days',
    title: 'rest days',
    opening:
      'Rest is part of training, since that is when muscle rebuilds. Taking a day or even a week off is fine.',
    steps: [
      "Leave a day between strength sessions for the same muscles, or two if you're still sore or tired. Gentle walking is fine every day.",
      'On a rest day, an easy stroll or a stretch is plenty, and doing nothing is allowed.',
    ],
    actions: ['start_lighter_workout'],
  },
  {
    id: 'strength_results',
    title: 'when exercise starts to show',
    opening:
      'Many people notice everyday things feeling easier within a month or so of regular training. Visible change usually takes several months, and it varies a lot.',
    figures: ['strength'],
    steps: [
      'Judge it by what you can do: more reps, a heavier weight or easier stairs. The player shows what you did last time.',
      'If your strength has stalled, check your sleep, meals and rest days, then change one thing, such as adding a set.',
    ],
    actions: ['start_workout'],
  },
];
