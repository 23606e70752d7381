import InfoIcon from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { colors, getTint, radii, space } from '../theme';
import { Chip } from './Chip';
import { Row } from './Row';
import { Text } from './Text';

/** A banner within a screen. Each of `actions` holds Chip props. */
export function Notice({ icon: Icon = InfoIcon, color = colors.textSoft, title, message, actions = [] }) {
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getTint(color, 0.08), borderColor: getTint(color, 0.25) }]}
    >
      <Icon color={color} size={20} />
      <View style={styles.content}>
        {title && <Text variant="rowTitle">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {actions.length > 0 && (
          <Row canWrap style={styles.actions}>
            {actions.map((action) => (
              <Chip key={action.label} {...action} />
            ))}
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.gap, padding: 14, borderRadius: radii.row, borderWidth: 1 },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
  actions: { marginTop: space.small },
});
