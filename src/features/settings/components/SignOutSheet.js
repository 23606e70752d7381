import { useState } from 'react';

import { describeAccountFailure } from '@/features/account/utils/describeAccountFailure';
import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { useServices } from '@/services/ServicesProvider';
import { BottomSheet, Button, ErrorText, Notice, OptionCards, Text } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { colors } from '@/shared/theme';

import { deleteAllData, signOutAndKeepLogs } from '../actions';

const SIGN_OUT_COPY = {
  title: 'Sign out?',
  description: 'Your logs are only on this phone. Choose what happens to them.',
  confirmLabel: 'Sign out now',
  successMessage: 'Signed out',
};

const DELETE_ACCOUNT_COPY = {
  title: 'Delete your account?',
  description: 'This removes your email, password and Pro status from our server. It can’t be undone.',
  confirmLabel: 'Delete my account',
  successMessage: 'Account deleted',
};

const KEEP_LOGS_OPTIONS = [
  { value: true, label: 'Keep my logs', description: 'They stay on this phone.' },
  { value: false, label: 'Remove my logs', description: 'Your profile and reminders too.' },
];

const REMOVE_LOGS_DIALOG = {
  title: 'Remove your logs?',
  message: 'They are only on this phone. Without a backup, you can’t get them back.',
  confirmLabel: 'Remove logs',
  isDestructive: true,
};

/** Asks whether to keep this phone's logs, then signs out. `shouldDeleteAccount` deletes the account first. */
export function SignOutSheet({ shouldDeleteAccount, onClose }) {
  const services = useServices();
  const isPro = useIsPro();
  const [shouldKeepLogs, setShouldKeepLogs] = useState(true);
  const [failureMessage, setFailureMessage] = useState(null);
  const { title, description, confirmLabel, successMessage } = shouldDeleteAccount
    ? DELETE_ACCOUNT_COPY
    : SIGN_OUT_COPY;

  const [confirmSignOut, isBusy] = useExclusiveAction(async () => {
    setFailureMessage(null);
    if (!shouldKeepLogs && !(await services.dialog.confirm(REMOVE_LOGS_DIALOG))) return;

    try {
      if (shouldDeleteAccount) await services.api.deleteAccount();
    } catch (error) {
      setFailureMessage(describeAccountFailure(error));
      return;
    }
    if (shouldKeepLogs) await signOutAndKeepLogs(services, successMessage);
    else await deleteAllData(services, successMessage);
    onClose();
  });

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text variant="description">{description}</Text>
      {shouldDeleteAccount && isPro && (
        <Notice
          color={colors.pro}
          message="This won’t stop your payments. Cancel Pro first, under Manage subscription."
        />
      )}
      <OptionCards
        label="Logs on this phone"
        options={KEEP_LOGS_OPTIONS}
        value={shouldKeepLogs}
        onChange={setShouldKeepLogs}
      />
      <ErrorText message={failureMessage} />
      <Button
        variant={shouldDeleteAccount || !shouldKeepLogs ? 'destructive' : 'filled'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={confirmSignOut}
      />
    </BottomSheet>
  );
}
