import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { colors } from '@/shared/theme';

/** Notice props for each way in which a purchase or a restore can end without Pro. */
export const OUTCOME_NOTICES = {
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  pending: {
    icon: ClockIcon,
    color: colors.pro,
    title: 'Waiting for approval',
    message: 'Pro starts once the store confirms your payment.',
  },
  failed: {
    icon: CircleAlertIcon,
    color: colors.error,
    title: 'That didn’t go through',
    message: 'Please try again in a moment.',
  },
  no_connection: { icon: WifiOffIcon, title: 'No connection', message: 'Try again when you’re back online.' },
  nothing_to_restore: { title: 'Nothing to restore', message: 'This account has no active subscription.' },
};
