import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsLocked } from '@/features/lock/hooks/useIsLocked';

/** Returns `announceReply(message)`, for screen readers. A reply that arrives while locked is not read out. */
export function useReplyAnnouncement() {
  const isLocked = useIsLocked();
  const [reply, setReply] = useState(null);

  const announceUnlessLocked = useEffectEvent(() => {
    if (!isLocked) AccessibilityInfo.announceForAccessibility(reply.text);
  });
  useEffect(() => {
    if (reply) announceUnlessLocked();
  }, [reply]);

  return setReply;
}
