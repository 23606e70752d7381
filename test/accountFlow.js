import { act } from '@testing-library/react-native';

import { CREDENTIALS } from './accounts';
import { fillField, pressButton } from './interactions';
import { advanceTime } from './renderApp';

/** Fills the open Sign in or Create account form, and presses the button named `submitLabel`. */
export async function submitCredentials(submitLabel, overrides) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(submitLabel);
}

export async function openLatestEmailLink({ deepLinks, fakeServer }) {
  const { token } = fakeServer.sentEmails.at(-1);
  await act(async () => deepLinks.openUrl(`evenpace://auth/verify?token=${token}`));
  await advanceTime();
}
