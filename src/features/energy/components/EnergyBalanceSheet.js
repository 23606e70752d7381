import BedIcon from 'lucide-react-native/icons/bed';
import EqualIcon from 'lucide-react-native/icons/equal';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import HouseIcon from 'lucide-react-native/icons/house';
import UtensilsIcon from 'lucide-react-native/icons/utensils';

import { BottomSheet, Footnote, GroupRow, RowGroup, Text } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { formatSignedNumber, MISSING_FIGURE } from '@/shared/utils/format';

function formatKcal(kcal) {
  return kcal === null ? MISSING_FIGURE : `${formatSignedNumber(kcal)} kcal`;
}

export function EnergyBalanceSheet({ balance, onClose }) {
  return (
    <BottomSheet title="Energy balance" onClose={onClose}>
      <Text variant="description">
        What you have eaten so far, minus what your body uses over the whole day. It starts low and rises with
        each meal.
      </Text>
      <RowGroup>
        <GroupRow icon={UtensilsIcon} label="Food" value={formatKcal(balance.intakeKcal)} />
        <GroupRow
          icon={BedIcon}
          label="At rest"
          description="From your weight, height, age and sex"
          value={formatKcal(-balance.restingKcal)}
        />
        <GroupRow
          icon={HouseIcon}
          label="Daily life"
          description="20% on top of your resting rate"
          value={formatKcal(-balance.everydayKcal)}
        />
        <GroupRow icon={FootprintsIcon} label="Movement" value={formatKcal(-balance.movementKcal)} />
        <GroupRow icon={EqualIcon} label="Estimate" description="Rounded to the nearest 10">
          <Text variant="rowTitle">{formatKcal(balance.balanceKcal)}</Text>
        </GroupRow>
      </RowGroup>
      <Footnote>{ESTIMATE_NOTE} A lower number is not a better one.</Footnote>
    </BottomSheet>
  );
}
