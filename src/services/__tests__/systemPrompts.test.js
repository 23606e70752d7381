import { isSystemPromptOpen, runSystemPrompt } from '../systemPrompts';

it('reports a prompt as closed after it rejects', async () => {
  const prompt = runSystemPrompt(() => Promise.reject(new Error('Missing activity')));

  await expect(prompt).rejects.toThrow('Missing activity');
  expect(isSystemPromptOpen()).toBe(false);
});

it('reports a prompt as open after an overlapping one closes', async () => {
  const isOpen = await runSystemPrompt(async () => {
    await runSystemPrompt(async () => {});
    return isSystemPromptOpen();
  });

  expect(isOpen).toBe(true);
});
