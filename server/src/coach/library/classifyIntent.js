/**
 * @typedef {'more' | 'greeting' | 'thanks' | 'farewell' | 'acknowledgement' | 'cancel' | 'unsure' | 'request'
 *   | 'yes' | 'no' | 'difficulty' | 'statement'} Intent
 */

/** Patterns over lower-case words without punctuation. They apply even with a question mark. */
const WHOLE_MESSAGE_PATTERNS = {
  more: /^((ok|okay|yes|yeah|thanks|and|please|can you|could you|do you have|have you got|got|is there) )*((tell|give|show) me |say |explain |any |some |a bit |one )*(more|another( one)?|others?|what else|anything else|something else|go on|keep going|continue|carry on|elaborate|what next|then what|like what|such as|for example|how|why|how do i do that|(i |ive )?(already )?tried (that|those|it)( already)?|that (didnt|doesnt|wont) (work|help))( (ideas?|tips?|options?|suggestions?|advice|details?|info|about|on|that|this|it|please|pls|for me|can i do|can i try|what else|anything else))*$/,
  greeting:
    /^((hi+|hello+|hey+|hiya|heya|howdy|yo|good (morning|afternoon|evening)|morning(?= coach)|how are (you|u)( doing)?|hows it going|whats up|help( me)?)( there| coach| again| today)* ?){1,3}$/,
  acknowledgement:
    /^((ok|okay|k|cool|great|nice|good|fine|right|alright|perfect|brilliant|lovely|awesome|lol|haha|got it|i see|will do|sounds good|good idea|(that )?makes sense|(ill|i will) (try|do|give) (that|it|this)( a go| a try)?) ?){1,3}$/,
  cancel:
    /^(stop|cancel|quit|exit|not now|later|maybe later|never ?mind|no thanks|no thank you)( the review)?$/,
  unsure:
    /^(hm+ |um+ |i |im |honestly |really )*(dont (really )?know|do not know|dunno|idk|not sure|unsure|no idea|no clue|maybe|hard to say|cant think( of anything)?)( really| yet| tbh)?$/,
};

/** The first match wins. */
const PARTIAL_PATTERNS = {
  request:
    /^((ok|so|and|but|also|hi|hey|please) )?(what|whats|how|hows|why|which|who|whos|where|wheres|when (is|do|should|will|can|does|did)|can|could|should|would|is|are|am|do|does|will|build|give|tell|show|make me|write|suggest|recommend|explain|any)\b|\b((?<!(the|your|those|great|good) )(ideas|tips?|advice|suggestions?)|help me|need help|how (do|can|to)|(should|can) i|is (that|this|it) (normal|ok|okay|good|bad|enough|too))\b|^help\b/,
  yes: /^(yes|yeah|yea|yep|yup|sure|definitely|absolutely|i think so|probably|kind of|sort of)\b|^(i do|i have|i am|it is|it does|a bit|a little|sometimes|usually|mostly|please)$/,
  thanks:
    /\b(thanks?|thankyou|thanx|thnx|thx|ty|tysm|ta|cheers|appreciated?|much obliged|nice one|that (really )?help(s|ed)|(very|so|really|super|thats|was) (helpful|useful|reassuring)|(big|great) help|(good|great) (advice|tips?)|youre (a star|a lifesaver|the best))\b/,
  farewell: /\b(bye|goodbye|good ?night|see you|talk (later|soon))\b/,
  no: /^(nope|nah|not really|not yet|not at all|not much|i dont think so)\b|^no( (i|it|its|im|not|never|they)\b|$)|^(never|none|nothing|rarely|i dont|i havent)( really| much| at all| yet| tbh)?$/,
  difficulty:
    /\b(no|not|nothing|never|cant|cannot|dont|didnt|wont|isnt|havent|hate|hard|harder|bad|badly|worse|awful|terrible|horrible|rubbish|struggl\w+|hurts?|pain|sore|sick|tired|sad|worried|slow|stuck|died)\b/,
};

function findMatchingIntent(patterns, normalizedText) {
  return Object.keys(patterns).find((intent) => patterns[intent].test(normalizedText));
}

/**
 * Classifies the conversational role of `text`, split into `words`, independently of its subject.
 *
 * @returns {Intent}
 */
export function classifyIntent(text, words) {
  const normalizedText = words.join(' ');
  const partialIntent = text.includes('?') ? 'request' : findMatchingIntent(PARTIAL_PATTERNS, normalizedText);
  return findMatchingIntent(WHOLE_MESSAGE_PATTERNS, normalizedText) ?? partialIntent ?? 'statement';
}
