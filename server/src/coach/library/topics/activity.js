export const ACTIVITY_TOPICS = [
  {
    id: 'walking',
    title: 'walking',
    opening:
      'Walking is one of the best things you can do for your heart, mood and digestion, and short walks count.',
    figures: ['moveMin'],
    steps: [
      'Start from what you do now and add about five minutes. Just after a meal is a good time.',
      "There's no magic number for how many steps to aim for. A few more than your usual, at a pace where you can talk, is a good goal.",
      "Walking alone isn't quite enough for keeping muscle, so pair it with two short strength sessions a week, with or without weights.",
      'A podcast, a friend or an errand makes it much easier to get out of the door.',
    ],
    question: {
      text: 'Where could a short walk fit into your day?',
      expectedWords: 'meal lunch dinner breakfast morning evening work weekend school',
      responses: {
        statement:
          "That sounds like a good slot. Try it three times this week, and leave your shoes where you'll see them.",
      },
    },
    actions: ['log_movement', 'add_reminder'],
  },
  {
    id: 'cardio',
    title: 'cardio and other activities',
    opening: 'Anything that gets you a little warm and that you enjoy is good exercise.',
    figures: ['moveMin'],
    steps: [
      'Swimming, cycling, dancing and brisk walking all raise your heart rate and are kind to joints. Begin with ten minutes at a talking pace.',
      'Cardio looks after your heart, and strength work with weights or bands looks after your muscle. A little of each is ideal.',
      'For running, jogging or HIIT, alternate short efforts with easy minutes and build over weeks. Check with your clinician before starting anything intense.',
    ],
    actions: ['log_movement'],
  },
  {
    id: 'everyday_movement',
    title: 'moving more through the day',
    opening: 'Movement counts in any size, indoors or out. A few minutes here and there add up.',
    figures: ['moveMin'],
    steps: [
      'If you sit a lot, get up once an hour for a few sit-to-stands, heel raises or push-ups against the desk.',
      'When rain or winter keeps you indoors, march through an advert break, climb the stairs or dance to a couple of songs.',
      'Housework and gardening count too. You can log them as movement.',
    ],
    actions: ['log_movement', 'add_reminder'],
  },
  {
    id: 'stretching',
    title: 'stretching and warming up',
    opening: "Gentle stretching feels good, and it's a fine choice on a low-energy day.",
    steps: [
      'After a workout or a long sit, stretch your calves, the front of your hips and your chest. Hold each for a few slow breaths, short of pain.',
      'To warm up, march on the spot and roll your shoulders for two minutes.',
      'Yoga, Pilates and tai chi are good for balance, posture and flexibility, and they count as movement. Chair versions work well.',
    ],
    actions: ['log_movement'],
  },
  {
    id: 'limited_mobility',
    title: 'exercising with sore joints or limited mobility',
    opening:
      "Exercise should fit the body you have. There's nearly always a version that works, seated or standing, with no need to get on the floor.",
    steps: [
      'Mark anything sore or difficult under Workout preferences in Settings, and your plan will leave out the moves that clash. Stay within a range that feels comfortable.',
      'For knees, hips or feet, try standing up from a higher seat, seated leg raises, cycling or exercising in a pool.',
      "Sitting in a chair or wheelchair, you can march, row with a band and do arm curls. That's a real workout.",
      'For a back, shoulder or wrist, keep loads light and close to you, and leave out anything that pinches.',
    ],
    careNote:
      'Never push through sharp pain. New, swollen or worsening joints are worth showing to your clinician or a physiotherapist.',
    actions: ['start_lighter_workout'],
  },
  {
    id: 'exercise_reluctance',
    title: 'getting yourself to exercise',
    opening: "Plenty of people don't love exercise. The wish to do it usually turns up after you start.",
    steps: [
      'Agree with yourself on five minutes and nothing further unless you fancy it. Whatever happens next, it counts.',
      'Pair it with something you like, such as a programme, a playlist or a friend.',
      'Try a different kind. Dancing, swimming and gardening are all exercise.',
    ],
    question: {
      text: "Is there any kind of movement you've ever enjoyed?",
      expectedWords: 'walking swimming dancing cycling yoga gardening tennis hiking',
      responses: {
        statement: 'Start there. A small version of something you like will outlast the perfect plan.',
      },
    },
    actions: ['start_lighter_workout', 'log_movement'],
  },
  {
    id: 'gym_nerves',
    title: 'feeling self-conscious when exercising',
    opening:
      'Feeling on show is very common, and you have as much right to be there as anyone. Most people are busy thinking about themselves.',
    steps: [
      'Go at a quiet time with a plan of just three moves, or bring a friend. Staff will show you the machines if you ask, and a session or two with a personal trainer can build confidence.',
      'Practise at home first, so the moves feel familiar. Staying with home workouts is a good option too.',
    ],
    actions: ['start_workout'],
  },
  {
    id: 'workout_fuel',
    title: 'eating around exercise',
    opening: 'A little fuel makes exercise feel better, and with slower digestion the timing matters.',
    steps: [
      'Have something light an hour or two before, such as a banana or toast. Afterwards, your next meal or a yoghurt is all you need.',
      {
        target: 'proteinG',
        text: "After training, some protein at your next meal helps you recover. Milk or a shake is easy if you aren't hungry.",
      },
      'If you feel shaky or light-headed, sit down and rest. Tell your clinician if it happens again.',
    ],
    actions: ['log_meal', 'start_workout'],
  },
  {
    id: 'low_energy_workout',
    title: 'exercising on a low day',
    opening: 'Some days call for less, and adjusting is part of training well.',
    figures: ['energy'],
    steps: [
      "If you're only a bit flat, try the lighter version of your plan or a slow stroll, and decide after five minutes whether to go on.",
      'Plan your main sessions for the days you usually feel best. The Planner lets you move them.',
    ],
    careNote:
      "Rest if you're dizzy, feverish, being sick or have hardly eaten, and tell your clinician if that keeps happening. Chest pain, fainting or unusual breathlessness needs urgent care.",
    actions: ['start_lighter_workout', 'check_in'],
  },
  {
    id: 'bad_weather',
    title: 'moving when the weather is against you',
    opening: 'Heat, rain and dark evenings are all good reasons to move indoors instead.',
    steps: [
      'Do your workout at home, march or dance through a few songs, or walk round a shopping centre or pool. It all counts as movement.',
      "When it's hot, go out early or late, keep to the shade and slow down. Head inside if you feel light-headed.",
    ],
    actions: ['start_workout', 'log_movement'],
  },
  {
    id: 'partial_workout',
    title: 'doing part of a workout',
    opening: "Whatever you managed counts. Finishing a session early when you're worn out is good judgement.",
    steps: [
      'Next time, choose the lighter version, rest for longer between sets or use the easier option shown with each exercise.',
      'Stay at that level until it feels comfortable. Stamina builds over weeks.',
    ],
    careNote: 'If chest pain, faintness or unusual breathlessness stopped you, get urgent care.',
    actions: ['start_lighter_workout'],
  },
  {
    id: 'chafing',
    title: 'rubbing and blisters',
    opening: 'Rubbing is a common nuisance when you start moving more, and it can usually be prevented.',
    steps: [
      'Wear close-fitting shorts or leggings and well-fitting socks, and put a barrier balm where it rubs. Let sore skin heal first, keeping it clean and dry.',
      'Change out of damp clothes soon after you finish, and try shorter outings for a while.',
    ],
    careNote:
      'Show broken, weeping or spreading red skin to a pharmacist or your clinician, and promptly if you have diabetes.',
  },
  {
    id: 'running',
    title: 'starting to run',
    opening:
      "Running is open to most people who build up gently, and it's equally fine to decide that walking suits you better.",
    figures: ['moveMin'],
    steps: [
      'Once a brisk half-hour walk feels comfortable, mix in one minute of slow jogging with two of walking, on three days a week with rest between. Repeat any week that felt hard, and go back a few after a break.',
      'Go slowly enough to talk. Cushioned shoes, and grass or a track, are kinder to shins and knees.',
      'For a 5k, a parkrun or a longer race, allow more weeks than the plan says. Walking part of it still counts.',
    ],
    careNote: 'Check with your clinician first if you have heart or joint trouble.',
    actions: ['log_movement'],
  },
  {
    id: 'what_counts',
    title: 'what counts as exercise',
    opening: 'Yes, it counts. Anything that gets you moving does, whether it is sport, work or chores.',
    figures: ['moveMin'],
    steps: [
      'If it leaves you warm and breathing faster, think of it as cardio, and log the active minutes as movement.',
      'It counts as strength work when your muscles tire within a minute or so, as with digging, lifting or Pilates. Otherwise, keep two short strength sessions a week alongside it.',
    ],
    actions: ['log_movement'],
  },
  {
    id: 'comparing_exercise',
    title: 'choosing between kinds of exercise',
    opening: "Each has its place, and the better one is the one you'll keep doing.",
    steps: [
      "Strength work looks after your muscle, and cardio looks after your heart, so keep a little of both. If you do them on one day, put the weights first, while you're fresh.",
      'Between two similar activities, go by enjoyment and comfort. Swimming, cycling and the cross trainer are the easiest on joints.',
    ],
    actions: ['start_workout', 'log_movement'],
  },
  {
    id: 'exercise_intensity',
    title: 'how hard to work',
    opening:
      'Effort makes most people warm, pink, sweaty and puffed, and that should settle within a few minutes of resting.',
    steps: [
      'Talking is a simpler guide than heart rate zones: aim for a pace where you can chat but not sing. To build stamina, stay there, add a few minutes each week and take hills or stairs slowly.',
      'For a stitch, slow to a walk and breathe out fully. Next time, start gently and leave longer after eating.',
    ],
    careNote: "Chest pain, faintness, or breathlessness that is unusual or doesn't settle needs urgent care.",
    actions: ['log_movement'],
  },
  {
    id: 'exercise_gear',
    title: 'kit for exercise',
    opening: 'You need very little, and comfort matters more than the brand or the price.',
    steps: [
      "Start with cushioned shoes that have a thumb's width at the toe, and replace them when the tread wears flat. Borrow or try any other gear before you buy it.",
      'A fitted sports bra, snug leggings and, on a bike saddle, padded shorts all make moving more comfortable.',
      'Poles add support on walks. A weighted vest or ankle weights are optional, so start light and stop if a joint complains.',
    ],
  },
  {
    id: 'balance',
    title: 'balance',
    opening: 'Balance can be trained at any age, and a few minutes a day is enough to start.',
    steps: [
      'Holding a worktop, stand on one leg for a few breaths, then walk heel to toe along it. Slow sit-to-stands and tai chi help too.',
      'As it gets easier, use one fingertip for support. Keep the floor clear and something solid within reach.',
    ],
    careNote: 'If you have fallen or are newly unsteady, talk to your clinician first.',
    actions: ['start_lighter_workout'],
  },
];
