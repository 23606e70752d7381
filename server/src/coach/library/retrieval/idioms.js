const SPELLING_REPLACEMENTS = [
  [/\bwork(ing|ed)? outs?\b(?! (what|how|why|my|the)\b)/g, 'workout'],
  [/\bside ?[ae]ff?ects?\b/g, 'side effects'],
  [/\bto (much|many|fast|tired|hard)\b/g, 'too $1'],
  [/\bloose (?=(weight|any|more|it|lbs?|kg|pounds|muscle|fat|my)\b)/g, 'lose '],
  [/\bno ?one\b/g, 'nobody'],
  [/\bweightloss\b/g, 'weight loss'],
  [/\bcba\b/g, 'not bothered'],
];

/** Expressions that contain a keyword without being about it. */
const FALSE_KEYWORD_REPLACEMENTS = [
  [/\b(no|without|not had any) (more |real |bad )?(nausea|sickness|side effects|headaches?|pain)\b/g, ''],
  [/\b(not|no|without) (actually )?(vomiting|been sick|being sick|throwing up)\b/g, ''],
  [/\b(nausea|sickness|constipation|heartburn) (has |is )?(finally )?(gone|eased|settled|better)\b/g, ''],
  [/\bno (bother|problem|worries|clue|idea)\b|^no (?=(i|im|it|its|they)\b)|\bdoing my head in\b/g, ''],
  [/\b(after|before|by|until|till) (breakfast|lunch|dinner|supper)\b/g, '$1 meal'],
  [/\bsugar free\b|\bzero sugar\b|\bwalk past\b/g, ''],
  [/\blast night\b/g, 'yesterday'],
  [/\bout of (boredom|stress)\b/g, '$1'],
];

const SYMPTOM_REPLACEMENTS = [
  [/\b(been|being|was) sick\b(?! of)/g, 'vomit'],
  [/\b(feel|feeling|felt) ill\b/g, 'feel unwell'],
  [/\bthe runs\b|\b(straight|right) through me\b/g, 'diarrhoea'],
  [/\b(so|im|all|really|bit|feel|feeling) backed up\b|\b(get|getting|keep) things moving\b/g, 'constipated'],
  [
    /\b(cant go|able to go|havent been|havent gone) (for|in) (a few |a couple of )?(days|a week)\b/g,
    'constipated',
  ],
  [/\bonly (going|go|been) (once|twice|every)\b(?! to)/g, 'toilet struggle'],
  [/\b(always|so|im|am i) (cold|freezing)\b(?! out)/g, 'feel cold'],
  [/\bmore energy\b/g, 'boost energy'],
  [/\b(eat|eating) (once a day|(too|so|very) little)\b|\bone meal a day\b/g, 'undereating'],
];

const SENTIMENT_REPLACEMENTS = [
  [/\b(give|giving|gave|given) up\b/g, 'quit'],
  [/\b(sick|tired) of\b|\b(dont|do not) (really )?like\b|\bcant (stand|bear)\b(?! (up|for))/g, 'hate'],
  [/\b(do i|to|can i) keep going\b|\b(long way|so far) to go\b|\bwhats the point\b(?! of)/g, 'motivation'],
  [/\b(cant|dont think i can|not sure i can) (do|keep) this\b|\bkeep at it\b/g, 'motivation'],
  [/^(im|i am) (really )?struggling( today)?$|\b(get|drag) myself\b/g, 'motivation'],
  [/\bon top of me\b|\b(too|so) much going on\b|\ball too much\b|\bmoving house\b/g, 'overwhelmed'],
  [/\b(rubbish|bad|awful|terrible|crap) about myself\b|\b(dont|not) feel(ing)? (like )?myself\b/g, 'sad'],
  [/\bwas doing (so |really )?(well|good|great)\b/g, 'lapsed'],
  [/\b(its|things are|all) going (really )?(well|great)\b/g, 'feel good'],
  [/\bbest (week|day) (yet|ever|so far)\b/g, 'great $1'],
  [/\bon my own\b/g, 'alone'],
  [/\bonly (lost|down|dropped)\b|\blost only\b/g, 'slow progress'],
];

const QUESTION_REPLACEMENTS = [
  [
    /\bhow (am i doing|did i do|was my week|did my week go|is my progress)( so far| (this|last) week)?$/g,
    'review week',
  ],
  [
    /\b(who|what) are you$|\bwhat (\w+ ){0,3}can (you (do|help)|i ask you)\b|^help( me)?( please)?$/g,
    'chatbot',
  ],
  [/\bare you an? (\w+ )?(doctor|nurse|dietitian)\b/g, 'chatbot'],
  [/\bwhere (do i|to|should i) (even )?(start|begin)$|\bnew to (all )?this\b|\bjust started$/g, 'newbie'],
  [/\b(tell|telling|told) (my )?(people|anyone|friends|family|coworkers|colleagues)\b/g, 'secret'],
  [
    /\b(much|many) (protein|calories|carbs|fat|fibre|fiber|sugar) ((is|are) )?in (?!a day|the)/g,
    'nutrition facts ',
  ],
  [/\bwhere (\w+ ){0,5}(inject|jab|shot|injection)\b/g, 'injection site'],
  [/\b(should (i )?not|shouldnt i) (eat|have)\b/g, 'avoid food'],
  [/\ball or nothing\b|\bone small (thing|change)\b/g, 'habit'],
  [/\b(on|doing) (nights|lates|earlies)\b/g, 'night shift'],
  [/\b(over|during|through|for) the holidays\b/g, 'holiday season'],
];

/** Expressions whose meaning depends on stop words, with the words that replace them, applied in order. */
export const IDIOM_REPLACEMENTS = [
  ...SPELLING_REPLACEMENTS,
  ...FALSE_KEYWORD_REPLACEMENTS,
  ...SYMPTOM_REPLACEMENTS,
  ...SENTIMENT_REPLACEMENTS,
  ...QUESTION_REPLACEMENTS,
];
