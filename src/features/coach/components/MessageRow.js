import { StyleSheet, View } from 'react-native';

import { Text } from '@/shared/components';
import { useToday } from '@/shared/hooks/useNow';
import { space } from '@/shared/theme';
import { getTimestampDate } from '@/shared/utils/dates';
import { formatRelativeDate } from '@/shared/utils/format';

import { CoachBubble, UserBubble } from './Bubbles';
import { ReplyActions } from './ReplyActions';
import { UrgentCard } from './UrgentCard';
import { describeClinicianLimits, listSuitableActions, selectReplyText } from '../utils/withheldTargets';

function MessageContent({ message, withheldTargets }) {
  const { role, text, urgency } = message;
  if (role === 'user') return <UserBubble text={text} />;
  if (urgency) return <UrgentCard urgency={urgency} text={text} />;
  return (
    <CoachBubble
      text={selectReplyText(message, withheldTargets)}
      note={describeClinicianLimits(withheldTargets)}
    />
  );
}

export function MessageRow({ message, previousMessage, isLatest, withheldTargets, onLayout }) {
  const today = useToday();
  const date = getTimestampDate(message.at);
  const previousDate = previousMessage ? getTimestampDate(previousMessage.at) : today;
  const actions = isLatest ? listSuitableActions(message.actions, withheldTargets) : [];

  return (
    <View onLayout={onLayout} style={styles.row}>
      {date !== previousDate && (
        <Text variant="sectionLabel" align="center" style={styles.date}>
          {formatRelativeDate(date, today)}
        </Text>
      )}
      <MessageContent message={message} withheldTargets={withheldTargets} />
      {actions.length > 0 && <ReplyActions actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.gap, paddingVertical: space.gap / 2 },
  date: { marginTop: space.small },
});
