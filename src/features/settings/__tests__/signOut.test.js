import { screen } from '@testing-library/react-native';

import { accountStore } from '@/features/account/store';
import { waterStore } from '@/features/hydration/store';
import { entitlementStore } from '@/features/subscription/store';
import { CREDENTIALS, signInAsPro } from '@test/accounts';
import { buildWaterEntry } from '@test/factories';
import { pressButton, pressRadio } from '@test/interactions';
import { renderApp, restartApp, resumeAppAt } from '@test/renderApp';
import { failWrite } from '@test/storageFaults';

function renderSignedInApp() {
  return renderApp({ prepare: signInAsPro, records: { waterEntries: [buildWaterEntry()] } });
}

async function openSheet(rowName) {
  const services = await renderSignedInApp();
  await pressButton('Settings');
  await pressButton(rowName);
  return services;
}

describe.each([
  ['Sign out', 'Sign out now'],
  ['Delete account', 'Delete my account'],
])('%s', (rowName, confirmLabel) => {
  it('removes only the account, the tokens and the entitlement by default', async () => {
    const { secureStorage } = await openSheet(rowName);

    await pressButton(confirmLabel);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await secureStorage.getItem('evenpace.session')).toBeNull();
    expect(entitlementStore.getValue()).toBeNull();
    expect(waterStore.getRecords()).toHaveLength(1);
  });

  it('removes the logs, reminders, exported files and tokens on request', async () => {
    const { files, reminderScheduler, secureStorage } = await openSheet(rowName);
    await files.shareJson({ fileName: 'backup.json', text: '{}' });

    await pressRadio('Remove my logs');
    await pressButton(confirmLabel);

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(waterStore.getRecords()).toEqual([]);
    expect(reminderScheduler.calls).toContainEqual({ name: 'removeAll' });
    expect(files.temporaryFiles).toEqual([]);
    expect(await secureStorage.getItem('evenpace.session')).toBeNull();
  });
});

it('signs out offline', async () => {
  const { fakeServer } = await openSheet('Sign out');
  fakeServer.setIsReachable(false);

  await pressButton('Sign out now');

  expect(screen.getByText('Signed out')).toBeOnTheScreen();
});

it('deletes the account on the server', async () => {
  const { api } = await openSheet('Delete account');

  await pressButton('Delete my account');

  await expect(api.logIn(CREDENTIALS)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

it('deletes nothing when the removal of the logs is not confirmed', async () => {
  const { dialog, fakeServer } = await openSheet('Delete account');
  dialog.confirm.mockResolvedValue(false);

  await pressRadio('Remove my logs');
  await pressButton('Delete my account');

  expect(fakeServer.listRequestBodies('DELETE /account')).toHaveLength(0);
  expect(waterStore.getRecords()).toHaveLength(1);
});

it('keeps the logs when the server cannot delete the account', async () => {
  const { fakeServer } = await openSheet('Delete account');
  fakeServer.setIsReachable(false);

  await pressRadio('Remove my logs');
  await pressButton('Delete my account');

  expect(screen.getByText('We couldn’t connect. Check your connection, then try again.')).toBeOnTheScreen();
  expect(waterStore.getRecords()).toHaveLength(1);
});

it('asks again before Retry repeats a failed removal of the logs', async () => {
  const { dialog, keyValueStorage } = await openSheet('Sign out');
  await pressRadio('Remove my logs');
  failWrite(keyValueStorage);
  await pressButton('Sign out now');
  dialog.confirm.mockResolvedValue(false);

  await pressButton('Retry');

  expect(waterStore.getRecords()).toHaveLength(1);
});

describe('session expiry', () => {
  it('opens sign-in with the email filled in', async () => {
    const { fakeServer } = await renderSignedInApp();
    fakeServer.endAllSessions();

    await resumeAppAt('2027-01-11T10:00');

    expect(screen.getByText(/^You’ve been signed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@evenpace.test');
  });

  it('leaves the logs visible when the phone has lost the tokens', async () => {
    const services = await renderSignedInApp();
    await services.secureStorage.removeItem('evenpace.session');

    await restartApp(services);
    await pressButton('Close');

    expect(accountStore.getValue()).toBeNull();
    expect(screen.getByLabelText('250 of 2,250 ml, Water')).toBeOnTheScreen();
  });
});

it('removes the tokens that an earlier installation left', async () => {
  const { secureStorage } = await renderApp({ prepare: ({ api }) => api.registerUser(CREDENTIALS) });

  expect(await secureStorage.getItem('evenpace.session')).toBeNull();
});
