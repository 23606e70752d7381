import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneCallIcon from 'lucide-react-native/icons/phone-call';
import { Linking } from 'react-native';

import { Card, Chip, IconTile, Row, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { showToast } from '@/shared/utils/toast';

import { Paragraphs } from './Paragraphs';
import { CRISIS_LINE_NUMBER, URGENT_REPLIES } from '../constants/urgentReplies';

/** @param {'tel' | 'sms'} scheme */
function contactCrisisLine(scheme) {
  Linking.openURL(`${scheme}:${CRISIS_LINE_NUMBER}`).catch(() =>
    showToast({
      message: `That didn’t open. You can call or text ${CRISIS_LINE_NUMBER} from any US phone.`,
      isError: true,
    }),
  );
}

export function UrgentCard({ urgency, text }) {
  const isCrisis = urgency === 'crisis';
  return (
    <Card color={colors.error}>
      <Row gap={space.gap}>
        <IconTile icon={isCrisis ? HeartHandshakeIcon : PhoneCallIcon} color={colors.error} />
        <Text variant="button" role="heading">
          {URGENT_REPLIES[urgency].title}
        </Text>
      </Row>
      {isCrisis && (
        <Row canWrap>
          <Chip
            icon={PhoneIcon}
            label={`Call ${CRISIS_LINE_NUMBER}`}
            onPress={() => contactCrisisLine('tel')}
          />
          <Chip
            icon={MessageSquareIcon}
            label={`Text ${CRISIS_LINE_NUMBER}`}
            onPress={() => contactCrisisLine('sms')}
          />
        </Row>
      )}
      <Paragraphs text={text} />
      <Text variant="caption">Your message stayed on this phone. Nobody has been alerted.</Text>
    </Card>
  );
}
