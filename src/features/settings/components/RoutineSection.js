import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import RulerIcon from 'lucide-react-native/icons/ruler';
import SyringeIcon from 'lucide-react-native/icons/syringe';
import TargetIcon from 'lucide-react-native/icons/target';
import UserIcon from 'lucide-react-native/icons/user';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { UNITS } from '@/shared/utils/measures';

export function RoutineSection() {
  const { navigate } = useNavigation();
  const { weightUnit, waterUnit } = useProfile();
  return (
    <>
      <SectionHeader title="Your routine" />
      <RowGroup>
        <GroupRow icon={UserIcon} label="Profile" onPress={() => navigate('ProfileForm')} />
        <GroupRow icon={SyringeIcon} label="Medication" onPress={() => navigate('Medication')} />
        <GroupRow icon={BellIcon} label="Reminders" onPress={() => navigate('Reminders')} />
        <GroupRow icon={TargetIcon} label="Daily targets" onPress={() => navigate('TargetsForm')} />
        <GroupRow
          icon={DumbbellIcon}
          label="Workout preferences"
          onPress={() => navigate('WorkoutPreferencesForm')}
        />
        <GroupRow
          icon={RulerIcon}
          label="Units"
          value={`${weightUnit}, ${UNITS[waterUnit].symbol}`}
          onPress={() => navigate('UnitsForm')}
        />
      </RowGroup>
    </>
  );
}
