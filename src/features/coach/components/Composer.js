import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { ErrorText, Touchable } from '@/shared/components';
import { colors, radii, sizes, space, surfaceStyles, typography } from '@/shared/theme';
import { formatCount, formatNumber } from '@/shared/utils/format';

import { DRAFT_MAX_LENGTH, MESSAGE_MAX_LENGTH } from '../constants/limits';
import { useDraft } from '../hooks/useDraft';
import { countExcessCharacters } from '../utils/messages';

function getLengthError(text) {
  const excessCount = countExcessCharacters(text);
  if (excessCount === 0) return null;
  return `That’s ${formatCount(excessCount, 'character')} too long. Shorten it to ${formatNumber(MESSAGE_MAX_LENGTH)} to send it.`;
}

export function Composer({ canSendMessage, onSend }) {
  const { text, changeText, submitText } = useDraft({ canSendMessage, sendMessage: onSend });
  const [isFocused, setIsFocused] = useState(false);
  const lengthError = getLengthError(text);
  const hasText = text.trim() !== '';

  return (
    <View style={styles.composer}>
      <ErrorText message={lengthError} />
      <View style={[styles.box, isFocused && styles.focusedBox, lengthError && styles.invalidBox]}>
        <TextInput
          aria-label="Message"
          placeholder="Ask your coach"
          multiline
          value={text}
          maxLength={DRAFT_MAX_LENGTH}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textFaint}
          selectionColor={colors.brand}
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        <Touchable
          label="Send"
          hasHaptic
          isDisabled={!hasText}
          onPress={submitText}
          style={[styles.sendButton, hasText && styles.enabledSendButton]}
        >
          <ArrowUpIcon color={hasText ? colors.background : colors.text} size={22} strokeWidth={2.4} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.small },
  box: {
    ...surfaceStyles.field,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.tiny,
    borderRadius: sizes.button / 2,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 104,
    padding: space.gap,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  enabledSendButton: { backgroundColor: colors.brand },
});
