import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';

import { Notice } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useNow } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import { getLocalDate, getLocalTime } from '@/shared/utils/dates';
import { formatDateInSentence, formatTime } from '@/shared/utils/format';

import { MESSAGE_LIMITS } from '../constants/limits';

const DRAFT_NOTE = 'Anything you’ve typed is kept.';

function describeReset(resetsAt, now) {
  const instant = new Date(resetsAt);
  const day = formatDateInSentence(getLocalDate(instant), getLocalDate(now));
  return `You can send more ${day} from ${formatTime(getLocalTime(instant))}. ${DRAFT_NOTE}`;
}

export function ConnectionNotice() {
  const advice = useIsOnline() ? 'Check your connection and try again.' : 'Send it when you’re back online.';
  return <Notice icon={WifiOffIcon} title="Coach needs a connection" message={`${DRAFT_NOTE} ${advice}`} />;
}

/** `failure` is the error of the latest request. */
export function FailureNotice({ failure }) {
  const navigation = useNavigation();
  const now = useNow();
  const createLink = (label, routeName, color) => ({
    label,
    color,
    onPress: () => navigation.navigate(routeName),
  });

  switch (failure.code) {
    case 'no_connection':
      return <ConnectionNotice />;
    case 'visitor_limit_reached':
      return (
        <Notice
          icon={UserRoundIcon}
          color={colors.brand}
          title="Create an account to keep talking"
          message={`A free account has ${MESSAGE_LIMITS.free} coach messages a day. Your logs stay on this phone.`}
          actions={[
            createLink('Create account', 'CreateAccount', colors.brand),
            createLink('Sign in', 'SignIn'),
          ]}
        />
      );
    case 'free_limit_reached':
      return (
        <Notice
          icon={ClockIcon}
          color={colors.pro}
          title="No free messages left today"
          message={describeReset(failure.resetsAt, now)}
          actions={[createLink(`Get ${MESSAGE_LIMITS.pro} a day with Pro`, 'Paywall', colors.pro)]}
        />
      );
    case 'pro_limit_reached':
      return (
        <Notice
          icon={ClockIcon}
          title="No messages left today"
          message={describeReset(failure.resetsAt, now)}
        />
      );
    case 'unauthorized':
      return (
        <Notice
          icon={UserRoundIcon}
          title="Sign in again to keep talking"
          message={DRAFT_NOTE}
          actions={[createLink('Sign in', 'SignIn', colors.brand)]}
        />
      );
    default:
      return <Notice title="Coach couldn’t answer" message={`${DRAFT_NOTE} Please try again in a moment.`} />;
  }
}
