import { useEffect, useMemo, useRef } from 'react';

import { useServices } from '@/services/ServicesProvider';

/** Returns the services with a `dialog` that cannot be confirmed while locked. iOS draws it above the overlay. */
export function useLockedServices(isLocked) {
  const services = useServices();
  // A dialog is answered many renders after it opens.
  const isLockedRef = useRef(isLocked);

  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  return useMemo(() => {
    const confirm = async (confirmation) =>
      (await services.dialog.confirm(confirmation)) && !isLockedRef.current;
    return { ...services, dialog: { confirm } };
  }, [services]);
}
