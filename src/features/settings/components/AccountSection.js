import { useNavigation } from '@react-navigation/native';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import LogInIcon from 'lucide-react-native/icons/log-in';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UserXIcon from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { useAccount } from '@/features/account/hooks/useAccount';
import { DeviceLockRow } from '@/features/lock/components/DeviceLockRow';
import { SubscriptionSection } from '@/features/subscription/components/SubscriptionSection';
import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { colors } from '@/shared/theme';

import { SignOutSheet } from './SignOutSheet';

function VisitorRows() {
  const { navigate } = useNavigation();
  return (
    <RowGroup>
      <GroupRow icon={UserPlusIcon} label="Create account" onPress={() => navigate('CreateAccount')} />
      <GroupRow icon={LogInIcon} label="Sign in" onPress={() => navigate('SignIn')} />
      <DeviceLockRow />
    </RowGroup>
  );
}

function UserRows({ account }) {
  const { navigate } = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  return (
    <>
      <RowGroup>
        <GroupRow icon={MailIcon} label="Signed in" description={account.email} />
        <GroupRow
          icon={KeyRoundIcon}
          label={account.hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigate('PasswordForm')}
        />
        <DeviceLockRow />
        <GroupRow icon={LogOutIcon} label="Sign out" onPress={() => setOpenSheet('sign_out')} />
        <GroupRow
          icon={UserXIcon}
          label="Delete account"
          color={colors.error}
          onPress={() => setOpenSheet('delete_account')}
        />
      </RowGroup>
      {openSheet && (
        <SignOutSheet
          shouldDeleteAccount={openSheet === 'delete_account'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const account = useAccount();
  return (
    <>
      <SectionHeader title="Account" />
      {account ? <UserRows account={account} /> : <VisitorRows />}
      <SubscriptionSection />
    </>
  );
}
