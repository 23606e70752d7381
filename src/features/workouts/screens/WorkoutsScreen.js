import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';

import { ListRow, LoadingIndicator, SectionHeader, TabScreen } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useStorageState } from '@/storage';

import { ActiveSessionCard } from '../components/ActiveSessionCard';
import { LighterSuggestion } from '../components/LighterSuggestion';
import { NewPlanButton } from '../components/NewPlanButton';
import { PlanCard } from '../components/PlanCard';
import { SessionRow } from '../components/SessionRow';
import { WorkoutWeekCard } from '../components/WorkoutWeekCard';
import { useCompletedSessions } from '../hooks/useCompletedSessions';
import { usePlans } from '../hooks/usePlans';
import { activeSessionStore } from '../store';

const RECENT_SESSION_COUNT = 3;

function EmptyHistory() {
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);
  if (!isHistoryLoaded) return <LoadingIndicator label="Loading your workouts" />;
  return (
    <ListRow
      icon={CalendarCheckIcon}
      color={colors.textSoft}
      title="No workouts yet"
      subtitle="Start when you’re ready. Even a few minutes count."
    />
  );
}

export function WorkoutsScreen({ navigation }) {
  const plans = usePlans();
  const [activeSession] = activeSessionStore.useRecords();
  const recentSessions = useCompletedSessions().slice(0, RECENT_SESSION_COUNT);
  const hasSessions = recentSessions.length > 0;
  const historyAction = {
    label: 'See all',
    accessibilityLabel: 'See all workouts',
    onPress: () => navigation.navigate('SessionHistory'),
  };

  return (
    <TabScreen title="Workouts" actions={<NewPlanButton />}>
      {activeSession && <ActiveSessionCard session={activeSession} />}
      <WorkoutWeekCard />
      <SectionHeader title="Your plans" />
      <LighterSuggestion />
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      <SectionHeader title="Recent" action={hasSessions ? historyAction : undefined} />
      {recentSessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {!hasSessions && <EmptyHistory />}
    </TabScreen>
  );
}
