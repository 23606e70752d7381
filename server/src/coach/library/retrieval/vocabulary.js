/** Particles such as "up", "out" and "off" are absent: they distinguish keywords such as "eat out". */
export const STOP_WORDS = new Set(
  `a about actually again all almost already also always am an and any anyone anything anyway are around as at
  basically be because been being bit but by can coach could cos did do does doing done during each else even ever
  every for from get gets getting give go goes going gone gonna got gotten had has have having he hello her here hey
  hi him his honestly how hows i id if ill im in into is it its ive just keep keeps kind kinda know lately let lets
  like literally little lol lot lots make makes making may maybe me might mine more most must my myself need needs
  now of ok okay on once one only or other our own please pls pretty quite rather really recently said say says seem
  seems she should since so some something sometimes sort still such sure tbh tell than thank thanks that thats the
  their them then there theres these they thing things this those though through to totally tried try trying u ur us
  use using very wanna was way ways we went were what whats when where whether which while who why will with
  wondered wondering would yeah yes yet you your youre advice help tip tips suggest suggestion suggestions
  recommend best everything shes hes theyre pm tmi omg ugh alot sorry gives ones used saying whatsoever completely absolutely
  seriously suddenly`.split(/\s+/),
);

/** Expressions whose meaning depends on stop words or on word order, with the words that replace them. */
export const IDIOM_REPLACEMENTS = [
  [/\bwork(ing|ed)? outs?\b(?! (what|how|why|my|the)\b)/g, 'workout'],
  [/\b(give|giving|gave|given) up\b|\bwhats the point$/g, 'quit'],
  [/(?<!not )\b(been|being|was) sick\b(?! of)/g, 'vomit'],
  [/\b(sick|tired) of\b/g, 'hate'],
  [/\b(dont|do not) (really )?like\b|\bcant (stand|bear)\b(?! (up|for))/g, 'hate'],
  [/\bthe runs\b|\b(straight|right) through me\b/g, 'diarrhoea'],
  [/\b(so|im|all|really|bit|feel|feeling) backed up\b/g, 'constipated'],
  [/\b(always|so|im|am i) (cold|freezing)\b(?! out)/g, 'feel cold'],
  [/\b(on|doing) nights\b/g, 'night shift'],
  [
    /\b(cant|havent been able to) go( for| in|$)|\bhavent (been|gone) (for|in) (days|a week)/g,
    'constipated ',
  ],
  [/\b(no|without|not had any) (more |real |bad )?(nausea|sickness|side effects|headaches?|pain)\b/g, ''],
  [
    /\b(nausea|sickness|constipation|heartburn) (has |is )?(finally |mostly )?(gone|eased|settled|better)\b/g,
    '',
  ],
  [/^no (?=(i|im|it|its|they)\b)/g, ''],
  [/\bside ?[ae]ff?ects?\b/g, 'side effects'],
  [/\blast night\b/g, 'yesterday'],
  [/\b(eat|eating) once a day\b|\bone meal a day\b/g, 'undereating'],
  [/\bto (much|many|fast|tired|hard)\b/g, 'too $1'],
  [/\bcba\b/g, 'not bothered'],
  [/\bhands? (shake|shakes|shaking)\b/g, 'nerves'],
  [/\bmoving house\b/g, 'stress'],
  [/\b(rubbish|bad|awful|terrible|crap) about myself\b/g, 'sad'],
  [/\bwas doing (so |really )?(well|good|great)\b/g, 'lapsed'],
  [/\bon my own\b/g, 'alone'],
  [/\bbest (week|day)( yet| ever| so far)/g, 'great $1'],
  [/\b(over|during|through|for) the holidays\b/g, 'holiday season'],
  [/\bonly (going|go|been) (once|twice|every)\b(?! to)/g, 'toilet struggle'],
  [/^help( me)?( please)?$/g, 'chatbot'],
  [/\b(only (lost|down|dropped)|lost only)\b/g, 'slow progress'],
  [/\bmore energy\b/g, 'boost energy'],
  [
    /\bhow (am i doing|did i do|have i done|was my week|did my week go|is my progress)( so far| overall| (this|last) week)?$/g,
    'review week',
  ],
  [
    /\b(who|what) are you$|\bwhat (\w+ ){0,3}can (you (do|help)|i ask you)\b|\bare you a (doctor|nurse|dietitian)\b/g,
    'chatbot',
  ],
  [/\bwhere (do i|to|should i) (even )?(start|begin)$/g, 'newbie'],
  [/\b(tell|telling|told) (my )?(people|anyone|friends|family|coworkers|colleagues)\b/g, 'secret'],
];

/** The stemmer would merge each of these with an unrelated word: "overate" with "over". */
export const UNSTEMMED_WORDS = new Set(
  `overate undereating mindfulness nailed balanced carbonated inclusive identity community drained evening
  tearful finisher gardening seated shedding stuffed`.split(/\s+/),
);

/** These count within a keyword phrase, but alone they are too common to indicate a topic or a step. */
export const GENERIC_WORDS = `not day week month time today tonight feel up down out off back before after too good
  bad hard easy first start long few small see ask manage stop check look want much many next think take`;

/** Canonical word and the words that are replaced by it before stemming. */
const SYNONYM_GROUPS = {
  not: 'no never cant cannot dont doesnt didnt isnt arent wasnt wont havent hasnt couldnt barely hardly zero without nothing unable',
  medication:
    'medications medicine med meds drug drugs glp ozempic wegovy mounjaro zepbound saxenda rybelsus trulicity victoza semaglutide tirzepatide liraglutide sema tirz mj',
  injection: 'injections inject injecting injected jab jabs jabbing shot shots',
  pill: 'tablet tablets',
  clinician: 'doctor doctors doc dr gp nurse prescriber pharmacist dietitian dietician consultant provider',
  workout: 'workouts exercise exercises exercising training session sessions',
  // The stemmer would merge "weights" with "weight" and "fasting" with "fast".
  dumbbell: 'weights kettlebell kettlebells',
  intermittent: 'fasting',
  eat: 'ate eaten',
  drink: 'drank',
  feel: 'felt',
  lose: 'lost loss loosing',
  forget: 'forgot forgotten',
  fall: 'fell fallen',
  throw: 'threw thrown',
  sleep: 'slept asleep',
  water: 'fluid fluids',
  stomach: 'tummy belly gut abdomen',
  kg: 'kgs kilo kilos lb lbs pound pounds stone',
  calorie: 'kcal kcals cal cals',
  vegetable: 'veg veggies greens',
  partner: 'husband wife hubby boyfriend girlfriend spouse',
  relative: 'mum mums mom moms mother dad father sister sisters brother brothers aunt parents grandma nan',
  child: 'kid kids children toddler toddlers son sons daughter daughters teenagers',
  colleague: 'coworker coworkers boss',
  afraid: 'scared petrified terrified frightened fear dread dreading nervous worried worry worrying',
  bothered: 'arsed',
  evening: 'evenings',
  toilet: 'loo bathroom restroom',
  fibre: 'fiber',
  yoghurt: 'yogurt yogurts',
  diarrhoea: 'diarrhea diarhea diarrea diahrea diarreah',
};

export const CANONICAL_WORDS = new Map(
  Object.entries(SYNONYM_GROUPS).flatMap(([canonicalWord, synonyms]) =>
    synonyms.split(' ').map((synonym) => [synonym, canonicalWord]),
  ),
);

/** These compete with the topics, so that "water pump in my car" is not answered as hydration. */
export const OUT_OF_SCOPE_KEYWORDS = [
  'bitcoin, crypto, stock market,  mortgage, tax, loan,  credit card, salary, lottery',
  'election, president, prime minister, vote,  capital, population,  horoscope, forecast',
  'homework, essay, poem,  lyrics, translate, equation, novel, guitar, piano, chess, video game',
  'python, javascript, sql, spreadsheet,  printer, wifi, router, internet',
  'engine, tyre, boiler, plumber, pipe, dishwasher, washing machine, paint, lawn, houseplant, stain, carpet',
  'league, world cup, passport, visa, lawyer, landlord, cv, cover letter, haircut, dye',
  'car, bike, tap, roof + fix, repair, insurance, noise, buy, leak, puncture',
  'flight, hotel, tickets + cheap, cheapest',
  'vet, feed dog, dog food, dog eat, dog sick, dog vomit, baby not sleep, baby sleep',
  'cat, puppy, kitten + feed, food, eat, sick, vomit, sleep, weight',
  'water + plants, garden, boiling point, bill',
];
