/** Particles such as "up", "out" and "off" are absent: they distinguish keywords such as "eat out". */
export const STOP_WORDS = new Set(
  `a about absolutely actual actually advice again all almost alot already also always am an and any anyone
  anything anyway are around as at basically be because been being best bit but by can coach completely
  cos could did do does doing done during each else even ever every for from get gets getting give gives
  go goes going gone gonna got gotten had has have having he hello help helps her here hes hey hi him his
  honestly how hows i id if ill im in into is it its ive just keep keeps kind kinda know lately let lets
  like literally little lol lot lots make makes making may maybe me might mine more most must my myself
  need needs now of ok okay omg on once one ones only or other our own please pls pm pretty quite rather
  really recently recommend said say saying says seem seems seriously she shes should since so some
  something sometimes sorry sort still such suddenly suggest suggestion suggestions sure tbh tell than
  thank thanks that thats the their them then there theres these they theyre thing things this tho those
  though through tip tips tmi to totally tried try trying u ugh ur us use used using very wanna was way
  ways we went were wfh what whats whatsoever when where whether which while who why will with wondered
  wondering would yeah yes yet you your youre`.split(/\s+/),
);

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
  workout: 'workouts exercise exercises exercised exercising trained training session sessions',
  // The stemmer would merge "weights" with "weight" and "fasting" with "fast".
  dumbbell: 'weights kettlebell kettlebells',
  intermittent: 'fasting',
  eat: 'ate eaten',
  drink: 'drank',
  swim: 'swam',
  feel: 'felt',
  lose: 'lost loss loosing',
  forget: 'forgot forgotten',
  fall: 'fell fallen',
  throw: 'threw thrown',
  sleep: 'slept asleep',
  water: 'fluid fluids',
  stomach: 'tummy tum belly gut abdomen',
  kg: 'kgs kilo kilos lb lbs pound pounds stone',
  calorie: 'kcal kcals cal cals',
  vegetable: 'veg veggies greens',
  partner: 'husband wife hubby boyfriend girlfriend spouse',
  relative: 'mum mums mom moms mother dad father sister sisters brother brothers aunt parents grandma nan',
  child: 'kid kids children toddler toddlers son sons daughter daughters teenagers',
  colleague: 'coworker coworkers boss',
  afraid:
    'scared scares scaring petrified terrified frightened fear dread dreading nervous worried worry worrying',
  bothered: 'arsed',
  dessert: 'desert deserts',
  sore: 'soar',
  electrolyte: 'gatorade lucozade powerade lmnt',
  muscle: 'mussel mussle',
  enough: 'enuf enuff',
  night: 'nite',
  week: 'wk wks',
  evening: 'evenings',
  toilet: 'loo bathroom restroom',
  fibre: 'fiber',
  savoury: 'savory',
  mint: 'peppermint',
  bag: 'handbag purse',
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
  'bitcoin, crypto, stock market, mortgage, tax, loan, credit card, salary, lottery',
  'election, president, prime minister, vote, capital, population, horoscope, forecast',
  'homework, essay, poem, lyrics, translate, equation, novel, guitar, piano, chess, video game',
  'python, javascript, sql, spreadsheet, printer, wifi, router, internet',
  'engine, tyre, boiler, plumber, pipe, dishwasher, washing machine',
  'furniture, paint, lawn, houseplant, stain, carpet, descale',
  'league, world cup, passport, visa, lawyer, landlord, cv, cover letter, haircut, dye',
  'car, bike, tap, roof + fix, repair, insurance, noise, buy, leak, puncture',
  'flight, hotel, tickets + cheap, cheapest',
  'vet, feed dog, dog food, dog eat, dog sick, dog vomit, baby not sleep, baby sleep',
  'cat, puppy, kitten + feed, food, eat, sick, vomit, sleep, weight',
  'water + plants, garden, boiling point, bill',
];
