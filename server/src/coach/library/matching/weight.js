import { TREATMENT, WEIGHT } from './wordClasses.js';

export const WEIGHT_MATCHING = {
  slow_progress: {
    keywords: [
      `plateau, stall, standstill, flatlined, stagnant, slow responder, not responder, not losing,
        not progress, not results, hit wall, not happening, levelled off, ground halt, kg total, nowhere,
        loss slow, slowed down, plato, platau, plateu, bouncing between, hovering, not loose, not shifted,
        not budged, same number, same kg, not improvement, slow week, ground stop, stopped losing`,
      `${WEIGHT} + stuck, same, budge, not moving, not shifting, not changing, not dropping, not down,
        not coming, stopped, static, hovering, stubborn, refuses`,
      `progress, losing, results, ${WEIGHT} + slow, slowly, slower, snail, disappointing, frustrating,
        not seeing, gutted`,
      'stuck + week, month, days, number, ages',
      `${TREATMENT} + not working, stopped working`,
      `not + ${WEIGHT} + coming off, moving, dropping, shifting, changing`,
      'kg + weeks, months + working, hoping, expected, thought',
      'stuck + not, forever, feel, past',
      `not working, not change, not difference + week, month, effort, everything, ${WEIGHT}`,
      'not losing, not lost + protein, water, gym, deficit, calories, everything, frustrated',
      'gaining, not losing + not eating, undereating, deficit',
      'st, kg + sat, sitting + ages, weeks, month',
    ],
  },
  weight_fluctuation: {
    keywords: [
      `fluctuate, water weight, water retention, retaining water, holding water, kg up, up kg, weight up,
        scale up, put kg, put weight`,
      `${WEIGHT} + gain, heavier, higher, overnight, jump, spike, bounce, up down, swing, vary, different,
        increased`,
      'gained + week, weekend, today, yesterday, holiday, overnight',
      `${WEIGHT} + up + morning, yesterday, today, weekend, week`,
      'heavier + day after, morning, today',
      'weigh, scale, heavier + after workout, after gym',
    ],
  },
  regain: {
    rank: 'concern',
    keywords: [
      `regain, rebound, yo yo, yoyo, put back, pile back, gain back, weight back, weight off, put kg back,
        gained kg back`,
      `gain, put, pile, creep, come + back + ${WEIGHT}`,
      `${WEIGHT} + creeping up, crept, back up, afraid gaining`,
      'afraid, stop, avoid, prevent + gaining, fat, square, back started',
      'come off, after medication, eventually + happens, afterwards + weight, appetite',
      'lost regained, regained + times, before, differently',
    ],
  },
  maintenance: {
    keywords: [
      'maintenance, maintain weight, maintain loss, life after, long term, want stop losing, hold steady',
      `reached goal, hit goal, reached target, hit target + ${WEIGHT}, next, happens`,
      'nearly goal, nearly target, near goal, close goal, close target, approaching goal, kg goal',
      'maintain + goal, results, after',
      'target, goal weight + stay, month + focused, chase, weight',
      'maintain, maintenance + calories, eat',
    ],
  },
  loss_pace: {
    keywords: [
      `lose, ${WEIGHT}, results, progress + fast, faster, quick, quickly, quicker, rapid, speed, rate,
        pace, accelerate`,
      `lose, kg, results + normal, average, typical, realistic, realistically, expect, safe, possible,
        per week, per month, long, soon`,
      'much lose, much weight lose, many kg, see results, losing enough, notice difference',
      'kg week, kg month, kg first week, kg first month + good, enough, bad, too, healthy',
      'expect + months, weeks, year + lose, kg, results',
      'start losing + weight, soon, week, long',
      'timeline + results, notice, difference, start losing',
      'lost kg, down kg + good, normal, enough, bad, average',
    ],
  },
  weighing: {
    keywords: [
      `weigh, scale + daily, weekly, often, everyday, morning, times day, obsess, obsessive, check, hate,
        afraid, anxious, ruins, mood, avoid, smart, accurate, addicted, stress, throw, ditch, hide, upset,
        break, frequently`,
      'weigh day, weigh ins, stop weighing, time weigh, day weigh',
      'weigh + same day, same time',
      'scale + faulty, disagree, accurate, different readings',
      'scale, number + stop thinking, fixate, stop caring',
    ],
  },
  other_measures: {
    keywords: [
      `non scale, measurements, measure progress, track progress, measure success, tape measure, waist,
        inches, progress photos, body composition, body fat`,
      `${WEIGHT} + besides, apart, beyond, instead + track, measure, progress, focus, signs`,
      'measure + scale, clothes, progress, body',
      'progress + mirror, signs, besides, apart, not scale',
      'scale + mirror, same person + progress',
    ],
  },
  weight_goal: {
    rank: 'broad',
    keywords: [
      `lose weight, goal weight, target weight, ideal weight, healthy weight, bmi, lose fat, burn fat,
        weight, slim down, slimmer`,
    ],
  },
  metabolism: {
    keywords: ['metabolism, starvation mode, set point'],
  },
};
