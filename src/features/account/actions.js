import { accountStore } from './store';

export async function createAccount(api, credentials) {
  await accountStore.saveValue(await api.registerUser(credentials));
}

export async function signInWithPassword(api, credentials) {
  await accountStore.saveValue(await api.logIn(credentials));
}

/** `credentials` is `{ token }` from an emailed link, or `{ email, code }`. */
export async function signInWithEmail(api, credentials) {
  await accountStore.saveValue(await api.verifyEmailLink(credentials));
}

export async function setPassword(api, passwords) {
  await api.setPassword(passwords);
  await accountStore.updateValue((user) => ({ ...user, hasPassword: true }));
}

export async function signOut(api) {
  await accountStore.removeValue();
  await api.logOut();
}
