export const GENERAL_HEALTH_TOPICS = [
  {
    id: 'safety_worries',
    title: 'worries about risks',
    opening:
      "It's natural to feel uneasy, especially after an alarming story. Headlines rarely say how common something is, or whether it applies to you.",
    steps: [
      'Write down what worries you and bring it to your clinician or pharmacist, who can weigh it against your own history.',
      "The leaflet lists the warning signs to look out for. It's a steadier source than late-night scrolling.",
    ],
    careNote:
      'Severe or lasting stomach pain, yellow skin or eyes, sudden vision loss or a swollen face or throat all need urgent care.',
  },
  {
    id: 'other_conditions',
    title: 'managing another condition as well',
    opening:
      "With diabetes, blood pressure or another condition in the picture, your clinician's plan comes before any general advice from me.",
    steps: [
      "Tell them about changes in your eating, weight or activity, and ask which readings they'd like you to keep an eye on.",
      'Regular meals and a gentle walk afterwards suit many people. Check with them before any big change.',
    ],
    careNote:
      'If your readings are outside the range you were given, contact your care team, and get urgent care if you feel very unwell.',
  },
  {
    id: 'intimacy',
    title: 'relationships and intimacy',
    opening:
      'Changes in your body, energy and routines can affect desire and relationships, in either direction. Plenty of people notice it.',
    steps: [
      'If you have a partner, choose a calm moment to say what has changed for you. They may be unsure what it means.',
      'If meals were your time together, find a new shared ritual, such as an evening walk.',
    ],
    careNote:
      "If a change in desire bothers you, it's a perfectly ordinary thing to raise with your clinician.",
  },
  {
    id: 'smoking',
    title: 'smoking and vaping',
    opening:
      "Stopping smoking is one of the best things you can do for your health, and it's fair to find two changes at once a lot.",
    steps: [
      "Ask your clinician or pharmacist about stop-smoking support, for vaping too. It's much easier with help.",
      'Notice the moments when you usually reach for one, and have something else ready, such as a short walk.',
    ],
  },
  {
    id: 'minor_illness',
    title: 'having a cold or a bug',
    opening: "I'm sorry you're under the weather. Rest comes first, and workouts and targets can wait.",
    steps: [
      'Have small, easy things such as soup, toast or yoghurt. Once you feel better, come back with a stroll or the lighter version of your plan.',
      'Ask a pharmacist before using cold remedies, and tell them about your medication.',
    ],
    careNote:
      "Call your clinician if you can hardly eat or aren't improving. Trouble breathing, confusion or being unable to drink needs urgent care.",
    actions: ['check_in'],
  },
  {
    id: 'dry_skin',
    title: 'dry or sensitive skin',
    opening:
      "Skin that's dry, itchy or unusually sensitive is wearing, though I can't tell what's behind it.",
    steps: [
      'Keep showers short and warm, use a plain, unscented moisturiser afterwards, and wear soft, loose clothes.',
      'Note when it began and anything new around then, such as a soap or a food.',
    ],
    careNote:
      'Tell your clinician if it lasts. A spreading rash, yellow skin or eyes, or a swollen face needs urgent care.',
    actions: ['check_in'],
  },
  {
    id: 'health_news',
    title: 'good news about your health',
    opening: "That's wonderful news, and a kind of progress that matters a great deal.",
    steps: [
      'Write the result in a check-in note, along with the habits you think helped.',
      'Keep up your usual checks, so your clinician can go on fitting your care to you.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'other_symptom',
    title: 'a symptom that I have no guidance on',
    opening:
      "I'm sorry that's bothering you. It's outside the everyday side effects that I cover, and I can't tell what's behind it.",
    steps: [
      'Note when it began, how often it comes and anything that sets it off, and tell your clinician or pharmacist soon.',
      'Recording it in your check-ins will give them the pattern.',
    ],
    careNote: 'If it is sudden, severe or getting worse, get urgent care.',
    actions: ['check_in'],
  },
];
