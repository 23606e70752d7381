import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesProvider';

/** False only when the device knows that it has no connection. */
export function useIsOnline() {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
