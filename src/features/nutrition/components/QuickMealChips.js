import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import StarIcon from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';

import { Chip, ChipScroller } from '@/shared/components';
import { colors } from '@/shared/theme';

export function QuickMealChips({ favourites, recentMeals, onSelect }) {
  if (favourites.length + recentMeals.length === 0) return null;

  const renderChip = (meal, iconProps) => (
    <Chip
      key={meal.id}
      label={meal.name}
      accessibilityLabel={`Add ${meal.name}`}
      onPress={() => onSelect(meal)}
      style={styles.chip}
      {...iconProps}
    />
  );

  return (
    <ChipScroller>
      {favourites.map((meal) => renderChip(meal, { icon: StarIcon, iconColor: colors.mood }))}
      {recentMeals.map((meal) => renderChip(meal, { icon: RotateCcwIcon, iconColor: colors.textSoft }))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 240 },
});
