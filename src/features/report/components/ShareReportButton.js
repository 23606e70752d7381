import ShareIcon from 'lucide-react-native/icons/share';

import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';
import { hideToast, showToast } from '@/shared/utils/toast';

import { renderReport } from '../utils/document/renderReport';

const SHARE_FAILED_MESSAGE =
  'The report couldn’t be shared. Check that your phone has free space, then try again.';

export function ShareReportButton({ report }) {
  const { files } = useServices();

  const [shareReport, isSharing] = useExclusiveAction(async () => {
    hideToast();
    try {
      await files.sharePdf({
        fileName: `evenpace-report-${report.startDate}-to-${report.endDate}.pdf`,
        html: renderReport(report),
      });
    } catch (error) {
      console.error(error);
      showToast({ message: SHARE_FAILED_MESSAGE, isError: true });
    }
  });

  return <Button label="Share PDF" icon={ShareIcon} isBusy={isSharing} onPress={shareReport} />;
}
