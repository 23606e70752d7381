import { Card, Text } from '@/shared/components';
import { colors } from '@/shared/theme';

import { PlanFigures } from './PlanFigures';
import { describePlan } from '../utils/describe';

export function PlanOverviewCard({ exercises, preferences }) {
  return (
    <Card color={colors.movement}>
      <PlanFigures exercises={exercises} />
      <Text variant="caption" align="center">
        {describePlan({ exercises, preferences })}
      </Text>
    </Card>
  );
}
