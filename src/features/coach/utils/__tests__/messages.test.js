import { listHistoryTurns } from '../history';
import { countExcessCharacters, createExchange, createUserMessage, orderMessages } from '../messages';

function buildExchange({ text, messages = [], now = new Date('2027-01-11T09:00') }) {
  return createExchange(createUserMessage({ text, messages, now }), { text: `Reply to ${text}` });
}

describe('orderMessages', () => {
  it('keeps the order of sending when the clock goes back', () => {
    const firstExchange = buildExchange({ text: 'first' });
    const secondExchange = buildExchange({
      text: 'second',
      messages: firstExchange,
      now: new Date('2027-01-10T09:00'),
    });

    const messages = orderMessages([...secondExchange, ...firstExchange]);

    expect(messages.map((message) => message.text)).toEqual([
      'first',
      'Reply to first',
      'second',
      'Reply to second',
    ]);
  });
});

describe('countExcessCharacters', () => {
  it('allows 1,000 characters between surrounding whitespace', () => {
    expect(countExcessCharacters(` ${'a'.repeat(1000)}\n`)).toBe(0);
  });
});

describe('listHistoryTurns', () => {
  it.each([
    { isPro: false, expectedCount: 6 },
    { isPro: true, expectedCount: 20 },
  ])('returns the latest $expectedCount messages when isPro is $isPro', ({ isPro, expectedCount }) => {
    const messages = Array.from({ length: 12 }, (_, index) =>
      buildExchange({ text: `question ${index}` }),
    ).flat();

    const turns = listHistoryTurns({ messages, historyIds: messages.map((message) => message.id), isPro });

    expect(turns).toHaveLength(expectedCount);
    expect(turns.at(-1)).toEqual({ role: 'coach', text: 'Reply to question 11' });
  });
});
