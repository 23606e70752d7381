export const TREATMENT_TOPICS = [
  {
    id: 'getting_started',
    title: 'the first weeks',
    opening:
      'Starting out can bring hope and nerves together. The first weeks are for learning how your body responds.',
    steps: [
      'Eat regularly and slowly, and keep some plain food in for queasy days.',
      'Do a quick daily check-in. It builds a record of appetite and side effects for your next appointment.',
      "Read the leaflet, and save your clinic's number in case you have questions.",
      'Add one habit at a time. A short daily walk is a good first one.',
    ],
    question: {
      text: 'What are you most unsure about?',
      responses: {
        statement:
          "That's a natural thing to wonder about. Note it down for your clinician, and take the rest a day at a time.",
      },
    },
    actions: ['check_in', 'add_reminder'],
  },
  {
    id: 'injection_nerves',
    title: 'injection nerves',
    opening: 'Nerves about injecting are very common, and for many people they fade with practice.',
    steps: [
      'Make it a calm ritual: sit down, lay everything out, put on a song you like and breathe out slowly. Company can help too.',
      'Ask a nurse or pharmacist to go through it with you. They help nervous people every week.',
      'Plan something pleasant to look forward to afterwards.',
    ],
    careNote: 'If fear makes you put it off or feel faint, tell your clinician. They can help.',
  },
  {
    id: 'injection_site',
    title: 'injection sites',
    opening:
      'The usual areas are the stomach, the front of the thigh and the upper arm. A little tenderness, itching or bruising there is common.',
    steps: [
      "Choose a new spot each time, as your leaflet shows, away from sore skin. Record the site when you log, and you'll see when each was last used.",
      'For a sting, itch or bruise, a cool cloth and loose clothing can soothe it. Try not to rub.',
      'If it often hurts, ask a nurse or pharmacist to watch your technique.',
    ],
    careNote:
      'Contact your clinician if redness spreads, feels hot or lasts. Swelling of the face or throat, or trouble breathing, needs urgent care: call your emergency number.',
    actions: ['check_in'],
  },
  {
    id: 'injection_day',
    title: 'planning around injection day',
    opening:
      "Many people find that the day or two after an injection feel different, so it's sensible to plan for them.",
    steps: [
      'Keep meals plain around then, and have easy food ready, such as soup, yoghurt or toast.',
      'Where you can, put harder workouts and big meals out later in your week.',
      'Check in daily for a few weeks to learn your own pattern.',
    ],
    actions: ['check_in', 'start_lighter_workout'],
  },
  {
    id: 'tablet_routine',
    title: 'a daily tablet routine',
    opening:
      "Some tablets need a wait before food or drink and others don't, so your leaflet or pharmacist is the guide.",
    steps: [
      'If yours has a wait, enter it in your schedule, under Medication in Settings, and Today will count it down for you.',
      'Fill the gap with something you do anyway, such as showering or walking the dog, and have breakfast ready for afterwards.',
    ],
    actions: ['add_reminder'],
  },
  {
    id: 'medication_questions',
    title: 'your medication',
    opening:
      "GLP-1 medicines act on appetite and slow the stomach's emptying, but the details differ by product, so I leave those to the professionals.",
    steps: [
      'A pharmacist can usually answer a question the same day. Decisions about your treatment belong with your clinician.',
      'Your leaflet says how to store it, in or out of the fridge, and how to dispose of used needles.',
    ],
    careNote:
      "If you've noticed a new or worrying symptom, contact your clinician, or get urgent care if it's severe.",
  },
  {
    id: 'supplements',
    title: 'vitamins and supplements',
    opening:
      "It's sensible to wonder about that when you're eating less, but I don't advise on supplements. What's right depends on your health and medicines.",
    steps: [
      'Ask your clinician or pharmacist, and bring a list of anything you already use.',
      'A few days of logged meals will help them see whether anything is missing.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'appointments',
    title: 'preparing for an appointment',
    opening: 'Appointments go quickly, so a little preparation helps you get what you need.',
    figures: ['symptoms'],
    steps: [
      "Write down three questions and lead with the one that matters most. For example: is my progress as you'd expect, what could ease my side effects, and are any checks due?",
      "Bring the clinician report from Progress. It's a short PDF of your medication history, weight, side effects and habits that you can show or share.",
      "Say how things affect your daily life, including the awkward parts. If you don't feel listened to, it's fine to ask again or bring someone.",
    ],
    actions: ['view_trend', 'check_in'],
  },
  {
    id: 'cost',
    title: 'cost and supply',
    opening: 'Worrying about cost or supply is stressful, and a lot of people are in the same position.',
    steps: [
      'Tell your clinician and pharmacist early, before it becomes a gap. They may know of support schemes or help with an insurance appeal.',
      'Stick to licensed pharmacies. Unusually cheap offers online can be fake.',
      "The habits you're building cost little, and they stay yours whatever happens.",
    ],
  },
  {
    id: 'treatment_length',
    title: 'the long term',
    opening:
      "Many people wonder about that, and it's fine to have mixed feelings. The answer differs from person to person, so I can't give you one.",
    steps: [
      'Raise it at your next appointment: what does the long-term plan look like, and when will we review it? Say what worries you about it too.',
      'Whatever you decide together, regular meals, strength work and sleep will serve you well.',
    ],
  },
  {
    id: 'storing_medication',
    title: 'storing and carrying your medication',
    opening:
      'Storage rules differ by product, so your leaflet has the last word on temperatures and on how long it can be out of the fridge.',
    steps: [
      'The usual place is in the box, on a middle shelf of the fridge, away from children. Ask a pharmacist about any pen that was left out, hot or frozen.',
      'When you travel or fly, carry pens and needles in hand luggage with the pharmacy label, in a cool bag but not touching the ice pack. Airport security is used to them, and a clinic letter helps abroad.',
    ],
  },
  {
    id: 'used_needles',
    title: 'sharps disposal',
    opening: 'Anything with a needle belongs in a sharps bin, never the household rubbish or recycling.',
    steps: [
      "Your pharmacy can tell you where to get one and where to return it when it's full, as this varies by area.",
      'Away from home, take a travel-size container and bring it back with you.',
    ],
  },
  {
    id: 'injection_technique',
    title: 'handling the device',
    opening:
      'Devices differ, so the instructions in your box are the guide to cleaning and pinching the skin, air bubbles and drips.',
    steps: [
      'If anything is unclear or fiddly, ask a pharmacist or nurse to watch you once. They can also check anything that seems faulty.',
      'Find a clean, private spot, wash your hands and sit down, so that nothing is rushed.',
    ],
  },
];
