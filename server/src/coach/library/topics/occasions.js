export const OCCASION_TOPICS = [
  {
    id: 'eating_out',
    title: 'eating out',
    opening:
      'You can still enjoy a meal out or a takeaway. The company and the taste matter more than clearing the plate.',
    steps: [
      'Look at the menu beforehand and go for something grilled, baked or steamed, which tends to sit better than fried or creamy dishes.',
      {
        target: 'kcal',
        text: "A starter as a main is often just right. Eat slowly and ask for a box early, so there's no pressure to finish.",
      },
      'For Indian, tandoori dishes or dal are gentler than a creamy curry. For Chinese, Thai or sushi, try broths, steamed dishes or a stir-fry.',
      'For Italian or pizza, tomato sauces and thin bases sit more lightly. For Mexican, try a bowl or soft tacos.',
      'At a fast-food counter or drive-thru, a grilled wrap or a plain burger is easier on the stomach than anything deep-fried.',
    ],
    actions: ['log_meal'],
  },
  {
    id: 'celebrations',
    title: 'celebrations and festive days',
    opening: "Special days are for enjoying, and they're a normal part of a long-term routine.",
    steps: [
      'Eat as usual beforehand, then choose the foods you really look forward to and take your time over them. Rich food may fill you sooner than you expect.',
      {
        target: 'kcal',
        text: 'Have a line ready for second helpings: "That was lovely, I\'m full. Could I take some home?"',
      },
      'Through a busy season, keep one anchor, such as a morning walk, and let the rest flex.',
    ],
    actions: ['check_in'],
  },
  {
    id: 'travel',
    title: 'travel and holidays',
    opening: "Routines loosen when you're away, and that's fine. A couple of anchors are all you need.",
    steps: [
      'Pack familiar snacks for the journey, and keep one habit going, such as a proper breakfast or a daily walk.',
      'Before you go abroad, ask your pharmacist about carrying and storing your medication or pen. The leaflet covers storage too.',
      'At a hotel or cruise buffet, look round first, choose what you really fancy and go gently with rich food.',
      "When you're home, give yourself a few ordinary days before judging anything.",
    ],
    actions: ['add_reminder', 'log_movement'],
  },
  {
    id: 'weekends',
    title: 'weekends',
    opening:
      'Weekends lose the structure that carries you through the week, so they need a looser plan of their own.',
    steps: [
      'Keep the morning the same as a weekday, with breakfast at about the usual time, and leave the rest open.',
      "Plan one active thing that you'd enjoy anyway, such as a market, a park or a swim.",
      'Treat Monday as an ordinary day, with nothing to make up for.',
    ],
    actions: ['add_reminder'],
  },
  {
    id: 'religious_fasting',
    title: 'religious fasts',
    opening: 'A religious fast matters, and it takes some planning alongside this medication.',
    steps: [
      "Talk to your clinician well beforehand about whether it's safe for you and what should make you break it. Most traditions allow for health.",
      "If they're happy for you to go ahead, end each fast slowly with something light. A large, rich meal is likely to sit badly.",
    ],
  },
];
