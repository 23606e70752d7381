import LockIcon from 'lucide-react-native/icons/lock';

import { Button, EmptyState, ModalScreen } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { colors } from '@/shared/theme';

import { useLockSetting } from '../hooks/useLockSetting';

export function LockOfferScreen() {
  const closeScreen = useCloseScreen();
  const { setIsEnabled } = useLockSetting({ onSaved: closeScreen });

  const footer = (
    <>
      <Button label="Turn on device lock" onPress={() => setIsEnabled(true)} />
      <Button variant="plain" label="Not now" onPress={closeScreen} />
    </>
  );

  return (
    <ModalScreen title="Device lock" footer={footer}>
      <EmptyState
        icon={LockIcon}
        color={colors.water}
        title="Keep your logs to yourself"
        message="Evenpace can ask for your face, fingerprint or passcode each time you open it. You can change this in Settings."
      />
    </ModalScreen>
  );
}
