import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen. A second call does not close the screen beneath it. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
