import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, space } from '../theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * One row of a RowGroup. `value` (text) and `children` (controls) follow the label and wrap beneath
 * it. `accessory` stays at the end, in place of the chevron of a row with `onPress`.
 */
export function GroupRow({
  icon: Icon,
  label,
  description,
  value,
  color,
  accessory,
  children,
  onPress,
  ...touchableProps
}) {
  const content = (
    <>
      {Icon && <Icon color={color ?? colors.textSoft} size={20} />}
      <View style={styles.text}>
        <Row isSpread canWrap style={styles.labelRow}>
          <Text variant="rowTitle" color={color}>
            {label}
          </Text>
          {value && <Text variant="description">{value}</Text>}
          {children}
        </Row>
        {description && <Text variant="caption">{description}</Text>}
      </View>
      {accessory ?? (onPress && <ChevronRightIcon color={colors.textFaint} size={20} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  labelRow: { rowGap: space.tiny },
});
