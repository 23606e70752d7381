import { useNavigation } from '@react-navigation/native';

import { MetricTile, ProgressBar } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatNumber } from '@/shared/utils/format';
import { calculateProgress } from '@/shared/utils/numbers';

import { movementStore } from '../store';
import { sumMovement } from '../utils/totals';

export function MovementTile({ date, targetMinutes }) {
  const navigation = useNavigation();
  const { minutes } = sumMovement(movementStore.useRecordsOn(date));
  const unit = targetMinutes > 0 ? `of ${targetMinutes} min` : 'min';

  return (
    <MetricTile
      title="Movement"
      value={formatNumber(minutes)}
      unit={unit}
      label={`Movement: ${minutes} ${unit}. Add movement`}
      onPress={() => navigation.navigate('MovementForm')}
    >
      {targetMinutes > 0 && (
        <ProgressBar progress={calculateProgress(minutes, targetMinutes)} color={colors.movement} />
      )}
    </MetricTile>
  );
}
