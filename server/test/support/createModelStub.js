/** An in-process language model that always replies with `replyText`, and records its `prompts`. */
export function createModelStub(replyText = 'A short walk after lunch is a good place to start.') {
  const prompts = [];
  async function generateText(prompt) {
    prompts.push(prompt);
    return replyText;
  }
  return { prompts, generateText };
}
