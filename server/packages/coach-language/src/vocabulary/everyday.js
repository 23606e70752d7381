import { parseVocabulary } from '../parseVocabulary.js';

export const FOOD = parseVocabulary(`
  food, egg, chicken, fish, salmon, tuna, sardine, mackerel, prawn, shrimp, beef, steak, pork, lamb, turkey,
  ham, bacon, sausage, mince, meat, jerky, tofu, paneer, bean, lentil, dal, chickpea, hummus, cheese, cottage,
  yogurt, yoghurt, skyr, kefir, milk, dairy, cream, butter, rice, bread, toast, pasta, noodle, oat, oatmeal,
  porridge, cereal, quinoa, potato, chip, fries, crisps, cracker, sandwich, wrap, salad, soup, broth, stew,
  curry, chili, chilli, casserole, roast, pizza, burger, taco, kebab, sushi, pie, veg, veggie, vegetable,
  broccoli, spinach, carrot, onion, garlic, tomato, pepper, cabbage, cauliflower, cucumber, beet, beetroot,
  corn, pea, avocado, fruit, apple, banana, berry, berries, blueberries, grape, kiwi, prune, nut, peanut,
  almond, seed, chia, cake, biscuit, cookie, chocolate, candy, sweets, dessert, pudding, ice cream, doughnut,
  donut, brownie, muffin, pancake, popcorn, sauce, gravy, spice, spicy, greasy, fried, ginger, peppermint,
  jelly, liquorice, licorice, black bean, red meat, egg whites, yellow/butternut/summer/spaghetti squash
`);

export const MEAL = parseVocabulary(`
  eat, ate, eaten, meal, breakfast, brunch, lunch, lunchbox, dinner, supper, snack, portion, plate, bite,
  nibble, graze, takeaway, takeout, restaurant, buffet, menu
`);

export const COOKING = parseVocabulary(`
  cook, recipe, bake, grill, fry, fryer, air fryer, microwave, oven, freezer, prep, ingredient, grocery,
  supermarket, aldi, costco, tesco, vegan, vegetarian, halal, kosher, flavour, flavor, taste, tasty, bland,
  serving, salty, dish, sour, canned, cooker, blender, cafe
`);

export const NUTRITION = parseVocabulary(`
  protein, fibre, fiber, carb, calorie, kcal, cal, macro, gram, g, vitamin, supplement, creatine, collagen,
  whey, powder, shake, smoothie, bar, nutrition, nutrient, diet, keto, deficit, sugar, salt, healthy
`);

export const DRINK = parseVocabulary(`
  water, drink, drank, sip, fluid, liquid, hydrate, hydration, thirst, thirsty, dehydrated, tea, coffee,
  juice, soda, coke, cola, fizzy, electrolyte, gatorade, lucozade, caffeine, glass, cup, litre, liter, oz,
  ounce, ml, ice, espresso, espresso shot, shot of espresso, latte, sparkling, flask, pedialyte, dioralyte
`);

export const ALCOHOL = parseVocabulary(`
  alcohol, wine, red wine, beer, pint, cider, gin, vodka, whisky, cocktail, prosecco, booze, lager,
  units of alcohol, shot of vodka/tequila/whisky
`);

export const APPETITE = parseVocabulary(`
  appetite, hungry, hungrier, hunger, crave, food noise, ravenous, peckish, binge, overeat
`);

export const EXERCISE = parseVocabulary(`
  workout, work out, exercise, gym, training, trainer, lift, dumbbell, kettlebell, barbell, band, rep, squat,
  lunge, plank, pushup, push up, press up, situp, sit up, crunch, deadlift, dead lift, dead bug, burpee, curl,
  bench, chest press, chest fly, chest day, leg day, skull crusher, glute bridge, yoga, pilates, zumba,
  aerobics, cardio, hiit, class, session, strength training, resistance, warm up, cool down, fitness,
  beginner
`);

export const MOVEMENT = parseVocabulary(`
  walk, stroll, step, run, ran, jog, parkrun, hike, swim, swam, pool, bike, cycle, treadmill, elliptical,
  dance, stairs, hill, uphill, incline, mile, km, golf, tennis, pickleball, football, garden, mow, active,
  movement, unfit, marathon, rowing, trail, stamina
`);

export const WEIGHT = parseVocabulary(`
  weight, weigh, scale, lb, pound, kg, kilo, stone, lose, lost, loss, gain, regain, plateau, stall, progress,
  goal, inch, waist, fat, slim, trend, 2.5/7.5/12.5/0.5 kg/kilo/lb/pound, weight is not coming off,
  weight is coming off
`);

export const APPEARANCE = parseVocabulary(`
  clothes, jeans, trousers, dress, shirt, bra, belt, jacket, coat, leggings, swimsuit, wardrobe, shoe, size,
  mirror, photo, selfie, hair, loose skin, saggy, wrinkle, compliment, comment, skinny, thinner
`);

export const APP = parseVocabulary(`
  app, log, track, tracker, record, remind, reminder, notification, alarm, entry, edit, delete, export, chart,
  graph, dashboard, screen, setting, streak, target, subscription, account, sync, diary, report, button
`);

export const HABIT = parseVocabulary(`
  habit, routine, motivate, motivation, consistent, consistency, on track, wagon, willpower, mindset
`);

export const OCCASION = parseVocabulary(`
  holiday, vacation, travel, trip, cruise, flight, fly, airport, hotel, camping, abroad, wedding, party,
  birthday, christmas, xmas, thanksgiving, easter, ramadan, eid, diwali, anniversary, festival, reunion,
  barbecue, bbq, potluck, pub, church
`);

export const WORK_OR_MONEY = parseVocabulary(`
  job, office, desk, boss, meeting, commute, school, college, retire, money, cost, price, budget, cheap,
  cheaper, afford, expensive, insurance, pay, dollar, quid
`);

export const SLEEP = parseVocabulary('sleep, slept, asleep, nap, bed, insomnia, snore');

export const OTHER_PERSON = parseVocabulary(`
  husband, hubby, wife, missus, partner, boyfriend, girlfriend, mum, mom, mam, mother, dad, father, parent,
  sister, brother, son, daughter, kid, child, children, toddler, baby, grandson, granddaughter, grandkids,
  nan, gran, grandma, grandad, grandpa, aunt, uncle, niece, nephew, cousin, family, friend, mate, neighbour,
  neighbor, roommate, coworker, colleague, grandbaby, grandchild
`);

export const GOOD_NEWS = parseVocabulary(`
  happy, proud, pleased, chuffed, thrilled, excited, amazing, great, brilliant, lovely, love, enjoy, win,
  victory, nsv, celebrate, finally, milestone, yay, fun, glad, delighted, buzzing
`);

export const HUMOUR = parseVocabulary('lol, lmao, haha, hahaha, ha, joke, laugh, hilarious, 😂, 🤣, 😅, 💀');

export const ENTERTAINMENT = parseVocabulary(`
  film, movie, tv, telly, netflix, podcast, book, novel, episode, game, playlist, song, tiktok
`);

/** Consumes an alarming word that has an everyday meaning here. */
export const IDIOM = parseVocabulary(`
  off my chest, is/was to die for, dying for/to, nearly/almost died, sick/bored/scared to death,
  dead tired/easy/chuffed/proud, dead on my feet, killing it, pain in the neck/arse/ass/butt/bum, blood sweat,
  wee bit, pissed off, breast stroke, stroke of luck/genius, run/ran suicides, top myself up,
  cut myself some slack, bite my tongue, an eye on, fresh air, bad breath, empty stomach,
  blackout curtain/blind, nearly/almost had a stroke, nearly/almost had a heart attack,
  gave me a heart attack, life back, social/sex/love life, heart set, suicide sprint/drill, death of me,
  like death, eating me alive, live alone, jerk chicken, not stop peeing/weeing, i collapse on the sofa/couch,
  i collapse into bed, i pass out on the sofa/couch, career suicide, less puffy, many kms, chest freezer,
  social suicide, do suicides, like the dead, without hurting/injuring myself, beating myself up,
  shoot myself in the foot, dying my hair, die of embarrassment, lost/lose sight of, jump/skipping rope,
  through the roof, cut corners, talk me out of it, took my breath away
`);

export const CHILD = parseVocabulary(`
  toddler, kid, child, baby, grandbaby, grandson, granddaughter, year old, little girl/boy/one
`);
