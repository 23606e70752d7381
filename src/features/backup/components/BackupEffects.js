import { useEffect } from 'react';

import { useServices } from '@/services/ServicesProvider';

/** Removes the backups, reports and picked files that an earlier launch left in the cache. */
export function BackupEffects() {
  const { files } = useServices();

  useEffect(() => {
    // The next launch repeats a removal that fails.
    files.removeTemporaryFiles().catch(console.error);
  }, [files]);

  return null;
}
