import { estimateMovementKcal } from '@/features/movement/utils/estimateMovementKcal';
import { roundToDigits } from '@/shared/utils/numbers';

import { isDayAfterWeeklyDose } from './medication';
import { START_WEIGHT_KG } from './profile';

const DRINK_TIMES = ['08:35', '09:30', '11:00', '12:40', '14:30', '16:10', '18:50', '20:30'];
const TOTAL_LOSS_KG = 17;
const LOSS_TIME_CONSTANT_DAYS = 220;

function createWaterEntries({ isLogged, createEntries }, date) {
  return DRINK_TIMES.filter(() => isLogged(0.9)).flatMap((time, index) =>
    createEntries(date, time, { ml: index % 3 === 0 ? 330 : 250 }),
  );
}

function createWeightEntries({ getRandom, isLogged, createEntries }, date, dayIndex) {
  const trendKg = START_WEIGHT_KG - TOTAL_LOSS_KG * (1 - Math.exp(-dayIndex / LOSS_TIME_CONSTANT_DAYS));
  const kg = dayIndex === 0 ? START_WEIGHT_KG : roundToDigits(trendKg + getRandom() - 0.5, 1);
  return dayIndex === 0 || isLogged(0.55) ? createEntries(date, '07:10', { id: date, kg }) : [];
}

function createWalkEntries({ getRandom, isLogged, createEntries }, date) {
  const walk = { type: 'walking', intensity: 'moderate', minutes: 10 + 5 * Math.floor(getRandom() * 5) };
  const kcalEst = estimateMovementKcal({ ...walk, weightKg: START_WEIGHT_KG });
  return isLogged(0.6) ? createEntries(date, '13:10', { ...walk, kcalEst }) : [];
}

function createCheckinEntries(context, date) {
  const { getRandom, isLogged, createEntries } = context;
  const isUnwell = isDayAfterWeeklyDose(context, date) && getRandom() < 0.8;
  const pickRating = () => (isUnwell ? 2 : 3) + Math.floor(getRandom() * 2.3);
  const symptoms = isUnwell ? [{ name: 'nausea', severity: getRandom() < 0.7 ? 'mild' : 'moderate' }] : [];
  const checkin = { mood: pickRating(), energy: pickRating(), appetite: isUnwell ? 1 : 3, symptoms };
  return isLogged(0.8) ? createEntries(date, '14:00', checkin) : [];
}

export function createDailyLogRecords(context) {
  const { dates } = context;
  return {
    waterEntries: dates.flatMap((date) => createWaterEntries(context, date)),
    weightEntries: dates.flatMap((date, dayIndex) => createWeightEntries(context, date, dayIndex)),
    movementEntries: dates.flatMap((date) => createWalkEntries(context, date)),
    moodCheckins: dates.flatMap((date) => createCheckinEntries(context, date)),
  };
}
