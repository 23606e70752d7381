import FeatherIcon from 'lucide-react-native/icons/feather';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/shared/components';
import { colors } from '@/shared/theme';

export function LighterHint({ text }) {
  return (
    <Row>
      <FeatherIcon color={colors.movement} size={16} />
      <Text variant="caption" color={colors.movement} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
