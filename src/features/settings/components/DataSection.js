import { useNavigation } from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ImportIcon from 'lucide-react-native/icons/import';
import ShareIcon from 'lucide-react-native/icons/share';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TrashIcon from 'lucide-react-native/icons/trash';

import { lastExportStore } from '@/features/backup/store';
import { useServices } from '@/services/ServicesProvider';
import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { getTimestampDate } from '@/shared/utils/dates';
import { formatDateInSentence } from '@/shared/utils/format';

import { confirmAndDeleteAllData } from '../actions';

function describeLastExport(exportedAt, today) {
  if (!exportedAt) return 'Not exported yet';
  return `Last exported ${formatDateInSentence(getTimestampDate(exportedAt), today)}`;
}

export function DataSection() {
  const { navigate } = useNavigation();
  const services = useServices();
  const today = useToday();
  const lastExportedAt = lastExportStore.useValue();
  const [requestDeletion] = useExclusiveAction(() => confirmAndDeleteAllData(services));

  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <GroupRow
          icon={ShareIcon}
          label="Export data"
          description={describeLastExport(lastExportedAt, today)}
          onPress={() => navigate('Export')}
        />
        <GroupRow icon={ArchiveRestoreIcon} label="Restore a backup" onPress={() => navigate('Restore')} />
        <GroupRow icon={ImportIcon} label="Import from another app" onPress={() => navigate('Import')} />
        <GroupRow icon={ShieldCheckIcon} label="Privacy" onPress={() => navigate('Privacy')} />
        <GroupRow
          icon={TrashIcon}
          label="Delete all data"
          color={colors.error}
          accessory={false}
          onPress={requestDeletion}
        />
      </RowGroup>
    </>
  );
}
