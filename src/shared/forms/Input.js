import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../components';
import { colors, fontFamilies, sizes, space, surfaceStyles } from '../theme';

/** Android selects the text again at the first layout after focus, so a later key can replace typed digits. */
const CAN_SELECT_ON_FOCUS = Platform.OS !== 'android';

/** A text box with an optional `unit` or `accessory` control inside it. `label` is its accessibility label. */
export function Input({
  label,
  unit,
  accessory,
  isInvalid = false,
  selectTextOnFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textFaint}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={2}
        selectTextOnFocus={CAN_SELECT_ON_FOCUS && selectTextOnFocus}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          !inputProps.value && styles.emptyInput,
          inputProps.multiline && styles.multilineInput,
        ]}
        {...inputProps}
      />
      {unit && (
        <Text variant="caption" style={styles.unit}>
          {unit}
        </Text>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...surfaceStyles.field, flexDirection: 'row', alignItems: 'center' },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    color: colors.text,
    fontFamily: fontFamilies.semibold,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { fontFamily: fontFamilies.regular },
  multilineInput: {
    minHeight: 84,
    paddingVertical: space.gap,
    fontFamily: fontFamilies.regular,
    verticalAlign: 'top',
  },
  unit: { flexShrink: 0, paddingRight: 14 },
});
