import { Chip } from '@/shared/components';
import { colors } from '@/shared/theme';
import { formatMeasure } from '@/shared/utils/measures';

import { logWater } from '../actions';

/** Logs `ml` on `date` in one tap. */
export function WaterChip({ ml, date, waterUnit, style }) {
  const amountText = formatMeasure(ml, waterUnit);
  return (
    <Chip
      label={`+${amountText}`}
      accessibilityLabel={`Add ${amountText} of water`}
      color={colors.water}
      onPress={() => logWater({ ml, date, waterUnit })}
      style={style}
    />
  );
}
