let openPromptCount = 0;

/**
 * Runs `openPrompt`, which shows system UI such as a share sheet or a permission dialog. Android
 * reports the app as in the background meanwhile, which must not trigger the device lock.
 */
export async function runSystemPrompt(openPrompt) {
  openPromptCount += 1;
  try {
    return await openPrompt();
  } finally {
    openPromptCount -= 1;
  }
}

export function isSystemPromptOpen() {
  return openPromptCount > 0;
}
