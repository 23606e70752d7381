import { useWatch } from 'react-hook-form';

import { useWeightKgOn } from '@/features/weight/hooks/useWeightKgOn';
import { Badge, Card, Figure, Row, Text } from '@/shared/components';
import { formatNumber, MISSING_FIGURE } from '@/shared/utils/format';
import { isInRange, parseNumber } from '@/shared/utils/numbers';

import { MOVEMENT_MINUTES_LIMITS } from '../constants/movement';
import { estimateMovementKcal } from '../utils/estimateMovementKcal';

/** Shows the estimate for the movement form's current values. */
export function KcalPreviewCard() {
  const { type, intensity, minutes: minutesText, dateTime } = useWatch();
  const weightKg = useWeightKgOn(dateTime.date);
  const minutes = parseNumber(minutesText, { isInteger: true });
  const kcalText = isInRange(minutes, MOVEMENT_MINUTES_LIMITS)
    ? formatNumber(estimateMovementKcal({ type, intensity, minutes, weightKg }))
    : MISSING_FIGURE;

  return (
    <Card aria-live="polite">
      <Row isSpread canWrap>
        <Figure value={kcalText} unit="kcal" />
        <Badge label="estimate" />
      </Row>
      <Text variant="caption">
        Worked out from the activity, its length and your weight. It does not guarantee weight loss.
      </Text>
    </Card>
  );
}
