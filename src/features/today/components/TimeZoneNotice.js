import { getCalendars } from 'expo-localization';
import GlobeIcon from 'lucide-react-native/icons/globe';
import { useState } from 'react';

import { Notice } from '@/shared/components';
import { useOnForeground } from '@/shared/hooks/useOnForeground';
import { colors } from '@/shared/theme';
import { reloadApp } from '@/shared/utils/reloadApp';

function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone for the lifetime of the runtime. The user starts the reload, because an
 * automatic one would discard an open form.
 */
export function TimeZoneNotice() {
  const [launchTimeZone] = useState(getDeviceTimeZone);
  const [timeZone, setTimeZone] = useState(launchTimeZone);
  useOnForeground(() => setTimeZone(getDeviceTimeZone()));
  if (timeZone === launchTimeZone) return null;

  return (
    <Notice
      icon={GlobeIcon}
      color={colors.water}
      title="Your time zone has changed"
      message="Restart Evenpace so that your doses and logs follow local time."
      actions={[{ label: 'Restart now', onPress: reloadApp }]}
    />
  );
}
