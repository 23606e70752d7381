import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, space, surfaceStyles } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One item of a list. It ends in `value` over `unit`, or in `accessory` (a separate control or a
 * badge), or else in a chevron if it has `onPress`.
 */
export function ListRow({ icon, color, title, subtitle, value, unit, accessory, onPress }) {
  const hasValue = value !== undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {hasValue && (
        <View style={styles.value}>
          <Text variant="rowTitle">{value}</Text>
          {unit && <Text variant="caption">{unit}</Text>}
        </View>
      )}
      {onPress && !hasValue && !accessory && <ChevronRightIcon color={colors.textSoft} size={20} />}
    </>
  );
  const label = [title, subtitle, hasValue && `${value} ${unit ?? ''}`.trim()].filter(Boolean).join(', ');

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaceStyles.row, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
  },
  text: { flex: 1 },
  value: { alignItems: 'flex-end', maxWidth: '45%' },
  accessory: { paddingRight: space.gap },
});
