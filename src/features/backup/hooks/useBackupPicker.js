import { useState } from 'react';

import { useServices } from '@/services/ServicesProvider';
import { useExclusiveAction } from '@/shared/hooks/useExclusiveAction';

import { readBackupFile } from '../actions';

/** After `pickBackup`, holds the file's `backup` or its `refusal`. Cancelling keeps the previous one. */
export function useBackupPicker() {
  const { files } = useServices();
  const [{ backup, refusal }, setReadResult] = useState({});

  const [pickBackup, isPicking] = useExclusiveAction(async () => {
    try {
      const file = await files.pickFile();
      if (file) setReadResult(await readBackupFile(file));
    } catch (error) {
      console.error(error);
      setReadResult({ refusal: { reason: 'unreadable' } });
    }
  });

  return { backup, refusal, pickBackup, isPicking };
}
