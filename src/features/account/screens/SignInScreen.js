import MailIcon from 'lucide-react-native/icons/mail';
import * as yup from 'yup';

import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';

import { signInWithPassword } from '../actions';
import { AccountFormScreen } from '../components/AccountFormScreen';
import { EmailField } from '../components/EmailField';
import { ForgotPasswordButton } from '../components/ForgotPasswordButton';
import { PasswordField } from '../components/PasswordField';
import { useAccountForm } from '../hooks/useAccountForm';
import { useFinishSignIn } from '../hooks/useFinishSignIn';
import { currentPasswordRule, emailRule } from '../utils/formRules';

const DESCRIPTION = 'Your account holds no logs. To move them here, restore a backup.';
const EXPIRED_DESCRIPTION = 'You’ve been signed out. Your logs are still on this phone.';

const formSchema = yup.object({ email: emailRule, currentPassword: currentPasswordRule });

export function SignInScreen({ navigation, route }) {
  const { email: initialEmail = '', isSessionExpired = false } = route.params ?? {};
  const { api } = useServices();
  const finishSignIn = useFinishSignIn();
  const accountForm = useAccountForm({
    schema: formSchema,
    defaultValues: { email: initialEmail, currentPassword: '' },
    async onSubmit({ email, currentPassword }) {
      await signInWithPassword(api, { email, password: currentPassword });
      finishSignIn('sign_in');
    },
  });
  const getEmail = () => accountForm.form.getValues('email');
  const openEmailSignIn = (purpose) => navigation.navigate('EmailSignIn', { email: getEmail(), purpose });

  return (
    <AccountFormScreen
      title="Sign in"
      description={isSessionExpired ? EXPIRED_DESCRIPTION : DESCRIPTION}
      accountForm={accountForm}
      submitLabel="Sign in"
    >
      <EmailField nextName="currentPassword" autoFocus={!initialEmail} />
      <PasswordField name="currentPassword" label="Password" onSubmitEditing={accountForm.submitForm} />
      <ForgotPasswordButton onPress={() => openEmailSignIn('reset_password')} />
      <Button
        variant="secondary"
        icon={MailIcon}
        label="Email me a link instead"
        onPress={() => openEmailSignIn('sign_in')}
      />
      <Button
        variant="plain"
        label="New here? Create an account"
        onPress={() => navigation.replace('CreateAccount', { email: getEmail() })}
      />
    </AccountFormScreen>
  );
}
