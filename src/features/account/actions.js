import { accountStore } from './store';

export async function createAccount(api, credentials) {
  await accountStore.saveValue(await api.registerUser(credentials));
}

export async function signInWithPassword(api, credentials) {
  await accountStore.saveValue(await api.logIn(credentials));
}

export async function signInWithCode(api, { email, code }) {
  await accountStore.saveValue(await api.verifyEmailLink({ email, code }));
}

export async function signInWithLink(api, token) {
  const user = await api.verifyEmailLink({ token });
  await accountStore.saveValue({ ...user, usedLinkToken: token });
}

export async function setPassword(api, passwords) {
  await api.setPassword(passwords);
  await accountStore.updateValue((user) => ({ ...user, hasPassword: true }));
}

export async function signOut(api) {
  await accountStore.removeValue();
  await api.logOut();
}
