import { StyleSheet, View } from 'react-native';

import { colors, space } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Also serves error and locked states. `action` holds Button props; omit it when the footer has the action. */
export function EmptyState({ icon, color = colors.brand, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} size={56} />
      {title && (
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
      )}
      <Text variant="description" align="center">
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: space.card,
  },
  action: { paddingHorizontal: space.section, marginTop: space.tiny },
});
