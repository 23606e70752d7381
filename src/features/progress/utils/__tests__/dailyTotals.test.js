import {
  buildCheckin,
  buildMeal,
  buildMovementEntry,
  buildProfile,
  buildWaterEntry,
  TODAY,
} from '@test/factories';

import { averageDailyTotals, listDailyTotals } from '../dailyTotals';
import { buildHealthRecords } from './fixtures';

function listRecentDays(overrides) {
  return listDailyTotals(buildHealthRecords(overrides), { startDate: '2027-01-08', endDate: TODAY });
}

describe('listDailyTotals', () => {
  it('totals the entries of a day', () => {
    const days = listRecentDays({
      meals: [buildMeal({ kcal: 500, proteinG: 40 }), buildMeal({ kcal: 700, proteinG: null })],
      waterEntries: [buildWaterEntry({ ml: 250 }), buildWaterEntry({ ml: 500 })],
      movementEntries: [buildMovementEntry({ type: 'strength', minutes: 20, kcalEst: 150 })],
      checkins: [buildCheckin({ mood: 2, energy: 3 }), buildCheckin({ mood: 5 })],
    });

    expect(days.at(-1)).toEqual({
      date: '2027-01-11',
      isLogged: true,
      kcal: 1200,
      proteinG: 40,
      waterMl: 750,
      moveMin: 20,
      balanceKcal: -870,
      mood: 3.5,
      energy: 3,
      symptoms: [],
      strengthSessionCount: 1,
    });
  });

  it('returns null values for a day without entries', () => {
    const [day] = listRecentDays();

    expect(day).toMatchObject({ isLogged: false, kcal: null, waterMl: null, moveMin: null, symptoms: null });
  });

  it('counts 0 minutes on a logged day without movement', () => {
    const days = listRecentDays({ meals: [buildMeal()] });

    expect(days.at(-1).moveMin).toBe(0);
  });

  it('has no energy balance when calorie guidance is unsuitable', () => {
    const days = listRecentDays({
      profile: buildProfile({ healthFlags: ['pregnancy'] }),
      meals: [buildMeal()],
    });

    expect(days.at(-1).balanceKcal).toBeNull();
  });
});

describe('averageDailyTotals', () => {
  it('leaves out days without the value', () => {
    const days = listRecentDays({
      meals: [
        buildMeal({ date: '2027-01-08', proteinG: 80 }),
        buildMeal({ date: '2027-01-10', proteinG: 100 }),
      ],
      waterEntries: [buildWaterEntry({ date: '2027-01-09' })],
    });

    expect(averageDailyTotals(days, TODAY).proteinG).toBe(90);
  });

  it('leaves out the unfinished totals of today', () => {
    const days = listRecentDays({
      meals: [buildMeal({ date: '2027-01-10', proteinG: 100 }), buildMeal({ proteinG: 10 })],
    });

    expect(averageDailyTotals(days, TODAY).proteinG).toBe(100);
  });

  it('includes the mood of today', () => {
    const days = listRecentDays({ checkins: [buildCheckin({ mood: 4 })] });

    expect(averageDailyTotals(days, TODAY).mood).toBe(4);
  });
});
