import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '@/features/lock/hooks/useIsLocked';

import { useWithheldTargets } from './useWithheldTargets';
import { selectReplyText } from '../utils/withheldTargets';

/** Returns `announceReply(message)`, for screen readers. A reply that arrives while locked is not read out. */
export function useReplyAnnouncement() {
  const isLocked = useIsLocked();
  const withheldTargets = useWithheldTargets();
  const [reply, setReply] = useState(null);

  const announceUnlessLocked = useEffectEvent(() => {
    if (!isLocked) AccessibilityInfo.announceForAccessibility(selectReplyText(reply, withheldTargets));
  });
  useEffect(() => {
    if (reply) announceUnlessLocked();
  }, [reply]);

  return setReply;
}
