import { screen } from '@testing-library/react-native';

import { profileStore } from '@/features/profile/store';
import {
  fillField,
  pickValue,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSwitch,
} from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';
import { acceptRemainingSteps, answerBodyStep, answerGoalStep, finishSetup } from '@test/setupFlow';

async function startSetup() {
  const services = await renderApp({ profile: null });
  await answerGoalStep();
  return services;
}

async function chooseWeeklyInjection(weekdayName) {
  const services = await startSetup();
  await answerBodyStep();
  await pressRadio('Weekly injection');
  await pressRadio(weekdayName);
  return services;
}

it('stays on a step until its answers are valid', async () => {
  await startSetup();

  await pressButton('Continue');

  expect(screen.getByText('Enter a year between 1907 and 2015.')).toBeOnTheScreen();
});

it('goes back one step with the answer kept', async () => {
  await startSetup();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Lose weight' })).toBeChecked();
});

it('keeps a half-finished step across a restart', async () => {
  const services = await startSetup();
  await fillField('Birth year', '1987');

  await restartApp(services);
  await pressButton('Continue setup');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1987');
});

it('converts a typed weight when the units change', async () => {
  await startSetup();
  await fillField('Current weight', '90');

  await pressRadio('Imperial');

  expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('198.4');
});

it('leaves out the calorie target for a pregnant user', async () => {
  await chooseWeeklyInjection('Friday');
  await pressButton('Continue');

  await pressCheckbox('Pregnant');
  await pressButton('Continue');
  await pressButton('Continue');

  expect(screen.getByText(/a calorie target may not be right for you/)).toBeOnTheScreen();
  expect(screen.queryByText('Calories')).toBeNull();
});

describe('on a dose day', () => {
  it.each([
    ['Already taken', 'Mon, Jan 18, 8:00 AM'],
    ['Not yet', 'Today, 8:00 AM'],
  ])('after "%s" shows the next dose as %s', async (answer, expectedText) => {
    await chooseWeeklyInjection('Monday');

    await pressRadio(answer);
    await acceptRemainingSteps();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('asks again when setup is resumed on a later dose day', async () => {
    const services = await chooseWeeklyInjection('Monday');
    await pressRadio('Already taken');
    await pressButton('Continue');

    await restartApp(services, { now: '2027-01-18T09:00' });
    await pressButton('Continue setup');

    expect(screen.getByRole('radio', { name: 'Already taken' })).not.toBeChecked();
  });
});

describe('with an earlier treatment start', () => {
  async function completeWithEarlierStart() {
    await chooseWeeklyInjection('Friday');
    await pressButton('Continue');
    await pressSwitch(/^I started before today/);
    await pickValue('Start date', '2026-10-02');
    await fillField('Start weight', '98');
    await pressButton('Continue');
    await pressButton('Continue');
    await finishSetup();
  }

  it('stores the start date and weight', async () => {
    await completeWithEarlierStart();

    expect(profileStore.getValue()).toMatchObject({ treatmentStartDate: '2026-10-02', startWeightKg: 98 });
  });

  it('creates no missed dose', async () => {
    await completeWithEarlierStart();

    expect(screen.queryByText(/^Missed dose/)).toBeNull();
  });
});
