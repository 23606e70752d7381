/** These replace a topic whose target is withheld by a health flag. */
export const HEALTH_LIMIT_TOPICS = [
  {
    id: 'no_protein_target',
    title: 'eating within a protein limit',
    opening:
      "Protein needs differ from person to person, and with some health conditions extra isn't better. I'll leave the amount to your clinician.",
    steps: [
      'Ask your clinician or a dietitian what daily figure suits you and which foods fit it. You can enter their figure as your target in Settings.',
      'Logging a few ordinary days of meals gives your care team something real to work from.',
      'If your appetite is too small for the plan you were given, tell them, so they can adapt it with you.',
    ],
  },
  {
    id: 'no_water_target',
    title: 'living with a fluid limit',
    opening:
      "Fluid needs differ from person to person, and some health conditions come with a limit. I'll leave the amount to your clinician.",
    steps: [
      'Ask your clinician what daily figure suits you, and whether soup, ice and fruit count towards it. You can enter their figure in Settings.',
      'For a dry mouth, rinsing, brushing your teeth or chewing sugar-free gum can bring some relief.',
      'Ask ahead of time what they want you to do in hot weather or with an upset stomach.',
    ],
    careNote:
      'Contact your clinician promptly about new swelling, unusual thirst or passing much less urine. Breathlessness needs urgent care.',
  },
  {
    id: 'no_calorie_target',
    title: 'looking after yourself without a weight goal',
    opening:
      "Needs differ from person to person, so I'll leave questions of weight and how much to eat to your clinician, who knows your situation.",
    steps: [
      'What I can suggest is a steady rhythm: regular meals, rest, and movement that feels good. A daily check-in shows how your energy and mood respond.',
      'If numbers are on your mind a lot, tell your clinician or someone you trust. You deserve support with that.',
      "Try noting one thing your body let you do today. It's a kinder measure, and a useful one.",
    ],
    actions: ['check_in'],
  },
];
