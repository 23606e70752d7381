import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../theme';

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.screen },
  chips: { gap: space.small, paddingHorizontal: space.screen },
});
