import { isTopicWithheld, resolveTopic } from './healthFlags.js';
import { composeMissedDayParagraphs, mentionsMissedDay, MISSED_DAY_TOPIC_ID } from './missedDayReply.js';
import { isUnused, joinSentences, selectVariant } from './passages.js';
import { selectSteps } from './selectSteps.js';
import * as reviewText from './weeklyReviewText.js';
import { describeFigure } from '../summary/describeFigure.js';
import { filterActions, isTargetWithheld } from '../summary/targets.js';
import { selectWeeklyFocus } from '../summary/weeklyFocus.js';

const OVERVIEW_FIGURES = ['logging', 'weight'];
const HABIT_FIGURES = ['proteinG', 'waterMl', 'moveMin', 'strength', 'symptoms'];
const EXIT_INTENTS = ['request', 'more', 'cancel'];
const EMPTY_ANSWER_INTENTS = ['no', 'unsure'];

function createReviewReply(paragraphs, actions = []) {
  return { paragraphs, actions, topicId: 'weekly_review', isScripted: true };
}

function describeFigures(figures, summary) {
  return joinSentences(
    figures
      .filter((figure) => !isTargetWithheld(summary, figure))
      .map((figure) => describeFigure(figure, summary)),
  );
}

/** Gives the figures, then the first question for Pro, or a suggested focus that ends the review. */
export function startWeeklyReview({ summary, isPro, coachTexts }) {
  const overview = describeFigures(OVERVIEW_FIGURES, summary);
  const habits = describeFigures(HABIT_FIGURES, summary);
  const introduction = joinSentences([
    selectVariant(reviewText.INTRODUCTIONS, coachTexts),
    overview || habits ? overview : reviewText.NO_FIGURES_NOTE,
  ]);
  const newHabits = isUnused(habits, coachTexts) ? habits : null;
  if (isPro) {
    return createReviewReply([
      introduction,
      newHabits,
      selectVariant(reviewText.SUCCESS_QUESTIONS, coachTexts),
    ]);
  }
  const focus = selectWeeklyFocus(summary);
  const suggestion = `${selectVariant(reviewText.FOCUS_PREFIXES, coachTexts)} ${focus.text}.`;
  return createReviewReply([introduction, newHabits, suggestion], focus.actions);
}

function composeTopicAdvice(turn) {
  if (!turn.topic) {
    return null;
  }
  const topic = resolveTopic(turn.topic, turn);
  const [step] = selectSteps(topic, turn);
  return joinSentences([step?.text, isUnused(topic.careNote, turn.coachTexts) && topic.careNote]);
}

/** An answer about a withheld topic is not endorsed; the opening of its replacement says why. */
function selectResponse(responses, turn) {
  const { topic, coachTexts } = turn;
  const variants = isTopicWithheld(topic, turn)
    ? [resolveTopic(topic, turn).opening, ...reviewText.NO_SUCCESS_RESPONSES]
    : responses;
  return selectVariant(variants, coachTexts);
}

function respondToSuccess(turn) {
  const { intent, topic, coachTexts } = turn;
  const hasSuccess = ![...EMPTY_ANSWER_INTENTS, 'difficulty'].includes(intent) && topic?.rank !== 'priority';
  return createReviewReply([
    selectResponse(hasSuccess ? reviewText.SUCCESS_RESPONSES : reviewText.NO_SUCCESS_RESPONSES, turn),
    hasSuccess ? null : composeTopicAdvice(turn),
    selectVariant(reviewText.DIFFICULTY_QUESTIONS, coachTexts),
  ]);
}

function respondToDifficulty(turn) {
  const { intent, topic, summary, coachTexts } = turn;
  const hasDifficulty = Boolean(topic) || !EMPTY_ANSWER_INTENTS.includes(intent);
  return createReviewReply([
    selectVariant(
      hasDifficulty ? reviewText.DIFFICULTY_RESPONSES : reviewText.NO_DIFFICULTY_RESPONSES,
      coachTexts,
    ),
    composeTopicAdvice(turn),
    `Looking ahead, I'd suggest ${selectWeeklyFocus(summary).text}. ${selectVariant(reviewText.FOCUS_QUESTIONS, coachTexts)}`,
  ]);
}

function respondToFocus(turn) {
  const { intent, topic, summary, coachTexts } = turn;
  const hasFocus = Boolean(topic) || !EMPTY_ANSWER_INTENTS.includes(intent);
  const responses = hasFocus ? reviewText.FOCUS_RESPONSES : reviewText.NO_FOCUS_RESPONSES;
  const response = selectResponse(responses, turn);
  const { actions } = topic ? resolveTopic(topic, turn) : selectWeeklyFocus(summary);
  return createReviewReply(
    [response, composeTopicAdvice(turn), selectVariant(reviewText.CONCLUSIONS, coachTexts)],
    filterActions(actions, turn),
  );
}

const STAGES = [
  { questions: reviewText.SUCCESS_QUESTIONS, respond: respondToSuccess },
  { questions: reviewText.DIFFICULTY_QUESTIONS, respond: respondToDifficulty },
  { questions: reviewText.FOCUS_QUESTIONS, respond: respondToFocus },
];

/** Returns the next turn of a review in progress, or null when there is none or the user has left it. */
export function continueWeeklyReview(turn) {
  const lastCoachText = turn.coachTexts.at(-1) ?? '';
  const stage = STAGES.find(({ questions }) =>
    questions.some((question) => lastCoachText.endsWith(question)),
  );
  if (!turn.isPro || !stage || EXIT_INTENTS.includes(turn.intent)) {
    return null;
  }
  const reply = stage.respond(turn);
  return mentionsMissedDay(turn)
    ? {
        ...reply,
        paragraphs: [...composeMissedDayParagraphs(turn), reply.paragraphs.at(-1)],
        topicId: MISSED_DAY_TOPIC_ID,
      }
    : reply;
}
