import BellIcon from 'lucide-react-native/icons/bell';
import SettingsIcon from 'lucide-react-native/icons/settings';

import { DoseOverview } from '@/features/medication/components/DoseOverview';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { getTargetsOn } from '@/features/profile/utils/datedTargets';
import { TodayReminders } from '@/features/reminders/components/TodayReminders';
import { MoodCard } from '@/features/wellbeing/components/MoodCard';
import { TodayWorkout } from '@/features/workouts/components/TodayWorkout';
import { CorruptDataNotice, Deferred, Footnote, IconButton, TabScreen } from '@/shared/components';
import { ESTIMATE_NOTE } from '@/shared/copy/messages';
import { useToday } from '@/shared/hooks/useNow';
import { formatDate } from '@/shared/utils/format';

import { ActivityTiles } from '../components/ActivityTiles';
import { IntakeCard } from '../components/IntakeCard';
import { LowWeightNotice } from '../components/LowWeightNotice';
import { TimeZoneNotice } from '../components/TimeZoneNotice';

export function TodayScreen({ navigation }) {
  const today = useToday();
  const targets = getTargetsOn(useProfile().targets, today);
  const actions = (
    <>
      <IconButton icon={BellIcon} label="Reminders" onPress={() => navigation.navigate('Reminders')} />
      <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );

  return (
    <TabScreen title="Today" eyebrow={formatDate(today, 'long')} actions={actions}>
      <CorruptDataNotice />
      <TimeZoneNotice />
      <DoseOverview />
      <LowWeightNotice today={today} targetKcal={targets.kcal} />
      <IntakeCard date={today} targets={targets} />
      <ActivityTiles date={today} targets={targets} />
      <TodayWorkout />
      <MoodCard date={today} />
      <Deferred>
        <TodayReminders />
        <Footnote>{ESTIMATE_NOTE}</Footnote>
      </Deferred>
    </TabScreen>
  );
}
