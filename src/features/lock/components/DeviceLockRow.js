import LockIcon from 'lucide-react-native/icons/lock';

import { SwitchRow } from '@/shared/components';

import { useLockSetting } from '../hooks/useLockSetting';

export function DeviceLockRow() {
  const { isEnabled, setIsEnabled } = useLockSetting();
  return (
    <SwitchRow
      icon={LockIcon}
      label="Device lock"
      description="Face, fingerprint or passcode"
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
