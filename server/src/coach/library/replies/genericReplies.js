import { GENERAL_CARE_NOTES } from './careNotes.js';
import { resolveTopic } from './healthFlags.js';
import { combineSentences, isUnused, joinSentences, selectVariant } from './passages.js';
import { selectSteps } from './selectSteps.js';

const SCOPE_SENTENCES = [
  'I can help with meals, common side effects, workouts, sleep, motivation and your routine.',
  'Ask me about meal ideas, everyday side effects, starting strength training or getting back on track.',
  'I know most about eating with a small appetite, common side effects, gentle exercise and habits.',
  'Try something like "What can I eat when I feel queasy?" or "Build a short workout".',
];

const SCOPE_WITH_QUESTION = combineSentences(SCOPE_SENTENCES, [
  "What's on your mind?",
  'Where would you like to start?',
  'What would help today?',
]);

const NO_ANSWER_SENTENCES = [
  "I don't have a good answer for that.",
  "That isn't something I have guidance on.",
  "I can't answer that one well, though different words might help.",
];

const NO_ANSWERS = combineSentences(NO_ANSWER_SENTENCES, SCOPE_SENTENCES);

const UNCERTAINTIES = combineSentences(
  [
    "I'm not sure I've understood.",
    'I may have missed your meaning.',
    "I didn't quite follow that.",
    'I only caught part of that.',
  ],
  ['Let me check.', 'Here is my best guess.', 'It may be outside what I know.'],
);

const GREETINGS = combineSentences(
  ['Hello.', 'Hi there.', 'Hello again.', 'Welcome back.'],
  ["It's good to hear from you.", "I'm glad you stopped by.", 'No question is too small.'],
);

const THANKS_RESPONSES = combineSentences(
  ["You're welcome.", 'Any time.', 'Glad to help.', 'My pleasure.'],
  ["You're the one doing the work.", 'Asking is a good habit in itself.', 'Keep whatever is useful.'],
);

const FAREWELLS = combineSentences(
  ['Bye for now.', 'Take care.', 'Until next time.', 'Speak soon.'],
  ['Go gently.', 'Be kind to yourself.', 'Thanks for checking in.'],
);

const ACKNOWLEDGEMENTS = combineSentences(
  ['All right.', 'Understood.', 'Okay.', "That's fine."],
  ['Go at your own pace.', 'One small thing at a time is plenty.', "There's no rush."],
);

const SIGN_OFFS = combineSentences(
  [
    "I'm here whenever you want to talk something through.",
    'Come back whenever you like.',
    'Let me know how it goes.',
    'Ask again any time.',
  ],
  [
    'Good days and hard days are both welcome.',
    'Small questions count too.',
    'Wins are worth sharing as well.',
  ],
);

const PARAGRAPH_VARIANTS = {
  greeting: [GREETINGS, SCOPE_WITH_QUESTION],
  thanks: [THANKS_RESPONSES, SIGN_OFFS],
  farewell: [FAREWELLS, SIGN_OFFS],
  acknowledgement: [ACKNOWLEDGEMENTS, SIGN_OFFS],
  no_answer: [NO_ANSWERS, GENERAL_CARE_NOTES],
};

/** @param {keyof typeof PARAGRAPH_VARIANTS} kind */
export function composeGenericReply(kind, { coachTexts }) {
  return {
    paragraphs: PARAGRAPH_VARIANTS[kind].map((variants) => selectVariant(variants, coachTexts)),
    topicId: kind === 'no_answer' ? null : kind,
  };
}

export function isSmallTalkReply(coachText) {
  return SIGN_OFFS.some((signOff) => coachText.endsWith(signOff));
}

export function formatSuggestion({ title }) {
  return `Are you asking about ${title}?`;
}

/** Asks whether `possibleTopic` is meant and offers a step, since each message counts against a quota. */
export function composeSuggestionReply(possibleTopic, turn) {
  const { coachTexts } = turn;
  const topic = resolveTopic(possibleTopic, turn);
  const [step] = selectSteps(topic, turn);
  return {
    paragraphs: [
      `${selectVariant(UNCERTAINTIES, coachTexts)} ${formatSuggestion(topic)}`,
      step &&
        joinSentences([
          'If so, this may help.',
          isUnused(topic.opening, coachTexts) && topic.opening,
          step.text,
        ]),
      selectVariant(GENERAL_CARE_NOTES, coachTexts),
    ],
    topicId: null,
  };
}
