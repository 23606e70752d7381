import { screen } from '@testing-library/react-native';

import { openLatestEmailLink, submitCredentials } from '@test/accountFlow';
import { CREDENTIALS, signInAsFree } from '@test/accounts';
import { createTestServices } from '@test/createTestServices';
import { doublePressButton, fillField, pressButton, pressTab } from '@test/interactions';
import { renderApp } from '@test/renderApp';

import { accountStore } from '../store';

/** Leaves an account with a confirmed email and a password on the server, and this phone signed out. */
async function createConfirmedAccount({ api, fakeServer }) {
  await api.sendEmailLink({ email: CREDENTIALS.email });
  await api.verifyEmailLink({ token: fakeServer.sentEmails[0].token });
  await api.setPassword({ password: CREDENTIALS.password });
  await api.logOut();
}

async function openForm(buttonName, prepare = createConfirmedAccount) {
  const services = await renderApp({ prepare });
  await pressButton('Settings');
  await pressButton(buttonName);
  return services;
}

async function requestEmail(buttonName) {
  await fillField('Email', CREDENTIALS.email);
  await pressButton(buttonName);
  await pressButton('Send email');
}

async function submitCode(code) {
  await fillField('Code', code);
  await pressButton('Continue');
}

describe('with a password', () => {
  it('leads to Today', async () => {
    await openForm('Sign in');

    await submitCredentials('Sign in');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByText('Signed in as user@evenpace.test')).toBeOnTheScreen();
  });

  it('leads to setup on a phone with no profile', async () => {
    await createConfirmedAccount(await renderApp({ profile: null }));
    await pressButton('Sign in');

    await submitCredentials('Sign in');

    expect(screen.getByText('1 of 6')).toBeOnTheScreen();
  });

  it.each([
    ['invalid_credentials', 'That password doesn’t match this email.'],
    ['rate_limited', 'Too many tries for now. Please try again in 10 minutes.'],
  ])('explains %s and keeps the typed email', async (code, expectedMessage) => {
    const { fakeServer } = await openForm('Sign in');
    fakeServer.failNextRequest('POST /auth/login', code, '2027-01-11T14:10:00.000Z');

    await submitCredentials('Sign in');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@evenpace.test');
  });

  it.each([
    [{}, 'This email already has an account. Sign in instead.'],
    [{ password: '12345678' }, 'That password is easy to guess. Try a few unrelated words.'],
  ])('explains a refused registration with %j', async (overrides, expectedMessage) => {
    await openForm('Create account');

    await submitCredentials('Create account', overrides);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('sends the current password once for a double tap on Save password', async () => {
    const { fakeServer } = await openForm('Change password', signInAsFree);

    await fillField('Current password', 'steady-pace-test');
    await fillField('New password', 'another-steady-pace');
    await doublePressButton('Save password');

    expect(fakeServer.listRequestBodies('PUT /account/password')).toEqual([
      { currentPassword: 'steady-pace-test', password: 'another-steady-pace' },
    ]);
  });
});

describe('by email', () => {
  it('signs in with the typed code', async () => {
    const { fakeServer } = await openForm('Sign in');
    await requestEmail('Email me a link instead');

    await submitCode(fakeServer.sentEmails.at(-1).code);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('explains a code that a newer one has replaced', async () => {
    const { fakeServer } = await openForm('Sign in');
    await requestEmail('Email me a link instead');
    await pressButton('Send a new code');

    await submitCode(fakeServer.sentEmails.at(-2).code);

    expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('sets a forgotten password after the link is opened', async () => {
    const services = await openForm('Sign in');
    await requestEmail('Forgot password?');

    await openLatestEmailLink(services);
    await fillField('New password', 'another-steady-pace');
    await pressButton('Save password');

    expect(screen.getByText('Password saved')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('signs in with a link that launches the app, then offers a password', async () => {
    const services = createTestServices();
    await services.api.sendEmailLink({ email: CREDENTIALS.email });
    services.deepLinks.openUrl(`evenpace://auth/verify?token=${services.fakeServer.sentEmails[0].token}`);

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: 'Set a password' })).toBeOnTheScreen();
  });

  it('returns to the tab that was open', async () => {
    const services = await renderApp({ prepare: createConfirmedAccount });
    await services.api.sendEmailLink({ email: CREDENTIALS.email });
    await pressTab('Coach');

    await openLatestEmailLink(services);

    expect(screen.getByText('Signed in as user@evenpace.test')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Coach' })).toBeSelected();
  });

  it('offers a new link in place of a used one', async () => {
    const services = await renderApp({ prepare: createConfirmedAccount });

    await openLatestEmailLink(services);

    expect(screen.getByRole('button', { name: 'Get a new link' })).toBeOnTheScreen();
  });

  it('ignores a second delivery of the link that signed the user in', async () => {
    const services = await renderApp({ prepare: createConfirmedAccount });
    await services.api.sendEmailLink({ email: CREDENTIALS.email });
    await openLatestEmailLink(services);

    await openLatestEmailLink(services);

    expect(screen.queryByText('You’re already signed in')).toBeNull();
  });

  it('retries a link that was opened offline', async () => {
    const services = await renderApp();
    await services.api.sendEmailLink({ email: CREDENTIALS.email });
    services.fakeServer.setIsReachable(false);
    await openLatestEmailLink(services);

    services.fakeServer.setIsReachable(true);
    await pressButton('Try again');

    expect(screen.getByText('Signed in as user@evenpace.test')).toBeOnTheScreen();
  });

  it('asks before an unrequested link replaces the signed-in account', async () => {
    const services = await renderApp({ prepare: signInAsFree });
    await services.api.sendEmailLink({ email: 'other@evenpace.test' });

    await openLatestEmailLink(services);

    expect(screen.getByRole('button', { name: 'Use this link' })).toBeOnTheScreen();
    expect(accountStore.getValue().email).toBe('user@evenpace.test');
  });
});
