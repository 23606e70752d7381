import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { EmailCodeScreen } from './screens/EmailCodeScreen';
import { EmailLinkScreen } from './screens/EmailLinkScreen';
import { EmailSignInScreen } from './screens/EmailSignInScreen';
import { PasswordFormScreen } from './screens/PasswordFormScreen';
import { SignInScreen } from './screens/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', getComponent: () => SignInScreen, isModal: true },
  { name: 'CreateAccount', getComponent: () => CreateAccountScreen, isModal: true },
  { name: 'EmailSignIn', getComponent: () => EmailSignInScreen, isModal: true },
  { name: 'EmailCode', getComponent: () => EmailCodeScreen, isModal: true },
  { name: 'EmailLink', getComponent: () => EmailLinkScreen, isModal: true },
  { name: 'PasswordForm', getComponent: () => PasswordFormScreen, isModal: true },
];
