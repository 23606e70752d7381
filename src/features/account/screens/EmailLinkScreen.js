import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MailWarningIcon from 'lucide-react-native/icons/mail-warning';
import UserIcon from 'lucide-react-native/icons/user';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { EmptyState, LoadingIndicator, ModalScreen } from '@/shared/components';
import { colors } from '@/shared/theme';

import { signInWithLink } from '../actions';
import { useAccount } from '../hooks/useAccount';
import { useFinishSignIn } from '../hooks/useFinishSignIn';
import { describeAccountFailure } from '../utils/describeAccountFailure';

function LinkVerification({ token, purpose }) {
  const { api } = useServices();
  const navigation = useNavigation();
  const finishSignIn = useFinishSignIn();
  const { mutate: verifyToken, error } = useMutation({
    mutationFn: () => signInWithLink(api, token),
    onSuccess: () => finishSignIn(purpose),
  });

  useEffect(() => {
    verifyToken();
  }, [verifyToken]);

  if (!error) return <LoadingIndicator label="Signing you in" />;
  const action =
    error.code === 'invalid_link'
      ? { label: 'Get a new link', onPress: () => navigation.replace('EmailSignIn', { purpose }) }
      : { label: 'Try again', onPress: verifyToken };
  return (
    <EmptyState
      icon={MailWarningIcon}
      color={colors.error}
      title="We couldn’t sign you in"
      message={describeAccountFailure(error)}
      action={action}
    />
  );
}

export function EmailLinkScreen({ navigation, route }) {
  const { token } = route.params;
  const account = useAccount();
  const codeRoute = navigation.getState().routes.find(({ name }) => name === 'EmailCode');
  // A link that this phone is not waiting for must not change the account without a question.
  const [accountToReplace, setAccountToReplace] = useState(codeRoute ? null : account);

  return (
    <ModalScreen title="Sign in">
      {accountToReplace ? (
        <EmptyState
          icon={UserIcon}
          title="You’re already signed in"
          message={`This phone uses ${accountToReplace.email}. The link may be for a different account.`}
          action={{ label: 'Use this link', onPress: () => setAccountToReplace(null) }}
        />
      ) : (
        <LinkVerification key={token} token={token} purpose={codeRoute?.params.purpose ?? 'sign_in'} />
      )}
    </ModalScreen>
  );
}
