import { StyleSheet } from 'react-native';

import { colors, space } from '../theme';
import { Text } from './Text';

export function Footnote({ children }) {
  return (
    <Text variant="caption" color={colors.textFaint} align="center" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { fontSize: 12, lineHeight: 17, paddingHorizontal: space.tiny },
});
