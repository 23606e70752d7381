import * as yup from 'yup';

import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';
import { TextField } from '@/shared/forms';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { showToast } from '@/shared/utils/toast';

import { signInWithCode } from '../actions';
import { AccountFormScreen } from '../components/AccountFormScreen';
import { useAccountForm } from '../hooks/useAccountForm';
import { useFinishSignIn } from '../hooks/useFinishSignIn';
import { describeAccountFailure } from '../utils/describeAccountFailure';
import { codeRule } from '../utils/formRules';

const formSchema = yup.object({ code: codeRule });

export function EmailCodeScreen({ navigation, route }) {
  const { email, purpose } = route.params;
  const { api } = useServices();
  const finishSignIn = useFinishSignIn();
  const accountForm = useAccountForm({
    schema: formSchema,
    defaultValues: { code: '' },
    async onSubmit({ code }) {
      await signInWithCode(api, { email, code });
      finishSignIn(purpose);
    },
  });

  const [resendEmail, isResending] = useExclusiveAction(async () => {
    try {
      await api.sendEmailLink({ email });
      accountForm.form.reset();
      showToast({ message: 'We’ve sent a new code.' });
    } catch (error) {
      showToast({ message: describeAccountFailure(error), isError: true });
    }
  });

  return (
    <AccountFormScreen
      title="Enter the code"
      description={`We sent it to ${email}. Or open the email’s link on this phone.`}
      accountForm={accountForm}
      submitLabel="Continue"
    >
      <TextField
        name="code"
        label="Code"
        placeholder="8 digits"
        hint="It works for 10 minutes. No email? Check your spam."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={accountForm.submitForm}
      />
      <Button variant="secondary" label="Send a new code" isBusy={isResending} onPress={resendEmail} />
      <Button
        variant="plain"
        label="Use a different email"
        onPress={() => navigation.replace('EmailSignIn', { email, purpose })}
      />
    </AccountFormScreen>
  );
}
