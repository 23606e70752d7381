import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '@/shared/theme';

import { MessageRow } from './MessageRow';
import { useWithheldTargets } from '../hooks/useWithheldTargets';

/** `messages` is oldest first. `status` is an element that follows the latest message, or null. */
export function Thread({ messages, status, isKeyboardVisible }) {
  const withheldTargets = useWithheldTargets();
  const listRef = useRef(null);
  const [listHeight, setListHeight] = useState(Infinity);
  const [latestRowHeight, setLatestRowHeight] = useState(0);
  const reversedMessages = useMemo(() => [...messages].reverse(), [messages]);

  // Offset 0 is the end of the thread. A reply that is taller than the list is shown from its first line.
  const scrollOffset = status || isKeyboardVisible ? 0 : Math.max(0, latestRowHeight - listHeight);
  const latestMessageId = messages.at(-1).id;
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: scrollOffset, animated: false });
  }, [scrollOffset, latestMessageId]);

  function renderMessage({ item: message, index }) {
    const isLatest = index === 0;
    return (
      <MessageRow
        message={message}
        previousMessage={reversedMessages[index + 1]}
        isLatest={isLatest}
        withheldTargets={withheldTargets}
        onLayout={({ nativeEvent }) => isLatest && setLatestRowHeight(nativeEvent.layout.height)}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={reversedMessages}
      renderItem={renderMessage}
      ListHeaderComponent={status}
      ListHeaderComponentStyle={styles.status}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so `flex-end` puts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: space.screen },
  status: { paddingVertical: space.gap / 2 },
});
