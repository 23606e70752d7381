import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { repairCorruptPartitions, useStorageState } from '@/storage';

import { colors } from '../theme';
import { Notice } from './Notice';
import { isCalendarDate } from '../utils/dates';
import { formatDate, formatList } from '../utils/format';
import { runWithRetry } from '../utils/writes';

function describePartition({ partitionName }) {
  const monthStart = `${partitionName.slice(0, 'YYYY-MM'.length)}-01`;
  return isCalendarDate(monthStart) ? `entries from ${formatDate(monthStart, 'monthWithYear')}` : 'settings';
}

export function CorruptDataNotice() {
  const corruptPartitions = useStorageState((state) => state.corruptPartitions);
  if (corruptPartitions.length === 0) return null;

  const descriptions = [...new Set(corruptPartitions.map(describePartition))];
  return (
    <Notice
      icon={TriangleAlertIcon}
      color={colors.error}
      title="Some saved data couldn’t be read"
      message={`Some ${formatList(descriptions)} may be missing. Everything else has loaded.`}
      actions={[{ label: 'Got it', onPress: () => runWithRetry(repairCorruptPartitions) }]}
    />
  );
}
