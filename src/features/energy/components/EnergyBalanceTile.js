import { useState } from 'react';

import { Badge, MetricTile, Row, Text } from '@/shared/components';
import { formatSignedNumber, MISSING_FIGURE } from '@/shared/utils/format';

import { EnergyBalanceSheet } from './EnergyBalanceSheet';

export function EnergyBalanceTile({ balance }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFigure = balance.balanceKcal !== null;
  const value = hasFigure ? formatSignedNumber(balance.balanceKcal) : MISSING_FIGURE;

  return (
    <>
      <MetricTile
        title="Energy balance"
        value={value}
        unit={hasFigure && 'kcal'}
        label={`Energy balance: ${hasFigure ? `${value} kcal, estimate so far` : 'Log calories to see it'}`}
        onPress={() => setIsSheetOpen(true)}
      >
        {hasFigure ? (
          <Row canWrap gap={6}>
            <Badge label="estimate" />
            <Text variant="caption">so far</Text>
          </Row>
        ) : (
          <Text variant="caption">Log calories to see it</Text>
        )}
      </MetricTile>
      {isSheetOpen && <EnergyBalanceSheet balance={balance} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
