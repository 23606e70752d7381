import { screen } from '@testing-library/react-native';

import { profileStore } from '@/features/profile/store';
import { buildWeightEntry } from '@test/factories';
import { fillField, openLogSegment, pressButton, pressCheckbox, pressRadio } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openSetting(rowName, options) {
  await renderApp(options);
  await pressButton('Settings');
  await pressButton(rowName);
}

async function saveAndReturnToToday() {
  await pressButton(/^Save/);
  await pressButton('Back');
}

it('shows a changed target on Today', async () => {
  await openSetting('Daily targets');

  await fillField('Water', '2000');
  await saveAndReturnToToday();

  expect(screen.getByLabelText('0 of 2,000 ml, Water')).toBeOnTheScreen();
});

it('keeps a planned protein step when only the calorie target changes', async () => {
  const ownTargets = { effectiveDate: '2027-02-01', kcal: 1400, proteinG: 95, waterMl: 2250, moveMin: 15 };
  const plannedTargets = { ...ownTargets, effectiveDate: '2027-01-04', proteinG: 80 };
  await openSetting('Daily targets', { profile: { targets: [plannedTargets, ownTargets] } });

  await fillField('Calories', '1500');
  await saveAndReturnToToday();

  expect(screen.getByLabelText('0 of 80 g, Protein')).toBeOnTheScreen();
});

it('tracks without a target when its field is left blank', async () => {
  await openSetting('Daily targets');

  await fillField('Calories', '');
  await saveAndReturnToToday();

  expect(screen.getByLabelText('0 kcal, Calories')).toBeOnTheScreen();
});

it('suggests targets for the current weight', async () => {
  await openSetting('Daily targets', { records: { weightEntries: [buildWeightEntry({ kg: 75 })] } });

  await pressButton('Use suggested targets');

  expect(screen.getByLabelText('Protein')).toHaveDisplayValue('90');
});

it('removes the water target when a fluid limit is added to the profile', async () => {
  await openSetting('Profile');

  await pressCheckbox('A limit on fluids');
  await saveAndReturnToToday();

  expect(screen.getByLabelText('0 ml, Water')).toBeOnTheScreen();
});

it('removes the treatment start date', async () => {
  await openSetting('Profile', { profile: { treatmentStartDate: '2026-10-05' } });

  await pressButton('Remove start date');
  await pressButton('Save profile');

  expect(profileStore.getValue().treatmentStartDate).toBeNull();
});

it('shows weights in the chosen unit', async () => {
  await openSetting(/^Units/, { records: { weightEntries: [buildWeightEntry({ kg: 63.49 })] } });

  await pressRadio('Stone');
  await saveAndReturnToToday();
  await openLogSegment('Weight');

  expect(screen.getByLabelText('Latest: 10 st 0 lb')).toBeOnTheScreen();
});
