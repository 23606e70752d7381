import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { LockCover } from './LockCover';

/** Covers the whole window, with every modal screen and sheet that is open when it mounts. */
export function LockOverlay() {
  // iOS cannot present a Modal from a view controller that is already presenting another.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <LockCover />
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Device lock"
      onRequestClose={() => BackHandler.exitApp()}
    >
      <LockCover />
    </Modal>
  );
}
