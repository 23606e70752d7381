import { EXERCISE, MUSCLE, PAIN } from './wordClasses.js';

export const STRENGTH_MATCHING = {
  short_workout: {
    rank: 'broad',
    keywords: [
      'workout, circuit, full body, gym, beginner workout, beginner routine',
      'workout, routine + short, quick, minute, min, simple, easy, build, split, ten',
      'minutes, mins + spare, free, before',
      'workout, routine + beginner + minute, min, quick, short',
      'minutes, mins, min + workout, routine + beginner, home, morning, desk',
    ],
  },
  starting_strength: {
    keywords: [
      `strength, lifting, resistance training, weight training, beginner, unfit, out shape, stronger,
        couch potato, too old, bone density, not workout before, weight bearing, osteoporosis, bone health`,
      `${EXERCISE} + start, begin, beginner, new, newbie, novice, years, too late, older, age, senior,
        clue, life, school, decades`,
      `beginner, unfit, obese, overweight, not workout before + ${EXERCISE} + safe, start, good, suitable`,
      'not dumbbells, not lifted + start, begin, before, life',
      'dumbbells, strength + necessary, important, bother, point',
    ],
  },
  keeping_muscle: {
    keywords: [
      `lean mass, muscle mass, sarcopenia, weaker, losing strength, tone, skinny fat, muscle, frail,
        stay strong, weak skinny`,
      'muscle + lose, preserve, protect, maintain, build, hold, waste, retain, gain',
    ],
  },
  workout_schedule: {
    keywords: [
      `${EXERCISE} + often, many, times week, days week, twice week, frequency, everyday, daily, schedule,
        morning, evening, time day`,
      'much exercise, workout day, move workout, long workout',
      'workout + short + long',
    ],
  },
  missed_workout: {
    keywords: [
      `${EXERCISE}, walk + missed, skipped, week off, time off, break, catch up`,
      'not workout, not gym, not lifted + weeks, days, fortnight, month, ages',
      'steps, walk, workout + double up',
      'missed, skipped + run, jog, swim, class',
    ],
  },
  progression: {
    rank: 'concern',
    keywords: [
      'between sets, heavier dumbbells, extra set, reps, many sets, progressive overload, next level',
      `${EXERCISE}, plan + too easy, feels easy, harder, tougher, step up, outgrown, heavier, heavy,
        increase, challenging, level up, advance`,
      'dumbbells + kg, size, weight, ready, up',
      'increase, heavier, add + weight + lift, dumbbells, reps, workout',
      'sets + reps, extra, add, three, two, enough',
      'heavier + ready, reps, lift',
      'too easy, feels easy, too light + harder, next, progress, challenge, up',
      'push ups, squats, plank, lunges + easy, easily, not tire + move, next, harder, anymore',
    ],
  },
  exercise_form: {
    keywords: [
      `squat, lunge, push up, pushup, press up, plank, deadlift, sit ups, crunches, curls,
        technique workout, easier version, burpees, wall sit, bench press, hip thrust, bird dog, dead bug,
        mountain climbers, tricep dips, glute bridge`,
      `${EXERCISE} + form, properly, correctly, modify, easier, too hard, too difficult, safely,
        avoid injury, not hurting`,
      `squat, lunge, push up, plank, deadlift + form, properly, cave, technique, right, wrong, deep,
        easier, alternative, hard`,
      'not push up, not press up, not plank + knees, wall',
    ],
  },
  home_equipment: {
    keywords: [
      'equipment, kit, resistance band, bands, bodyweight, gym membership, living room, gym necessary',
      `${EXERCISE} + home, house, apartment, bedroom, buy, not afford, space`,
      'not gym + home, access, workout, strength, near, results, muscle',
      'dumbbells, bands, kit, equipment + buy, size, worth',
      'not afford gym, front room',
    ],
  },
  soreness: {
    keywords: [
      'doms, achy, rest recover, body aches',
      `${PAIN} + ${EXERCISE}, ${MUSCLE}, muscles, body, squats, lunges, everywhere`,
      `not walk, not move, recover, recovery + ${EXERCISE}, squats, lunges, leg day`,
      `${MUSCLE}, muscles, body + jelly, fire, burning, screaming, dead, seized, bits, wrecked, destroyed`,
      'achey + workout, after',
      `not sit, not walk, hobbling + after squats, after lunges, after workout, after gym, after yesterdays`,
      'stiff + after workout, after gym, yesterday, day after',
    ],
  },
  workout_variety: {
    rank: 'concern',
    keywords: [
      'same workout, different workout, new workout, swap exercise',
      'workout, routine, moves + mix up, variety, switch up, change up, repetitive',
      'same workout, same moves + bored',
    ],
  },
  muscle_groups: {
    rank: 'concern',
    keywords: [
      `${MUSCLE}, chest, upper body, lower body, grip + workout, moves, tone, strengthen, firm, build,
        stronger, train, routine`,
      'arm day, pull up, bingo wings workout',
      'backside, bum, butt + flat, vanished, disappeared, build',
    ],
  },
  rest_days: {
    rank: 'concern',
    keywords: [
      'rest day, rest week, days rest, recovery day, active recovery, deload, rest today, rest tomorrow',
      `${EXERCISE}, train + days row, back back, consecutive, day off, overtraining`,
    ],
  },
  strength_results: {
    rank: 'concern',
    keywords: [`${EXERCISE} + results, see difference, definition, not stronger, plateau`],
  },
};
