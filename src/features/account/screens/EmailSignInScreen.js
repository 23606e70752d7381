import * as yup from 'yup';

import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';

import { AccountFormScreen } from '../components/AccountFormScreen';
import { EmailField } from '../components/EmailField';
import { useAccountForm } from '../hooks/useAccountForm';
import { emailRule } from '../utils/formRules';

const COPY_BY_PURPOSE = {
  sign_in: {
    title: 'Sign in by email',
    description: 'We’ll email you a link and a code. Use either one to sign in.',
  },
  create_account: {
    title: 'Join by email',
    description: 'We’ll email you a link and a code. Use either one to create your account.',
  },
  reset_password: {
    title: 'Reset password',
    description: 'We’ll email you a link and a code. Use either one, then choose a new password.',
  },
};

const formSchema = yup.object({ email: emailRule });

export function EmailSignInScreen({ navigation, route }) {
  const { email: initialEmail = '', purpose } = route.params;
  const { api } = useServices();

  function openCodeForm({ email }) {
    if (navigation.isFocused()) navigation.replace('EmailCode', { email, purpose });
  }

  const accountForm = useAccountForm({
    schema: formSchema,
    defaultValues: { email: initialEmail },
    async onSubmit(values) {
      await api.sendEmailLink(values);
      openCodeForm(values);
    },
  });

  return (
    <AccountFormScreen {...COPY_BY_PURPOSE[purpose]} accountForm={accountForm} submitLabel="Send email">
      <EmailField autoFocus onSubmitEditing={accountForm.submitForm} />
      <Button
        variant="plain"
        label="I already have a code"
        onPress={accountForm.form.handleSubmit(openCodeForm)}
      />
    </AccountFormScreen>
  );
}
