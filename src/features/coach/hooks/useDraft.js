import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { runWithRetry } from '@/shared/utils/writes';

import { saveDraft } from '../actions';
import { draftStore } from '../store';

function joinTexts(texts) {
  return texts.filter(Boolean).join('\n');
}

/** The composer's text. Submitted text stays stored until it is answered, in case the app is killed. */
export function useDraft({ canSendMessage, sendMessage }) {
  const [text, setText] = useState(draftStore.getValue);
  const [submittedTexts, setSubmittedTexts] = useState([]);
  // State would be stale for a second tap before the next render, and after a request.
  const textRef = useRef(text);

  const unansweredText = joinTexts([...submittedTexts, text]);
  const saveUnansweredText = useEffectEvent(() => saveDraft(unansweredText));
  useEffect(() => {
    runWithRetry(() => saveUnansweredText());
  }, [unansweredText]);

  function changeText(nextText) {
    textRef.current = nextText;
    setText(nextText);
  }

  async function submitText() {
    const submittedText = textRef.current;
    if (!canSendMessage(submittedText)) return;

    changeText('');
    setSubmittedTexts((texts) => [...texts, submittedText]);
    const outcome = await sendMessage(submittedText);
    setSubmittedTexts((texts) => texts.filter((otherText) => otherText !== submittedText));
    if (outcome === 'failed') changeText(joinTexts([submittedText, textRef.current]));
  }

  return { text, changeText, submitText };
}
