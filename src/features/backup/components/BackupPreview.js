import FileCheckIcon from 'lucide-react-native/icons/file-check';

import { SectionHeader } from '@/shared/components';

import { BackupCard } from './BackupCard';
import { RecordCountList } from './RecordCountList';
import { useStoredDataSummary } from '../hooks/useStoredDataSummary';
import { listRecordCounts } from '../utils/recordCounts';

export function BackupPreview({ backup, hasProfile }) {
  const { data: summary } = useStoredDataSummary();
  return (
    <>
      <BackupCard
        icon={FileCheckIcon}
        label="Backup from"
        exportedAt={backup.exportedAt}
        description={
          hasProfile
            ? 'Restoring replaces the logs and settings on this phone. The two aren’t combined.'
            : 'Your profile, medication and settings come back with your logs.'
        }
      />
      <SectionHeader title="In this backup" />
      <RecordCountList recordCounts={listRecordCounts(backup.stores)} storedCounts={summary?.recordCounts} />
    </>
  );
}
