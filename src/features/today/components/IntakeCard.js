import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { WaterChip } from '@/features/hydration/components/WaterChip';
import { QUICK_WATER_ML_BY_UNIT } from '@/features/hydration/constants/water';
import { waterStore } from '@/features/hydration/store';
import { sumWaterMl } from '@/features/hydration/utils/totals';
import { mealStore } from '@/features/nutrition/store';
import { sumNutrients } from '@/features/nutrition/utils/meals';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { Card, Chip, Row, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { convertFromStored, UNITS } from '@/shared/utils/measures';

import { IntakeRing } from './IntakeRing';

export function IntakeCard({ date, targets }) {
  const navigation = useNavigation();
  const { waterUnit } = useProfile();
  const meals = mealStore.useRecordsOn(date);
  const waterEntries = waterStore.useRecordsOn(date);
  const { kcal, proteinG } = sumNutrients(meals);
  const openLog = (segment) => navigation.navigate('Log', { segment, date: null });

  return (
    <Card>
      <Row isSpread gap={0} style={styles.rings}>
        <IntakeRing
          label="Protein"
          value={proteinG ?? 0}
          target={targets.proteinG}
          unit="g"
          color={colors.protein}
          onPress={() => openLog('meal')}
        />
        <IntakeRing
          label="Calories"
          value={kcal ?? 0}
          target={targets.kcal}
          unit="kcal"
          color={colors.calories}
          onPress={() => openLog('meal')}
        />
        <IntakeRing
          label="Water"
          value={convertFromStored(sumWaterMl(waterEntries), waterUnit)}
          target={targets.waterMl && convertFromStored(targets.waterMl, waterUnit)}
          unit={UNITS[waterUnit].symbol}
          color={colors.water}
          onPress={() => openLog('water')}
        />
      </Row>
      {meals.length + waterEntries.length === 0 && (
        <Text variant="caption" align="center">
          Log your first meal or glass of water.
        </Text>
      )}
      <Row canWrap>
        <Chip
          label="+ Weight"
          accessibilityLabel="Add weight"
          color={colors.weight}
          onPress={() => navigation.navigate('WeightForm')}
          style={styles.chip}
        />
        <Chip
          label="+ Meal"
          accessibilityLabel="Add meal"
          color={colors.calories}
          onPress={() => navigation.navigate('MealForm')}
          style={styles.chip}
        />
        <WaterChip
          ml={QUICK_WATER_ML_BY_UNIT[waterUnit][0]}
          date={date}
          waterUnit={waterUnit}
          style={styles.chip}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: { alignItems: 'flex-start', marginHorizontal: -space.tiny },
  chip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.tiny },
});
