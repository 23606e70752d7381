import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { useIsPro } from '@/features/subscription/hooks/useIsPro';
import { TabScreen } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { colors } from '@/shared/theme';

import { TypingBubble } from '../components/Bubbles';
import { Composer } from '../components/Composer';
import { EmptyThread } from '../components/EmptyThread';
import { ConnectionNotice, FailureNotice } from '../components/FailureNotice';
import { GuidanceLink } from '../components/GuidanceLink';
import { HeaderActions } from '../components/HeaderActions';
import { PromptChips } from '../components/PromptChips';
import { SummaryLink } from '../components/SummaryLink';
import { Thread } from '../components/Thread';
import { PRO_PROMPTS, STARTER_PROMPTS } from '../constants/prompts';
import { useConversation } from '../hooks/useConversation';
import { useRoutePrompt } from '../hooks/useRoutePrompt';
import { isQuotaError } from '../utils/usage';

export function CoachScreen() {
  const { messages, isWaiting, failure, canSendMessage, sendMessage, clearConversation } = useConversation();
  const prompts = useIsPro() ? PRO_PROMPTS : STARTER_PROMPTS;
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useRoutePrompt({ isWaiting, sendMessage });

  const hasMessages = messages.length > 0;
  // Neither prompts nor the offline notice may distract from an urgent reply.
  const isUrgent = hasMessages && messages.at(-1).flagged;

  function renderStatus() {
    if (isWaiting) return isUrgent ? null : <TypingBubble />;
    if (failure) return <FailureNotice failure={failure} />;
    return isOnline || isUrgent ? null : <ConnectionNotice />;
  }

  const status = renderStatus();
  // A prompt is not kept as the draft, so its chip is how the user retries it.
  const canRetry = isOnline && failure !== null && !isQuotaError(failure);
  const hasPromptChips = hasMessages && !isUrgent && (!status || canRetry) && !isKeyboardVisible;
  const footer = (
    <View>
      {hasPromptChips && <PromptChips prompts={prompts} messages={messages} onSend={sendMessage} />}
      {!isKeyboardVisible && <SummaryLink />}
      <Composer canSendMessage={canSendMessage} onSend={sendMessage} />
    </View>
  );

  // The padding is the keyboard's overlap with this view, which spans from the top of the window to the
  // tab bar. The tab bar and the bottom inset therefore need no `keyboardVerticalOffset`.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabScreen
        title="Coach"
        actions={<HeaderActions canClear={hasMessages} onClear={clearConversation} />}
        body="custom"
        footer={footer}
      >
        <GuidanceLink />
        {hasMessages ? (
          <Thread messages={messages} status={status} isKeyboardVisible={isKeyboardVisible} />
        ) : (
          <EmptyThread prompts={prompts} status={status} onSend={sendMessage} />
        )}
      </TabScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
