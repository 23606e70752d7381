import CheckIcon from 'lucide-react-native/icons/check';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/features/account/hooks/useAccount';
import { DeviceLockRow } from '@/features/lock/components/DeviceLockRow';
import { DoseReminderOffer } from '@/features/reminders/components/DoseReminderOffer';
import { Button, IconTile, RowGroup, ScreenFrame, Text } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { space } from '@/shared/theme';
import { runWithRetry } from '@/shared/utils/writes';

import { setupDraftStore } from '../store';

const VISITOR_MESSAGE = 'Try three coach messages now, or create a free account for ten a day.';
const USER_MESSAGE = 'Two last choices. You can change both in Settings.';

export function SetupCompleteScreen({ navigation }) {
  const account = useAccount();
  const closeScreen = useCloseScreen();

  // Covers the buttons, the iOS swipe and Android's back button alike.
  useEffect(
    () => navigation.addListener('beforeRemove', () => runWithRetry(setupDraftStore.removeValue)),
    [navigation],
  );

  const footer = account ? (
    <Button label="Go to Today" onPress={closeScreen} />
  ) : (
    <>
      <Button
        icon={MessageCircleIcon}
        label="Coach preview"
        onPress={() => navigation.popTo('Tabs', { screen: 'Coach' })}
      />
      <Button
        variant="secondary"
        label="Create account"
        onPress={() => navigation.navigate('CreateAccount')}
      />
      <Button variant="plain" label="Not now" onPress={closeScreen} />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <View style={styles.introduction}>
        <IconTile icon={CheckIcon} size={88} />
        <Text variant="screenTitle" role="heading" align="center">
          You’re all set.
        </Text>
        <Text variant="description" align="center">
          {account ? USER_MESSAGE : VISITOR_MESSAGE}
        </Text>
      </View>
      <DoseReminderOffer />
      {account && (
        <RowGroup>
          <DeviceLockRow />
        </RowGroup>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    paddingTop: space.gap,
  },
});
