import { StyleSheet, View } from 'react-native';

import { colors, sizes, surfaceStyles } from '../theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { toggleItem } from '../utils/arrays';
import { WEEKDAYS } from '../utils/dates';
import { formatWeekday } from '../utils/format';

/** `value` is one weekday, or an array of weekdays with `isMultiple`. */
export function WeekdayPicker({ label, value, onChange, isMultiple = false, color = colors.brand }) {
  return (
    <Row isSpread gap={4} role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {WEEKDAYS.map((weekday) => {
        const isChecked = isMultiple ? value.includes(weekday) : value === weekday;
        return (
          <Touchable
            key={weekday}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            label={formatWeekday(weekday)}
            hasHaptic
            onPress={() => onChange(isMultiple ? toggleItem(value, weekday) : weekday)}
            hitSlop={2}
            style={styles.target}
          >
            <View style={[styles.circle, isChecked && { backgroundColor: color, borderColor: color }]}>
              <Text
                variant="control"
                color={isChecked ? colors.background : colors.text}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekday(weekday, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, maxWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  circle: {
    ...surfaceStyles.chip,
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
