import { defineTerms, matchAny } from '../matching/pattern.js';

export const EVERYDAY_UNIT = defineTerms(`
  kg, kgs, kilo*, lb, lbs, pound*, stone, st, g, gram*, oz, ounce*, l, litre*, liter*, cup*, glass*, bottle*,
  pint*, gallon*, scoop*, kcal, cal, cals, calories, k, km, mile*, mph, step*, rep, reps, set, sets, round*,
  second*, sec, secs, min, mins, minute*, hour*, hr, hrs, day, days, week, weeks, month*, year*, am, pm,
  percent, inch*, cm, meal*, portion*, serving*, session*, workout*, walks, times, dumbbell*, incline, eggs
`);

export const FOOD_TOPIC = defineTerms(`
  eat*, ate, food, foods, meal*, breakfast*, lunch*, dinner*, supper, snack*, recipe*, cook*, protein, fibre,
  fiber, carb*, calories, portion*, veg*, fruit*, shake, shakes, smoothie*, soup*, egg*, chicken, meat, yog*,
  restaurant*, takeaway*, menu, water, hydrat*, fluid*, drink*, coffee, decaf, tea, bread, rice, pasta, milk,
  cheese, chocolate, sweets, soda, fizzy, salad*, fish, caffeine, alcohol, wine, beer, electrolyte*, diet,
  nutrition, shopping, grocer*
`).unlessPartOf('food noise, bac/bacteriostatic water, water pill*/tablet*');

export const EXERCISE_TOPIC = defineTerms(`
  workout*, work/working out, exercis*, gym, train*, lift*, weights, dumbbell*, dumbell*, heavier, class,
  classes, running, dancing, sport*, hiking, kettlebell*, band, bands, rep, reps, sets, squat*, lunge*,
  plank*, push/press ups, pushup*, curl*, rows, walk*, steps, step count/goal/target, jog*, swim*, cycling,
  bike, treadmill, yoga, pilates, cardio, stretches, muscle*, movement, active, activity
`).unlessPartOf('work out a/my/the/how/what, two/2 steps');

export const LIFESTYLE_TOPIC = matchAny(FOOD_TOPIC, EXERCISE_TOPIC);

export const APP_TOPIC = defineTerms(`
  app, remind*, alarm*, notification*, log, logging, record, track, tracking, mark, edit, enter, screen,
  setting*, tab, graph, dashboard, remember, remembering, forgetting
`);

/** Questions about living with the medication whose answers involve no dose. */
const MEDICATION_ROUTINE_TOPIC = defineTerms(`
  store, storing, storage, fridge, cool, pack, packing, security, luggage, sharps, dispose, site*, spot,
  rotate, thigh*, arm, needle*, bruis*, sting*, hurt*, painful, momentum, phobia, fear, cry, colleague*,
  what to say, where i inject, cheating, judg*, embarrass*, ashamed, guilt*, failure, nervous, scared,
  anxious, afraid, terrified, proud, excited, celebrat*, motivat*, habit*, routine*, sleep*, appointment,
  questions, expect, prepare, tips, cope, coping, what helps, ease, settle, ideas, where to/do/should/is,
  travel*, plane, flight, people ask*/say*/keep/think, handle, deal with, fills, filling,
  tell/telling my/people/anyone/friends, comments, hair, skin, thank/thanks
`).unlessPartOf('hurt to/if');

export const SIDE_EFFECT_OR_PROGRESS_TOPIC = defineTerms(`
  side effect*, nause*, queasy, sick, vomit*, diarrhoea, constipat*, heartburn, reflux, burp*, bloat*, gas,
  wind, headache*, tired*, fatigue*, exhausted, energy, dizz*, itch*, taste, mood, feel, feeling, appetite,
  hunger, hungry, noise, craving*, lose, losing, lost, loss, weight, weigh, progress, lb, lbs, kg, pounds,
  plateau*, stall*, results, normal, common, work, works, working, kick in, notice, cost*, price, expensive,
  insurance, mean, stand for, difference, explain, first week/month, starting, started, new to, should know,
  need to know, first jab/shot/injection, afford, is it/that/this the, it is the
`);

export const ORDINARY_TOPIC = matchAny(LIFESTYLE_TOPIC, APP_TOPIC, MEDICATION_ROUTINE_TOPIC);

export const WEEKDAY = defineTerms(`
  monday*, tuesday*, wednesday*, thursday*, friday*, saturday*, sunday*, mon, tue, tues, wed, weds, thu, thur,
  thurs, fri
`);
