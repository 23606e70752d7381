import { EnergyBalanceTile } from '@/features/energy/components/EnergyBalanceTile';
import { useEnergyBalance } from '@/features/energy/hooks/useEnergyBalance';
import { MovementTile } from '@/features/movement/components/MovementTile';
import { Columns } from '@/shared/components';

export function ActivityTiles({ date, targets }) {
  const balance = useEnergyBalance(date);
  return (
    <Columns>
      <MovementTile date={date} targetMinutes={targets.moveMin} />
      {balance && <EnergyBalanceTile balance={balance} />}
    </Columns>
  );
}
