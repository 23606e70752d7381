import { screen } from '@testing-library/react-native';

import { favouriteMealStore, mealStore } from '@/features/nutrition/store';
import { allowConsoleError } from '@test/console';
import { buildDoseLog, buildMeal, buildWeightEntry } from '@test/factories';
import {
  doublePressButton,
  fillField,
  openLogSegment,
  pickValue,
  pressButton,
  pressSwitch,
  pressTab,
} from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';
import { setTimeZone } from '@test/timeZone';

async function openNewMealForm(records) {
  const services = await renderApp({ records });
  await pressTab('Log');
  await pressButton('Add meal');
  return services;
}

describe('forms', () => {
  it.each([
    ['Meal', 'Calories', '5001', 'Enter calories between 0 and 5,000 kcal.'],
    ['Water', 'Amount', '102', 'Enter an amount between 0.1 fl oz and 101.4 fl oz.'],
    ['Weight', 'Weight', '8,2,4', 'Enter a weight between 66.2 lb and 771.6 lb.'],
    ['Movement', 'Minutes', '601', 'Enter minutes between 1 and 600.'],
  ])('%s form keeps the %s "%s" and states the limit', async (segment, label, text, expectedMessage) => {
    await renderApp({ profile: { weightUnit: 'lb', waterUnit: 'fl_oz' } });
    await openLogSegment(segment);
    await pressButton(`Add ${segment.toLowerCase()}`);

    await fillField(label, text);
    await pressButton(/^Save/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('stores one entry for a double tap on Save', async () => {
    await openNewMealForm();
    await fillField('Calories', '1,200');

    await doublePressButton('Save meal');

    expect(mealStore.getRecords()).toMatchObject([{ kcal: 1200 }]);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    const { dialog } = await openNewMealForm();
    dialog.confirm.mockResolvedValue(false);
    await fillField('Name', 'Soup');

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
  });

  it('keeps typed text when the user declines to add a recent meal instead', async () => {
    const { dialog } = await openNewMealForm({ mealEntries: [buildMeal()] });
    dialog.confirm.mockResolvedValue(false);
    await fillField('Name', 'Soup');

    await pressButton('Add Porridge');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
  });

  it('previews a backdated walk with the weight of that date', async () => {
    await renderApp({
      records: {
        weightEntries: [buildWeightEntry({ date: '2027-01-02', kg: 100 }), buildWeightEntry({ kg: 80 })],
      },
    });
    await openLogSegment('Movement');
    await pressButton('Add movement');

    await fillField('Minutes', '30');
    await pickValue('Date', '2027-01-05');

    expect(screen.getByText('175 kcal')).toBeOnTheScreen();
  });
});

describe('meals', () => {
  it('stores the blank nutrients of a protein-only entry as null', async () => {
    await openNewMealForm();

    await fillField('Protein', '1,5');
    await pressButton('Save meal');

    expect(mealStore.getRecords()).toMatchObject([{ name: null, kcal: null, proteinG: 1.5, carbsG: null }]);
  });

  it('totals yesterday after an edit, a deletion and a restart', async () => {
    const mealEntries = [
      buildMeal({ date: '2027-01-10', name: 'Soup', kcal: 500 }),
      buildMeal({ date: '2027-01-10', name: 'Salad', kcal: 300 }),
    ];
    const services = await renderApp({ records: { mealEntries } });
    await pressTab('Log');
    await pressButton('Previous week');

    await pressButton(/^Soup, /);
    await fillField('Calories', '450');
    await pressButton('Save meal');
    await pressButton(/^Salad, /);
    await pressButton('Delete meal');
    await restartApp(services);
    await pressTab('Log');
    await pressButton('Previous week');

    expect(screen.getByLabelText('kcal: 450')).toBeOnTheScreen();
  });

  it('restores a deleted meal on Undo', async () => {
    await renderApp({ records: { mealEntries: [buildMeal()] } });
    await pressTab('Log');
    await pressButton(/^Porridge, /);
    await pressButton('Delete meal');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /^Porridge, / })).toBeOnTheScreen();
  });

  it('keeps a New York dinner on its date and time in Berlin', async () => {
    const services = await renderApp({
      records: { mealEntries: [buildMeal({ date: '2027-01-10', time: '21:00' })] },
    });

    setTimeZone('Europe/Berlin');
    await restartApp(services);
    await pressTab('Log');
    await pressButton('Previous week');

    expect(screen.getByText('9:00 PM · 12 g protein')).toBeOnTheScreen();
  });

  it('keeps a favourite when its entry is deleted', async () => {
    await openNewMealForm();
    await fillField('Name', 'Soup');
    await pressSwitch('Save as favourite');
    await pressButton('Save meal');

    await pressButton(/^Soup, /);
    await pressButton('Delete meal');

    expect(screen.getByRole('button', { name: 'Add Soup' })).toBeOnTheScreen();
  });

  it.each([
    ['restores the favourite that an edit removed', [{ id: 'porridge', name: 'Porridge' }]],
    ['removes the favourite that an edit added', []],
  ])('Undo %s', async (_outcome, favouriteMeals) => {
    await renderApp({ records: { mealEntries: [buildMeal()], favouriteMeals } });
    await pressTab('Log');
    await pressButton(/^Porridge, /);
    await pressSwitch('Save as favourite');
    await pressButton('Save meal');

    await pressButton('Undo');

    expect(favouriteMealStore.getRecords()).toMatchObject(favouriteMeals);
  });

  it('keeps a favourite when the edit that removes it fails to save', async () => {
    const favouriteMeals = [{ id: 'porridge', name: 'Porridge' }];
    await renderApp({ records: { mealEntries: [buildMeal()], favouriteMeals } });
    await pressTab('Log');
    await pressButton(/^Porridge, /);
    await pressSwitch('Save as favourite');
    allowConsoleError(/Injected write failure/);
    jest.spyOn(mealStore, 'replaceRecord').mockRejectedValueOnce(new Error('Injected write failure'));

    await pressButton('Save meal');

    expect(favouriteMealStore.getRecords()).toMatchObject(favouriteMeals);
  });

  it('removes a favourite', async () => {
    await renderApp({ records: { favouriteMeals: [{ id: 'soup', name: 'Soup' }] } });
    await pressTab('Log');

    await pressButton('Edit favourites');
    await pressButton('Remove Soup');

    expect(favouriteMealStore.getRecords()).toEqual([]);
  });

  it('restores an edited meal on Undo', async () => {
    await renderApp({ records: { mealEntries: [buildMeal()] } });
    await pressTab('Log');
    await pressButton(/^Porridge, /);
    await fillField('Calories', '450');
    await pressButton('Save meal');

    await pressButton('Undo');

    expect(mealStore.getRecords()).toMatchObject([{ kcal: 300 }]);
  });

  it('adds a recent meal again in one tap', async () => {
    await renderApp({ records: { mealEntries: [buildMeal({ date: '2027-01-09' })] } });
    await pressTab('Log');

    await pressButton('Add Porridge');

    expect(screen.getByLabelText('kcal: 300')).toBeOnTheScreen();
  });
});

describe('days', () => {
  it('selects the date that a new entry was saved on', async () => {
    await openNewMealForm();
    await fillField('Name', 'Soup');

    await pickValue('Date', '2027-01-05');
    await pressButton('Save meal');

    expect(screen.getByRole('radio', { name: 'Tuesday, Jan 5' })).toBeChecked();
  });

  it('disables the future date of a dose that was skipped in advance', async () => {
    await renderApp({ records: { doseLogs: [buildDoseLog({ dueDate: '2027-01-14', status: 'skipped' })] } });

    await pressTab('Log');

    expect(screen.getByRole('radio', { name: 'Thursday, Jan 14' })).toBeDisabled();
  });
});
