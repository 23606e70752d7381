import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import { SectionList } from 'react-native';

import { DetailScreen, EmptyState, screenContentStyle, SectionHeader } from '@/shared/components';
import { groupBy } from '@/shared/utils/arrays';
import { formatCount, formatDate } from '@/shared/utils/format';

import { SessionRow } from '../components/SessionRow';
import { useCompletedSessions } from '../hooks/useCompletedSessions';

function groupSessionsByMonth(sessions) {
  const sessionsByMonth = groupBy(sessions, (session) => formatDate(session.date, 'monthWithYear'));
  return [...sessionsByMonth].map(([title, data]) => ({ title, data }));
}

export function SessionHistoryScreen() {
  const sessions = useCompletedSessions();
  return (
    <DetailScreen title="Past workouts" body="custom">
      <SectionList
        sections={groupSessionsByMonth(sessions)}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} detail={formatCount(section.data.length, 'workout')} />
        )}
        stickySectionHeadersEnabled={false}
        renderItem={({ item }) => <SessionRow session={item} isYearHidden />}
        ListEmptyComponent={
          <EmptyState icon={DumbbellIcon} message="Workouts you finish will be listed here." />
        }
        contentContainerStyle={screenContentStyle}
        windowSize={5}
      />
    </DetailScreen>
  );
}
