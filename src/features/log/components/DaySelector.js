import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/shared/components';
import { colors, radii } from '@/shared/theme';
import { getDayOfMonth, getWeekday, listWeekDates } from '@/shared/utils/dates';
import { formatDate, formatWeekday } from '@/shared/utils/format';

import { useLoggedDates } from '../hooks/useLoggedDates';

function DayButton({ date, isSelected, isDisabled, hasEntries, onPress }) {
  const selectedColor = isSelected ? colors.background : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={formatDate(date, 'long')}
      accessibilityHint={hasEntries ? 'Has entries' : 'Nothing logged'}
      isDisabled={isDisabled}
      hasHaptic
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="caption" color={selectedColor} maxFontSizeMultiplier={1.4}>
        {formatWeekday(getWeekday(date), 2)}
      </Text>
      <Text variant="rowTitle" color={selectedColor} maxFontSizeMultiplier={1.4}>
        {getDayOfMonth(date)}
      </Text>
      <View style={[styles.dot, hasEntries && { backgroundColor: selectedColor ?? colors.brand }]} />
    </Touchable>
  );
}

/** Shows the week of `selectedDate`. After travel west, a date later than `today` can have entries. */
export function DaySelector({ selectedDate, today, onSelect }) {
  const weekDates = listWeekDates(selectedDate);
  const loggedDates = useLoggedDates(weekDates[0], weekDates.at(-1));
  return (
    <View role="radiogroup" aria-label="Day" style={styles.week}>
      {weekDates.map((date) => (
        <DayButton
          key={date}
          date={date}
          isSelected={date === selectedDate}
          isDisabled={date > today && !loggedDates.has(date)}
          hasEntries={loggedDates.has(date)}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radii.field },
  selectedDay: { backgroundColor: colors.text },
  dot: { width: 5, height: 5, marginVertical: 1, borderRadius: radii.pill },
});
