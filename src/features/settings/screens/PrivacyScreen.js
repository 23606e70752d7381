import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import ServerIcon from 'lucide-react-native/icons/server';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import UserRoundIcon from 'lucide-react-native/icons/user-round';

import { SummarySettings } from '@/features/coach/components/SummarySettings';
import { HISTORY_MESSAGE_COUNT } from '@/features/coach/constants/limits';
import { DetailScreen, Footnote, InfoCard, SectionHeader, Text } from '@/shared/components';
import { colors } from '@/shared/theme';

function PrivacyCard({ note, ...cardProps }) {
  return <InfoCard {...cardProps}>{note && <Text variant="caption">{note}</Text>}</InfoCard>;
}

export function PrivacyScreen() {
  return (
    <DetailScreen title="Privacy">
      <PrivacyCard
        icon={SmartphoneIcon}
        title="Your logs stay on this phone"
        text="Your profile, medication, logs, workouts, reminders and coach conversation are stored only here."
        note="They’re left out of iCloud and Google backups, so export a copy in Settings before you change phones. An export or report goes only where you send it."
      />
      <SummarySettings />

      <SectionHeader title="What is sent" />
      <PrivacyCard
        icon={MessageCircleIcon}
        color={colors.medication}
        title="When you message the coach"
        text={`Your message, your time zone, up to ${HISTORY_MESSAGE_COUNT.free} earlier messages (${HISTORY_MESSAGE_COUNT.pro} with Pro) and, if you’ve approved it, your summary. They go with your sign-in, or a random code for this installation, so that messages can be counted.`}
        note="A message that the app recognises as urgent is answered on this phone and never sent. When you stop sharing your summary, earlier messages are no longer sent either."
      />
      <PrivacyCard
        icon={DumbbellIcon}
        color={colors.movement}
        title="When you build a Pro workout"
        text="Your goal, experience, minutes per session and a list of exercises that suit you."
        note="Your equipment and what is sore or difficult aren’t sent, but the list can hint at them."
      />
      <PrivacyCard
        icon={SparklesIcon}
        color={colors.mood}
        title="Used only for the answer"
        text="Our server doesn’t store or log your messages, summary or workouts. It may pass them to a language model to write the answer, without your email or account details."
      />

      <SectionHeader title="What our server keeps" />
      <PrivacyCard
        icon={UserRoundIcon}
        color={colors.water}
        title="With an account"
        text="Your email, a scrambled form of your password and sign-in codes, your current sign-ins, your Pro status, and your daily coach message count with the time it resets."
        note="Deleting your account in Settings removes all of it."
      />
      <PrivacyCard
        icon={ServerIcon}
        color={colors.calories}
        title="To prevent misuse"
        text="Request counts under a scrambled form of your network address or email, for about a day. If you try the coach without an account, this installation’s message count, for a year after you last use it."
        note="Our request log holds the time and kind of each request, but not its contents, your email or your network address."
      />
      <Footnote>Evenpace has no adverts, analytics or trackers.</Footnote>
    </DetailScreen>
  );
}
