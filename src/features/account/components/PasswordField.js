import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/shared/components';
import { TextField } from '@/shared/forms';
import { colors, sizes } from '@/shared/theme';

import { PASSWORD_LENGTH_LIMITS } from '../utils/formRules';

/** With `isNew`, a password manager offers to generate a password instead of filling a saved one. */
export function PasswordField({ label, isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const VisibilityIcon = isVisible ? EyeOffIcon : EyeIcon;

  const visibilityButton = (
    <Touchable
      label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
      onPress={() => setIsVisible(!isVisible)}
      style={styles.button}
    >
      <VisibilityIcon color={colors.textSoft} size={20} />
    </Touchable>
  );

  return (
    <TextField
      label={label}
      hint={isNew ? `At least ${PASSWORD_LENGTH_LIMITS.min} characters.` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={visibilityButton}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.field, height: sizes.field, alignItems: 'center', justifyContent: 'center' },
});
