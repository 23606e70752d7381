import { EXERCISE, PAIN } from './wordClasses.js';

export const STRENGTH_MATCHING = {
  short_workout: {
    rank: 'broad',
    keywords: [
      'workout, circuit, full body, gym, beginner workout, beginner routine',
      'workout, routine + short, quick, minute, min, simple, easy, build, split, ten',
      'minutes, mins + spare, free, before',
      'workout, routine + beginner + minute, min, quick, short',
    ],
    relatedWords: 'routine quick minutes moves today',
    examples: [
      'build a short workout',
      'give me a ten minute routine',
      'I have fifteen minutes, what can I do',
      'put together something quick for my break',
      'what exercises should I do today',
      'a simple full body session please',
      'what is the best exercise for me',
    ],
  },
  starting_strength: {
    keywords: [
      `strength, lifting, resistance training, weight training, beginner, unfit, out shape, stronger,
        couch potato, too old, bone density, not workout before`,
      `${EXERCISE} + start, begin, beginner, new, newbie, novice, years, too late, older, age, senior,
        clue, life, school, decades`,
      `beginner, unfit, obese, overweight, not workout before + ${EXERCISE} + safe, start, good, suitable`,
    ],
    relatedWords: 'begin novice lift resistance older age years school decades ease',
    examples: [
      'I have never lifted weights, where do I start',
      'am I too old to begin strength training',
      'I am very overweight and unfit, what exercise is safe',
      'I have not exercised in years',
      'do I really need to lift',
      'a total beginner wanting to get stronger',
      'how do I ease into resistance training',
      'I would not have a clue what to do with weights',
    ],
  },
  keeping_muscle: {
    keywords: [
      `lean mass, muscle mass, sarcopenia, weaker, losing strength, tone, skinny fat, muscle, frail,
        stay strong, weak skinny`,
      'muscle + lose, preserve, protect, maintain, build, hold, waste, retain, gain',
    ],
    relatedWords: 'lean mass weak strong preserve dexa',
    examples: [
      'how do I keep muscle while losing weight',
      'am I losing fat or muscle',
      'I am worried about muscle loss',
      'I do not want to end up weak and frail',
      'my arms and legs feel weaker than before',
      'can I build muscle on this medication',
      'how do I tone up',
    ],
  },
  workout_schedule: {
    keywords: [
      `${EXERCISE} + often, many, times week, days week, twice week, frequency, everyday, daily, schedule,
        morning, evening, time day, row`,
      'rest day, much exercise, workout day, move workout, long workout',
    ],
    relatedWords: 'often twice frequency sessions schedule rest consecutive alternate workout',
    examples: [
      'how often should I exercise',
      'how many strength sessions a week',
      'is morning or evening better for training',
      'do I need rest days',
      'can I lift two days in a row',
      'is twice a week enough',
      'how long should a session last',
      'can I swap my workout to another day',
    ],
  },
  missed_workout: {
    keywords: [
      `${EXERCISE}, walk + missed, skipped, week off, time off, break, catch up`,
      'not workout, not gym, not lifted + weeks, month, ages',
    ],
    examples: [
      'I missed my workout, should I do two today',
      'I have not been to the gym for a fortnight',
      'will a week off undo my fitness',
      'I keep skipping my walks',
      'how do I return to training after a break',
    ],
  },
  progression: {
    keywords: [
      'reps, many sets, progressive overload, next level',
      `${EXERCISE}, plan + too easy, feels easy, harder, heavier, heavy, increase, challenging, level up,
        advance`,
      'dumbbells + kg, size, weight, ready, up',
      'increase, heavier, add + weight + lift, dumbbells, reps, workout',
    ],
    relatedWords: 'heavier light easy harder sets load increase challenge progress dumbbell kg',
    examples: [
      'my workouts feel too easy now',
      'when should I move up to heavier weights',
      'should I add reps or load',
      'how heavy should my dumbbells be',
      'how many sets and reps',
      'I am ready for more of a challenge',
      'my dumbbells feel light now, what next',
    ],
  },
  exercise_form: {
    keywords: [
      `squat, lunge, push up, pushup, press up, plank, deadlift, sit ups, crunches, curls, bridge,
        technique workout, easier version, abs, glutes`,
      `${EXERCISE} + form, properly, correctly, modify, easier, too hard, too difficult, safely,
        avoid injury, not hurting, core, arm, leg, upper body, lower body`,
      `squat, lunge, push up, plank, deadlift + form, properly, cave, technique, right, wrong, deep,
        easier, alternative, hard`,
    ],
    relatedWords: 'form technique press row hinge modification substitute alternative',
    examples: [
      'how do I squat properly',
      'I cannot do a push up',
      'is there an easier version of a plank',
      'how do I lift without hurting myself',
      'am I doing lunges right',
      'what works the arms and core',
      'the moves in my plan are too difficult',
    ],
  },
  home_equipment: {
    keywords: [
      'equipment, kit, resistance band, bands, bodyweight, not gym, gym membership, living room',
      `${EXERCISE} + home, house, apartment, bedroom, buy, not afford, space`,
    ],
    relatedWords: 'home dumbbell mat garage room space tins',
    examples: [
      'what can I do at home with no equipment',
      'do I need to join a gym',
      'are resistance bands worth buying',
      'what can I use instead of dumbbells',
      'I only have a small space to exercise in',
    ],
  },
  soreness: {
    keywords: [
      'doms, achy, rest recover, body aches',
      `${PAIN}, stiff + ${EXERCISE}, muscles, legs, arms, thighs, quads, glutes, calves, squats, lunges,
        everywhere`,
      `not walk, not move, recover, recovery + ${EXERCISE}, squats, lunges, leg day`,
    ],
    relatedWords: `sore ache stiff thighs quads glutes legs arms fire jelly hobbling recover workout
      yesterday`,
    examples: [
      'my legs are sore two days after training',
      'I can hardly get down the stairs after my workout',
      'should I exercise while still aching',
      'everything hurts after the gym',
      'how do I recover faster',
      'is it normal to be this stiff after lifting',
      'should I wait until it stops hurting',
      'my thighs are on fire from yesterday',
    ],
  },
};
