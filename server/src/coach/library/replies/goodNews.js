import { splitWords } from '../retrieval/terms.js';
import { getTopic } from '../topics/index.js';

const ACHIEVEMENT_PATTERN =
  /^((i|ive|im|just|finally|today|officially|actually|now) )*(did|done|drank all|walked|ran|swam|cycled|hit(?! my head)|reached|managed|finished|completed|held|cooked|lost(?=.* (weight|kg|lbs?|pounds|stone)\b)|down|under|went to|made it|first)\b/;

/** These introduce a consequence, as in "ran too far and now I ache". */
const CONSEQUENCE_PATTERN = /\b(too|now|then|feel|feeling|while|during|again)\b/;

const HABIT_TOPIC_IDS = [
  'walking',
  'running',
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
  'dinner',
  'success',
];

const WEIGHT_TOPIC_IDS = ['weight_goal', 'loss_pace', 'weight_milestone'];

/** Assigns a congratulation to a plain report such as "walked 3 miles today", which asks for no advice. */
export function redirectGoodNews(turn, text) {
  if (turn.intent !== 'statement' || !turn.canBeGoodNews || turn.secondTopic) {
    return turn;
  }
  const words = splitWords(text).join(' ');
  if (!ACHIEVEMENT_PATTERN.test(words) || CONSEQUENCE_PATTERN.test(words)) {
    return turn;
  }
  const topicId = (turn.topic ?? turn.possibleTopic)?.id;
  if (WEIGHT_TOPIC_IDS.includes(topicId)) {
    return { ...turn, topic: getTopic('weight_milestone') };
  }
  return HABIT_TOPIC_IDS.includes(topicId) ? { ...turn, topic: getTopic('success') } : turn;
}
