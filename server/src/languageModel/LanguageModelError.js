/** The model gave no usable reply. `code` says why, and is safe to log because it quotes no content. */
export class LanguageModelError extends Error {
  constructor(code, options) {
    super(`Language model failed: ${code}`, options);
    this.name = 'LanguageModelError';
    this.code = code;
  }
}
