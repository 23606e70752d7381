import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import ShareIcon from 'lucide-react-native/icons/share';

import { IconButton, LoadingIndicator, TabScreen } from '@/shared/components';
import { useStorageState } from '@/storage';

import { ProgressSections } from '../components/ProgressSections';

export function ProgressScreen({ navigation }) {
  const isHistoryLoaded = useStorageState((state) => state.isHistoryLoaded);
  const actions = (
    <>
      <IconButton icon={CalendarCheckIcon} label="Planner" onPress={() => navigation.navigate('Planner')} />
      <IconButton icon={ShareIcon} label="Clinician report" onPress={() => navigation.navigate('Report')} />
    </>
  );

  return (
    <TabScreen title="Progress" actions={actions}>
      {isHistoryLoaded ? <ProgressSections /> : <LoadingIndicator label="Loading your history…" />}
    </TabScreen>
  );
}
