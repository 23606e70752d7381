import { ACTIVITY, CHORE, EXERCISE, FEAR, FOOD, PAIN } from './wordClasses.js';

export const ACTIVITY_MATCHING = {
  walking: {
    keywords: [
      'walk, treadmill, hike, stroll, pedometer, steps',
      'steps + many, count, goal, day, daily, k, aim, enough, thousand',
      'walk + enough, far, long, count, after meals, after dinner',
      'walk + worth, minutes, min, pace, brisk',
    ],
  },
  cardio: {
    keywords: [
      'cycling, swim, jog, cardio + good, enough, safe',
      `${ACTIVITY}, cardio, pool, low impact, fitness, fitter, netball, soccer, basketball, martial arts,
        triathlon`,
    ],
  },
  everyday_movement: {
    keywords: [
      'sedentary, desk job, office job, active, movement, inactive, start moving',
      'sit, sat, desk + day, hours, workout, move, much, work',
      'move + day, body, ideas, house, work',
    ],
  },
  stretching: {
    keywords: [
      `stretch, warm up, warmup, cool down, cooldown, flexibility, yoga, pilates, tai chi, stiff,
        tight hips, hamstrings, posture, foam roller`,
      `stretch, warm up + sit, desk, after, ${EXERCISE}, bed, morning`,
      'neck, shoulders, hips, back, legs + tight, tense, stiff, knots, loosen',
      'warm up, cool down + before, after, workout',
    ],
  },
  limited_mobility: {
    rank: 'concern',
    keywords: [
      `knee, joint, arthritis, osteoarthritis, back pain, bad back, back hurts, hurt back, back ache,
        backache, sore back, lower back, sciatica, plantar, injured, injury, wheelchair, mobility, disabled,
        seated, walking stick, cane, walker, crutches, fibromyalgia, chronic pain, slipped disc, herniated,
        disc, neuropathy, lipoedema, lipedema, scooter, physio`,
      `knee, hip, shoulder, wrist, ankle, feet, elbow, neck, heel + ${PAIN}, bad, dodgy, frozen, sprained,
        twisted, replacement, ${EXERCISE}, squats`,
      'workout + chair, sitting down, floor',
      'floor + not down, not up, down, off',
      `hip replacement, knee replacement, bad knees, bad back, arthritis, wheelchair + ${EXERCISE}, walk`,
      'plantar, sciatica, arthritis, knee + walk, instead, alternative, friendly, safe',
      `bad shoulder, bad knee, bad back, bad hip, bad ankle, frozen shoulder, wrists + instead,
        alternative, swap, lift, press, squat, lunge, plank, push up`,
      'knees + squats, lunges + place, instead, swap, grumble',
      'knees + not great, not good, grumble, complain, play up + squats, lunges, stairs',
    ],
  },
  exercise_reluctance: {
    rank: 'concern',
    keywords: [
      `${EXERCISE} + hate, boring, motivation, not want, not feel, bothered, enjoy, fun, excuses,
        putting off, force, drag, procrastinate, talk out, punishment, chore, torture, miserable, pointless,
        stick, consistent, avoid, not face`,
      'feel lazy, too lazy',
      `${EXERCISE} + not + tomorrow, fan, stick`,
      'not bothered + workout, gym, walk',
    ],
  },
  gym_nerves: {
    rank: 'concern',
    keywords: [
      `gym, class, pool, swim, zumba, workout + ${FEAR}, intimidating, embarrassed, self conscious, judged,
        staring, watching, laugh, looking, public, biggest, stupid, silly, awkward, idiot, shy, belong,
        lads, bros`,
      'first time gym, join gym, gym machines',
    ],
  },
  workout_fuel: {
    rank: 'occasion',
    keywords: [
      `before workout, after workout, before gym, after gym, before lifting, after lifting, before walk,
        before after + ${FOOD}, shake, banana, carbs, coffee`,
      `pre workout, post workout, preworkout, after lifting, before lifting, before workout, after workout`,
      `${EXERCISE} + fuel, empty stomach, fasted, eat first, eat beforehand, eat afterwards`,
      'before gym, after gym + good, morning',
      'swim, run, class, walk + eat before, eat after',
      `${EXERCISE} + right after eating, after meal, eat extra`,
    ],
  },
  low_energy_workout: {
    rank: 'priority',
    keywords: [
      `${EXERCISE}, train + tired, weak, exhausted, energy, wiped, knackered, drained, shattered, fatigue,
        nauseous, nausea, queasy, sick, unwell, rough, injection day, after injection, day injection,
        lighter`,
      'light workout, gentle workout',
    ],
  },
  bad_weather: {
    rank: 'concern',
    keywords: [
      `indoor, rain, rainy, weather, cold outside, too cold, too hot, heat, winter, snow, dark, icy,
        pouring + workout, walk, move, minutes, steps, active, outside`,
    ],
  },
  partial_workout: {
    rank: 'concern',
    keywords: [
      `workout, set, reps + not finish, not complete, halfway, stop early, too hard, too difficult,
        too tough, half workout, managed half`,
    ],
  },
  chafing: {
    rank: 'concern',
    keywords: ['chafing, blisters, chub rub', 'thighs, skin, shoes + rub + walk, sore, workout, together'],
  },
  running: {
    keywords: [
      'run, jog, couch k, parkrun, marathon, first k, train k',
      'run, jog + start, safe, train, back, take up, size, beginner, heavy',
    ],
  },
  what_counts: {
    rank: 'concern',
    keywords: [
      `count exercise, count cardio, count strength, count movement, count activity, count active,
        count steps, real exercise, proper exercise`,
      `${ACTIVITY}, ${CHORE}, walk, stairs, yoga, pilates + count`,
      `${CHORE} + workout, cardio, strength, burn`,
      'feet, physical job, manual job + workout, count, enough',
    ],
  },
  comparing_exercise: {
    rank: 'concern',
    keywords: [
      'cardio + dumbbells, strength, lift',
      `${ACTIVITY}, walk, run, treadmill, yoga + ${ACTIVITY}, run, treadmill, pilates + better, versus,
        instead, switch`,
      `or + ${ACTIVITY}, walk, run, treadmill, yoga, cardio, machines + ${ACTIVITY}, run, treadmill,
        pilates, dumbbells`,
    ],
  },
  exercise_intensity: {
    rank: 'concern',
    keywords: [
      `heart rate, zone, stamina, stitch, intervals, intensity, vigorous, endurance, bpm, exertion,
        hard push`,
      `puffed, out breath, winded, breathless, huffing, panting + stairs, hill, walk, jog, run, workout,
        fitness, unfit, climbing`,
      'sweat, red face + workout, fitness, class, sign',
    ],
  },
  exercise_gear: {
    rank: 'concern',
    keywords: [
      `sports bra, padded shorts, saddle, weighted vest, ankle weights, poles, insoles, compression,
        footwear, sneakers, gym bag, knee pads`,
      'shoes, trainers, boots, leggings, socks, wear + walk, run, workout, gym, buy, good, replace, hike',
    ],
  },
  balance: {
    keywords: [
      'balance + improve, workout, drills, better, poor, wobbly, falls, training, worse, steady',
      'steadier, prevent falls',
    ],
  },
};
