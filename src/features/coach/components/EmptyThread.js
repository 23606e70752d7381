import { ScrollView, StyleSheet, View } from 'react-native';

import { BrandMark, ListRow, Row, screenContentStyle, Text } from '@/shared/components';
import { space } from '@/shared/theme';

function Greeting() {
  return (
    <Row gap={space.gap} style={styles.greeting}>
      <BrandMark size={56} />
      <View style={styles.greetingText}>
        <Text variant="heading" role="heading">
          How can I help?
        </Text>
        <Text variant="caption">Ask about food, movement, side effects or a hard week.</Text>
      </View>
    </Row>
  );
}

/** `status` is an element that replaces the greeting, or null. */
export function EmptyThread({ prompts, status, onSend }) {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {status ?? <Greeting />}
      {prompts.map(({ text, icon, color }) => (
        <ListRow key={text} icon={icon} color={color} title={text} onPress={() => onSend(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, gap: space.small, paddingTop: space.tiny, paddingBottom: 0 },
  greeting: { paddingVertical: space.small },
  greetingText: { flex: 1, gap: 2 },
});
