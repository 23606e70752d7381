import DropletIcon from 'lucide-react-native/icons/droplet';
import EggIcon from 'lucide-react-native/icons/egg';
import FlameIcon from 'lucide-react-native/icons/flame';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';
import { useFormContext } from 'react-hook-form';

import { TargetNotices } from '@/features/profile/components/TargetNotices';
import { Footnote, ListRow, Notice } from '@/shared/components';
import { ESTIMATE_NOTE, MEDICAL_DISCLAIMER } from '@/shared/copy/messages';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { formatNumber } from '@/shared/utils/format';
import { formatWholeMeasure } from '@/shared/utils/measures';

import { convertToProfileFields } from '../utils/answers';

export function TargetsStep({ schema }) {
  const today = useToday();
  const answers = schema.cast(useFormContext().getValues(), { assert: false });
  const profile = convertToProfileFields(answers, today);
  const [targets] = profile.targets;
  const { kcal, proteinG, waterMl, moveMin } = targets;

  return (
    <>
      {proteinG && (
        <ListRow
          icon={EggIcon}
          color={colors.protein}
          title="Protein"
          subtitle="Helps you keep muscle"
          value={`${proteinG} g`}
        />
      )}
      {kcal && (
        <ListRow
          icon={FlameIcon}
          color={colors.calories}
          title="Calories"
          subtitle="An estimate to aim for"
          value={`${formatNumber(kcal)} kcal`}
        />
      )}
      {waterMl && (
        <ListRow
          icon={DropletIcon}
          color={colors.water}
          title="Water"
          subtitle="Sip through the day"
          value={formatWholeMeasure(waterMl, profile.waterUnit)}
        />
      )}
      <ListRow
        icon={FootprintsIcon}
        color={colors.movement}
        title="Movement"
        subtitle="Any kind counts"
        value={`${moveMin} min`}
      />
      <TargetNotices defaultTargets={targets} />
      <Notice icon={StethoscopeIcon} title="Not medical advice" message={MEDICAL_DISCLAIMER} />
      <Footnote>{ESTIMATE_NOTE}</Footnote>
    </>
  );
}
