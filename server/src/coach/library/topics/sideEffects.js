export const SIDE_EFFECT_TOPICS = [
  {
    id: 'side_effects',
    title: 'side effects in general',
    opening:
      'Feeling off makes everything harder. Stomach upsets, headaches and tiredness are the common side effects, and for many people they ease with time.',
    figures: ['symptoms'],
    steps: [
      'Small, slow, plain meals and extra rest help with most of them. Tell me which one bothers you most and I can be more specific.',
      'Record what you feel in the daily check-in. A few weeks of notes make patterns clear to you and your clinician.',
      'On rough days, let targets and workouts wait. Looking after yourself is the plan.',
    ],
    careNote:
      "Contact your clinician about anything that lasts, worsens or worries you, and get urgent care if it's severe.",
    actions: ['check_in'],
  },
  {
    id: 'tiredness',
    title: 'tiredness',
    opening: "Low energy is common, especially early on or when you're eating much less than you used to.",
    figures: ['energy'],
    steps: [
      'Eat something every few hours, even without much hunger, and include some starch such as oats, bread or potatoes.',
      {
        target: 'waterMl',
        text: 'Being short of fluid can feel just like tiredness, so keep a drink nearby.',
      },
      'A few minutes outside in daylight can lift an afternoon slump. If you nap, keep it short.',
      'If a workout is planned, choose the lighter version or rest. Both are sensible.',
    ],
    careNote:
      'If it lasts more than a couple of weeks or gets in the way of daily life, talk to your clinician. Confusion, breathlessness or sudden weakness needs urgent care.',
    actions: ['check_in', 'start_lighter_workout'],
  },
  {
    id: 'headache',
    title: 'headaches',
    opening:
      'Headaches are a common side effect, and long gaps without food or a change in caffeine can add to them.',
    steps: [
      {
        target: 'waterMl',
        text: 'Have a drink and a small snack, then rest your eyes somewhere quiet for a few minutes.',
      },
      'Keep meals, sleep and coffee at regular times. A sudden change in any of them can set one off.',
      'Note each one in a check-in, so you can see whether they follow a pattern.',
    ],
    careNote:
      'Tell your clinician if they keep coming. A sudden, severe headache, or one with vision changes or weakness, needs urgent care.',
    actions: ['add_water', 'check_in'],
  },
  {
    id: 'dizziness',
    title: 'feeling dizzy',
    opening:
      "That's an unsettling feeling. Sit or lie down until it passes, and don't drive or exercise while it lasts.",
    steps: [
      'Get up in stages, with something to hold, and avoid long gaps without food.',
      {
        target: 'waterMl',
        text: "It's easy to drink too little when thirst is quiet, so sip regularly, especially in the heat.",
      },
      'Note when it happens and what you were doing, so your clinician has the details.',
    ],
    careNote:
      "Call your clinician if it comes back, and today if you're treated for diabetes or blood pressure. Fainting, confusion or chest pain needs urgent care.",
    actions: ['check_in', 'add_water'],
  },
  {
    id: 'hair_shedding',
    title: 'hair shedding',
    opening:
      "Shedding hair or brittle nails can be upsetting. Either can follow a few months after a big change in weight or eating, and it's often temporary.",
    steps: [
      {
        target: 'proteinG',
        text: 'Hair and nails need steady nourishment, so keep meals regular, with protein such as eggs, fish or lentils in each.',
      },
      'Be gentle with it for now: loose styles, a wide comb and less heat.',
      'Hair changes slowly. A monthly photo of your parting tells you more than counting strands.',
    ],
    careNote:
      "Do mention it to your clinician, especially if it's patchy or carries on. They can check for other causes.",
    actions: ['log_meal'],
  },
  {
    id: 'loose_skin',
    title: 'changes in your skin and face',
    opening:
      "It's normal to have mixed feelings as your skin or face changes. How skin adapts depends mostly on age, genes and time.",
    steps: [
      "Strength training can't tighten skin, but it supports the muscle underneath, which affects shape and how you feel.",
      'Cheeks can look thinner or older for a while. Moisturiser, sun protection and not smoking look after skin. Be wary of products that claim to firm it.',
      'Keep folds clean and dry. Soft, close-fitting layers stop rubbing when you move.',
    ],
    careNote:
      'If skin gets sore, or the change is getting you down, your clinician can talk through the options.',
    actions: ['start_workout'],
  },
  {
    id: 'feeling_cold',
    title: 'feeling cold',
    opening: "Many people notice the cold more when they're eating less or their body is changing.",
    steps: [
      'Wear thin layers and warm socks, and have regular hot meals such as soup or porridge.',
      'Move for a couple of minutes each hour. Marching on the spot warms hands and feet quickly.',
    ],
    careNote:
      'Mention it to your clinician if it persists or comes with tiredness, and promptly if you have a fever. Cold, clammy skin with shaking or confusion needs urgent care.',
    actions: ['check_in'],
  },
  {
    id: 'dry_mouth',
    title: 'a dry mouth or bad breath',
    opening: "A dry mouth or stale breath often comes with eating less, because there's less saliva about.",
    steps: [
      'Brush your tongue as well as your teeth, and try sugar-free gum after meals.',
      {
        target: 'waterMl',
        text: 'Small, frequent sips help more than an occasional big drink. Keep some water by the bed.',
      },
      'Coffee, alcohol and smoking all dry the mouth further.',
    ],
    careNote:
      "If it carries on, or you're very thirsty, tell your clinician or dentist. Passing hardly any urine needs urgent care.",
    actions: ['add_water'],
  },
  {
    id: 'muscle_cramps',
    title: 'muscle cramps',
    opening: 'Cramps are painful, particularly when they wake you.',
    steps: [
      'Ease the muscle into a stretch and rub it. For a calf, straighten the leg and draw your toes towards you.',
      'A gentle stretch before bed helps some people, as does building up exercise gradually.',
      { target: 'waterMl', text: 'Keep meals and drinks regular, especially on hot or active days.' },
    ],
    careNote:
      "Tell your clinician if they're frequent. A calf that is swollen, hot or red needs urgent care.",
    actions: ['check_in'],
  },
  {
    id: 'hormonal_changes',
    title: 'periods and menopause',
    opening:
      'Hormonal shifts can affect appetite, sleep, energy and water retention, so some weeks really are harder than others.',
    steps: [
      'Note them in your check-ins. If you have periods, compare each week with the same point in your last cycle, and expect hungrier days.',
      'Around menopause, strength training is especially worthwhile for muscle and bone, and a cool bedroom helps with sleep.',
      'On the harder days, regular meals and a lighter workout are enough.',
    ],
    careNote:
      'Bring changes in your cycle, or symptoms that wear you down, to your clinician. Very heavy bleeding or severe pain needs urgent care.',
    actions: ['check_in'],
  },
];
