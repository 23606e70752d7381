import ShareIcon from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { Button, ErrorText } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';

import { renderReport } from '../utils/document/renderReport';

const SHARE_FAILED_MESSAGE =
  'The report couldn’t be shared. Check that your phone has free space, then try again.';

export function ShareReportButton({ report }) {
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const [shareReport, isSharing] = useExclusiveAction(async () => {
    setHasFailed(false);
    try {
      await files.sharePdf({
        fileName: `evenpace-report-${report.startDate}-to-${report.endDate}.pdf`,
        html: renderReport(report),
      });
    } catch (error) {
      console.error(error);
      setHasFailed(true);
    }
  });

  return (
    <>
      {hasFailed && <ErrorText message={SHARE_FAILED_MESSAGE} />}
      <Button label="Share PDF" icon={ShareIcon} isBusy={isSharing} onPress={shareReport} />
    </>
  );
}
