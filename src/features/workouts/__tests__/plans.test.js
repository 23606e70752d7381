import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '@/features/profile/actions';
import { signInAsPro } from '@test/accounts';
import { buildProfile } from '@test/factories';
import { fillField, pressButton, pressCheckbox, pressRadio, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { planStore } from '../store';
import { buildPlan } from './fixtures';

const WRIST_PREFERENCES = { ...buildProfile().workoutPreferences, limitations: ['wrist'] };

async function openSavedPlan(options) {
  await renderApp({ records: { workoutPlans: [buildPlan()] }, ...options });
  await pressTab('Workouts');
  await pressButton(/^Home plan/);
}

async function openPlanBuilder() {
  const services = await renderApp({ prepare: signInAsPro });
  await pressTab('Workouts');
  await pressButton('New plan');
  return services;
}

it('stores a rebuilt starter plan when a free user enters a limitation', async () => {
  await renderApp();

  await act(() => updateProfile({ workoutPreferences: WRIST_PREFERENCES }));
  await pressTab('Workouts');

  expect(planStore.getRecords()).toMatchObject([{ starter: true, preferences: { limitations: ['wrist'] } }]);
});

describe('plan detail', () => {
  it('shows the cues of an exercise', async () => {
    await openSavedPlan();

    await pressButton('1. Sit to stand, 2 × 10 reps · 60 s rest');

    expect(screen.getByText(/Sit back down slowly/)).toBeOnTheScreen();
  });

  it('lists the reduced sets of the lighter version', async () => {
    await openSavedPlan();

    await pressRadio('Lighter');

    expect(screen.getByRole('button', { name: '1. Sit to stand, 1 × 8 reps · 60 s rest' })).toBeOnTheScreen();
  });

  it('names an exercise that a new limitation excludes', async () => {
    await openSavedPlan({ profile: { workoutPreferences: WRIST_PREFERENCES } });

    expect(screen.getByText('Replaced or left out: Wall push-up.')).toBeOnTheScreen();
  });

  it('swaps an exercise for a Pro user', async () => {
    await openSavedPlan({ prepare: signInAsPro });

    await pressButton('Swap an exercise');
    await pressButton(/^1\. Sit to stand/);
    await pressButton(/^Supported squat/);

    expect(planStore.findRecord('plan').exercises[0].exerciseId).toBe('supported_squat');
  });

  it('opens the paywall when a free user asks to swap', async () => {
    await openSavedPlan();

    await pressButton('Swap with Pro');

    expect(screen.getByText(/^Support that grows/)).toBeOnTheScreen();
  });

  it('renames a saved plan without Pro', async () => {
    await openSavedPlan();

    await pressButton('Rename plan');
    await fillField('Plan name', ' Mornings ');
    await pressButton('Save name');

    expect(screen.getByRole('heading', { name: 'Mornings' })).toBeOnTheScreen();
  });

  it('deletes a saved plan', async () => {
    await openSavedPlan();

    await pressButton('Delete plan');

    expect(planStore.getRecords().map((plan) => plan.id)).toEqual(['starter']);
  });
});

describe('plan builder', () => {
  it('saves the plan from the server under the name that the user typed', async () => {
    await openPlanBuilder();

    await pressButton('Generate plan');
    await fillField('Plan name', 'Evenings');
    await pressButton('Save plan');

    expect(screen.getByRole('button', { name: 'Start Evenings' })).toBeOnTheScreen();
  });

  it('builds the plan on the phone when offline', async () => {
    const { network } = await openPlanBuilder();
    act(() => network.setIsOnline(false));

    await pressButton('Generate plan');

    expect(screen.getByText(/^Built on this phone/)).toBeOnTheScreen();
  });

  it('keeps the answers when the user returns from the preview', async () => {
    await openPlanBuilder();
    await pressCheckbox('Band');
    await pressButton('Generate plan');

    await pressButton('Change answers');

    expect(screen.getByRole('checkbox', { name: 'Band' })).toBeChecked();
  });

  it('keeps the typed name when the plan is generated again', async () => {
    await openPlanBuilder();
    await pressButton('Generate plan');
    await fillField('Plan name', 'Evenings');

    await pressButton('Change answers');
    await pressButton('Generate plan');

    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Evenings');
  });

  it('asks before closing an unsaved preview', async () => {
    const { dialog } = await openPlanBuilder();
    await pressButton('Generate plan');
    dialog.confirm.mockResolvedValueOnce(false);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
  });
});
