import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '@/services/ServicesProvider';

import { useCloseScreen } from '../hooks/useCloseScreen';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the close button, a swipe or Android's back button discards changes. Returns a function
 * that closes the screen without asking.
 */
export function useDiscardConfirmation(hasChanges) {
  const { dialog } = useServices();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isConfirmedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isConfirmedRef.current || (await dialog.confirm(DISCARD_DIALOG))) navigation.dispatch(data.action);
  });

  return function closeWithoutConfirmation() {
    isConfirmedRef.current = true;
    closeScreen();
  };
}
