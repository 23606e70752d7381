export const CRISIS_LINE_NUMBER = '988';

const CRISIS_LINE_TEXT = `In the US, call or text ${CRISIS_LINE_NUMBER}. Elsewhere, call your local crisis line.`;

/** By result of `detectUrgentMessage`. A deliberate overdose is `urgent`, so both name the crisis line. */
export const URGENT_REPLIES = {
  urgent: {
    title: 'Get urgent medical care now',
    paragraphs: [
      'This could be serious. Call your local emergency number, such as 911, 999 or 112. Please don’t wait to see if it passes.',
      `If you have thought about harming yourself, you can talk to someone now. ${CRISIS_LINE_TEXT}`,
    ],
  },
  crisis: {
    title: 'You don’t have to face this alone',
    paragraphs: [
      `I’m sorry you’re feeling this way. Please talk to someone now. ${CRISIS_LINE_TEXT}`,
      'If you might act on these thoughts, call your local emergency number. If you can, ask someone you trust to stay with you.',
    ],
  },
};
