import { useServices } from '@/services/ServicesProvider';
import { Button } from '@/shared/components';
import { reloadApp } from '@/shared/utils/reloadApp';
import { UnsupportedSchemaError } from '@/storage';

import { FailureScreen } from './FailureScreen';

const NEWER_DATA_MESSAGE = 'They were saved by a newer version of Evenpace. Update the app and try again.';
const READ_FAILED_MESSAGE = 'Nothing has been changed or deleted. Try again, or restart your phone.';

const SKIP_DIALOG = {
  title: 'Skip what can’t be read?',
  message:
    'Anything that can’t be read now may be lost for good. Restart your phone first, which may bring it back.',
  confirmLabel: 'Skip it',
  isDestructive: true,
};

/**
 * After one read error, AsyncStorage on iOS forgets the key until the app reloads, although its file may be
 * intact. So a retry reloads the app, and `onSkip` opens the storage without that key.
 */
export function StorageFailureScreen({ error, onSkip }) {
  const { dialog } = useServices();
  const isDataNewer = error instanceof UnsupportedSchemaError;

  async function confirmSkip() {
    if (await dialog.confirm(SKIP_DIALOG)) await onSkip();
  }

  return (
    <FailureScreen
      title="We couldn’t open your logs"
      message={isDataNewer ? NEWER_DATA_MESSAGE : READ_FAILED_MESSAGE}
      onRetry={reloadApp}
    >
      {!isDataNewer && <Button variant="plain" label="Skip what can’t be read" onPress={confirmSkip} />}
    </FailureScreen>
  );
}
