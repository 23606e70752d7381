import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useOnIdle } from '@/shared/hooks/useOnIdle';

import { useCoachRequest } from './useCoachRequest';
import { useMessages } from './useMessages';
import { saveExchange, saveSentExchange } from '../actions';
import { sharingStore } from '../store';
import {
  countExcessCharacters,
  createExchange,
  createUrgentExchange,
  createUserMessage,
} from '../utils/messages';
import { detectUrgentMessage } from '../utils/urgent/detectUrgentMessage';

export function useConversation() {
  const [pendingMessage, setPendingMessage] = useState(null);
  // A reply is accepted only while this still holds its message.
  const pendingMessageRef = useRef(null);
  const { messages, addExchange, clearMessages } = useMessages(pendingMessage);
  const { requestReply, failure, resetRequest } = useCoachRequest(messages);

  // The first call builds the detector's indexes, which would otherwise delay the first message.
  useOnIdle(() => detectUrgentMessage(''));

  // Deleting all data unmounts the screen.
  useEffect(() => {
    return () => {
      pendingMessageRef.current = null;
    };
  }, []);

  function changePendingMessage(message) {
    pendingMessageRef.current = message;
    setPendingMessage(message);
  }

  async function sendToServer(userMessage) {
    const { withdrawalCount } = sharingStore.getValue();
    changePendingMessage(userMessage);
    const reply = await requestReply(userMessage.text);
    if (pendingMessageRef.current !== userMessage) return 'discarded';

    changePendingMessage(null);
    if (!reply) return 'failed';
    addExchange(createExchange(userMessage, reply), (exchange) =>
      saveSentExchange(exchange, { withdrawalCount }),
    );
    return 'answered';
  }

  /** An urgent message needs no request, so neither its length nor a request in flight blocks it. */
  function canSendMessage(text) {
    const canRequest = text.trim() !== '' && countExcessCharacters(text) === 0 && !pendingMessageRef.current;
    return canRequest || detectUrgentMessage(text) !== null;
  }

  /** @returns {Promise<'answered' | 'failed' | 'discarded'>} `discarded` if the thread was deleted meanwhile. */
  async function sendMessage(text) {
    if (!canSendMessage(text)) return 'failed';

    // On a small phone the keyboard would cover most of the reply.
    Keyboard.dismiss();
    const userMessage = createUserMessage({ text, messages, now: new Date() });
    const urgency = detectUrgentMessage(text);
    if (!urgency) return sendToServer(userMessage);

    resetRequest();
    addExchange(createUrgentExchange(userMessage, urgency), saveExchange);
    return 'answered';
  }

  function clearConversation() {
    changePendingMessage(null);
    resetRequest();
    return clearMessages();
  }

  return {
    messages,
    isWaiting: pendingMessage !== null,
    failure,
    canSendMessage,
    sendMessage,
    clearConversation,
  };
}
