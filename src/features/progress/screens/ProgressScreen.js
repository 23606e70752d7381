import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import ShareIcon from 'lucide-react-native/icons/share';

import { IconButton, LoadingIndicator, TabScreen } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useStorageState } from '@/storage';

import { ProgressSections } from '../components/ProgressSections';
import { useHealthRecords } from '../hooks/useHealthRecords';
import { useValueWhileFocused } from '../hooks/useValueWhileFocused';

export function ProgressScreen({ navigation }) {
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);
  // A hidden tab stays mounted, and must not recompute its summaries for each entry logged elsewhere.
  const records = useValueWhileFocused(useHealthRecords());
  const now = useValueWhileFocused(useNow());
  const actions = (
    <>
      <IconButton icon={CalendarCheckIcon} label="Planner" onPress={() => navigation.navigate('Planner')} />
      <IconButton icon={ShareIcon} label="Clinician report" onPress={() => navigation.navigate('Report')} />
    </>
  );

  return (
    <TabScreen title="Progress" actions={actions}>
      {isHistoryLoaded ? (
        <ProgressSections records={records} now={now} />
      ) : (
        <LoadingIndicator label="Loading your history…" />
      )}
    </TabScreen>
  );
}
