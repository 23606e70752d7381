import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Sends the route's `prompt` param once, after any request in flight. */
export function useRoutePrompt({ isWaiting, sendMessage }) {
  const navigation = useNavigation();
  const prompt = useRoute().params?.prompt;

  const sendPrompt = useEffectEvent(() => {
    navigation.setParams({ prompt: undefined });
    sendMessage(prompt);
  });
  useEffect(() => {
    if (prompt && !isWaiting) sendPrompt();
  }, [prompt, isWaiting]);
}
