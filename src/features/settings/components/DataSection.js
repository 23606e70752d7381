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
import { showToast } from '@/shared/utils/toast';

import { deleteAllData } from '../actions';

const DELETE_CONFIRMATION = {
  title: 'Delete all data?',
  message:
    'This erases your profile, logs, reminders and coach chat from this phone, and can’t be undone. ' +
    'If you have an account, you’ll be signed out, and the account and any subscription are kept.',
  confirmLabel: 'Delete all',
  isDestructive: true,
};

async function confirmAndDeleteAllData(services) {
  if (!(await services.dialog.confirm(DELETE_CONFIRMATION))) return;
  try {
    await deleteAllData(services);
    showToast({ message: 'Your data has been deleted' });
  } catch (error) {
    console.error(error);
    showToast({
      message: 'We couldn’t finish deleting your data.',
      isError: true,
      // Retry asks again, because the toast can stay until after a new setup.
      action: { label: 'Retry', onPress: () => confirmAndDeleteAllData(services) },
    });
  }
}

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
