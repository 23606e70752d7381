/** Many chat templates accept only one system message followed by alternating roles that start with `user`. */
export function buildMessages({ instructions, turns }) {
  const messages = [{ role: 'system', content: instructions }];
  const nonEmptyTurns = turns.filter(({ content }) => content.trim() !== '');
  const firstUserIndex = nonEmptyTurns.findIndex(({ role }) => role === 'user');
  for (const { role, content } of nonEmptyTurns.slice(firstUserIndex)) {
    const previousMessage = messages.at(-1);
    if (previousMessage.role === role) previousMessage.content += `\n\n${content}`;
    else messages.push({ role, content });
  }
  return messages;
}
