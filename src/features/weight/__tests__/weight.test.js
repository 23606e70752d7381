import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/features/profile/actions';
import { buildWeightEntry } from '@test/factories';
import { fillField, openLogSegment, pickValue, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

import { weightStore } from '../store';

async function openWeightSegment(weightEntries = [buildWeightEntry({ kg: 94.03 })]) {
  await renderApp({ records: { weightEntries } });
  await openLogSegment('Weight');
}

it('keeps one weight a day', async () => {
  await openWeightSegment();

  await pressButton('Add weight');
  await fillField('Weight', '93');
  await pressButton('Save weight');

  expect(weightStore.getRecords()).toMatchObject([{ kg: 93 }]);
});

it('shows no latest weight after the only weigh-in is deleted', async () => {
  await openWeightSegment();

  await pressButton(/^94 kg, /);
  await pressButton('Delete weight');

  expect(screen.getByLabelText('Latest: –')).toBeOnTheScreen();
});

it('moves a weight to another month', async () => {
  await openWeightSegment();

  await pressButton(/^94 kg, /);
  await pickValue('Date', '2026-12-30');
  await pressButton('Save weight');

  expect(weightStore.getRecords()).toMatchObject([{ date: '2026-12-30' }]);
});

it('keeps the stored value through ten unit switches and unchanged saves', async () => {
  await openWeightSegment();

  for (const weightUnit of ['lb', 'kg', 'st', 'lb', 'kg', 'st', 'lb', 'kg', 'st', 'lb']) {
    await act(() => updateProfile({ weightUnit }));
    await pressButton(/, 8:00\sAM$/);
    await pressButton('Save weight');
  }

  expect(screen.getByLabelText('Latest: 207.3 lb')).toBeOnTheScreen();
  expect(weightStore.getRecords()).toMatchObject([{ kg: 94.03 }]);
});

it('restores a replaced weight on Undo', async () => {
  await openWeightSegment();
  await pressButton('Add weight');
  await fillField('Weight', '93');
  await pressButton('Save weight');

  await pressButton('Undo');

  expect(weightStore.getRecords()).toMatchObject([{ kg: 94.03 }]);
});

it('restores both weights on Undo after one is moved onto the other', async () => {
  await openWeightSegment([buildWeightEntry({ date: '2026-12-30', kg: 95 }), buildWeightEntry({ kg: 94 })]);
  await pressButton(/^94 kg, /);
  await pickValue('Date', '2026-12-30');
  await pressButton('Save weight');

  await pressButton('Undo');

  expect(weightStore.getRecords()).toMatchObject([
    { date: '2026-12-30', kg: 95 },
    { date: '2027-01-11', kg: 94 },
  ]);
});

it('keeps the date of a Berlin weigh-in when it is opened in Los Angeles', async () => {
  setTimeZone('America/Los_Angeles');
  await openWeightSegment([buildWeightEntry({ at: '2027-01-11T06:00:00+01:00' })]);

  await pressButton(/^90 kg, /);

  expect(screen.getByRole('button', { name: 'Date, Today' })).toBeOnTheScreen();
});
