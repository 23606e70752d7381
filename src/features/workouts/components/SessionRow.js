import { useNavigation } from '@react-navigation/native';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import FeatherIcon from 'lucide-react-native/icons/feather';

import { ListRow } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { colors } from '@/shared/theme';
import {
  formatDate,
  formatNumber,
  formatRelativeDate,
  joinDetails,
  preventLineBreaks,
} from '@/shared/utils/format';

import { describeSessionTitle } from '../utils/describe';

/** `isYearHidden` is for a row beneath a heading that states the year. */
export function SessionRow({ session, isYearHidden = false }) {
  const navigation = useNavigation();
  const today = useToday();
  const { date, minutes, kcalEst } = session;
  return (
    <ListRow
      icon={session.isLighter ? FeatherIcon : DumbbellIcon}
      color={colors.movement}
      title={describeSessionTitle(session)}
      subtitle={joinDetails([
        isYearHidden ? formatDate(date) : formatRelativeDate(date, today, 'short'),
        `${minutes} min`,
        preventLineBreaks(`${formatNumber(kcalEst)} kcal estimate`),
      ])}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}
