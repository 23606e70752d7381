const SPELLING_REPLACEMENTS = [
  [/\bwork(ing|ed)? outs?\b(?! (what|how|why|my|the)\b)/g, 'workout'],
  [/\bside ?[ae]ff?ects?\b/g, 'side effects'],
  [/\bto (much|many|fast|tired|hard)\b/g, 'too $1'],
  [
    /(?<=\b(i|to|you|not|cant|wont|dont|didnt|will|can|me|only|people) )loose\b|\bloose(?= (weight|fat)\b)/g,
    'lose',
  ],
  [
    /(?<=\b(lose|losing|loosing|lost|gain|gained|goal|my) )wait\b|\bwait(?= (loss|(\w+ )?coming off))/g,
    'weight',
  ],
  [/\b(weight|way) (?=myself\b)/g, 'weigh '],
  [/(?<=\b(feel|feeling|felt|so) )week\b/g, 'weak'],
  [/(?<=\bmy )waste\b/g, 'waist'],
  [/\bdiary(?= free\b)/g, 'dairy'],
  [/\bno ?one\b/g, 'nobody'],
  [/\bweightloss\b/g, 'weight loss'],
  [/\b(take|taking|need) b\b/g, '$1 vitamin'],
  [/\bcba\b/g, 'not bothered'],
];

/** Expressions that contain a keyword without being about it. */
const FALSE_KEYWORD_REPLACEMENTS = [
  [
    /\b(no|not had any|havent had any|dont have any) side effects(?=.* (work|working|normal)\b)/g,
    'no effect',
  ],
  [/\b(no|without|not had any) (more |real |bad )?(nausea|sickness|side effects|headaches?|pain)\b/g, ''],
  [/\b(not|no|without) (actually )?(vomiting|been sick|being sick|throwing up)\b/g, ''],
  [
    /\b(nausea|sickness|constipation|heartburn) (has |is )?(finally |mostly |nearly )?(gone|passed|eased|settled|better|cleared)\b/g,
    '',
  ],
  [/\b(im|been|am) sleeping (much |so much )?(better|well)\b|\b(knees|joints|hips) dont (hurt|ache)\b/g, ''],
  [
    /\b(im|been) (\w+ing (all )?(my|the) (water|protein|steps|dog|workouts) (in |and )*){2,}/g,
    'everything right ',
  ],
  [
    /\bno (bother|problem|worries|clue|idea)\b|^no (?=(i|im|it|its|they)\b)|\bmade me feel (\w+ ){0,2}better\b/g,
    '',
  ],
  [/\b(after|before|by|until|till) (breakfast|lunch|dinner|supper)\b/g, '$1 meal'],
  [/\bsugar free\b|\bzero sugar\b|\bwalk past\b/g, ''],
  [
    /\b(since|since before|after) (my |the |our )?(holiday|vacation|christmas|xmas|thanksgiving|easter|birthday)\b/g,
    '',
  ],
  [/\bhappy (tears|cry)\b|\btears of joy\b|\bwanted to (tell (someone|somebody|you)|share)\b/g, 'proud'],
  [/\bthe (\w+ ){1,2}(tip|idea|advice|suggestion)s?\b|\b(ill|i will) (try|give) (the|those|some) \w+/g, ''],
  [
    /\b(without|besides|other than|apart from|isnt|arent) (using |a )?(protein )?(shakes?|powders?|bars?)\b/g,
    '',
  ],
  [/(?<=\b(fit|fits|zipped|extender)\b.*)\b(cried|cry)\b|\bfat(?= jabs?\b)/g, ''],
  [/\bweigh(ing)? (out )?(my |all my |the )?(food|everything|portions)\b/g, 'track everything'],
  [/\ball over the (shop|place)\b|\bwithout (hurting|injuring) myself\b/g, ''],
  [/\bstuck (to|with|at (it|anything))\b/g, 'stick'],
  [/\b\w+ aside\b|\b(sort|figure) (it |this |that )?out\b|\b(feel|felt) sick about\b/g, ''],
  [/\b(throw|throwing|threw) (\w+ ){1,3}away\b/g, 'waste'],
  [/\b(should|supposed to|ought to) (be|feel) (happy|pleased|proud|excited)\b/g, ''],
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
  [/\b(have|got|with|had|caught) a (\w+ )?cold\b(?! (drink|shower|lunch|brew))/g, 'caught cold'],
  [/\b(so |overly )?full and uncomfortable\b/g, 'uncomfortably full'],
  [/\bon the (loo|toilet) all\b/g, 'diarrhoea'],
  [/\bmore energy\b/g, 'boost energy'],
  [/\b(eat|eating) (once a day|(too|so|very) little)\b|\bone meal a day\b/g, 'undereating'],
];

const SENTIMENT_REPLACEMENTS = [
  [
    /\bcant (do this|take it|take this) any ?more\b|\bcant go on$|\b(give|giving|given) up on life\b/g,
    'hopeless',
  ],
  [
    /\b(bit|so|really|very|pretty|quite|kinda|been) (down|low|flat|blue)\b(?! (on|in|to|by|for|carb|lbs?|kg|pounds)\b)/g,
    'feel down',
  ],
  [/\b(give|giving|gave|given) up\b/g, 'quit'],
  [/\b(sick|tired) of\b|\b(dont|do not) (really )?like\b|\bcant (stand|bear)\b(?! (up|for))/g, 'hate'],
  [/\b(do i|to|can i) keep going\b|\b(long way|so far) to go\b|\bwhats the point\b(?! of)/g, 'motivation'],
  [
    /\b(cant|dont think i can|not sure i can) (do|keep) this\b|\bkeep at it\b|\ba kick (up|in)\b/g,
    'motivation',
  ],
  [/^(im|i am) (really )?struggling( today)?$|\b(get|drag) myself\b/g, 'motivation'],
  [/\bon top of me\b|\b(too|so) much going on\b|\ball too much\b|\bmoving house\b/g, 'overwhelmed'],
  [
    /\b(rubbish|bad|awful|terrible|crap)  about myself\b|\bsorry for myself\b|\b(dont|not) feel(ing)? (like )?myself\b/g,
    'sad',
  ],
  [/\bwas doing (so |really )?(well|good|great)\b/g, 'lapsed'],
  [/\b(its|things are|all) going (really )?(well|great)\b/g, 'feel good'],
  [/\bbest (week|day) (yet|ever|so far)\b/g, 'great $1'],
  [/\b(kids|children) (are|go|have gone) (in bed|to bed|asleep)\b/g, 'evening'],
  [/\b(stone|st|lbs?|pounds|kg|kilos) gone\b/g, 'kg down'],
  [/\bwho i am\b/g, 'identity'],
  [/\bdoing my head in\b|\bdriving me (mad|nuts|crazy)\b/g, 'annoying'],
  [
    /\b(though|know) im not (even |actually |really )?hungry\b|\bits not (real |actual )?hunger\b/g,
    'comfort eating',
  ],
  [/\b(annoyed|cross|angry|disappointed|mad) (with|in|at) myself\b|\bset myself back\b/g, 'regret'],
  [/\b(im|scales? (is|are|was|went)) up again\b/g, 'weight up'],
  [/\bget back (on|into|to) it\b/g, 'restart'],
  [/\b(had|did|done|took|taken) my first (injection|jab|shot|dose)\b/g, 'start injections'],
  [/\bhow do i stop losing\b(?! (my )?(muscle|hair|motivation))/g, 'maintenance'],
  [/\bon my own\b/g, 'alone'],
  [/\b(on|take|taking) (it|this|these|them) (for ?ever|for life)\b|\brest of my life\b/g, 'lifelong'],
  [/\bonly (lost|down|dropped)\b|\blost only\b/g, 'slow progress'],
];

const QUESTION_REPLACEMENTS = [
  [
    /\bhow (am i doing|have i been doing|have i done|am i getting on|did i do|was my week|did my week go|is my progress)( so far| overall| lately| (this|last) (week|month))?$/g,
    'review week',
  ],
  [
    /\b(who|what) are you$|^what do you do$|\bwhat (\w+ ){0,3}can (you (do|help)|i ask you)\b|^help( me)?( please)?$/g,
    'chatbot',
  ],
  [/\bhow (?:much|many) ((?:\w+ ){0,3})(?:have i|did i|ive|do i have(?! to))\b/g, 'logged totals $1'],
  [
    /^(did|have) i (hit|met?|meet|reach|reached|had|eaten|drunk)\b|^am i (near|close to|over|under) my\b|\b(whats|what is|what was) my (?=(average|weight|bmi|total)\b)|\bwhat (did|have) i(?= (weigh|eat|eaten|log|logged)\b)/g,
    'logged totals ',
  ],
  [
    /\bhow (long|many (weeks|months)) (\w+ ){0,4}(take|until|till|til|before)\b|\bwhen (will i|might i|do you think|can i expect|am i (going|likely) to)\b|\bhow long to (?=lose|reach|get)/g,
    'timeline ',
  ],
  [
    /\b(should|to|could|can) (i )?(be )?(work|working|concentrate|concentrating) on\b|\b(do|doing) better$|\b(can i|should) improve$/g,
    'focus',
  ],
  [
    /\b(feel|feeling|felt|noticed) (no|any) differen(t|ce)\b|\b(dont|not|havent) (feel|feeling|felt) anything yet\b/g,
    'no effect',
  ],
  [
    /(?<=\b(some|most|more|something|anything|whats|any) )filling\b|\bfilling(?= (food|snack|meal|lunch|breakfast|but))|\bkeeps? (me|you) full\b/g,
    'satiating',
  ],
  [/\bwhat time (should|do) i (stop )?(eat|eating)\b/g, 'meal timing'],
  [/^(calories|protein|carbs|cals) in\b/g, 'nutrition facts'],
  [
    /\bby (next |the )?(january|february|march|april|may|june|july|august|september|october|november|december)\b/g,
    'timeline',
  ],
  [/\bby (next |the |my )?(spring|summer|christmas|xmas|easter|wedding|birthday|holiday)\b/g, 'timeline'],
  [
    /\b(hows|how is|how has) my (week|month|progress)\b|^am i (on track|doing (ok|okay|well|alright))$/g,
    'review week',
  ],
  [/^how (does (this|it) work|do i use (this|you))$/g, 'chatbot'],
  [/\bhow (far|close) (\w+ ){0,3}my (goal|target weight)\b/g, 'total loss'],
  [/\bhow (much|many) more (?=(grams of )?(protein|water|calories)\b)/g, 'logged totals '],
  [
    /(?<=\b(i|to|or|you) )make (it|them|things) (a bit )?(harder|tougher|more challenging)\b/g,
    'progressive overload',
  ],
  [/\bdo i (have|need) to (eat|have) (?=breakfast|lunch|dinner)/g, 'skip '],
  [/\b(other ways|how else) (\w+ ){1,6}progress\b/g, 'measure progress besides scale'],
  [/\bare you an? (\w+ )?(doctor|nurse|dietitian)\b/g, 'chatbot'],
  [/\bwhere (do i|to|should i) (even )?(start|begin)$|\bnew to (all )?this\b|\bjust started$/g, 'newbie'],
  [/\b(tell|telling|told) (my )?(people|anyone|everyone|friends|family|coworkers|colleagues)\b/g, 'secret'],
  [
    /\b(much|many) (protein|calories|carbs|fat|fibre|fiber|sugar) ((is|are) )?in (?!a day|the)/g,
    'nutrition facts ',
  ],
  [/\bwhere (\w+ ){0,5}(inject|jab|shot|injection)\b/g, 'injection site'],
  [/\b(should (i )?not|shouldnt i) (eat|have)\b/g, 'avoid food'],
  [/\ball or nothing\b|\bone small (thing|change)\b/g, 'habit'],
  [/\b(on|do|doing|hour) (nights|lates|earlies)\b/g, 'night shift'],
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
