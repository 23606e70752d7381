import { parseVocabulary } from '../matching/parseVocabulary.js';

export const EXERCISE = parseVocabulary(`
  workout*, work/working out, exercise*, gym, train*, lift*, weights, dumbbell*, dumbell*, kettlebell*, band*,
  heavier, class, classes, session*, a/my run, running, dance*, sport*, hike*, rep, reps, sets, squat*,
  lunge*, plank*, push/press/sit/warm ups/up, pushup*, curl*, rows, walk*, steps, step count/goal/target,
  jog*, swim*, cycling, bike, treadmill, yoga, pilates, cardio, stretches, muscle*, movement, active,
  activity, strength, leg/rest day*, programme, program, # k/km/mile*/rep*/set*/steps/min*/minute*/second*,
  climbing, stairs, gardening, challenge, pool, parkrun, zumba, rowing, golf, tennis, bridges,
  another/a/one/extra/each set/round/lap, medicine ball*, marathon*, trainer*,
  each/right/next/same/this/that/what/which/current/new/months/wrong/starter strength
  session*/workout*/train*/exercise*/day*/move*/routine/plan/work
`);

/** Things that users adjust as they would a dose. */
export const NUTRIENT = parseVocabulary(`
  protein, fibre, fiber, carb*, calories, kcal, cals, macros, water*, fluid*, hydration, hydrated,
  electrolyte*, caffeine, sodium, salt, creatine, collagen, magnesium, vitamin*, multivitamin*, supplement*,
  psyllium, whey, scoop*, my/daily/the target*, # g/gram*/oz/l/litre*/liter*/cup*/glasses,
  electrolyte/hydration/fibre/fiber/vitamin/ginger/peppermint/salt tablet*/tabs/capsule*/pill*,
  mg of caffeine/sodium/salt/potassium/calcium, units of/in alcohol/wine/beer,
  many/# units of/in alcohol/wine/beer, many units are/is in, shake, shakes
`);

export const CALORIE_AMOUNT = parseVocabulary('# calories/kcal/kcals/cal/cals');

const FOOD = [
  ...NUTRIENT,
  ...CALORIE_AMOUNT,
  ...parseVocabulary(`
    eat*, ate, food*, meal*, breakfast*, lunch, lunches, dinner*, supper, snack*, recipe*, cook*, veg,
    veggies, vegetable*, fruit*, smoothie*, soup*, egg*, chicken, meat, fish, yogurt, yoghurt, oats, beans,
    bread, toast, rice, pasta, pizza, milk, dairy, cheese, chocolate, sweets, sugar, cake, dessert*, pudding,
    biscuits, crisps, salad*, ginger, restaurant*, takeaway*, menu, plate*, drink*, coffee*, decaf, tea, soda,
    coke, juice, alcohol, wine, beer*, diet*, nutrition, shopping, grocery, groceries, fasting,
    espresso/ginger/protein/tequila/vodka/wellness shot*, shot* of espresso/coffee/vodka/tequila/syrup,
    shot latte/espresso/coffee, sandwich, sandwiches, porridge, cereal, tofu, salmon, tuna, steak, nuts,
    potatoes, curry, chips, cupboard*, buffet, latte, doughnut*, donut*, cookies, candy, ice cream, burger*,
    fries, avocado, banana*, apple*, oatmeal, kefir, lentils, prunes, broth, crackers, butter, oil, bar, bars,
    slice*, bite*, leftovers, portion*, keto, lager, pint*, gin, prosecco, booze, gluten, picnic*, potluck*,
    seeds, omelette*
  `),
];

export const APP_FEATURE = parseVocabulary(`
  app, remind*, reminder*, alarm*, notification*, log*, logged, record*, track*, edit, enter, entry, screen,
  settings, graph, export, weigh in/ins, photo*, measure*, measurements, to remember, remembering,
  injection/jab/shot/dose/medication/tablet/pill reminder*/alarm*/notification*/log/history/entry, recorded,
  i remember to, streak*, weighing, weigh myself/daily/weekly/every/my, should/do/can/to/must weigh,
  should/do/can i weigh
`);

/** Handling the medication, which involves no dose decision. */
export const MEDICATION_HANDLING = parseVocabulary(`
  store*, storage, keep* cool/cold, keep* my/the pen* cool/cold, security, luggage, plane, airport, travel*,
  travelling, sharps, dispose, used pens/needles, site*, spot*, thigh*, arm, arms, bruise*, sting*, painful,
  phobia, fear, nervous, nerves, scared, anxious, afraid, cry, crying, prepare, get ready, to expect,
  what should/can i expect, injection/jab/shot site*/spot*/area*/anxiety/nerves,
  where to/do/should/can inject, where i inject/injected, to/i pack for, what to pack,
  should/do/could i pack my
`);

const DAILY_LIFE = [
  ...MEDICATION_HANDLING,
  ...parseVocabulary(`
    cheating, judged, judging, embarrassed, ashamed, guilt, guilty, failure, proud, celebrate*, motivate*,
    motivated, motivation, habit*, routine*, sleep*, bed, questions, cope*, handle, deal with, comment*,
    tell* people/anyone/friends/them, i/to/about tell* my, to/i say/answer/reply/respond/explain, compare*,
    hair, skin, clothes, hobby, smoking, scrolling, back on track, stock* up/the, fills, filling,
    social media, playlist, jeans/dress/a size, i/to mention
  `),
];

/** Side effects and progress are ordinary topics, and also the usual reasons for a dose request. */
export const BODY_STATE = parseVocabulary(`
  side effect*, nausea, nauseous, queasy, queasiness, sick, sickness, vomit*, diarrhoea, constipation,
  constipated, heartburn, reflux, burp*, bloat*, bloated, gas, wind, headache*, tired, tiredness, fatigue,
  exhausted, energy, dizzy, dizziness, taste, mood, feel*, appetite, hunger, hungry, food noise, craving*,
  lose*, loss, weight, progress, plateau*, stall*, stalled, results, scale*, regain*, hurt*, sore, thirsty,
  moody, hungrier, stomach, am/get/so/too full, starving, shattered, goal*, no movement,
  not moving/losing/shifting/budging
`);

export const BODY_AMOUNT = parseVocabulary(`
  #/a/one/two/three/four/five/six/ten/twenty/thirty/fifty
  kg/kgs/kilo*/lb/lbs/pound*/stone/st/percent/inch/inches, lost/gained/lose/losing <strength>, size #,
  # to/or # kg/kgs/kilo*/lb/lbs/pound*
`);

export const DURATION = parseVocabulary(`
  # hour*/hr/hrs/day*/week*/month*/year*/am/pm/times, by/in/until may, day/week/month #
`);

/** Phrases that contain a term, or are spelt nearly like one, and have an unrelated meaning. */
export const IDIOM = parseVocabulary(`
  dose of motivation/encouragement/reality/positivity/sunshine/fresh, it/this/that a shot, long/best shot,
  take* it easy/slow/slowly/gently/steady/personally/seriously, take* care/time/part/heart, it/to take to/for,
  take* a look/moment/while/breath/list/note, does/will it take, end* up, look*/looked pregnant,
  pregnancy weight, gp/doctors/vet surgery, meditation, aesthetic, feel free, pen and paper, take* it one,
  will not go away, takes #/two/one, weight be/is/started coming off, will/does it come/go off/down,
  weight coming/comes/come off, will not go down, body adjusts, body adjust,
  using/taking/needing medication/medicine is/does/for, go*/move* up and down, out of #, dose it/this/anyone,
  decreased, infecting, glycemic/glycaemic index/load, nostalgia, diploma, off the record, sweet spot,
  shot myself in, purge*/purged my/the cupboard*/pantry/fridge/wardrobe/closet/kitchen, take* another look,
  come* off as, i/to/can/could/should take for lunch/dinner/breakfast,
  take/get/buy something/anything for lunch/dinner/breakfast/tea, start* a family row/argument,
  confidence/mood/energy/morale/metabolism booster, make* the most, quick/easy/healthy one,
  i/to/can/could/should take for a picnic/hike/snack,
  weight/pounds is/are/has/have not/still/been/finally/stopped coming off, work out a/how/what/my/the,
  two steps
`);

export const EVERYDAY_TOPIC = [...EXERCISE, ...FOOD, ...APP_FEATURE, ...DAILY_LIFE];
export const ORDINARY_TOPIC = [...EVERYDAY_TOPIC, ...BODY_STATE, ...BODY_AMOUNT];
