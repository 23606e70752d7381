import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import FolderOpenIcon from 'lucide-react-native/icons/folder-open';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { Button, DetailScreen, EmptyState, LoadingIndicator } from '@/shared/components';

import { BackupPreview } from '../components/BackupPreview';
import { RefusalState } from '../components/RefusalState';
import { useBackupPicker } from '../hooks/useBackupPicker';
import { useRestoreBackup } from '../hooks/useRestoreBackup';

const TITLE = 'Restore';

export function RestoreScreen() {
  const hasProfile = useProfile() !== null;
  const { backup, refusal, pickBackup, isPicking } = useBackupPicker();
  const [requestRestore, isRestoring] = useRestoreBackup();

  if (isPicking) {
    return (
      <DetailScreen title={TITLE}>
        <LoadingIndicator label="Opening your file…" />
      </DetailScreen>
    );
  }

  if (backup) {
    const footer = (
      <>
        <Button label="Restore this backup" isBusy={isRestoring} onPress={() => requestRestore(backup)} />
        <Button variant="plain" label="Choose another file" isDisabled={isRestoring} onPress={pickBackup} />
      </>
    );
    return (
      <DetailScreen title={TITLE} footer={footer}>
        <BackupPreview backup={backup} hasProfile={hasProfile} />
      </DetailScreen>
    );
  }

  const pickLabel = refusal ? 'Choose another file' : 'Choose backup file';
  return (
    <DetailScreen
      title={TITLE}
      footer={<Button icon={FolderOpenIcon} label={pickLabel} onPress={pickBackup} />}
    >
      {refusal ? (
        <RefusalState refusal={refusal} hasProfile={hasProfile} />
      ) : (
        <EmptyState
          icon={ArchiveRestoreIcon}
          title="Bring back your logs"
          message="Choose a file you saved with “Export data” in Settings. You’ll see what’s in it before anything changes."
        />
      )}
    </DetailScreen>
  );
}
