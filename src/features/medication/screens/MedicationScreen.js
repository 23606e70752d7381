import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlusIcon from 'lucide-react-native/icons/plus';

import { useServices } from '@/services/ServicesProvider';
import { DetailScreen, Footnote, GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { SHORT_DISCLAIMER } from '@/shared/copy/messages';
import { runWithRetry } from '@/shared/utils/writes';

import { pauseMedication } from '../actions';
import { DoseRow } from '../components/DoseRow';
import { ScheduleCard } from '../components/ScheduleCard';
import { useDoseHistory } from '../hooks/useDoseHistory';
import { scheduleStore } from '../store';

const RECENT_DOSE_COUNT = 3;

const PAUSE_DIALOG = {
  title: 'Pause your schedule?',
  message:
    'Evenpace won’t show doses or remind you of them until you resume. Talk to your clinician before you stop a medication.',
  confirmLabel: 'Pause',
};

export function MedicationScreen({ navigation }) {
  const { dialog } = useServices();
  const schedule = scheduleStore.useRecords().at(-1);
  const recentItems = useDoseHistory().slice(0, RECENT_DOSE_COUNT);

  async function confirmPause() {
    if (await dialog.confirm(PAUSE_DIALOG)) await runWithRetry(pauseMedication);
  }

  return (
    <DetailScreen title="Medication">
      {schedule && <ScheduleCard schedule={schedule} />}
      <RowGroup>
        <GroupRow icon={PlusIcon} label="Log a dose" onPress={() => navigation.navigate('DoseForm')} />
        <GroupRow
          icon={ArrowLeftRightIcon}
          label={schedule ? 'Switch medication' : 'Add medication'}
          onPress={() => navigation.navigate('ScheduleForm', { mode: 'new' })}
        />
        {schedule?.endDate === null && (
          <GroupRow icon={PauseIcon} label="Pause schedule" onPress={confirmPause} />
        )}
      </RowGroup>
      {recentItems.length > 0 && (
        <SectionHeader
          title="History"
          action={{
            label: 'See all',
            accessibilityLabel: 'See all doses',
            onPress: () => navigation.navigate('DoseHistory'),
          }}
        />
      )}
      {recentItems.map((item) => (
        <DoseRow key={item.id} item={item} />
      ))}
      <Footnote>{SHORT_DISCLAIMER}</Footnote>
    </DetailScreen>
  );
}
