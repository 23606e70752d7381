import { fireEvent, screen } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';

import { signInAsPro } from '@test/accounts';
import { buildMeal, buildWaterEntry } from '@test/factories';
import { pressButton, pressRadio, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { buildWeightSeries } from '../utils/__tests__/fixtures';

async function openProgress(options) {
  await renderApp(options);
  await pressTab('Progress');
}

describe('weight', () => {
  it('shows an empty state without a weigh-in', async () => {
    await openProgress();

    expect(screen.getByText('Your weight trend starts with your first weigh-in.')).toBeOnTheScreen();
  });

  it.each([[[90]], [[90, 90]]])('passes only finite coordinates to SVG for the weights %j', async (kgs) => {
    await openProgress({ records: { weightEntries: buildWeightSeries(kgs) } });

    const shapes = screen.getByRole('slider').findAll(({ type }) => type === Path || type === Circle);
    const coordinates = shapes.flatMap(({ props }) => [props.d, props.cx, props.cy]).join(' ');

    expect(coordinates).toMatch(/\d/);
    expect(coordinates).not.toMatch(/NaN|Infinity|undefined/);
  });

  it('reads out the weigh-in nearest to a touch', async () => {
    await openProgress({ records: { weightEntries: buildWeightSeries([90, 89], 7) } });

    fireEvent(screen.getByRole('slider'), 'responderGrant', { nativeEvent: { locationX: 20 } });

    expect(screen.getByText('Mon, Jan 4 · 90 kg')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the weigh-ins', async () => {
    await openProgress({
      profile: { weightUnit: 'st' },
      records: { weightEntries: buildWeightSeries([90, 89], 7) },
    });

    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: 'Mon, Jan 4 · 14 st 2.4 lb',
    });
  });

  it('suggests telling the clinician about a sustained fast loss', async () => {
    await openProgress({ records: { weightEntries: buildWeightSeries([90, 88, 86, 84, 82], 7) } });

    expect(screen.getByText(/let your clinician know/)).toBeOnTheScreen();
  });
});

describe('week', () => {
  const records = { mealEntries: [buildMeal({ date: '2027-01-05', proteinG: 70 })] };

  it('opens the paywall when a free user asks for the previous week', async () => {
    await openProgress({ records });

    await pressButton('Previous week');

    expect(screen.getByRole('heading', { name: /^Support that grows/ })).toBeOnTheScreen();
  });

  it('shows the previous week to a Pro user', async () => {
    await openProgress({ records, prepare: signInAsPro });

    await pressButton('Previous week');

    expect(screen.getByLabelText('Protein: 70 g')).toBeOnTheScreen();
  });

  it('gives the bars a text equivalent in the user’s unit', async () => {
    await openProgress({
      profile: { waterUnit: 'fl_oz' },
      records: { waterEntries: [buildWaterEntry({ ml: 473 })] },
    });

    await pressRadio('Water');

    expect(
      screen.getByLabelText(/^Water chart\. Today so far: 16 fl oz\. Tuesday: not logged/),
    ).toBeOnTheScreen();
  });

  it('has no energy balance chart when calorie guidance is unsuitable', async () => {
    await openProgress({ profile: { healthFlags: ['pregnancy'] } });

    expect(screen.queryByRole('radio', { name: 'Energy balance' })).not.toBeOnTheScreen();
  });
});

describe('after water is logged on another tab', () => {
  beforeEach(async () => {
    await openProgress({ records: { waterEntries: [buildWaterEntry({ ml: 750 })] } });
    await pressTab('Today');
    await pressButton('Add 250 ml of water');
  });

  it('keeps the hidden summary as it was', () => {
    expect(screen.getByLabelText('Water: 0.8 L', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('updates the summary on return', async () => {
    await pressTab('Progress');

    expect(screen.getByLabelText('Water: 1 L')).toBeOnTheScreen();
  });
});
