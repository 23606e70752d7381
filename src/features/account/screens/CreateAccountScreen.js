import MailIcon from 'lucide-react-native/icons/mail';
import * as yup from 'yup';

import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';

import { createAccount } from '../actions';
import { AccountFormScreen } from '../components/AccountFormScreen';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { useAccountForm } from '../hooks/useAccountForm';
import { useFinishSignIn } from '../hooks/useFinishSignIn';
import { emailRule, newPasswordRule } from '../utils/formRules';

const formSchema = yup.object({ email: emailRule, password: newPasswordRule });

export function CreateAccountScreen({ navigation, route }) {
  const { api } = useServices();
  const finishSignIn = useFinishSignIn();
  const accountForm = useAccountForm({
    schema: formSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    async onSubmit(credentials) {
      await createAccount(api, credentials);
      finishSignIn('create_account');
    },
  });
  const getEmail = () => accountForm.form.getValues('email');

  return (
    <AccountFormScreen
      title="Create account"
      description="A free account gives you the coach every day. It holds no logs: they stay on this phone."
      accountForm={accountForm}
      submitLabel="Create account"
    >
      <EmailField nextName="password" autoFocus />
      <PasswordField name="password" label="Password" isNew onSubmitEditing={accountForm.submitForm} />
      <Button
        variant="secondary"
        icon={MailIcon}
        label="Email me a link instead"
        onPress={() => navigation.navigate('EmailSignIn', { email: getEmail(), purpose: 'create_account' })}
      />
      <Button
        variant="plain"
        label="Have an account? Sign in"
        onPress={() => navigation.replace('SignIn', { email: getEmail() })}
      />
    </AccountFormScreen>
  );
}
