import { screen } from '@testing-library/react-native';

import { signInAsFree } from '../accounts';
import { buildWeightEntry } from '../factories';
import { fillField, openLogSegment, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { completeSetup } from '../setupFlow';

it('1: shows the next Monday dose, the targets and the empty-log prompt after setup', async () => {
  await renderApp({ profile: null, now: '2027-01-08T10:00' });

  await completeSetup('Monday');

  expect(screen.getByText(/^Mon, Jan 11, 8:00\sAM$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 1,400 kcal, Calories')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 95 g, Protein')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 2,250 ml, Water')).toBeOnTheScreen();
  expect(screen.getByText('Log your first meal or glass of water.')).toBeOnTheScreen();
});

it('3: shows a signed-in user a quick-added meal and an estimated energy balance on Today', async () => {
  await renderApp({ prepare: signInAsFree });

  await pressButton('Add meal');
  await fillField('Calories', '500');
  await fillField('Protein', '40');
  await pressButton('Save meal');

  expect(screen.getByLabelText('500 of 1,400 kcal, Calories')).toBeOnTheScreen();
  expect(screen.getByLabelText('40 of 95 g, Protein')).toBeOnTheScreen();
  expect(screen.getByText('−1,420 kcal')).toBeOnTheScreen();
  expect(screen.getByText('estimate')).toBeOnTheScreen();
});

it('4: shows 140 kcal for a 30-minute moderate walk at 80 kg', async () => {
  await renderApp({ records: { weightEntries: [buildWeightEntry({ kg: 80 })] } });
  await openLogSegment('Movement');

  await pressButton('Add movement');
  await fillField('Minutes', '30');
  await pressButton('Save movement');

  expect(screen.getByRole('button', { name: /^Walking, .* 30 min · moderate, 140 kcal$/ })).toBeOnTheScreen();
});

it('5: shows the Monday dose as missed, with the coach link, 72 hours after it was due', async () => {
  await renderApp({ now: '2027-01-14T08:01' });

  expect(screen.getByText('Missed dose: Mon, Jan 11')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask the coach: I missed a day' })).toBeOnTheScreen();
});
