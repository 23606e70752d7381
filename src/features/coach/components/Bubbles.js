import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { StyleSheet, View } from 'react-native';

import { IconTile, Row, Text } from '@/shared/components';
import { colors, radii, space, surfaceStyles } from '@/shared/theme';

import { Paragraphs } from './Paragraphs';
import { TypingDots } from './TypingDots';

const TAIL_RADIUS = 6;

export function UserBubble({ text }) {
  return (
    <View accessible role="article" aria-label={`You: ${text}`} style={styles.userBubble}>
      <Text selectable color={colors.background}>
        {text}
      </Text>
    </View>
  );
}

/** `note` is the app's own addition to the reply, or null. */
export function CoachBubble({ text, note }) {
  const label = ['Coach:', text, note].filter(Boolean).join(' ');
  return (
    <View accessible role="article" aria-label={label} style={styles.coachBubble}>
      <Paragraphs text={text} />
      {note && (
        <Row gap={space.gap} style={styles.note}>
          <IconTile icon={StethoscopeIcon} color={colors.medication} size={32} />
          <Text variant="caption">{note}</Text>
        </Row>
      )}
    </View>
  );
}

export function TypingBubble() {
  return (
    <View accessible role="progressbar" aria-label="Coach is typing" style={styles.coachBubble}>
      <TypingDots />
    </View>
  );
}

const styles = StyleSheet.create({
  userBubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.card,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.brand,
  },
  coachBubble: {
    ...surfaceStyles.card,
    maxWidth: '94%',
    alignSelf: 'flex-start',
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: 14,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  note: {
    alignItems: 'flex-start',
    marginTop: space.tiny,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
