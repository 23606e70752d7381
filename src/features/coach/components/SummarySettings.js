import { useNavigation } from '@react-navigation/native';

import { GroupRow, RowGroup, SwitchRow } from '@/shared/components';
import { runWithRetry } from '@/shared/utils/writes';

import { withdrawSummary } from '../actions';
import { useSummarySharing } from '../hooks/useSummarySharing';
import { describeSharing } from '../utils/describeSummary';

/** Switching on only opens the summary, because the user approves it after seeing it. */
export function SummarySettings() {
  const navigation = useNavigation();
  const sharing = useSummarySharing();
  const openSummary = () => navigation.navigate('CoachSummary');

  return (
    <RowGroup>
      <SwitchRow
        label="Coach summary"
        description={describeSharing(sharing)}
        value={sharing.isShared}
        onChange={(isOn) => (isOn ? openSummary() : runWithRetry(withdrawSummary))}
      />
      <GroupRow label="See what it contains" onPress={openSummary} />
    </RowGroup>
  );
}
