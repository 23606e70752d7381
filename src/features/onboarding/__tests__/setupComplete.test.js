import { screen } from '@testing-library/react-native';

import { submitCredentials } from '@test/accountFlow';
import { signInAsFree } from '@test/accounts';
import { TODAY } from '@test/factories';
import { pressButton } from '@test/interactions';
import { renderApp, restartApp } from '@test/renderApp';

import { SETUP_STEPS } from '../constants/steps';
import { setupDraftStore } from '../store';

function saveFinishedDraft() {
  return setupDraftStore.saveValue({ stepIndex: SETUP_STEPS.length - 1, date: TODAY, answers: {} });
}

/** Launches an app that was killed just after Finish setup. */
function renderAfterSetup(signIn) {
  return renderApp({
    profile: { createdAt: `${TODAY}T08:59:00-05:00` },
    prepare: (services) => Promise.all([saveFinishedDraft(), signIn?.(services)]),
  });
}

it('opens the Coach tab from Coach preview', async () => {
  await renderAfterSetup();

  await pressButton('Coach preview');

  expect(screen.getByRole('tab', { name: 'Coach' })).toBeSelected();
});

it('is not shown again after it is left', async () => {
  const services = await renderAfterSetup();

  await pressButton('Not now');
  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('ends setup on Today after an account is created', async () => {
  await renderAfterSetup();

  await pressButton('Create account');
  await submitCredentials('Create account');
  await pressButton('Not now');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('offers the device lock to a user who signed in before setup', async () => {
  await renderAfterSetup(signInAsFree);

  expect(screen.getByRole('switch', { name: /^Device lock/ })).toBeOnTheScreen();
});

it('is skipped, and the draft removed, when the profile came from a backup', async () => {
  await renderApp({ prepare: saveFinishedDraft });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  expect(setupDraftStore.getValue()).toBeNull();
});
