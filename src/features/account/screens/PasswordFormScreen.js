import { useState } from 'react';
import * as yup from 'yup';

import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { showToast } from '@/shared/utils/toast';

import { setPassword } from '../actions';
import { AccountFormScreen } from '../components/AccountFormScreen';
import { ForgotPasswordButton } from '../components/ForgotPasswordButton';
import { PasswordField } from '../components/PasswordField';
import { useAccountForm } from '../hooks/useAccountForm';
import { accountStore } from '../store';
import { currentPasswordRule, newPasswordRule } from '../utils/formRules';

const FIRST_PASSWORD_COPY = {
  title: 'Set a password',
  description:
    'You can always sign in by email instead. If you chose a password before confirming your email, it no longer works.',
};
const NEW_PASSWORD_COPY = {
  title: 'New password',
  description: 'Changing your password signs you out on your other phones.',
};

const newPasswordSchema = yup.object({ password: newPasswordRule });
const changedPasswordSchema = yup.object({ currentPassword: currentPasswordRule, password: newPasswordRule });

export function PasswordFormScreen({ navigation, route }) {
  const isAfterEmailSignIn = route.params?.isAfterEmailSignIn ?? false;
  const { api } = useServices();
  const closeScreen = useCloseScreen();
  // Read once, so that saving does not change the form while it closes.
  const [{ email, hasPassword }] = useState(accountStore.getValue);
  const isCurrentPasswordRequired = hasPassword && !isAfterEmailSignIn;
  const accountForm = useAccountForm({
    schema: isCurrentPasswordRequired ? changedPasswordSchema : newPasswordSchema,
    defaultValues: isCurrentPasswordRequired ? { currentPassword: '', password: '' } : { password: '' },
    async onSubmit(passwords) {
      await setPassword(api, passwords);
      showToast({ message: 'Password saved' });
      closeScreen();
    },
  });

  return (
    <AccountFormScreen
      {...(hasPassword ? NEW_PASSWORD_COPY : FIRST_PASSWORD_COPY)}
      accountForm={accountForm}
      submitLabel="Save password"
    >
      {isCurrentPasswordRequired && (
        <>
          <PasswordField name="currentPassword" label="Current password" nextName="password" autoFocus />
          <ForgotPasswordButton
            onPress={() => navigation.navigate('EmailSignIn', { email, purpose: 'reset_password' })}
          />
        </>
      )}
      <PasswordField
        name="password"
        label="New password"
        isNew
        autoFocus={!isCurrentPasswordRequired}
        onSubmitEditing={accountForm.submitForm}
      />
      {isAfterEmailSignIn && <Button variant="plain" label="Not now" onPress={closeScreen} />}
    </AccountFormScreen>
  );
}
