import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { waterStore } from '@/features/hydration/store';
import { weightStore } from '@/features/weight/store';
import { checkinStore } from '@/features/wellbeing/store';
import { buildMeal, buildWaterEntry, buildWeightEntry } from '@test/factories';
import { fillField, pressButton, pressCheckbox, pressRadio } from '@test/interactions';
import { renderApp, restartApp, resumeAppAt } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn(async () => {}) }));

describe('water', () => {
  it('is logged in one tap and survives a restart', async () => {
    const services = await renderApp();

    await pressButton('Add 250 ml of water');
    await restartApp(services);

    expect(screen.getByLabelText('250 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  it('is removed by Undo', async () => {
    await renderApp();
    await pressButton('Add 250 ml of water');

    await pressButton('Undo');

    expect(screen.getByLabelText('0 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  async function resumeAfterMidnight() {
    const waterEntries = [buildWaterEntry({ time: '23:50', ml: 500 })];
    await renderApp({ now: '2027-01-11T23:50', records: { waterEntries } });
    await resumeAppAt('2027-01-12T00:05');
  }

  it('starts from 0 after midnight passes in the background', async () => {
    await resumeAfterMidnight();

    expect(screen.getByLabelText('0 of 2,250 ml, Water')).toBeOnTheScreen();
  });

  it('goes to the new day after midnight passes in the background', async () => {
    await resumeAfterMidnight();

    await pressButton('Add 250 ml of water');

    expect(waterStore.getRecords()).toMatchObject([
      { date: '2027-01-11', ml: 500 },
      { date: '2027-01-12', ml: 250 },
    ]);
  });

  it('is shown in fluid ounces', async () => {
    await renderApp({ profile: { waterUnit: 'fl_oz' } });

    await pressButton('Add 8 fl oz of water');

    expect(screen.getByLabelText('8 of 76 fl oz, Water')).toBeOnTheScreen();
  });
});

describe('quick actions', () => {
  it('logs a favourite meal in two taps', async () => {
    await renderApp({ records: { favouriteMeals: [{ id: 'shake', name: 'Shake', proteinG: 30 }] } });

    await pressButton('Add meal');
    await pressButton('Add Shake');

    expect(screen.getByLabelText('30 of 95 g, Protein')).toBeOnTheScreen();
  });

  it('logs a weight with a decimal comma in two taps', async () => {
    await renderApp();

    await pressButton('Add weight');
    await fillField('Weight', '82,4');
    await pressButton('Save weight');

    expect(weightStore.getRecords()).toMatchObject([{ date: '2027-01-11', kg: 82.4 }]);
  });

  it('confirms a new weight', async () => {
    await renderApp();

    await pressButton('Add weight');
    await fillField('Weight', '82');
    await pressButton('Save weight');

    expect(screen.getByText('Weight saved')).toBeOnTheScreen();
  });
});

describe('mood', () => {
  const listMoods = () => checkinStore.getRecords().map((checkin) => checkin.mood);

  it('treats a second tap as a correction', async () => {
    await renderApp();

    await pressRadio('Low');
    await pressRadio('Good');

    expect(listMoods()).toEqual([4]);
  });

  it('adds the daily check-in’s answers to the tapped mood', async () => {
    await renderApp();
    await pressRadio('Okay');

    await pressButton(/^Daily check-in/);
    await pressRadio('Low energy');
    await pressCheckbox('Nausea');
    await pressRadio('Nausea, moderate');
    await pressButton('Save check-in');

    expect(checkinStore.getRecords()).toMatchObject([
      { mood: 3, energy: 2, symptoms: [{ name: 'nausea', severity: 'moderate' }] },
    ]);
  });

  it('refuses a check-in without any answer', async () => {
    await renderApp();

    await pressButton(/^Daily check-in/);
    await pressButton('Save check-in');

    expect(screen.getByText('Choose a mood, or answer one of the questions below.')).toBeOnTheScreen();
  });
});

describe('after an underweight weigh-in', () => {
  const records = { weightEntries: [buildWeightEntry({ kg: 52 })] };

  it('removes the earlier calorie target in one tap', async () => {
    await renderApp({ records });

    await pressButton('Remove calorie target');

    expect(screen.getByLabelText('0 kcal, Calories')).toBeOnTheScreen();
  });

  it('does not question a target that was set at that weight', async () => {
    await renderApp({ records, profile: { targets: [{ effectiveDate: '2027-01-11', kcal: 2200 }] } });

    expect(screen.queryByText('Please talk to your clinician')).toBeNull();
  });
});

describe('energy balance', () => {
  it('explains the sum with the latest weight', async () => {
    await renderApp({
      records: {
        mealEntries: [buildMeal()],
        weightEntries: [buildWeightEntry({ date: '2026-08-01', kg: 80 })],
      },
    });

    await pressButton(/^Energy balance/);

    expect(screen.getByText('−1,502 kcal')).toBeOnTheScreen();
  });

  it('is hidden from a user with an eating disorder', async () => {
    await renderApp({
      profile: { healthFlags: ['eating_disorder'] },
      records: { mealEntries: [buildMeal()] },
    });

    expect(screen.queryByText('Energy balance')).toBeNull();
  });
});

describe('time zone notice', () => {
  it('reloads the app on request after travel', async () => {
    await renderApp();
    setTimeZone('Europe/Berlin');
    await resumeAppAt('2027-01-12T09:00');

    await pressButton('Restart now');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('is not shown for a daylight saving transition', async () => {
    await renderApp({ now: '2027-03-13T09:00' });

    await resumeAppAt('2027-03-14T09:00');

    expect(screen.queryByText('Your time zone has changed')).toBeNull();
  });
});

it.each([0, null])('renders no NaN or Infinity with targets of %s', async (target) => {
  const targets = [
    { effectiveDate: '2027-01-01', kcal: target, proteinG: target, waterMl: target, moveMin: target },
  ];

  await renderApp({ profile: { targets } });

  const propValues = screen.root.findAll(() => true).flatMap((element) => Object.values(element.props));
  expect(propValues.filter((value) => typeof value === 'string' && /NaN|Infinity/.test(value))).toEqual([]);
});
