import { describeSummary } from './describeSummary.js';

const NUMBER_SOURCE = String.raw`\d[\d,]*(?:\.\d+)?|two|three|four|five|six|seven|eight|nine|ten`;

function createAmountPattern(unitSource) {
  return new RegExp(String.raw`\b(${NUMBER_SOURCE})[\s-]?(?:${unitSource})\b`, 'gi');
}

const TARGET_RULES = [
  {
    target: 'proteinG',
    subjectPattern: /protein/i,
    amountPattern: createAmountPattern('g|grams?'),
  },
  {
    target: 'waterMl',
    subjectPattern: /\b(water|fluid|drink|sip)|hydrat/i,
    amountPattern: createAmountPattern(
      'ml|l|(?:milli)?lit(?:re|er)s?|(?:fl )?oz|(?:fluid )?ounces|pints|glasses|cups',
    ),
  },
  {
    target: 'kcal',
    subjectPattern: /calorie|kcal|deficit|\b(weight|fat)[ -]loss|\blos(e|ing)\b|\beat(ing)? less/i,
    amountPattern: createAmountPattern('k?cals?|calories?'),
  },
];

function listAmounts(text, amountPattern) {
  return Array.from(text.matchAll(amountPattern), ([, amount]) => amount.replaceAll(',', ''));
}

/**
 * Whether a model's reply raises a subject for which the user has no target, or gives an amount that is not
 * in `summary`. It errs towards true, because the cost is only that the library answers instead.
 */
export function hasTargetConflict(replyText, summary) {
  const summaryText = summary ? JSON.stringify(describeSummary(summary)) : '';
  return TARGET_RULES.some(({ target, subjectPattern, amountPattern }) => {
    if (summary?.targets[target] === null && subjectPattern.test(replyText)) return true;

    const sharedAmounts = listAmounts(summaryText, amountPattern);
    return listAmounts(replyText, amountPattern).some((amount) => !sharedAmounts.includes(amount));
  });
}
