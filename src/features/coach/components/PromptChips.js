import { Chip, ChipScroller } from '@/shared/components';

/** Offers each of `prompts` except the one that the user has just sent. */
export function PromptChips({ prompts, messages, onSend }) {
  const latestText = messages.findLast((message) => message.role === 'user')?.text;
  const otherPrompts = prompts.filter(({ text }) => text !== latestText);
  return (
    <ChipScroller>
      {otherPrompts.map(({ text }) => (
        <Chip key={text} label={text} onPress={() => onSend(text)} />
      ))}
    </ChipScroller>
  );
}
