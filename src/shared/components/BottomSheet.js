import { useIsFocused } from '@react-navigation/native';
import XIcon from 'lucide-react-native/icons/x';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** Shown while it is mounted. It is for short choices and details; typing belongs in a FormScreen. */
export function BottomSheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  // A notification or a link can open another screen, which the sheet would cover.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + space.section }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row isSpread style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon={XIcon} label="Dismiss" onPress={onClose} />
          </Row>
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: { flexShrink: 1, backgroundColor: colors.card, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: { paddingHorizontal: space.screen, paddingTop: space.card },
  content: { gap: space.gap, padding: space.screen, paddingTop: space.gap },
});
