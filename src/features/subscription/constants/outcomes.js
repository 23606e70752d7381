import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { colors } from '@/shared/theme';

/** Notice props for each way in which a purchase or a restore can end without Pro. */
export const OUTCOME_NOTICES = {
  cancelled: { message: 'Cancelled. You haven’t been charged.' },
  pending: { icon: ClockIcon, color: colors.pro, message: 'Pro starts once your payment is approved.' },
  failed: {
    icon: CircleAlertIcon,
    color: colors.error,
    message: 'That didn’t go through. Please try again.',
  },
  no_connection: { icon: WifiOffIcon, message: 'No connection. Try again when you’re online.' },
  nothing_to_restore: { message: 'This account has nothing to restore.' },
};
