import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and otherwise the value that it last had in focus. */
export function useValueWhileFocused(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}
