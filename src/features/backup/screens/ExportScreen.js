import ArchiveIcon from 'lucide-react-native/icons/archive';
import ShareIcon from 'lucide-react-native/icons/share';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '@/services/ServicesProvider';
import { Button, DetailScreen, Footnote, LoadingIndicator, Notice, SectionHeader } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { colors } from '@/shared/theme';
import { hideToast, showToast } from '@/shared/utils/toast';

import { exportBackup } from '../actions';
import { BackupCard } from '../components/BackupCard';
import { RecordCountList } from '../components/RecordCountList';
import { useStoredDataSummary } from '../hooks/useStoredDataSummary';
import { lastExportStore } from '../store';

const EXPORT_FAILED_MESSAGE =
  'Your data wasn’t exported. Check that your phone has free space, then try again.';

export function ExportScreen() {
  const { files } = useServices();
  const lastExportedAt = lastExportStore.useValue();
  const { data: summary, isPending, isError, refetch } = useStoredDataSummary();

  const [shareBackup, isSharing] = useExclusiveAction(async () => {
    hideToast();
    try {
      await exportBackup(files);
    } catch (error) {
      console.error(error);
      showToast({ message: EXPORT_FAILED_MESSAGE, isError: true });
    }
  });

  const footer = (
    <>
      <Button
        icon={ShareIcon}
        label="Export backup"
        isBusy={isSharing}
        isDisabled={isPending}
        onPress={shareBackup}
      />
      <Footnote>Anyone with the file can read it. Keep it private.</Footnote>
    </>
  );

  return (
    <DetailScreen title="Export data" footer={footer}>
      {summary?.hasUnreadableData && (
        <Notice
          icon={TriangleAlertIcon}
          color={colors.error}
          title="This backup may be incomplete"
          message="Some data on this phone couldn’t be read, so it’s left out. Keep any older backups too."
        />
      )}
      <BackupCard
        icon={ArchiveIcon}
        label="Last exported"
        exportedAt={lastExportedAt}
        description="Your logs are only on this phone. Keep a backup elsewhere in case you lose or replace it."
      />
      <SectionHeader title="What’s included" />
      {isPending && <LoadingIndicator label="Counting your entries…" />}
      {isError && (
        <Notice
          message="We couldn’t check your entries. You can still export them."
          actions={[{ label: 'Try again', onPress: refetch }]}
        />
      )}
      {summary && <RecordCountList recordCounts={summary.recordCounts} />}
      <Footnote>Your sign-in and subscription aren’t included.</Footnote>
    </DetailScreen>
  );
}
