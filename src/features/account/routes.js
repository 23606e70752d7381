import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { EmailCodeScreen } from './screens/EmailCodeScreen';
import { EmailLinkScreen } from './screens/EmailLinkScreen';
import { EmailSignInScreen } from './screens/EmailSignInScreen';
import { PasswordFormScreen } from './screens/PasswordFormScreen';
import { SignInScreen } from './screens/SignInScreen';

export const accountRoutes = [
  { name: 'SignIn', component: SignInScreen, isModal: true },
  { name: 'CreateAccount', component: CreateAccountScreen, isModal: true },
  { name: 'EmailSignIn', component: EmailSignInScreen, isModal: true },
  { name: 'EmailCode', component: EmailCodeScreen, isModal: true },
  { name: 'EmailLink', component: EmailLinkScreen, isModal: true },
  { name: 'PasswordForm', component: PasswordFormScreen, isModal: true },
];
