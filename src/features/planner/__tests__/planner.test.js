import { screen, within } from '@testing-library/react-native';

import { profileStore } from '@/features/profile/store';
import { getTargetsOn } from '@/features/profile/utils/datedTargets';
import { signInAsPro } from '@test/accounts';
import { buildMovementEntry, TODAY } from '@test/factories';
import { fillField, pressButton, pressCheckbox, pressRadio, pressTab } from '@test/interactions';
import { renderApp, restartApp, resumeAppAt } from '@test/renderApp';

const getStoredTargets = (date) => getTargetsOn(profileStore.getValue().targets, date);
const getWeekCard = (weekName) => within(screen.getByLabelText(weekName));

async function openPlanner(period = 'This week') {
  await pressTab('Workouts');
  await pressButton(/^This week/);
  await pressRadio(period);
}

async function returnToToday() {
  await pressButton('Back');
  await pressTab('Today');
}

async function startFourWeekPlan() {
  const services = await renderApp({ prepare: signInAsPro });
  await openPlanner('Four weeks');
  await pressButton('Start this plan');
  return services;
}

describe('this week', () => {
  it.each([
    ['2027-01-03', 'Minutes: 20 of 105'],
    ['2027-01-04', 'Minutes: 30 of 105'],
  ])('counts movement from Monday to Sunday on %s', async (date, expectedLabel) => {
    const movementEntries = [
      buildMovementEntry({ date: '2027-01-03', minutes: 20 }),
      buildMovementEntry({ date: '2027-01-04', minutes: 30 }),
    ];
    const profile = { createdAt: '2026-12-28T09:00:00-05:00' };
    await renderApp({ now: `${date}T20:00`, profile, records: { movementEntries } });

    await openPlanner();

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the movement of a day without entries as not logged', async () => {
    await renderApp({ now: '2027-01-12T09:00' });

    await openPlanner();

    expect(screen.getByLabelText('Monday movement: Not logged')).toBeOnTheScreen();
  });

  it('leaves out the days before setup', async () => {
    await renderApp({ now: '2027-01-02T09:00' });

    await openPlanner();

    expect(screen.getByLabelText('Minutes: 0 of 45')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Thursday movement/)).not.toBeOnTheScreen();
  });

  it('starts a workout that was planned for today from Today in one tap', async () => {
    await renderApp();
    await openPlanner();
    await pressButton('Edit Monday');
    await pressRadio('Full-body basics');
    await pressButton('Save day');
    await returnToToday();

    await pressButton('Start Full-body basics');

    expect(screen.getByText(/^Exercise 1 of /)).toBeOnTheScreen();
  });

  it('changes a target for one day only', async () => {
    await renderApp();
    await openPlanner();

    await pressButton('Edit Tuesday');
    await pressButton('Decrease movement');
    await pressButton('Save day');

    expect(screen.getByLabelText('Tuesday movement: 10 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday movement: 15 min')).toBeOnTheScreen();
  });
});

describe('four-week plan', () => {
  it('opens the paywall for a free user', async () => {
    await renderApp();
    await openPlanner('Four weeks');

    await pressButton('Unlock with Pro');

    expect(screen.getByText(/^Support that grows/)).toBeOnTheScreen();
  });

  it('stays editable after Pro has ended', async () => {
    const plan = { startDate: TODAY, focuses: ['routine', 'protein', 'water', 'strength'] };
    await renderApp({ records: { fourWeekPlan: [{ id: 'value', value: plan }] } });
    await openPlanner('Four weeks');

    await pressButton('Edit week 2');
    await pressButton('Friday, Rest');
    await pressRadio('Full-body basics');
    await pressButton('Save week');

    expect(getWeekCard('Week 2').getByText('Fri · Full-body basics')).toBeOnTheScreen();
  });

  it('gives Today the targets of the active week', async () => {
    const services = await startFourWeekPlan();

    await restartApp(services, { now: '2027-01-18T09:00' });

    expect(screen.getByLabelText('0 of 85 g, Protein')).toBeOnTheScreen();
  });

  it('keeps the targets of past days when the current week is edited', async () => {
    await startFourWeekPlan();
    await resumeAppAt('2027-01-13T09:00');

    await pressButton('Edit week 1');
    await pressButton('Increase protein');
    await pressButton('Save week');

    expect(getStoredTargets('2027-01-12').proteinG).toBe(80);
    expect(getStoredTargets('2027-01-13').proteinG).toBe(85);
  });

  it('restores the user’s own targets after its last day', async () => {
    await startFourWeekPlan();

    await pressButton('Edit week 4');
    await pressButton('Decrease protein');
    await pressButton('Save week');

    expect(getStoredTargets('2027-02-07').proteinG).toBe(90);
    expect(getStoredTargets('2027-02-08').proteinG).toBe(95);
  });

  it('restores the user’s own targets from the day it is cancelled', async () => {
    await startFourWeekPlan();
    await resumeAppAt('2027-01-13T09:00');

    await pressButton('End plan');

    expect(['2027-01-12', '2027-01-13', '2027-01-20'].map((date) => getStoredTargets(date).proteinG)).toEqual(
      [80, 95, 95],
    );
  });

  it('shows a target that was later set in Settings', async () => {
    await startFourWeekPlan();
    await returnToToday();

    await pressButton('Settings');
    await pressButton(/^Daily targets/);
    await fillField('Protein', '70');
    await pressButton('Save targets');
    await pressButton('Back');
    await openPlanner('Four weeks');

    expect(getWeekCard('Week 3').getByLabelText('Protein: 70 g')).toBeOnTheScreen();
  });

  it('keeps only its movement steps after a new fluid limit', async () => {
    await startFourWeekPlan();
    await returnToToday();

    await pressButton('Settings');
    await pressButton(/^Profile/);
    await pressCheckbox('A limit on fluids');
    await pressButton('Save profile');
    await pressButton('Back');
    await openPlanner('Four weeks');

    expect(screen.queryAllByText(/water|protein|sip/i)).toEqual([]);
    expect(getWeekCard('Week 3').getByLabelText('Movement: 15 min')).toBeOnTheScreen();
  });
});
