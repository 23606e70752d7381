import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/shared/components';
import { colors, getTint, radii, space } from '@/shared/theme';

import { ExerciseThumbnail } from './ExerciseIllustration';
import { getExercise } from '../constants/exercises';

/** `position` numbers the row. With `onPress`, it ends in `icon`. */
export function ExerciseRow({ exerciseId, position, subtitle, icon: Icon = ChevronRightIcon, onPress }) {
  const { name } = getExercise(exerciseId);
  const title = position ? `${position}. ${name}` : name;
  const controlProps = onPress && { label: `${title}, ${subtitle}`, onPress };

  return (
    <Card accessible style={styles.row} {...controlProps}>
      <View style={styles.thumbnail}>
        <ExerciseThumbnail exerciseId={exerciseId} size={52} />
      </View>
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {onPress && <Icon color={colors.textSoft} size={20} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.small,
    paddingRight: space.gap,
    borderRadius: radii.row,
  },
  thumbnail: { borderRadius: radii.tile, backgroundColor: getTint(colors.movement, 0.1) },
  text: { flex: 1 },
});
