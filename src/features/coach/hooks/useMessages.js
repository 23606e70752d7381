import { useMemo, useState } from 'react';

import { hideToast } from '@/shared/utils/toast';
import { runWithRetry } from '@/shared/utils/writes';

import { useReplyAnnouncement } from './useReplyAnnouncement';
import { deleteMessages } from '../actions';
import { messageStore } from '../store';
import { orderMessages } from '../utils/messages';

/** The thread, oldest first, with `pendingMessage` if that is not null. */
export function useMessages(pendingMessage) {
  const announceReply = useReplyAnnouncement();
  const storedMessages = messageStore.useRecords();
  const [unsavedMessages, setUnsavedMessages] = useState([]);
  const messages = useMemo(
    () => orderMessages([...storedMessages, ...unsavedMessages, pendingMessage].filter(Boolean)),
    [storedMessages, unsavedMessages, pendingMessage],
  );

  /** Shows `exchange` before `writeExchange` stores it, so that a slow or failed write hides no reply. */
  function addExchange(exchange, writeExchange) {
    setUnsavedMessages((earlierMessages) => [...earlierMessages, ...exchange]);
    announceReply(exchange.at(-1));
    runWithRetry(async () => {
      await writeExchange(exchange);
      setUnsavedMessages((allMessages) => allMessages.filter((message) => !exchange.includes(message)));
    });
  }

  function clearMessages() {
    // The Retry of a failed write could bring an exchange back.
    hideToast();
    setUnsavedMessages([]);
    return runWithRetry(deleteMessages);
  }

  return { messages, addExchange, clearMessages };
}
