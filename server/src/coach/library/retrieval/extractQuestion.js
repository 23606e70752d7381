const QUESTION_START_PATTERN =
  /(?:[.!?,;\n]|\b(?:so|but)\b) ?(?:what|whats|how|why|which|where|is|are|am|do|does|can|could|should|would|will|any)\b|\b(?:what|how) (?:do|can|should|shall) i\b/i;

/** Returns `text` from the first question that follows some background, or '' when there is none. */
export function extractQuestion(text) {
  const startIndex = text.search(QUESTION_START_PATTERN);
  return startIndex > 0 ? text.slice(startIndex) : '';
}
