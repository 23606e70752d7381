import { splitWords } from '../retrieval/terms.js';
import { getTopic } from '../topics/index.js';

const ACHIEVEMENT_PATTERN =
  /^((i|ive|im|just|finally|today|officially|actually|now) )*(did|done|drank all|walked|ran|swam|cycled|hit(?! my head)|reached|managed|finished|completed|lost(?=.* (weight|kg|lbs?|pounds|stone)\b)|down|under|went to|made it|first)\b/;

const RESERVATION_PATTERN = /\b(but|only|too|now|then|feel|feeling|while|during|again)\b/;

const HABIT_TOPIC_IDS = [
  'walking',
  'cardio',
  'short_workout',
  'starting_strength',
  'workout_schedule',
  'exercise_form',
  'stretching',
  'everyday_movement',
  'protein_ideas',
  'protein_and_water',
  'hydration',
  'success',
];

const WEIGHT_TOPIC_IDS = ['weight_goal', 'loss_pace', 'weight_milestone'];

/** Assigns a congratulation to a plain report such as "walked 3 miles today", which asks for no advice. */
export function redirectGoodNews(turn, text) {
  const words = splitWords(text).join(' ');
  const isReport = turn.intent === 'statement' && !turn.secondTopic && !RESERVATION_PATTERN.test(words);
  if (!isReport || !ACHIEVEMENT_PATTERN.test(words)) {
    return turn;
  }
  const topicId = (turn.topic ?? turn.possibleTopic)?.id;
  if (WEIGHT_TOPIC_IDS.includes(topicId)) {
    return { ...turn, topic: getTopic('weight_milestone') };
  }
  return HABIT_TOPIC_IDS.includes(topicId) ? { ...turn, topic: getTopic('success') } : turn;
}
