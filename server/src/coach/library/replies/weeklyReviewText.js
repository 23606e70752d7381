import { combineSentences } from './passages.js';

export const INTRODUCTIONS = combineSentences(
  [
    "Let's look back together.",
    "Let's take stock.",
    'Time for a look back.',
    "Let's see how things have gone.",
  ],
  ['This is for noticing, not marking.', 'There are no grades here.', 'Every week has something to teach.'],
);

export const NO_FIGURES_NOTE = "I have no figures from your logs, so we'll go by how the week felt.";

export const FOCUS_PREFIXES = combineSentences(
  [
    'Think of one thing that went well and one that was hard.',
    'Ask yourself what helped and what got in the way.',
    'Notice which day felt best, and why.',
    'Give yourself credit for one thing first.',
  ],
  [
    'A good focus for next week could be',
    'For the week ahead, you could try',
    'Then consider one small focus:',
  ],
);

export const SUCCESS_QUESTIONS = combineSentences(
  [
    'First of three questions.',
    'The good part comes first.',
    "We'll start on the bright side.",
    'Three short questions follow.',
  ],
  ['What went well this week, however small?', 'What went well for you?', 'Looking back, what went well?'],
);

export const SUCCESS_RESPONSES = [
  "That's worth noticing. Whatever made it possible, see if you can set next week up the same way.",
  'Give yourself credit for that. What went well once is the easiest thing to repeat.',
  'That counts. It helps to remember what made it work.',
];

export const NO_SUCCESS_RESPONSES = [
  "Thanks for being honest. Whatever the week held, you're here looking back at it, and that counts.",
  'Thanks for telling me how it was. Getting through a week is worth something in itself.',
  "That's an honest answer. Most weeks are a mixture.",
];

export const DIFFICULTY_QUESTIONS = [
  'Now the other side: what was hard this week?',
  'Next, what was hard or got in the way?',
  'And what was hard about the week?',
];

export const DIFFICULTY_RESPONSES = [
  'Thanks for being open about that. Naming the hard part makes it easier to plan around.',
  'That would make a week harder for anyone.',
  "That's a real obstacle, and it's useful to have spotted it.",
];

export const NO_DIFFICULTY_RESPONSES = [
  "That's fine. If nothing stands out, there's nothing to fix.",
  'All right. A week without a big obstacle is a good one to build on.',
  'Then we can go straight to the week ahead.',
];

export const FOCUS_QUESTIONS = [
  'Shall we make that your one focus for next week, or would you choose another?',
  'Does that suit you as one focus for next week, or is there a better one?',
  'Is that your one focus for next week, or do you have your own?',
];

export const FOCUS_RESPONSES = [
  "That's your focus, then. Decide when and where it happens, and let everything else simply tick along.",
  'Good, one focus is plenty. Make it small enough to manage on your busiest day.',
  "That's settled. Tie it to something you already do each day.",
];

export const NO_FOCUS_RESPONSES = [
  "That's fine. Keeping things as they are is a plan too, and you can pick a focus whenever one comes to mind.",
  'No need to decide now. See what the first days of the week bring.',
  'We can leave it open. A steady week is a good week.',
];

export const CONCLUSIONS = [
  "That's your review done. A reminder can keep it in view, and we can look back again next week.",
  'Your review is finished. Thanks for taking the time, and come back next week to see how it went.',
  "We're done for this week. Go gently, and look back with me again in seven days.",
];
